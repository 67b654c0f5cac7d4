import {
  chooseMenuItem,
  connectMember,
  expect,
  openProductionPage,
  submitDialog,
  test,
} from "./fixtures"
import {
  fetchStoredRights,
  getCell,
  getLineHeader,
  getListenKey,
  getMemberHeader,
  getTalkKey,
} from "./matrixLocators"

const CELL_URL = "**/members/*/lines/*"

/** Delays the page's cell edits until the returned function is called. */
async function delayCellEdits(page) {
  let releaseEdits: () => void
  const released = new Promise<void>((resolve) => (releaseEdits = resolve))
  await page.route(CELL_URL, async (route) => {
    await released
    await route.continue()
  })
  return releaseEdits
}

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "matrix")
})

test("a cell edit reaches a connected phone", async ({ page, production }) => {
  const phone = await connectMember(production, "Camera 1")

  await getTalkKey(page, "Camera 1", "Floor").click()

  await expect
    .poll(() => phone.config.lines)
    .toContainEqual(expect.objectContaining({ name: "Floor", canTalk: true }))
})

test("talk on an IFB line is offered to directors only", async ({ page }) => {
  const talkKeys = page.getByRole("button", { name: "talks on Presenter IFB" })

  const rows = page.getByRole("row").filter({ has: talkKeys })

  await expect(rows).toHaveText([/^Director/, /^Producer/])
})

test("talk on a programme line is offered to nobody", async ({ page }) => {
  await expect(getListenKey(page, "Director", "Programme")).toBeVisible()

  await expect(
    page.getByRole("button", { name: "talks on Programme" }),
  ).toHaveCount(0)
})

test("an edit shows before the server has answered", async ({ page }) => {
  await delayCellEdits(page)

  await getTalkKey(page, "Camera 1", "Floor").click()

  await expect(getTalkKey(page, "Camera 1", "Floor")).toHaveAttribute(
    "aria-pressed",
    "true",
  )
})

test("a failed edit is undone and reported", async ({ page }) => {
  await page.route(CELL_URL, (route) => route.abort())

  await getTalkKey(page, "Camera 1", "Floor").click()

  await expect(page.getByRole("alert")).toContainText("was not saved")
  await expect(getTalkKey(page, "Camera 1", "Floor")).toHaveAttribute(
    "aria-pressed",
    "false",
  )
})

test("the last of several unsaved clicks on a key wins", async ({
  page,
  production,
}) => {
  const releaseEdits = await delayCellEdits(page)

  await getTalkKey(page, "Camera 1", "Floor").click({ clickCount: 3 })
  await expect(page.getByText("Saving…")).toBeVisible()
  releaseEdits()

  await expect(page.getByText("Saving…")).toBeHidden()
  expect(await fetchStoredRights(production, "Camera 1", "Floor")).toEqual([
    "talk",
  ])
})

test("two administrators who edit one member at once both keep their edits", async ({
  page,
  browser,
  production,
}) => {
  const otherPage = await browser.newPage()
  await openProductionPage(otherPage, production, "matrix")
  const releaseEdits = await delayCellEdits(page)

  await getTalkKey(page, "Camera 1", "Floor").click()
  await getListenKey(otherPage, "Camera 1", "Technical").click()
  await expect
    .poll(() => fetchStoredRights(production, "Camera 1", "Technical"))
    .toEqual(["listen"])
  releaseEdits()

  for (const consolePage of [page, otherPage]) {
    await expect(getTalkKey(consolePage, "Camera 1", "Floor")).toHaveAttribute(
      "aria-pressed",
      "true",
    )
    await expect(
      getListenKey(consolePage, "Camera 1", "Technical"),
    ).toHaveAttribute("aria-pressed", "true")
  }
  await otherPage.close()
})

test("arrow keys move the focus between cells", async ({ page }) => {
  await getCell(page, "Camera 1", "Cameras").press("ArrowDown")
  await page.keyboard.press("ArrowRight")

  await expect(getCell(page, "Camera 2", "Floor")).toBeFocused()
})

test("Home moves the focus to the row's menu", async ({ page }) => {
  await getCell(page, "Camera 1", "Floor").press("Home")

  await expect(getMemberHeader(page, "Camera 1")).toBeFocused()
})

for (const [key, expectedRights] of [
  ["t", ["talk"]],
  ["L", ["listen"]],
  ["Space", ["talk", "listen"]],
]) {
  test(`the ${key} key assigns ${expectedRights.join(" and ")}`, async ({
    page,
    production,
  }) => {
    await getCell(page, "Camera 1", "Floor").press(key)

    await expect
      .poll(() => fetchStoredRights(production, "Camera 1", "Floor"))
      .toEqual(expectedRights)
  })
}

test("a row's menu assigns every line", async ({ page, production }) => {
  const phone = await connectMember(production, "Camera 1")

  await chooseMenuItem(getMemberHeader(page, "Camera 1"), "Talk and listen")

  await expect
    .poll(() =>
      phone.config.lines
        .filter(({ canTalk }) => canTalk)
        .map(({ name }) => name),
    )
    .toEqual(["Production", "Cameras", "Floor", "Technical"])
})

test("a programme line's menu offers no talk", async ({ page }) => {
  await getLineHeader(page, "Programme").click()

  await expect(page.getByRole("menuitem").first()).toHaveText("Listen only")
  await expect(page.getByRole("menuitem", { name: "talk" })).toHaveCount(0)
})

test("a column's menu asks before it removes rights", async ({ page }) => {
  await chooseMenuItem(getLineHeader(page, "Cameras"), "Listen only")

  await expect(page.getByRole("dialog")).toContainText(
    "7 members lose keys on Cameras",
  )
})

test("a column's menu assigns every member once confirmed", async ({
  page,
  production,
}) => {
  await chooseMenuItem(getLineHeader(page, "Cameras"), "Listen only")
  await submitDialog(page, "Listen only")

  for (const memberName of ["Camera 1", "Presenter"]) {
    await expect
      .poll(() => fetchStoredRights(production, memberName, "Cameras"))
      .toEqual(["listen"])
  }
})

test("the search field filters the rows", async ({ page }) => {
  await page.getByRole("searchbox").fill("camera 3")

  await expect(page.getByRole("rowheader")).toHaveText([/^Camera 3/])
})
