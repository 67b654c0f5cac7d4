import { AxeBuilder } from "@axe-core/playwright"
import {
  chooseMenuItem,
  connectMember,
  expect,
  findLine,
  findMember,
  getButton,
  openProductionPage,
  test,
} from "./fixtures"
import { addTslMixer, createApiKey } from "./galleryActions"
import { getLineHeader } from "./matrixLocators"

async function findSeriousViolations(page) {
  // A colour that is still in transition has a transient contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0)
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))
}

async function openDialog(page, buttonName) {
  await getButton(page, buttonName).click()
  await page.getByRole("dialog").waitFor()
}

async function openWithInvite(page, production, pageName) {
  await production.addInvite((await findMember(production, "Camera 1")).id)
  await openProductionPage(page, production, pageName)
  await page.getByText("Camera 1").waitFor()
}

/** Each function opens one view and waits for its content. */
const VIEWS = {
  "sign-in": async (page) => {
    await page.goto("")
    await chooseMenuItem(
      page.getByRole("button", { name: "My account" }),
      "Sign out",
    )
    await getButton(page, "Sign in").click()
    await page.getByText("Required").first().waitFor()
  },
  productions: async (page) => {
    await page.goto("")
    await page.getByRole("link", { name: "Evening News" }).waitFor()
  },
  "new production": async (page) => {
    await page.goto("")
    await openDialog(page, "New production")
  },
  accounts: async (page) => {
    await page.goto("accounts")
    await page.getByRole("table").waitFor()
  },
  "new account": async (page) => {
    await page.goto("accounts")
    await openDialog(page, "New account")
  },
  matrix: async (page, production) => {
    await openProductionPage(page, production, "matrix")
    await getLineHeader(page, "Cameras").click()
    await page.getByRole("menu").waitFor()
  },
  "new member": async (page, production) => {
    await openProductionPage(page, production, "matrix")
    await openDialog(page, "Add member")
  },
  "line order": async (page, production) => {
    await openProductionPage(page, production, "matrix")
    await chooseMenuItem(getLineHeader(page, "Cameras"), "Reorder lines")
    await page.getByRole("dialog").waitFor()
  },
  import: async (page, production) => {
    await openProductionPage(page, production, "matrix/import")
    await page.getByRole("textbox").fill("Name,Role\nGrip,boss")
    await getButton(page, "Preview").click()
    await page.getByRole("alert").waitFor()
  },
  invites: (page, production) => openWithInvite(page, production, "invites"),
  "QR sheet": (page, production) =>
    openWithInvite(page, production, "invites/sheet"),
  live: async (page, production) => {
    const camera = await connectMember(production, "Camera 1")
    camera.sendMessage({
      type: "talk",
      lineId: (await findLine(production, "Cameras")).id,
      mode: "latched",
    })
    await openProductionPage(page, production, "live")
    await page.getByText("Talking on Cameras").waitFor()
  },
  "programme feeds": async (page, production) => {
    await openProductionPage(page, production, "feeds")
    await page.getByText("No feed").waitFor()
  },
  "feed command": async (page, production) => {
    await openProductionPage(page, production, "feeds")
    await openDialog(page, "Get the command")
  },
  "mixer tally": async (page, production) => {
    await openProductionPage(page, production, "tally")
    await addTslMixer(page)
  },
  "input mapping": async (page, production) => {
    await openProductionPage(page, production, "tally")
    await addTslMixer(page)
    await openDialog(page, "Map inputs")
  },
  "API keys": async (page, production) => {
    await openProductionPage(page, production, "api-keys")
    await createApiKey(page)
  },
  "not found": async (page) => {
    await page.goto("unknown")
    await page.getByText("Page not found").waitFor()
  },
}

for (const [viewName, openView] of Object.entries(VIEWS)) {
  test(`the ${viewName} view has no serious axe violation in either theme`, async ({
    page,
    production,
  }) => {
    await openView(page, production)

    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme })
      await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme)
      expect(await findSeriousViolations(page), colorScheme).toEqual([])
    }
  })
}
