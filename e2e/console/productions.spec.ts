import { productionRoutes } from "@oncans/protocol/admin"
import {
  chooseMenuItem,
  expect,
  getButton,
  openProductionPage,
  submitDialog,
  test,
} from "./fixtures"
import { getTalkKey } from "./matrixLocators"

async function chooseProductionAction(page, action) {
  await chooseMenuItem(getButton(page, "Actions for Evening News"), action)
}

async function fillNewProductionForm(page, name) {
  await getButton(page, "New production").click()
  await page.getByLabel("Name").fill(name)
}

test("a blank production opens an empty matrix", async ({ page }) => {
  await page.goto("")

  await fillNewProductionForm(page, "Election Night")
  await page.getByRole("radio", { name: "Blank" }).click()
  await submitDialog(page, "Create production")

  await expect(page.getByText("No lines or members yet")).toBeVisible()
})

for (const [name, expectedError] of [
  ["   ", "Required"],
  ["x".repeat(65), "Use at most 64 characters"],
]) {
  test(`an invalid name shows "${expectedError}" at its field`, async ({
    page,
  }) => {
    await page.goto("")

    await fillNewProductionForm(page, name)
    await getButton(page, "Create production").click()

    await expect(page.getByLabel("Name")).toHaveAccessibleDescription(
      expectedError,
    )
  })
}

test("a name with markup and interpolation syntax stays text", async ({
  page,
}) => {
  const name = "<b>A & B</b> {{name}} $t(app.name) $&"
  await page.goto("")
  await fillNewProductionForm(page, name)
  await submitDialog(page, "Create production")
  await page.getByRole("link", { name: "Productions" }).click()

  await chooseMenuItem(getButton(page, `Actions for ${name}`), "Delete")

  await expect(page.getByRole("dialog")).toHaveAccessibleName(`Delete ${name}?`)
})

test.describe("with a production", () => {
  test.beforeEach(async ({ page, production }) => {
    await openProductionPage(page, production, "matrix")
    await page.getByRole("link", { name: "Productions" }).click()
  })

  test("Rename changes the name in the list", async ({ page }) => {
    await chooseProductionAction(page, "Rename")
    await page.getByRole("textbox", { name: "Name" }).fill("Late News")
    await submitDialog(page, "Rename")

    await expect(page.getByRole("heading", { level: 2 })).toHaveText([
      "Late News",
    ])
  })

  test("Duplicate copies the matrix", async ({ page }) => {
    await chooseProductionAction(page, "Duplicate")
    await submitDialog(page, "Duplicate")
    await page.getByRole("link", { name: "Evening News (copy)" }).click()

    await expect(getTalkKey(page, "Camera 1", "Cameras")).toHaveAttribute(
      "aria-pressed",
      "true",
    )
  })

  test("Delete removes the production once confirmed", async ({ page }) => {
    await chooseProductionAction(page, "Delete")
    await submitDialog(page, "Delete production")

    await expect(page.getByText("No productions yet")).toBeVisible()
  })

  test("a cancelled Delete keeps the production", async ({ page }) => {
    await chooseProductionAction(page, "Delete")
    await submitDialog(page, "Cancel")
    await page.reload()

    await expect(page.getByRole("link", { name: "Evening News" })).toBeVisible()
  })
})

test("an open production that another administrator deletes shows as not found", async ({
  page,
  server,
  production,
}) => {
  await openProductionPage(page, production, "matrix")
  await expect(page.getByRole("grid")).toBeVisible()

  await server.admin.callRoute(productionRoutes.deleteProduction, {
    params: production.params,
  })

  await expect(page.getByText("Page not found")).toBeVisible()
})
