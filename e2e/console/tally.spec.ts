import { connect } from "node:net"
import {
  chooseMenuItem,
  connectMember,
  expect,
  getButton,
  openProductionPage,
  selectOption,
  submitDialog,
  test,
} from "./fixtures"
import {
  addTslMixer,
  fillTslMixerForm,
  listenOnFreePort,
} from "./galleryActions"

/** TSL 5.0 on TCP: index 1, labelled "CAM 1", with a red lamp. */
const INPUT_1_ON_AIR = Buffer.from(
  "fe020f00000000000100c100050043414d2031",
  "hex",
)

function cutToInput1(port) {
  const mixer = connect(port, "127.0.0.1")
  // The server resets a connection from an address that it does not accept.
  mixer.on("error", () => mixer.destroy())
  mixer.write(INPUT_1_ON_AIR)
  return mixer
}

function getInput1(page) {
  return page.getByRole("listitem", { name: "Input 1" })
}

function chooseMixerAction(page, action) {
  return chooseMenuItem(
    page.getByRole("button", { name: "Actions for" }),
    action,
  )
}

test.beforeEach(async ({ page, production }) => {
  await openProductionPage(page, production, "tally")
})

test("incoming tally shows before its input is mapped", async ({ page }) => {
  cutToInput1(await addTslMixer(page))

  await expect(page.getByText("Connected")).toBeVisible()
  await expect(getInput1(page)).toHaveText(/CAM 1.*On air.*Not mapped/)
})

test("mapping an input gives the member its tally", async ({
  page,
  production,
}) => {
  const phone = await connectMember(production, "Camera 3")
  cutToInput1(await addTslMixer(page))

  await getButton(page, "Map inputs").click()
  await selectOption(page, "Member", "Camera 3")
  await submitDialog(page, "Save")

  await expect
    .poll(() => phone.roster.get(phone.config.memberId).tally)
    .toBe("program")
})

test("the mapping form lists a reported input by the mixer's name", async ({
  page,
}) => {
  cutToInput1(await addTslMixer(page))
  await expect(getInput1(page)).toBeVisible()

  await getButton(page, "Map inputs").click()

  await expect(page.getByRole("dialog")).toContainText("CAM 1")
})

test("a mapping row without a member is not saved", async ({ page }) => {
  await addTslMixer(page)
  await getButton(page, "Map inputs").click()

  await getButton(page, "Add input").click()
  await selectOption(page, "Member for input 2", "Camera 2")
  await submitDialog(page, "Save")

  await expect(page.getByRole("listitem")).toHaveText([/Input 2.*Camera 2/])
})

test("an input index outside the protocol's range is refused at its field", async ({
  page,
}) => {
  await addTslMixer(page)
  await getButton(page, "Map inputs").click()

  await page.getByRole("textbox", { name: "Input" }).fill("70000")
  await getButton(page, "Save").click()

  await expect(page.getByText("Enter 65534 or less")).toBeVisible()
})

test("a closed link removes its tally from the page", async ({ page }) => {
  const mixer = cutToInput1(await addTslMixer(page))
  await expect(getInput1(page)).toContainText("On air")

  mixer.end()

  await expect(page.getByText("Waiting for the mixer")).toBeVisible()
  await expect(page.getByText("On air")).toBeHidden()
})

test("an unreachable server removes incoming tally from the page", async ({
  page,
}) => {
  cutToInput1(await addTslMixer(page))
  await expect(getInput1(page)).toContainText("On air")

  await page.route("**/tally-status", (route) => route.abort())

  await expect(page.getByText("On air")).toBeHidden()
})

test("the page names a sender that is not the mixer's address", async ({
  page,
}) => {
  cutToInput1(await addTslMixer(page, "127.0.0.2"))

  await expect(page.getByRole("note")).toContainText(
    "Tally from 127.0.0.1 was ignored",
  )
})

test("a corrected mixer address is accepted", async ({ page }) => {
  const port = await addTslMixer(page, "127.0.0.2")

  await chooseMixerAction(page, "Edit mixer")
  await page.getByLabel("Mixer's address").fill(" 127.0.0.1 ")
  await submitDialog(page, "Save")
  cutToInput1(port)

  await expect(getInput1(page)).toContainText("On air")
})

test("a port in use is reported at its field", async ({ page }) => {
  const listener = await listenOnFreePort()

  await fillTslMixerForm(page, "127.0.0.1", listener.address().port)
  await getButton(page.getByRole("dialog"), "Add mixer").click()

  await expect(
    page.getByLabel("Port on this server"),
  ).toHaveAccessibleDescription(/cannot use this port/)
  listener.close()
})

test("a deleted mixer leaves the page", async ({ page }) => {
  await addTslMixer(page)

  await chooseMixerAction(page, "Delete mixer")
  await submitDialog(page, "Delete mixer")

  await expect(page.getByText("No mixer yet")).toBeVisible()
})
