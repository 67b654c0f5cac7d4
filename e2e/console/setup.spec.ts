import {
  getTalkKey as getPanelTalkKey,
  waitUntilConnected,
} from "../support/phone"
import { expect, getButton, submitDialog, test } from "./fixtures"
import { getCell } from "./matrixLocators"
import { decodeQrCode } from "./qrCode"

const CREW_COUNT = 40

async function createProductionFromTemplate(page) {
  await getButton(page, "Create your first production").click()
  await page.getByLabel("Name").fill("Saturday Match")
  await page.getByRole("radio", { name: "Outside broadcast" }).click()
  await submitDialog(page, "Create production")
}

async function importSpotters(page) {
  const rows = Array.from(
    { length: CREW_COUNT },
    (_, index) => `Spotter ${index + 1}\tCrew\tProduction`,
  )
  await page.getByRole("link", { name: "Import crew" }).click()
  await page
    .getByLabel("Rows from a spreadsheet")
    .fill(["Name\tRole\tLines", ...rows].join("\n"))
  await getButton(page, "Preview").click()
  await getButton(page, `Import ${CREW_COUNT} members`).click()
  await expect(page.getByRole("grid")).toBeVisible()
}

async function openSheetForEveryone(page) {
  await page.getByRole("link", { name: "Invites" }).click()
  await getButton(page, /^Invite \d+ members$/).click()
  await submitDialog(page, /^Create \d+ invites$/)
  await page.getByRole("link", { name: "QR sheet" }).click()
}

/** Follows a card's QR code to the invite page, and returns that page's link to the app. */
async function scanCard(page, name) {
  const pageUrl = await decodeQrCode(page.getByRole("article", { name }))
  const invitePage = await page.context().newPage()
  await invitePage.goto(pageUrl)
  return invitePage
    .getByRole("link", { name: "Open in OnCans" })
    .getAttribute("href")
}

test("from an empty server, a phone joins by a printed QR code and follows the matrix", async ({
  page,
  openPhone,
}) => {
  await page.goto("")
  await createProductionFromTemplate(page)
  await importSpotters(page)
  await openSheetForEveryone(page)
  const phone = await openPhone({
    deepLink: await scanCard(page, "Spotter 40"),
  })
  await waitUntilConnected(phone)
  await expect(getPanelTalkKey(phone, "Production")).toBeVisible()

  await page.getByRole("link", { name: "Invites" }).click()
  await page.getByRole("link", { name: "Matrix" }).click()
  await expect(page.getByRole("grid")).toBeVisible()
  await page.getByRole("searchbox").fill("Spotter 40")
  await getCell(page, "Spotter 40", "Production").press("Space")
  await getCell(page, "Spotter 40", "Replay").press("Space")

  await expect(getPanelTalkKey(phone, "Replay")).toBeVisible()
  await expect(getPanelTalkKey(phone, "Production")).toBeHidden()
})
