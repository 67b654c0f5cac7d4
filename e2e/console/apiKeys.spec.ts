import {
  connectMember,
  expect,
  getButton,
  openProductionPage,
  selectOption,
  submitDialog,
  test,
} from "./fixtures"
import { createApiKey } from "./galleryActions"

function readCode(page, label) {
  return page
    .getByRole("group", { name: label })
    .getByRole("code")
    .textContent()
}

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "api-keys")
})

test("a key is shown only until its dialog closes", async ({ page }) => {
  const apiKey = await createApiKey(page)

  await expect(page.getByRole("table")).toContainText("Stream Deck")
  await expect(page.locator("body")).not.toContainText(apiKey)
})

test("the control request that the page builds sets a member's tally", async ({
  page,
  server,
  production,
}) => {
  const phone = await connectMember(production, "Camera 2")
  const token = await createApiKey(page)
  await selectOption(page, "Action", "Tally: preview")
  await selectOption(page, "Member", "Camera 2")
  const { pathname } = new URL(await readCode(page, "URL"))

  await server.sendRequest("POST", pathname, {
    token,
    body: JSON.parse(await readCode(page, "Body")),
  })

  await expect
    .poll(() => phone.roster.get(phone.config.memberId).tally)
    .toBe("preview")
})

test("the request that counts everyone in names no member", async ({
  page,
}) => {
  await createApiKey(page)

  await selectOption(page, "Action", "Count everyone in")

  expect(JSON.parse(await readCode(page, "Body"))).toEqual({
    type: "countIn",
    targetId: null,
    value: 10,
  })
})

test("a revoked key is refused", async ({ page, server, production }) => {
  const token = await createApiKey(page)

  await getButton(page, "Revoke key").click()
  await submitDialog(page, "Revoke key")

  expect(
    await server.sendRequest("GET", `/productions/${production.id}/roster`, {
      token,
    }),
  ).toMatchObject({ status: 401 })
})
