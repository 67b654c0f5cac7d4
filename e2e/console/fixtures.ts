import { test as baseTest, expect } from "@playwright/test"
import { getChromiumLaunchOptions } from "@/dev/chromium"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  createProduction,
  startTestServer,
  TEST_ADMINISTRATOR,
} from "@/dev/testServer"

/**
 * Every test opens the console at this name, which Chromium maps to loopback. As
 * at a venue, the origin is then not a secure context.
 */
const VENUE_HOSTNAME = "comms.test"

export const test = baseTest.extend({
  launchOptions: [
    getChromiumLaunchOptions([
      `--host-resolver-rules=MAP ${VENUE_HOSTNAME} 127.0.0.1`,
      "--no-proxy-server",
    ]),
    { scope: "worker" },
  ],
  viewport: { width: 1366, height: 768 },
  contextOptions: { reducedMotion: "reduce" },

  /** The real server, on a database that has only an administrator. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer()
    await provide(server)
    await server.close()
  },

  baseURL: async ({ server }, provide) => {
    await provide(`http://${VENUE_HOSTNAME}:${server.port}/console/`)
  },

  /** Fails the test on an uncaught exception in the console. */
  page: async ({ page }, provide) => {
    await provide(page)
    expect(await page.pageErrors()).toEqual([])
  },

  /** The studio show template, named "Evening News". */
  production: async ({ server }, provide) => {
    await provide(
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

export async function submitSignIn(
  page,
  { email, password } = TEST_ADMINISTRATOR,
) {
  await page.getByLabel("Email").fill(email)
  await page.getByLabel("Password", { exact: true }).fill(password)
  await getButton(page, "Sign in").click()
}

/** Opens `path`, which is relative to /console/, as the administrator. */
export async function openConsole(page, path = "") {
  await page.goto(path)
  await submitSignIn(page)
  await expect(getButton(page, "Sign in")).toBeHidden()
}

export function openProductionPage(page, production, pageName) {
  return openConsole(page, `productions/${production.id}/${pageName}`)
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
