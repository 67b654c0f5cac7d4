import { connectSocket } from "@/dev/socketClient/connect"
import { createProduction } from "@/dev/testServer"
import { test as baseTest, expect } from "../support/fixtures"

/**
 * Every test opens the console at this name, which Chromium maps to loopback. As
 * at a venue, the origin is then not a secure context.
 */
const VENUE_HOSTNAME = "comms.internal"

export const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, provideFixture) => {
      const args = [
        ...launchOptions.args,
        `--host-resolver-rules=MAP ${VENUE_HOSTNAME} 127.0.0.1`,
        "--no-proxy-server",
      ]
      await provideFixture({ ...launchOptions, args })
    },
    { scope: "worker" },
  ],
  viewport: { width: 1366, height: 768 },
  contextOptions: { reducedMotion: "reduce" },

  baseURL: async ({ server }, provideFixture) => {
    await provideFixture(`http://${VENUE_HOSTNAME}:${server.port}/console/`)
  },

  /** The administrator is signed in. */
  storageState: async ({ server, baseURL }, provideFixture) => {
    const value = JSON.stringify({
      state: { token: server.admin.token },
      version: 1,
    })
    await provideFixture({
      cookies: [],
      origins: [
        {
          origin: new URL(baseURL).origin,
          localStorage: [{ name: "oncans.console.session", value }],
        },
      ],
    })
  },

  /** Fails the test on an uncaught exception in the console. */
  page: async ({ page }, provideFixture) => {
    await provideFixture(page)
    expect(await page.pageErrors()).toEqual([])
  },

  /** The studio show template, named "Evening News". */
  production: async ({ server }, provideFixture) => {
    await provideFixture(
      await createProduction(server.admin, { template: "studioShow" }),
    )
  },
})

export { expect }

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true })
}

export function getTableRow(page, text) {
  return page.getByRole("row").filter({ hasText: text })
}

export function openProductionPage(page, production, pageName) {
  return page.goto(`productions/${production.id}/${pageName}`)
}

export async function chooseMenuItem(menuButton, name) {
  await menuButton.click()
  await menuButton.page().getByRole("menuitem", { name, exact: true }).click()
}

/** Clicks the dialog's button and waits until that form has closed. */
export async function submitDialog(page, buttonName) {
  const button = getButton(page.getByRole("dialog"), buttonName)
  await button.click()
  await expect(button).toBeHidden()
}

export async function selectOption(page, label, optionName) {
  await page.getByRole("combobox", { name: label }).click()
  await page.getByRole("option", { name: optionName }).click()
}

/** Pastes into a new text area, since this origin has no `navigator.clipboard`. */
export async function readClipboard(context) {
  const page = await context.newPage()
  await page.setContent("<textarea></textarea>")
  await page.getByRole("textbox").press("ControlOrMeta+V")
  return page.getByRole("textbox").inputValue()
}

export async function findMember(production, displayName) {
  const members = await production.listMembers()
  return members.find((member) => member.displayName === displayName)
}

export async function findLine(production, name) {
  const lines = await production.listLines()
  return lines.find((line) => line.name === name)
}

/** Connects a raw protocol client as a guest in the named position. */
export async function connectMember(production, displayName) {
  const member = await findMember(production, displayName)
  return connectSocket(await production.addGuest(member.id))
}
