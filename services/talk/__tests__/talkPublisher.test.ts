import { PRIORITY_TARGET } from "@oncans/protocol"
import { expect, it, vi } from "vitest"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  doubleTapKey,
  flushPromises,
  getSentMessages,
  holdRow,
  reconnectClient,
  tapKey,
} from "../../__tests__/support/actions"

const HOLDING = { type: "talk", lineId: "cameras", mode: "holding" }
const IDLE = { ...HOLDING, mode: "idle" }

it("sends talk before the engine gets the target", async () => {
  const phone = await createScriptedClient()
  const sendText = vi.spyOn(phone.server.getSocket(), "sendText")
  const setTalkTargets = vi.spyOn(phone.adapters.audioEngine, "setTalkTargets")

  phone.client.talk.pressKey("cameras")

  expect(sendText).toHaveBeenCalledBefore(setTalkTargets)
})

it("sends idle only after the engine has flushed the last frame", async () => {
  const phone = await createScriptedClient()
  const finishFlush = phone.adapters.audioEngine.delayFrameFlush()
  tapKey(phone, "cameras")
  await flushPromises()
  expect(getSentMessages(phone)).toEqual([HOLDING])

  finishFlush()
  await flushPromises()

  expect(getSentMessages(phone)).toEqual([HOLDING, IDLE])
})

it("does not let an earlier release close a key that is pressed again", async () => {
  const phone = await createScriptedClient()

  tapKey(phone, "cameras")
  phone.client.talk.pressKey("cameras")
  await flushPromises()

  expect(getSentMessages(phone)).toEqual([HOLDING])
})

it("announces a press that follows Clear talk before the engine has flushed", async () => {
  const phone = await createScriptedClient()
  phone.client.talk.pressKey("cameras")
  phone.server.sendEvent({
    type: "clearTalk",
    targetId: OWN_MEMBER_ID,
    value: "",
  })

  phone.client.talk.pressKey("cameras")
  await flushPromises()

  expect(getSentMessages(phone)).toEqual([HOLDING, IDLE, HOLDING])
})

it("closes a suspended line before it ends a cancelled private call", async () => {
  const phone = await createScriptedClient()
  doubleTapKey(phone, "cameras")
  holdRow(phone, "director")

  phone.client.talk.cancelMember("director")
  await flushPromises()

  expect(getSentMessages(phone).slice(-2)).toEqual([
    IDLE,
    { type: "private", targetId: null },
  ])
})

it("announces a press on a new connection while a flush from the old one is pending", async () => {
  const phone = await createScriptedClient()
  phone.adapters.audioEngine.delayFrameFlush()
  phone.client.talk.pressKey("cameras")
  reconnectClient(phone)

  phone.client.talk.pressKey("cameras")

  expect(getSentMessages(phone)).toEqual([HOLDING])
})

it("sends idle at once when a phone call stops the engine", async () => {
  const phone = await createScriptedClient()
  phone.adapters.audioEngine.delayFrameFlush()
  phone.client.talk.pressKey("cameras")

  phone.adapters.audioEngine.emitEvent({ type: "interruptionBegan" })

  expect(getSentMessages(phone)).toEqual([HOLDING, IDLE])
})

it("sends no end of a priority call that the server would refuse", async () => {
  const phone = await createScriptedClient({ role: "director" })
  phone.client.talk.pressKey(PRIORITY_TARGET)

  phone.server.updateConfig({ role: "crew" })
  await flushPromises()

  expect(getSentMessages(phone)).toMatchObject([
    { event: { type: "priorityStart" } },
  ])
})
