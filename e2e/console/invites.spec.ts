import { redeemInvite } from "@/dev/testServer"
import {
  expect,
  findMember,
  getButton,
  getTableRow,
  openProductionPage,
  readClipboard,
  selectOption,
  submitDialog,
  test,
} from "./fixtures"
import { decodeQrCode } from "./qrCode"

async function addInvite(production, memberName) {
  const member = await findMember(production, memberName)
  return production.addInvite(member.id)
}

async function stubServerAddresses(page, addresses) {
  await page.route("**/admin/server-addresses", (route) =>
    route.fulfill({ json: addresses }),
  )
}

async function openInviteForm(page, production, memberName) {
  await openProductionPage(page, production, "invites")
  await getButton(page, "New invite").click()
  await selectOption(page, "Member", memberName)
}

test("Copy link works without navigator.clipboard", async ({
  page,
  context,
  production,
  baseURL,
}) => {
  const { code } = await addInvite(production, "Camera 1")
  await openProductionPage(page, production, "invites")
  await getButton(page, "Show QR code").click()

  await getButton(page.getByRole("dialog"), "Copy link").click()

  expect(await readClipboard(context)).toBe(
    new URL(`/join/${code}`, baseURL).href,
  )
})

test("Copy all links copies a row for each active invite", async ({
  page,
  context,
  production,
  baseURL,
}) => {
  const camera = await addInvite(production, "Camera 1")
  const sound = await addInvite(production, "Sound")
  await production.addGuest((await findMember(production, "Camera 2")).id)
  await openProductionPage(page, production, "invites")

  await getButton(page, "Copy all links").click()

  const { origin } = new URL(baseURL)
  expect(await readClipboard(context)).toBe(
    `Camera 1\t${origin}/join/${camera.code}\nSound\t${origin}/join/${sound.code}`,
  )
})

test("a new invite's QR code opens the page that names its position", async ({
  page,
  production,
}) => {
  await openInviteForm(page, production, "Camera 2")
  await submitDialog(page, "Create invite")

  await page.goto(await decodeQrCode(page.getByRole("dialog")))

  await expect(page.getByText("Camera 2")).toBeVisible()
})

test("a reusable invite counts the people who joined", async ({
  page,
  server,
  production,
}) => {
  await openInviteForm(page, production, "Camera 2")
  await page.getByLabel("Reusable").check()
  await submitDialog(page, "Create invite")
  const pageUrl = await page.getByRole("code").textContent()

  await redeemInvite(server.url, pageUrl.split("/").at(-1))

  await expect(getTableRow(page, "Camera 2")).toContainText(
    "Reusable · 1 joined",
  )
})

test("a reusable invite is not offered for a director", async ({
  page,
  production,
}) => {
  await openInviteForm(page, production, "Director")

  await expect(page.getByLabel("Reusable")).toBeDisabled()
})

test("the form warns that an invite replaces the position's guest", async ({
  page,
  production,
}) => {
  await production.addGuest((await findMember(production, "Camera 1")).id)

  await openInviteForm(page, production, "Camera 1")

  await expect(page.getByRole("note")).toContainText("replaces them")
})

test("a redeemed invite shows as used without a reload", async ({
  page,
  server,
  production,
}) => {
  const { code } = await addInvite(production, "Camera 1")
  await openProductionPage(page, production, "invites")
  await expect(getTableRow(page, "Camera 1")).toContainText("Active")

  await redeemInvite(server.url, code)

  await expect(getTableRow(page, "Camera 1")).toContainText("Used")
})

test("a revoked invite cannot be redeemed", async ({
  page,
  server,
  production,
}) => {
  const { code } = await addInvite(production, "Camera 1")
  await openProductionPage(page, production, "invites")

  await getButton(page, "Revoke invite").click()
  await submitDialog(page, "Revoke invite")

  await expect(redeemInvite(server.url, code)).rejects.toMatchObject({
    status: 410,
  })
})

test("the sheet has a card for each active invite only", async ({
  page,
  production,
}) => {
  await addInvite(production, "Camera 2")
  await production.addGuest((await findMember(production, "Camera 1")).id)

  await openProductionPage(page, production, "invites/sheet")

  await expect(page.getByRole("article").getByRole("heading")).toHaveText([
    "Camera 2",
  ])
})

test("with several server addresses, links carry the chosen one", async ({
  page,
  production,
}) => {
  const { code } = await addInvite(production, "Camera 1")
  await stubServerAddresses(page, [
    { serverUrl: "http://192.0.2.10:8080", interfaceName: "eth0" },
    { serverUrl: "http://198.51.100.7:8080", interfaceName: "wlan0" },
  ])
  await openProductionPage(page, production, "invites/sheet")

  await page.getByRole("button", { name: "wlan0" }).click()

  expect(await decodeQrCode(page)).toBe(`http://198.51.100.7:8080/join/${code}`)
})

test("a loopback server address gets a warning", async ({
  page,
  production,
}) => {
  await addInvite(production, "Camera 1")
  await stubServerAddresses(page, [
    { serverUrl: "http://localhost:8080", interfaceName: null },
  ])

  await openProductionPage(page, production, "invites")

  await expect(page.getByRole("alert")).toContainText(
    "Phones cannot reach this address",
  )
})
