import { describe, expect, it, vi } from "vitest"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  createClientWithSettings,
  flushPromises,
  getMode,
} from "../../__tests__/support/actions"

function getAudioState({ client }) {
  return client.stores.audio.getState()
}

function createClientWithPermission(status) {
  const adapters = createFakeAdapters()
  adapters.microphonePermission.status = status
  return createScriptedClient({ adapters })
}

function failAudio({ adapters }) {
  adapters.audioEngine.emitEvent({
    type: "failed",
    failure: "outputUnavailable",
  })
}

describe("the microphone permission", () => {
  it("is offered on first reaching the Panel", async () => {
    const phone = await createClientWithPermission("undetermined")

    expect(getAudioState(phone).isPermissionSheetOpen).toBe(true)
  })

  it("is offered again when a user who dismissed the sheet presses TALK", async () => {
    const phone = await createClientWithPermission("undetermined")
    phone.client.permission.dismissSheet()

    phone.client.talk.pressKey("cameras")

    expect(getAudioState(phone).isPermissionSheetOpen).toBe(true)
  })

  it("closes its sheet when the system prompt opens", async () => {
    const phone = await createClientWithPermission("undetermined")

    void phone.client.permission.requestMicrophone()

    expect(getAudioState(phone).isPermissionSheetOpen).toBe(false)
  })

  it("starts capture once it is granted", async () => {
    const { client, adapters } =
      await createClientWithPermission("undetermined")

    await client.permission.requestMicrophone()

    expect(adapters.audioEngine.isCaptureEnabled).toBe(true)
  })

  it("leaves the user listening, and unable to talk, when it is denied", async () => {
    const phone = await createClientWithPermission("denied")

    phone.client.talk.pressKey("cameras")

    expect(phone.adapters.audioEngine).toMatchObject({
      isRunning: true,
      isCaptureEnabled: false,
    })
    expect(getMode(phone, "cameras")).toBe("idle")
  })

  it("is read again on returning from the system settings", async () => {
    const { adapters } = await createClientWithPermission("denied")

    adapters.microphonePermission.status = "granted"
    adapters.foregroundMonitor.setForeground(true)
    await flushPromises()

    expect(adapters.audioEngine.isCaptureEnabled).toBe(true)
  })
})

describe("an interruption", () => {
  it.each([
    [
      "the system ends it",
      ({ adapters }) =>
        adapters.audioEngine.emitEvent({ type: "interruptionEnded" }),
    ],
    [
      "the app returns to the foreground",
      ({ adapters }) => adapters.foregroundMonitor.setForeground(true),
    ],
    ["the user resumes audio", ({ client }) => client.audio.resumeAudio()],
  ])("is shown until %s", async (_name, causeEvent) => {
    const phone = await createScriptedClient()
    phone.adapters.audioEngine.emitEvent({ type: "interruptionBegan" })
    expect(getAudioState(phone).status).toBe("interrupted")

    causeEvent(phone)
    await flushPromises()

    expect(getAudioState(phone).status).toBe("running")
    expect(phone.adapters.audioEngine.isRunning).toBe(true)
  })

  it("is not hidden by the result of an earlier start", async () => {
    const phone = await createScriptedClient()
    phone.adapters.audioEngine.emitEvent({ type: "interruptionBegan" })
    phone.client.audio.resumeAudio()

    phone.adapters.audioEngine.emitEvent({ type: "interruptionBegan" })
    await flushPromises()

    expect(getAudioState(phone).status).toBe("interrupted")
  })
})

describe("an audio failure", () => {
  it("is reported when the engine cannot start", async () => {
    const adapters = createFakeAdapters()
    adapters.audioEngine.startFailure = "deviceBusy"

    const phone = await createScriptedClient({ adapters })

    expect(getAudioState(phone)).toMatchObject({
      status: "failed",
      failure: "deviceBusy",
    })
  })

  it("is retried without a touch", async () => {
    const phone = await createScriptedClient()
    failAudio(phone)

    phone.server.advanceTime(1000)
    await flushPromises()

    expect(getAudioState(phone)).toMatchObject({
      status: "running",
      failure: null,
    })
  })

  it("is retried three times at most", async () => {
    const adapters = createFakeAdapters()
    adapters.audioEngine.startFailure = "deviceBusy"
    const phone = await createScriptedClient({ adapters })
    const start = vi.spyOn(adapters.audioEngine, "startAudio")

    for (const delayMs of [1000, 2000, 4000, 60_000]) {
      phone.server.advanceTime(delayMs)
      await flushPromises()
    }

    expect(start).toHaveBeenCalledTimes(3)
  })

  it("is not retried after the user has left comms", async () => {
    const phone = await createScriptedClient()
    failAudio(phone)

    phone.client.connection.leaveComms()
    phone.adapters.timers.advanceTime(1000)

    expect(phone.adapters.audioEngine.isRunning).toBe(false)
  })

  it("is ignored when it is reported after the user has left comms", async () => {
    const phone = await createScriptedClient()
    phone.client.connection.leaveComms()

    failAudio(phone)

    expect(getAudioState(phone).status).toBe("stopped")
  })

  it("vibrates", async () => {
    const phone = await createScriptedClient()

    failAudio(phone)

    expect(phone.adapters.vibration.playedPatterns).toHaveLength(1)
  })

  it("of the microphone alone leaves the user listening", async () => {
    const adapters = createFakeAdapters()
    vi.spyOn(adapters.audioEngine, "startAudio").mockResolvedValueOnce(
      "microphoneUnavailable",
    )
    const phone = await createClientWithSettings({}, { adapters })

    phone.client.talk.pressKey("cameras")

    expect(getAudioState(phone)).toMatchObject({
      status: "running",
      failure: "microphoneUnavailable",
    })
    expect(getMode(phone, "cameras")).toBe("idle")
  })
})

it("keeps the screen awake and audio running only while on comms", async () => {
  const { client, adapters } = await createScriptedClient()
  expect(adapters.keepAwake.isEnabled).toBe(true)

  client.connection.leaveComms()

  expect(adapters.keepAwake.isEnabled).toBe(false)
  expect(adapters.audioEngine.isRunning).toBe(false)
})
