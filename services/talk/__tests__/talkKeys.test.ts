import { MAX_TARGET_COUNT, PRIORITY_TARGET } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
import { createLine, SAMPLE_LINES } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  connectHeadset,
  doubleTapKey,
  getMode,
  getTargets,
  tapKey,
} from "../../__tests__/support/actions"

describe("hold and latch", () => {
  it.each([
    { gapMs: 300, expectedMode: "latched" },
    { gapMs: 301, expectedMode: "idle" },
  ])(
    "is $expectedMode after two taps $gapMs ms apart",
    async ({ gapMs, expectedMode }) => {
      const phone = await createScriptedClient()

      doubleTapKey(phone, "cameras", gapMs)

      expect(getMode(phone, "cameras")).toBe(expectedMode)
    },
  )

  it("does not latch when a long hold follows a tap", async () => {
    const phone = await createScriptedClient()

    tapKey(phone, "cameras")
    tapKey(phone, "cameras", 300)

    expect(getMode(phone, "cameras")).toBe("idle")
  })

  it.each([
    { timestampsMs: [0, 900, 1000, 1900], expectedMode: "idle" },
    { timestampsMs: [0, 80, 1000, 1080], expectedMode: "idle" },
    { timestampsMs: [0, 80, 200, 280], expectedMode: "latched" },
  ])(
    "is $expectedMode when touches at $timestampsMs ms are delivered together",
    async ({ timestampsMs, expectedMode }) => {
      const phone = await createScriptedClient()

      phone.client.talk.pressKey("cameras", timestampsMs[0])
      phone.client.talk.releaseKey("cameras", timestampsMs[1])
      phone.client.talk.pressKey("cameras", timestampsMs[2])
      phone.client.talk.releaseKey("cameras", timestampsMs[3])

      expect(getMode(phone, "cameras")).toBe(expectedMode)
    },
  )

  it("does not count the unlatching tap toward a new double-tap", async () => {
    const phone = await createScriptedClient()
    doubleTapKey(phone, "cameras")

    doubleTapKey(phone, "cameras")

    expect(getMode(phone, "cameras")).toBe("idle")
  })

  it("does not latch Priority on a double-tap", async () => {
    const phone = await createScriptedClient({ role: "director" })

    doubleTapKey(phone, PRIORITY_TARGET)

    expect(getTargets(phone)).toEqual([])
  })

  it("opens no more keys than a frame has targets", async () => {
    const lines = Array.from({ length: MAX_TARGET_COUNT + 1 }, (_, index) =>
      createLine(`line${index}`, "Line"),
    )
    const phone = await createScriptedClient({ lines })

    for (const line of lines) phone.client.talk.toggleLatch(line.id)

    expect(getTargets(phone)).toHaveLength(MAX_TARGET_COUNT)
  })
})

describe("with Cameras held and Floor latched", () => {
  async function createTalkingClient() {
    const phone = await createScriptedClient()
    await connectHeadset(phone, "wired")
    doubleTapKey(phone, "floor")
    phone.client.talk.pressKey("cameras")
    return phone
  }

  it.each([
    [
      "the touch is cancelled, as by a change of tab",
      ({ client }) => client.talk.cancelKey("cameras"),
    ],
    [
      "the app leaves the foreground",
      ({ adapters }) => adapters.foregroundMonitor.setForeground(false),
    ],
    [
      "the line leaves the configuration",
      ({ server }) => server.updateConfig({ lines: SAMPLE_LINES.slice(1) }),
    ],
    [
      "the touch lock is turned on",
      ({ client }) => client.controls.setTouchLocked(true),
    ],
    [
      "the headset is unplugged",
      ({ adapters }) => adapters.audioEngine.disconnectHeadset("wired"),
    ],
  ])("only the hold ends when %s", async (_name, causeEvent) => {
    const phone = await createTalkingClient()

    causeEvent(phone)

    expect(getTargets(phone)).toEqual(["floor"])
  })

  it.each([
    ["the socket closes", ({ server }) => server.closeConnection()],
    [
      "a phone call begins",
      ({ adapters }) =>
        adapters.audioEngine.emitEvent({ type: "interruptionBegan" }),
    ],
    [
      "audio fails",
      ({ adapters }) =>
        adapters.audioEngine.emitEvent({
          type: "failed",
          failure: "deviceBusy",
        }),
    ],
    [
      "the member is removed",
      ({ server }) => server.sendMessage({ type: "removed" }),
    ],
    ["the user leaves comms", ({ client }) => client.connection.leaveComms()],
    ["the user signs out", ({ client }) => client.account.signOut()],
    [
      "the user switches production",
      ({ client }) =>
        client.account.switchProduction({ id: "news", role: "crew" }),
    ],
    ["the client stops", ({ client }) => client.stop()],
  ])("all talk ends at once when %s", async (_name, causeEvent) => {
    const phone = await createTalkingClient()

    causeEvent(phone)

    expect(phone.adapters.audioEngine.talkTargetHistory.at(-1)).toEqual([])
    expect(phone.client.stores.talk.getState().modes.size).toBe(0)
  })
})

describe("rights", () => {
  it.each(["programme", "presenter", "unknown", PRIORITY_TARGET])(
    "ignores a crew member's press on %s",
    async (keyId) => {
      const phone = await createScriptedClient({ role: "crew" })

      phone.client.talk.pressKey(keyId)

      expect(getTargets(phone)).toEqual([])
    },
  )

  it("ends a priority call when the role loses the right", async () => {
    const phone = await createScriptedClient({ role: "director" })
    phone.client.talk.pressKey(PRIORITY_TARGET)

    phone.server.updateConfig({ role: "crew" })

    expect(getTargets(phone)).toEqual([])
  })

  it("does not reopen a latch when its line is assigned again", async () => {
    const phone = await createScriptedClient()
    doubleTapKey(phone, "cameras")
    phone.server.updateConfig({ lines: [] })

    phone.server.updateConfig({ lines: SAMPLE_LINES })

    expect(getTargets(phone)).toEqual([])
  })

  it("ignores a press while the touch lock is on", async () => {
    const phone = await createScriptedClient()
    phone.client.controls.setTouchLocked(true)

    phone.client.talk.pressKey("cameras")

    expect(getTargets(phone)).toEqual([])
  })
})
