import fc from "fast-check"
import { expect, it } from "vitest"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import {
  clickHeadsetButton,
  createClientWithSettings,
  flushPromises,
  getSentMessages,
  getTargets,
  pressVolumeKey,
  releaseVolumeKey,
} from "../../__tests__/support/actions"
import { TalkModel } from "./talkModel"

const RUN_OPTIONS = { seed: 4403, numRuns: 250 }

/** Each action is applied to the client and to the model. */
const ACTIONS = {
  advanceTime({ server }, model, { durationMs }) {
    server.advanceTime(durationMs)
    model.advanceTime(durationMs)
  },
  exceedHoldTimeout(phone, model) {
    ACTIONS.advanceTime(phone, model, { durationMs: 60_000 })
  },
  pressKey({ client }, model, { keyId }) {
    client.talk.pressKey(keyId)
    model.pressKey(keyId, "touch")
  },
  releaseKey({ client }, model, { keyId }) {
    client.talk.releaseKey(keyId)
    model.releaseKey(keyId, "touch")
  },
  cancelKey({ client }, model, { keyId }) {
    client.talk.cancelKey(keyId)
    model.cancelKey(keyId, "touch")
  },
  pressKeyOnce(phone, model, step) {
    ACTIONS.pressKey(phone, model, step)
    ACTIONS.advanceTime(phone, model, step)
    ACTIONS.releaseKey(phone, model, step)
  },
  pressKeyTwice(phone, model, step) {
    ACTIONS.pressKeyOnce(phone, model, step)
    ACTIONS.advanceTime(phone, model, { durationMs: step.gapMs })
    ACTIONS.pressKeyOnce(phone, model, step)
  },
  pressVolumeKey(phone, model) {
    pressVolumeKey(phone)
    model.pressVolumeKey()
  },
  releaseVolumeKey(phone, model) {
    releaseVolumeKey(phone)
    model.releaseVolumeKey()
  },
  cancelVolumeKey({ adapters }, model) {
    adapters.audioEngine.emitEvent({ type: "volumeKeyCancelled" })
    model.cancelVolumeKey()
  },
  clickHeadsetButton(phone, model) {
    clickHeadsetButton(phone)
    model.clickHeadsetButton()
  },
  pressRow({ client }, model, { memberId }) {
    client.talk.pressMember(memberId)
    model.pressRow(memberId)
  },
  reportRowHold({ client }, model, { memberId }) {
    client.talk.holdMember(memberId)
    model.holdRow(memberId)
  },
  openPrivateCall(phone, model, step) {
    ACTIONS.pressRow(phone, model, step)
    ACTIONS.reportRowHold(phone, model, step)
  },
  releaseRow({ client }, model, { memberId }) {
    client.talk.releaseMember(memberId)
    model.releaseRow(memberId)
  },
  cancelRow({ client }, model, { memberId }) {
    client.talk.cancelMember(memberId)
    model.cancelRow(memberId)
  },
  togglePresence({ server }, model, { memberId }) {
    model.togglePresence(memberId)
    server.updateMember(memberId, {
      online: !model.offlineMemberIds.has(memberId),
    })
  },
  clearTalk({ server }, model) {
    server.sendEvent({ type: "clearTalk", targetId: OWN_MEMBER_ID, value: "" })
    model.clearTalk()
  },
  toggleForeground({ adapters }, model) {
    model.toggleForeground()
    adapters.foregroundMonitor.setForeground(model.isForeground)
  },
  toggleHeadset({ adapters }, model) {
    model.toggleHeadset()
    if (model.hasHeadset) adapters.audioEngine.connectHeadset("wired")
    else adapters.audioEngine.disconnectHeadset("wired")
  },
  loseNetwork({ adapters }, model) {
    adapters.networkMonitor.setConnected(false)
    model.isOnline = false
    model.clearTalk()
  },
  beginPhoneCall({ adapters }, model) {
    adapters.audioEngine.emitEvent({ type: "interruptionBegan" })
    model.isInterrupted = true
    model.clearTalk()
  },
  endFaults({ adapters, server }, model) {
    adapters.audioEngine.emitEvent({ type: "interruptionEnded" })
    adapters.networkMonitor.setConnected(true)
    if (!model.isOnline) server.acceptConnection()
    model.isInterrupted = false
    model.isOnline = true
  },
}

// `endFaults` has more weight, so that most steps run while talk is possible.
const actionNames = [...Object.keys(ACTIONS), ...Array(4).fill("endFaults")]
const durationArbitrary = fc.constantFrom(0, 50, 299, 300, 301)
const scenarioArbitrary = fc.record({
  oneTalkAtATime: fc.boolean(),
  micAlwaysOn: fc.boolean(),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...actionNames),
      keyId: fc.constantFrom("cameras", "floor", "priority"),
      memberId: fc.constantFrom("director", "camera1"),
      durationMs: durationArbitrary,
      gapMs: durationArbitrary,
    }),
    { maxLength: 80, size: "max" },
  ),
})

async function runScenario({ steps, ...audioSettings }, checkStep) {
  const phone = await createClientWithSettings(
    { ...audioSettings, hardwarePtt: true },
    { role: "operator" },
  )
  const model = new TalkModel()
  model.oneTalkAtATime = audioSettings.oneTalkAtATime

  for (const step of steps) {
    ACTIONS[step.action](phone, model, step)
    await checkStep(phone, model)
  }
}

/** Returns what the messages on the current socket have left open on the server. */
function getOpenServerTargets(phone) {
  const isOpenByTarget = new Map()
  for (const { type, lineId, mode, targetId, event } of getSentMessages(
    phone,
  )) {
    if (type === "talk") isOpenByTarget.set(lineId, mode !== "idle")
    if (type === "private") isOpenByTarget.set("private", targetId !== null)
    if (type === "event")
      isOpenByTarget.set("priority", event.type === "priorityStart")
  }
  return new Set(
    [...isOpenByTarget.keys()].filter((target) => isOpenByTarget.get(target)),
  )
}

it("gives the microphone a target exactly while the model has a key held or latched", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    runScenario(scenario, async (phone, model) => {
      const expectedTargets = new Set(model.getTargets())
      expect(new Set(getTargets(phone))).toEqual(expectedTargets)
      await flushPromises()
      expect(new Set(getTargets(phone))).toEqual(expectedTargets)
    }),
  )

  await fc.assert(property, RUN_OPTIONS)
})

it("leaves open on the server exactly the keys that the Panel shows as open", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    runScenario(scenario, async (phone, model) => {
      await flushPromises()
      if (!model.isOnline) return
      const { modes, calleeId } = phone.client.stores.talk.getState()
      const shownTargets = new Set(modes.keys())
      if (calleeId) shownTargets.add("private")
      expect(getOpenServerTargets(phone)).toEqual(shownTargets)
    }),
  )

  await fc.assert(property, RUN_OPTIONS)
})
