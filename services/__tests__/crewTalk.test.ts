import { PRIORITY_TARGET } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
import {
  doubleTapKey,
  flushPromises,
  getGain,
  getMember,
  getMode,
  holdRow,
} from "./support/actions"
import {
  captureSpeech,
  collectSpeech,
  joinPhones,
  startProduction,
} from "./support/crew"

describe("a private call pressed, released and pressed again", () => {
  const gapsMs = [0, 1, 10, 50, 100, 250, 299, 300, 301, 500]

  async function callAtEachGap(caller, callee) {
    for (const gapMs of [...gapsMs, 0]) {
      caller.client.talk.pressMember(callee.id)
      captureSpeech(caller, "before the call opens")
      caller.client.talk.holdMember(callee.id)
      captureSpeech(caller, "private")
      caller.client.talk.releaseMember(callee.id)
      caller.adapters.timers.advanceTime(gapMs)
      if (gapMs > 0) await flushPromises()
    }
  }

  it.each([false, true])(
    "reaches no third party at any gap (line latched: %s)",
    async (isLatched) => {
      const { members, lineIds } = await startProduction()
      const [caller, callee, thirdParty] = await joinPhones(
        members.camera1,
        members.camera2,
        members.director,
      )
      if (isLatched) doubleTapKey(caller, lineIds.cameras)

      await callAtEachGap(caller, callee)

      expect(await collectSpeech(thirdParty, caller)).toEqual([])
      expect(await collectSpeech(callee, caller)).toEqual(
        Array(gapsMs.length + 1).fill("private"),
      )
    },
  )
})

it("resumes a latched line for the crew when the private call is released", async () => {
  const { members, lineIds } = await startProduction()
  const [caller, callee, director] = await joinPhones(
    members.camera1,
    members.camera2,
    members.director,
  )
  doubleTapKey(caller, lineIds.cameras)
  holdRow(caller, callee.id)

  caller.client.talk.releaseMember(callee.id)
  await flushPromises()
  captureSpeech(caller, "on the line")

  await expect.poll(() => director.heardSpeech).toEqual(["on the line"])
})

it("answers the last private caller with the Reply key", async () => {
  const { members } = await startProduction()
  const [director, camera] = await joinPhones(members.director, members.camera1)
  holdRow(director, camera.id)
  await expect
    .poll(() => camera.client.stores.calls.getState().lastPrivateCallerId)
    .toBe(director.id)
  director.client.talk.releaseMember(camera.id)

  camera.client.talk.pressReply()
  captureSpeech(camera, "reply")

  await expect.poll(() => director.heardSpeech).toEqual(["reply"])
})

it("reaches and ducks a member who shares no line with a priority call", async () => {
  const { members, lineIds } = await startProduction()
  const [operator, presenter] = await joinPhones(
    members.operator,
    members.presenter,
  )

  operator.client.talk.pressKey(PRIORITY_TARGET)
  captureSpeech(operator, "all stations")

  await expect.poll(() => presenter.heardSpeech).toEqual(["all stations"])
  await expect
    .poll(() => getGain(presenter, lineIds.programme))
    .toBeCloseTo(0.08)
})

it("delivers a call signal with LISTEN off", async () => {
  const { members, lineIds } = await startProduction()
  const [director, camera] = await joinPhones(members.director, members.camera1)
  camera.client.settings.updateLine(lineIds.cameras, { listenOn: false })

  director.client.commands.sendCallSignal(lineIds.cameras)

  await expect
    .poll(() =>
      camera.client.stores.calls.getState().callSignals.get(lineIds.cameras),
    )
    .toBe(director.id)
})

it("lets nobody hear an idle member who has micAlwaysOn", async () => {
  const { members } = await startProduction()
  const [camera, director] = await joinPhones(members.camera1, members.director)
  camera.client.settings.updateAudio({ micAlwaysOn: true })

  captureSpeech(camera, "no key pressed")

  expect(camera.adapters.audioEngine.isTransmitting()).toBe(true)
  expect(await collectSpeech(director, camera)).toEqual([])
})

it("is heard again on a new press after Clear talk", async () => {
  const { members, lineIds } = await startProduction()
  const [camera, operator] = await joinPhones(members.camera1, members.operator)
  camera.client.talk.pressKey(lineIds.cameras)
  await expect
    .poll(() => getMember(operator, camera.id).talkingOn)
    .toHaveLength(1)
  operator.client.commands.clearTalk(camera.id)
  await expect.poll(() => getMode(camera, lineIds.cameras)).toBe("idle")

  camera.client.talk.releaseKey(lineIds.cameras)
  camera.client.talk.pressKey(lineIds.cameras)
  captureSpeech(camera, "new press")

  await expect.poll(() => operator.heardSpeech).toEqual(["new press"])
})

it("ends a hold when its line is deleted", async () => {
  const { server, id, members, lineIds } = await startProduction()
  const [camera] = await joinPhones(members.camera1)
  camera.client.talk.pressKey(lineIds.cameras)

  await server.admin.deleteLine(id, lineIds.cameras)

  await expect
    .poll(() => camera.adapters.audioEngine.isTransmitting())
    .toBe(false)
})

it.each([
  ["idle", () => undefined],
  ["latched", doubleTapKey],
  [
    "micAlwaysOn",
    ({ client }) => client.settings.updateAudio({ micAlwaysOn: true }),
  ],
])(
  "lets nobody hear the user after a phone call until a new press (%s)",
  async (_name, arrangePhone) => {
    const { members, lineIds } = await startProduction()
    const [camera, director] = await joinPhones(
      members.camera1,
      members.director,
    )
    arrangePhone(camera, lineIds.cameras)

    camera.adapters.audioEngine.emitEvent({ type: "interruptionBegan" })
    captureSpeech(camera, "during the phone call")
    camera.adapters.audioEngine.emitEvent({ type: "interruptionEnded" })
    await flushPromises()
    captureSpeech(camera, "after the phone call")
    camera.client.talk.pressKey(lineIds.cameras)
    captureSpeech(camera, "new press")

    expect(await collectSpeech(director, camera)).toEqual(["new press"])
  },
)
