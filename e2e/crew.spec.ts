import { expect, test } from "./support/fixtures"
import { getAudibleMs } from "./support/outputMeter"
import {
  getTalkKey,
  holdKey,
  releaseKey,
  waitUntilConnected,
} from "./support/phone"

/** Longer than any beep. */
const SPEECH_DURATION_MS = 1500

/** A sheet keeps a hidden copy of its content. */
function getButton(phone, name) {
  return phone
    .getByRole("button", { name, exact: true })
    .filter({ visible: true })
}

async function openRoster(phone) {
  await phone.getByRole("tab", { name: "Roster" }).click()
}

async function openMemberMenu(phone, memberName) {
  await openRoster(phone)
  await getButton(phone, `Actions for ${memberName}`).click()
}

test("acceptance check 7, private call: only the callee hears it or sees it", async ({
  production,
  joinAsMember,
}) => {
  const caller = await joinAsMember(production.members.camera1)
  const callee = await joinAsMember(production.members.floorManager)
  const thirdMember = await joinAsMember(production.members.camera3)
  await openRoster(thirdMember)
  await openRoster(caller)

  await holdKey(getButton(caller, "Floor Manager"))

  await expect(callee.getByTestId("cue")).toContainText("from Camera 1")
  await expect
    .poll(() => getAudibleMs(callee))
    .toBeGreaterThan(SPEECH_DURATION_MS)
  expect(await getAudibleMs(thirdMember)).toBe(0)
  await expect(getButton(thirdMember, "Camera 1")).toHaveText(/Crew$/)
})

test("Reply answers the last private caller", async ({
  production,
  joinAsMember,
}) => {
  const caller = await joinAsMember(production.members.camera1)
  const callee = await joinAsMember(production.members.floorManager)
  await openRoster(caller)
  await holdKey(getButton(caller, "Floor Manager"))
  await expect(getButton(callee, "Reply")).toContainText("Camera 1")
  await releaseKey(caller)

  await holdKey(getButton(callee, "Reply"))

  await expect(caller.getByTestId("cue")).toContainText("from Floor Manager")
  await expect
    .poll(() => getAudibleMs(caller))
    .toBeGreaterThan(SPEECH_DURATION_MS)
})

test("a priority call reaches a member who shares no talk line with the caller", async ({
  production,
  joinAsMember,
}) => {
  const operator = await joinAsMember(production.members.operator)
  const presenter = await joinAsMember(production.members.presenter)

  await holdKey(getButton(operator, "Priority call"))

  await expect(presenter.getByTestId("cue")).toContainText("PRIORITY CALL")
  await expect
    .poll(() => getAudibleMs(presenter))
    .toBeGreaterThan(SPEECH_DURATION_MS)
})

test("LISTEN stays off after the app restarts", async ({
  production,
  joinAsMember,
}) => {
  const phone = await joinAsMember(production.members.camera1)
  await phone.getByRole("switch", { name: "Listen to Floor" }).click()
  await expect(phone.getByText("OFF", { exact: true })).toBeVisible()

  await phone.reload()
  await waitUntilConnected(phone)

  await expect(
    phone.getByRole("switch", { checked: false }),
  ).toHaveAccessibleName("Listen to Floor")
})

test.describe("an operator's row menu", () => {
  let operator
  let camera

  test.beforeEach(async ({ production, joinAsMember }) => {
    operator = await joinAsMember(production.members.operator)
    camera = await joinAsMember(production.members.camera1)
    await openMemberMenu(operator, "Camera 1")
  })

  test("Clear talk releases a key that is still held", async () => {
    const talkKey = getTalkKey(camera, "Cameras")
    await holdKey(talkKey)
    await expect(talkKey).toHaveText(/TALKING$/)

    await getButton(operator, "Clear talk").click()

    await expect(talkKey).toHaveText(/TALK$/)
  })

  test("acceptance check 9, count-in: the member sees its sender and seconds", async () => {
    await getButton(operator, "Start count-in").click()
    await operator.getByRole("radio", { name: "30" }).click()

    await getButton(operator, "Start count-in").click()

    await expect(camera.getByTestId("cue")).toHaveText(
      /^COUNT-IN.*Comms Operator\d+$/,
    )
  })

  test("Set tally lights the member's lamp", async () => {
    await operator.getByRole("radio", { name: "On air" }).click()

    await expect(camera.getByTestId("tally-lamp")).toHaveText("ON AIR")
  })

  test("Remove from comms returns the member to Join", async () => {
    await getButton(operator, "Remove from comms").click()

    await getButton(operator, "Remove").click()

    await expect(camera.getByText("Removed by operator")).toBeVisible()
    await expect(getButton(operator, "Camera 1")).toContainText("Offline")
  })
})
