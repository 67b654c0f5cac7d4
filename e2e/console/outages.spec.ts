import { expect, getButton, test } from "./fixtures"

const API_URL = "**/admin/**"

async function disconnectServer(page) {
  await page.route(API_URL, (route) => route.abort())
}

test.beforeEach(async ({ page }) => {
  await page.goto("")
  await expect(page.getByText("No productions yet")).toBeVisible()
})

test("an unreachable server shows a banner", async ({ page }) => {
  await disconnectServer(page)

  await expect(page.getByRole("alert")).toContainText("Server not reachable")
})

test("a database outage shows its own banner", async ({ page }) => {
  await page.route(API_URL, (route) =>
    route.fulfill({
      status: 503,
      json: { code: "database_unavailable", message: "" },
    }),
  )

  await expect(page.getByRole("alert")).toContainText("Crew stay on comms")
})

test("a page that failed to load recovers without a click", async ({
  page,
}) => {
  await disconnectServer(page)
  await expect(page.getByRole("alert")).toBeVisible()
  await page.getByRole("link", { name: "Accounts" }).click()
  await expect(page.getByText("This page could not be loaded")).toBeVisible()

  await page.unroute(API_URL)

  await expect(page.getByRole("table", { name: "Accounts" })).toBeVisible()
})

test("a form that fails to save keeps its values", async ({ page }) => {
  await getButton(page, "New production").click()
  await page.getByLabel("Name").fill("Election Night")
  await disconnectServer(page)

  await getButton(page, "Create production").click()

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(
    "Server not reachable",
  )
  await expect(page.getByLabel("Name")).toHaveValue("Election Night")
})
