import { describe, expect, it } from "vitest"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  createClientWithSettings,
  doubleTapKey,
  getTargets,
  pressVolumeKey,
} from "../../__tests__/support/actions"

async function createTransmittingClient() {
  const phone = await createClientWithSettings({
    hardwarePtt: true,
    micAlwaysOn: true,
  })
  doubleTapKey(phone, "cameras")
  return phone
}

describe("the key test", () => {
  it("counts the hardware keys while hardwarePtt is off", async () => {
    const phone = await createScriptedClient()
    phone.client.controls.startKeyTest()

    pressVolumeKey(phone)
    phone.adapters.audioEngine.emitEvent({ type: "headsetButton" })

    expect(phone.client.stores.controls.getState().keyTest).toEqual({
      isVolumeKeyDown: true,
      volumeKeyPressCount: 1,
      headsetButtonPressCount: 1,
    })
  })

  it("transmits nothing", async () => {
    const phone = await createTransmittingClient()
    phone.client.controls.startKeyTest()

    pressVolumeKey(phone)
    phone.adapters.audioEngine.emitEvent({ type: "headsetButton" })

    expect(phone.adapters.audioEngine.isTransmitting()).toBe(false)
  })

  it("returns the keys to talk after a minute", async () => {
    const phone = await createTransmittingClient()
    phone.client.controls.startKeyTest()

    phone.server.advanceTime(60_000)
    pressVolumeKey(phone)

    expect(getTargets(phone)).toEqual(["cameras"])
  })
})

describe("the microphone check", () => {
  it("transmits nothing", async () => {
    const { client, adapters } = await createTransmittingClient()

    client.controls.startMicrophoneCheck()

    expect(adapters.audioEngine.isTransmitting()).toBe(false)
  })

  it("reopens no key when it stops", async () => {
    const phone = await createTransmittingClient()
    phone.client.controls.startMicrophoneCheck()

    phone.client.controls.stopMicrophoneCheck()

    expect(getTargets(phone)).toEqual([])
  })

  it("stops when the user talks, so that it never shows over an open microphone", async () => {
    const phone = await createTransmittingClient()
    phone.client.controls.startMicrophoneCheck()

    pressVolumeKey(phone)

    expect(
      phone.client.stores.controls.getState().isMicrophoneCheckActive,
    ).toBe(false)
  })
})
