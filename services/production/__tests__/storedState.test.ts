import { describe, expect, it, vi } from "vitest"
import { createLine } from "@/dev/fakes/sampleProduction"
import {
  createScriptedClient,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import { DEFAULT_AUDIO_SETTINGS, getLineSettings } from "@/utils/settings"
import {
  createClientWithSettings,
  createGuestClient,
  getLineNames,
  getMember,
  getSession,
  getStatus,
  restartApp,
} from "../../__tests__/support/actions"

function editStoredText({ adapters }, editText) {
  const storage = adapters.settingsStorage
  for (const key of storage.getAllKeys())
    storage.setItem(key, editText(storage.getItem(key)))
}

function getSettings({ client }) {
  return client.stores.settings.getState()
}

it("shows the cached lines and an offline roster before it connects", async () => {
  const phone = await restartApp(await createScriptedClient())

  expect(getLineNames(phone)).toEqual([
    "Cameras",
    "Floor",
    "Presenter",
    "Programme",
  ])
  expect(getMember(phone, "director")).toMatchObject({
    displayName: "Director",
    online: false,
  })
})

it("caches a member's new name", async () => {
  const phone = await createScriptedClient()

  phone.server.updateMember("camera1", { displayName: "Jib" })
  phone.server.advanceTime(1000)

  expect(getMember(await restartApp(phone), "camera1").displayName).toBe("Jib")
})

it("restores the preferences", async () => {
  const phone = await startScriptedClient()
  phone.client.settings.updatePreferences({ theme: "dark", language: "de" })

  const { client } = await restartApp(phone)

  expect(client.stores.preferences.getState()).toMatchObject({
    theme: "dark",
    language: "de",
  })
})

it("drops the saved settings of a line that the server no longer lists", async () => {
  const phone = await createScriptedClient()
  phone.client.settings.updateLine("cameras", { listenLevel: 10 })
  phone.client.settings.updateLine("floor", { listenLevel: 20 })

  phone.server.updateConfig({ lines: [createLine("floor", "Floor")] })

  expect(Object.keys(getSettings(await restartApp(phone)).lines)).toEqual([
    "floor",
  ])
})

it("writes a version with the sign-in, preferences, settings and cache", async () => {
  const { adapters } = await createClientWithSettings({ micGainDb: 3 })
  const { settingsStorage, tokenStorage } = adapters

  const texts = [
    tokenStorage.value,
    ...settingsStorage.getAllKeys().map((key) => settingsStorage.getItem(key)),
  ]

  expect(texts.map((text) => JSON.parse(text ?? "").version)).toEqual([
    1, 1, 1, 1,
  ])
})

describe("corrupt storage", () => {
  it.each([
    "",
    '{"version":1,"sta',
    "null",
    "[]",
    '{"state":{"audio":7,"lines":"x","members":{}}}',
  ])(
    "starts signed in with the defaults when every value is %j",
    async (text) => {
      const previousPhone = await createClientWithSettings({ micGainDb: 3 })
      editStoredText(previousPhone, () => text)

      const phone = await restartApp(previousPhone)

      expect(getStatus(phone)).toBe("connecting")
      expect(getSettings(phone)).toEqual({
        audio: DEFAULT_AUDIO_SETTINGS,
        lines: {},
      })
    },
  )

  it("keeps the valid settings beside invalid ones", async () => {
    const phone = await createClientWithSettings({ micGainDb: 3, sidetone: 40 })
    phone.client.settings.updateLine("floor", {
      listenLevel: 20,
      listenOn: false,
    })
    editStoredText(phone, (text) =>
      text
        .replace('"micGainDb":3', '"micGainDb":300')
        .replace('"listenLevel":20', '"listenLevel":"loud"'),
    )

    const settings = getSettings(await restartApp(phone))

    expect(settings.audio).toMatchObject({ micGainDb: 0, sidetone: 40 })
    expect(getLineSettings(settings, "floor")).toEqual({
      listenLevel: 80,
      listenOn: false,
    })
  })

  it("keeps the valid cached lines beside an invalid one", async () => {
    const phone = await createScriptedClient()
    editStoredText(phone, (text) => text.replace('"kind":"ifb"', '"kind":null'))

    const lineNames = getLineNames(await restartApp(phone))

    expect(lineNames).toEqual(["Cameras", "Floor", "Programme"])
  })

  it("keeps a sign-in whose role is invalid", async () => {
    const phone = await createGuestClient()
    const { tokenStorage } = phone.adapters
    tokenStorage.value = String(tokenStorage.value).replace('"crew"', '"owner"')

    const session = getSession(await restartApp(phone))

    expect(session).toMatchObject({ token: "invite-token", role: "crew" })
  })

  it("starts on Join when the sign-in cannot be read", async () => {
    const phone = await createScriptedClient()
    vi.spyOn(phone.adapters.tokenStorage, "readValue").mockRejectedValue(
      new Error("Decryption failed"),
    )

    const { client } = await restartApp(phone)

    expect(client.stores.session.getState()).toEqual({
      isRestored: true,
      session: null,
    })
  })
})
