import { describe, expect, it, vi } from "vitest"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { OWN_MEMBER_ID, SAMPLE_LINES } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  connectHeadset,
  createClientWithSettings,
  getGain,
  reconnectClient,
} from "../../__tests__/support/actions"

const PRIORITY_START = {
  type: "priorityStart",
  targetId: null,
  value: "",
} as const
const PRIORITY_END = { ...PRIORITY_START, type: "priorityEnd" } as const
const IFB_START = {
  type: "ifbStart",
  targetId: OWN_MEMBER_ID,
  value: "presenter",
} as const
const IFB_END = { ...IFB_START, type: "ifbEnd" } as const
const CALLING_USER = { talkingOn: [`private:${OWN_MEMBER_ID}`] }

/** Returns each line's gain in dB, relative to the default listen level. */
function getDuckingDb(phone) {
  return Object.fromEntries(
    SAMPLE_LINES.map(({ id }) => [
      id,
      Math.round(20 * Math.log10(getGain(phone, id) / 0.8)),
    ]),
  )
}

describe("ducking", () => {
  it("lowers only programme lines during IFB", async () => {
    const phone = await createClientWithSettings({ duckProgrammeDb: -15 })

    phone.server.sendEvent(IFB_START)

    expect(getDuckingDb(phone)).toEqual({
      cameras: 0,
      floor: 0,
      presenter: 0,
      programme: -15,
    })
  })

  it("lowers every line during a priority call", async () => {
    const phone = await createClientWithSettings({ duckPriorityDb: -30 })

    phone.server.sendEvent(PRIORITY_START)

    expect(Object.values(getDuckingDb(phone))).toEqual([-30, -30, -30, -30])
  })

  it("lowers every line for the length of a private call", async () => {
    const phone = await createScriptedClient()

    phone.server.updateMember("director", CALLING_USER)
    expect(Object.values(getDuckingDb(phone))).toEqual([-12, -12, -12, -12])
    phone.server.updateMember("director", { talkingOn: [] })

    expect(Object.values(getDuckingDb(phone))).toEqual([0, 0, 0, 0])
  })

  it("uses the deepest of several duckings", async () => {
    const phone = await createScriptedClient()

    phone.server.sendEvent(IFB_START)
    phone.server.updateMember("camera1", CALLING_USER)

    expect(getDuckingDb(phone)).toMatchObject({ cameras: -12, programme: -20 })
  })

  it.each([
    ["priority", PRIORITY_START, PRIORITY_END],
    ["IFB", IFB_START, IFB_END],
  ])(
    "lasts until the last of two overlapping %s calls ends",
    async (_name, startEvent, endEvent) => {
      const phone = await createScriptedClient()
      phone.server.sendEvent(startEvent, "director")
      phone.server.sendEvent(startEvent, "camera1")

      phone.server.sendEvent(endEvent, "director")
      expect(getDuckingDb(phone).programme).toBe(-20)
      phone.server.sendEvent(endEvent, "camera1")

      expect(getDuckingDb(phone).programme).toBe(0)
    },
  )

  it("does not apply to the user's own priority call", async () => {
    const phone = await createScriptedClient({ role: "director" })

    phone.server.sendEvent(PRIORITY_START, OWN_MEMBER_ID)

    expect(getDuckingDb(phone).cameras).toBe(0)
  })

  it("does not apply to the caller of a private call", async () => {
    const phone = await createScriptedClient()

    phone.server.updateMember(OWN_MEMBER_ID, {
      talkingOn: ["private:director"],
    })

    expect(getDuckingDb(phone).cameras).toBe(0)
  })

  it("is gone after a reconnection during which the call ended", async () => {
    const phone = await createScriptedClient()
    phone.server.sendEvent(PRIORITY_START)

    reconnectClient(phone)

    expect(getDuckingDb(phone).cameras).toBe(0)
  })

  it("survives a route change during IFB, and ends with the IFB", async () => {
    const phone = await createScriptedClient()
    phone.server.sendEvent(IFB_START)

    await connectHeadset(phone, "wired")
    expect(getDuckingDb(phone).programme).toBe(-20)
    phone.server.sendEvent(IFB_END)

    expect(getDuckingDb(phone).programme).toBe(0)
  })
})

describe("playback", () => {
  it.each([
    [{ listenLevel: 45 }, 0.45],
    [{ listenOn: false }, 0],
  ])("gives a line with %o the gain %d", async (lineSettings, expectedGain) => {
    const phone = await createScriptedClient()

    phone.client.settings.updateLine("floor", lineSettings)

    expect(getGain(phone, "floor")).toBe(expectedGain)
  })

  it("is muted only while talking with muteHeadsetWhileTalking", async () => {
    const { client, adapters } = await createClientWithSettings({
      muteHeadsetWhileTalking: true,
    })

    client.talk.pressKey("cameras")
    expect(adapters.audioEngine.playbackMix.isMuted).toBe(true)
    client.talk.releaseKey("cameras")

    expect(adapters.audioEngine.playbackMix.isMuted).toBe(false)
  })

  it("still shows and vibrates for a priority call while muted", async () => {
    const { client, adapters, server } = await createClientWithSettings({
      muteHeadsetWhileTalking: true,
    })
    client.talk.pressKey("cameras")

    server.sendEvent(PRIORITY_START)

    expect(client.stores.calls.getState().incomingCalls).toEqual([
      { kind: "priority", fromId: "director" },
    ])
    expect(adapters.vibration.playedPatterns).toHaveLength(1)
  })
})

describe("capture", () => {
  it("receives the default settings before the engine starts", async () => {
    const adapters = createFakeAdapters()
    const setCaptureSettings = vi.spyOn(
      adapters.audioEngine,
      "setCaptureSettings",
    )
    const start = vi.spyOn(adapters.audioEngine, "startAudio")

    await createScriptedClient({ adapters })

    expect(setCaptureSettings).toHaveBeenCalledBefore(start)
    expect(setCaptureSettings).toHaveBeenCalledWith({
      micGainDb: 0,
      noiseGateDb: -60,
      sidetoneGain: 0,
      transmitContinuously: false,
    })
  })

  it("receives the microphone settings", async () => {
    const { adapters } = await createClientWithSettings({
      micGainDb: 6,
      noiseGateDb: -45,
      sidetone: 30,
      micAlwaysOn: true,
    })

    expect(adapters.audioEngine.captureSettings).toEqual({
      micGainDb: 6,
      noiseGateDb: -45,
      sidetoneGain: 0.3,
      transmitContinuously: true,
    })
  })

  it("has no sidetone on the loudspeaker", async () => {
    const { adapters } = await createClientWithSettings({
      sidetone: 30,
      route: "speaker",
    })

    expect(adapters.audioEngine.captureSettings?.sidetoneGain).toBe(0)
  })

  it("keeps running but transmits nothing while reconnecting with micAlwaysOn", async () => {
    const { adapters, server } = await createClientWithSettings({
      micAlwaysOn: true,
    })

    server.closeConnection()

    expect(adapters.audioEngine.isRunning).toBe(true)
    expect(adapters.audioEngine.isTransmitting()).toBe(false)
  })
})
