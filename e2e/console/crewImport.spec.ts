import {
  expect,
  findMember,
  getButton,
  getTableRow,
  openProductionPage,
  test,
} from "./fixtures"
import { fetchStoredRights } from "./matrixLocators"

async function previewPastedRows(page, rows) {
  await page
    .getByLabel("Rows from a spreadsheet")
    .fill(rows.map((row) => row.join("\t")).join("\n"))
  await getButton(page, "Preview").click()
}

async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, "Choose a CSV file").click()
  await (
    await fileChooser
  ).setFiles({ name: "crew.csv", mimeType: "text/csv", buffer })
}

const HEADER = ["Name", "Role", "Lines"]

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "matrix/import")
})

test("the preview tells new members from updated ones", async ({ page }) => {
  await previewPastedRows(page, [
    HEADER,
    ["Runner", "crew", "Floor"],
    ["Camera 1", "crew", "Floor"],
  ])

  await expect(getTableRow(page, "Runner")).toContainText("Add")
  await expect(getTableRow(page, "Camera 1")).toContainText("Update")
})

test("the preview names the lines that the import adds", async ({ page }) => {
  await previewPastedRows(page, [HEADER, ["Runner", "crew", "Catering"]])

  await expect(
    page.getByText("Also adds the party line Catering."),
  ).toBeVisible()
})

test("the preview names the lines that a member loses", async ({ page }) => {
  await previewPastedRows(page, [HEADER, ["Camera 1", "crew", "Cameras"]])

  await expect(getTableRow(page, "Camera 1")).toContainText(
    "Loses Production and Programme",
  )
})

test("the preview names a column that it does not read", async ({ page }) => {
  await previewPastedRows(page, [
    ["Name", "Talkback"],
    ["Runner", "Floor"],
  ])

  await expect(
    page.getByText("The column Talkback is not imported."),
  ).toBeVisible()
})

test("the page's example is a valid crew list", async ({ page }) => {
  await previewPastedRows(page, [[await page.getByRole("code").textContent()]])

  await expect(page.getByText("2 to add, 1 to update")).toBeVisible()
})

test("the preview changes nothing", async ({ page, production }) => {
  await previewPastedRows(page, [HEADER, ["Runner", "crew", "Floor"]])
  await expect(getButton(page, "Import 1 member")).toBeVisible()

  expect(await findMember(production, "Runner")).toBeUndefined()
})

test("leaving the preview keeps the pasted rows", async ({ page }) => {
  await previewPastedRows(page, [HEADER, ["Runner", "crew", "Floor"]])

  await getButton(page, "Change the list").click()

  await expect(page.getByLabel("Rows from a spreadsheet")).toHaveValue(/Runner/)
})

test("an invalid row is reported with its number and cause", async ({
  page,
}) => {
  await previewPastedRows(page, [
    HEADER,
    ["Runner", "crew", "Floor"],
    ["Grip", "boss", "Floor"],
  ])

  await expect(page.getByRole("alert")).toContainText(/Row 3: .*boss/)
})

test("a file with a byte order mark and semicolons is imported", async ({
  page,
  production,
}) => {
  await chooseFile(
    page,
    Buffer.from("\uFEFFNAME;ROLE;LINES\r\nRégie;Director;floor\r\n"),
  )

  await getButton(page, "Import 1 member").click()

  await expect(page.getByRole("grid")).toBeVisible()
  expect(await fetchStoredRights(production, "Régie", "Floor")).toEqual([
    "talk",
    "listen",
  ])
})

test("a file that is not UTF-8 is refused", async ({ page }) => {
  await chooseFile(
    page,
    Buffer.from("Name,Role,Lines\nRégie,director,Floor", "latin1"),
  )

  await expect(page.getByRole("alert")).toContainText(/Row 2: .*UTF-8/)
})
