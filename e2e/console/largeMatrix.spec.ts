import { crewImportRoutes } from "@oncans/protocol/admin"
import { createProduction } from "@/dev/testServer"
import { expect, openProductionPage, test } from "./fixtures"
import { getCell } from "./matrixLocators"

const MEMBER_COUNT = 400
const LINE_COUNT = 40
const MAX_RENDERED_CELL_COUNT = 400

test.beforeEach(async ({ page, server }) => {
  const production = await createProduction(server.admin)
  const rows = Array.from(
    { length: MEMBER_COUNT },
    (_, index) => `Position ${index + 1},crew,Line ${(index % LINE_COUNT) + 1}`,
  )
  await server.admin.callRoute(crewImportRoutes.applyCrewImport, {
    params: production.params,
    body: Buffer.from(["name,role,lines", ...rows].join("\n")),
  })
  await openProductionPage(page, production, "matrix")
})

test("a matrix of 400 members and 40 lines renders only the cells in view", async ({
  page,
}) => {
  await expect(getCell(page, "Position 5", "Line 5")).toBeVisible()

  expect(await page.getByRole("gridcell").count()).toBeLessThan(
    MAX_RENDERED_CELL_COUNT,
  )
})

test("Control+End scrolls to the last cell and focuses it", async ({
  page,
}) => {
  await getCell(page, "Position 1", "Line 1").press("Control+End")

  const lastCell = getCell(page, "Position 400", "Line 40")
  await expect(lastCell).toBeFocused()
  await expect(lastCell).toBeInViewport()
})

test("the focused cell keeps the focus when it is scrolled out of view", async ({
  page,
}) => {
  const firstCell = getCell(page, "Position 1", "Line 1")
  await firstCell.focus()

  await page
    .getByRole("grid")
    .evaluate((grid) => grid.scrollTo(grid.scrollWidth, grid.scrollHeight))

  await expect(getCell(page, "Position 400", "Line 40")).toBeInViewport()
  await expect(firstCell).toBeFocused()
})
