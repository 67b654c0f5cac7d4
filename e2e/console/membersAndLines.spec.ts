import { memberRoutes } from "@oncans/protocol/admin"
import {
  chooseMenuItem,
  connectMember,
  expect,
  findMember,
  getButton,
  openProductionPage,
  selectOption,
  submitDialog,
  test,
} from "./fixtures"
import {
  fetchStoredRights,
  getLineHeader,
  getMemberHeader,
  getTalkKey,
} from "./matrixLocators"

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "matrix")
})

test("a new line becomes a column", async ({ page }) => {
  await getButton(page, "Add line").click()
  await page.getByLabel("Name").fill("Guest")
  await page.getByRole("radio", { name: "IFB" }).click()
  await submitDialog(page, "Add line")

  await expect(getLineHeader(page, "Guest")).toHaveText("Guest IFB")
})

test("editing a line renames its column", async ({ page }) => {
  await chooseMenuItem(getLineHeader(page, "Floor"), "Edit line")
  await page.getByLabel("Name").fill("Studio")
  await submitDialog(page, "Save")

  await expect(getLineHeader(page, "Studio")).toBeVisible()
})

test("a deleted line leaves the matrix", async ({ page }) => {
  await chooseMenuItem(getLineHeader(page, "Floor"), "Delete line")
  await submitDialog(page, "Delete line")

  await expect(getLineHeader(page, "Floor")).toBeHidden()
})

test("lines reordered by keyboard reach a connected phone", async ({
  page,
  production,
}) => {
  const phone = await connectMember(production, "Camera 1")
  await chooseMenuItem(getLineHeader(page, "Cameras"), "Reorder lines")
  await expect(getButton(page, "Close")).toBeFocused()

  await getButton(page.getByRole("dialog"), "Cameras").press("Space")
  await expect(page.getByText("Cameras: position 2 of 6")).toBeAttached()
  // dnd-kit adds its key listener in a zero-delay timer, which runs before this one.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)))
  await page.keyboard.press("ArrowUp")
  await expect(page.getByText("Cameras: position 1 of 6")).toBeAttached()
  await page.keyboard.press("Space")
  await submitDialog(page, "Save order")

  await expect
    .poll(() => phone.config.lines.map(({ name }) => name))
    .toEqual(["Cameras", "Production", "Programme"])
})

test("members reordered by dragging change the order of the rows", async ({
  page,
}) => {
  await chooseMenuItem(getMemberHeader(page, "Comms"), "Reorder members")
  const dialog = page.getByRole("dialog")

  await getButton(dialog, "Comms").dragTo(getButton(dialog, "Director"), {
    steps: 5,
    force: true,
  })
  await getButton(dialog, "Save order").press("Enter")

  await expect(page.getByRole("rowheader").first()).toHaveText(/^Comms/)
})

test("a new member can start with another member's lines", async ({
  page,
  production,
}) => {
  await getButton(page, "Add member").click()
  await page.getByLabel("Name").fill("Camera 5")
  await selectOption(page, "Same lines as", "Camera 4")
  await submitDialog(page, "Add member")

  expect(await fetchStoredRights(production, "Camera 5", "Cameras")).toEqual([
    "talk",
    "listen",
  ])
})

test("making a member a director offers them IFB talk", async ({ page }) => {
  await chooseMenuItem(getMemberHeader(page, "Camera 1"), "Edit member")
  await page.getByRole("radio", { name: "Director" }).click()
  await submitDialog(page, "Save")

  await expect(getTalkKey(page, "Camera 1", "Presenter IFB")).toBeVisible()
})

test("renaming a member keeps a role that changed while the form was open", async ({
  page,
  server,
  production,
}) => {
  await chooseMenuItem(getMemberHeader(page, "Camera 1"), "Edit member")
  const { id: memberId } = await findMember(production, "Camera 1")
  await server.admin.callRoute(memberRoutes.updateMember, {
    params: { ...production.params, memberId },
    body: { role: "operator" },
  })

  await page.getByLabel("Name").fill("Jib")
  await submitDialog(page, "Save")

  expect(await findMember(production, "Jib")).toMatchObject({
    role: "operator",
  })
})

test("deselecting a member's guest signs that guest out", async ({
  page,
  server,
  production,
}) => {
  const { id } = await findMember(production, "Camera 1")
  const { token } = await production.addGuest(id)
  await expect(getMemberHeader(page, "Camera 1")).toContainText("Guest")

  await chooseMenuItem(getMemberHeader(page, "Camera 1"), "Edit member")
  await selectOption(page, "Account", "Guest who joined by invite")
  await submitDialog(page, "Save")

  expect(
    await server.sendRequest("GET", "/productions", { token }),
  ).toMatchObject({ status: 401 })
})

test("a deleted member leaves the matrix", async ({ page }) => {
  await chooseMenuItem(getMemberHeader(page, "Camera 1"), "Delete member")
  await submitDialog(page, "Delete member")

  await expect(getMemberHeader(page, "Camera 1")).toBeHidden()
})
