import { describe, expect, it } from "vitest"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  clickHeadsetButton,
  createClientWithSettings,
  doubleTapKey,
  getTargets,
  pressVolumeKey,
  releaseVolumeKey,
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
    clickHeadsetButton(phone)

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
    clickHeadsetButton(phone)

    expect(phone.adapters.audioEngine.isTransmitting()).toBe(false)
  })

  it("counts each press of a volume key but no auto-repeat", async () => {
    const phone = await createScriptedClient()
    phone.client.controls.startKeyTest()

    pressVolumeKey(phone)
    pressVolumeKey(phone)
    releaseVolumeKey(phone)
    pressVolumeKey(phone)

    const { keyTest } = phone.client.stores.controls.getState()
    expect(keyTest?.volumeKeyPressCount).toBe(2)
  })

  it("lets the headset button end talk that a touch has started", async () => {
    const phone = await createClientWithSettings({ hardwarePtt: true })
    phone.client.controls.startKeyTest()
    doubleTapKey(phone, "cameras")

    clickHeadsetButton(phone)

    expect(getTargets(phone)).toEqual([])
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

it("turns the touch lock off when the session ends", async () => {
  const { client, server } = await createScriptedClient()
  client.controls.setTouchLocked(true)

  server.sendMessage({ type: "removed" })

  expect(client.stores.controls.getState().isTouchLocked).toBe(false)
})
