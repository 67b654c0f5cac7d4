import { describe, expect, it } from "vitest"
import { SAMPLE_LINES } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  clickHeadsetButton,
  createClientWithSettings,
  doubleTapKey,
  getMode,
  getTargets,
  pressVolumeKey,
  releaseVolumeKey,
  tapKey,
} from "../../__tests__/support/actions"

function createHardwareClient(options = {}) {
  return createClientWithSettings({ hardwarePtt: true }, options)
}

function tapVolumeKey(phone) {
  pressVolumeKey(phone)
  releaseVolumeKey(phone)
}

describe("the volume keys", () => {
  it("are left to the system by default", async () => {
    const { adapters } = await createScriptedClient()

    expect(adapters.audioEngine.areHardwareKeysEnabled).toBe(false)
  })

  it("are returned to the system on leaving comms", async () => {
    const { client, adapters } = await createHardwareClient()

    client.connection.leaveComms()

    expect(adapters.audioEngine.areHardwareKeysEnabled).toBe(false)
  })

  it("show on the on-screen key of the first talkable line", async () => {
    const phone = await createHardwareClient({
      lines: SAMPLE_LINES.toReversed(),
    })

    pressVolumeKey(phone)

    expect(getMode(phone, "floor")).toBe("holding")
  })

  it("act on the last-used line", async () => {
    const phone = await createHardwareClient()
    tapKey(phone, "floor")

    pressVolumeKey(phone)

    expect(getTargets(phone)).toEqual(["floor"])
  })

  it("latch on a double-tap", async () => {
    const phone = await createHardwareClient()

    tapVolumeKey(phone)
    tapVolumeKey(phone)

    expect(getMode(phone, "cameras")).toBe("latched")
  })

  it("vibrate only for a release that leaves the line latched", async () => {
    const phone = await createHardwareClient()
    tapVolumeKey(phone)
    expect(phone.adapters.vibration.playedPatterns).toEqual([])

    tapVolumeKey(phone)

    expect(phone.adapters.vibration.playedPatterns).toHaveLength(1)
  })

  it("end talk without a latch when the system cancels a second tap", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)
    releaseVolumeKey(phone)
    pressVolumeKey(phone)

    phone.adapters.audioEngine.emitEvent({ type: "volumeKeyCancelled" })

    expect(getTargets(phone)).toEqual([])
  })

  it("accept a press after a cancelled one", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)
    phone.adapters.audioEngine.emitEvent({ type: "volumeKeyCancelled" })

    pressVolumeKey(phone)

    expect(getTargets(phone)).toEqual(["cameras"])
  })

  it("keep talk open after a touch on the same key is released", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)

    tapKey(phone, "cameras")

    expect(getTargets(phone)).toEqual(["cameras"])
  })

  it("work while the touch lock is on", async () => {
    const phone = await createHardwareClient()
    phone.client.controls.setTouchLocked(true)

    pressVolumeKey(phone)

    expect(getTargets(phone)).toEqual(["cameras"])
  })

  it("end a hold after 60 s with a beep", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)
    phone.server.advanceTime(59_999)
    expect(getTargets(phone)).toEqual(["cameras"])

    phone.server.advanceTime(1)

    expect(getTargets(phone)).toEqual([])
    expect(phone.adapters.audioEngine.playedTones).toHaveLength(1)
  })

  it("do not reopen cleared talk on an auto-repeat", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)
    phone.client.talk.endAllTalk()

    pressVolumeKey(phone)

    expect(getTargets(phone)).toEqual([])
  })

  it("end a hold when hardwarePtt is turned off", async () => {
    const phone = await createHardwareClient()
    pressVolumeKey(phone)

    phone.client.settings.updateAudio({ hardwarePtt: false })

    expect(getTargets(phone)).toEqual([])
  })
})

describe("the headset button", () => {
  it("toggles the latch", async () => {
    const phone = await createHardwareClient()

    clickHeadsetButton(phone)
    expect(getMode(phone, "cameras")).toBe("latched")
    clickHeadsetButton(phone)

    expect(getMode(phone, "cameras")).toBe("idle")
  })

  it("closes its latch after another line has been used", async () => {
    const phone = await createHardwareClient()
    clickHeadsetButton(phone)
    tapKey(phone, "floor")

    clickHeadsetButton(phone)

    expect(getTargets(phone)).toEqual([])
  })

  it("latches the last-used line beside a line that a touch has latched", async () => {
    const phone = await createHardwareClient()
    doubleTapKey(phone, "cameras")
    tapKey(phone, "floor")

    clickHeadsetButton(phone)

    expect(getTargets(phone)).toEqual(["cameras", "floor"])
  })

  it("plays different tones for opening and closing the microphone", async () => {
    const phone = await createHardwareClient()

    clickHeadsetButton(phone)
    clickHeadsetButton(phone)

    const { playedTones } = phone.adapters.audioEngine
    expect(playedTones).toHaveLength(2)
    expect(playedTones[0]).not.toEqual(playedTones[1])
  })
})
