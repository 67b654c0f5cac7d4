import { describe, expect, it, vi } from "vitest"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import {
  createScriptedClient,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import {
  connectHeadset,
  createClientWithSettings,
  flushPromises,
  getTargets,
} from "../../__tests__/support/actions"

function getActiveRoute({ client }) {
  return client.stores.audio.getState().activeRoute
}

describe.each([
  ["wired", "earpiece"],
  ["wired", "speaker"],
  ["bluetooth", "earpiece"],
  ["bluetooth", "speaker"],
] as const)("a %s headset, with the %s chosen", (headset, route) => {
  it("is used when it is connected after launch", async () => {
    const phone = await createClientWithSettings({ route })

    await connectHeadset(phone, headset)

    expect(getActiveRoute(phone)).toBe(headset)
  })

  it("is used when it is connected before launch", async () => {
    const { client, adapters } = await createClientWithSettings({ route })
    client.stop()
    adapters.audioEngine.connectHeadset(headset)

    const phone = await startScriptedClient({ adapters })
    await flushPromises()

    expect(getActiveRoute(phone)).toBe(headset)
  })

  it("is replaced by the chosen route when it is disconnected", async () => {
    const phone = await createClientWithSettings({ route })
    await connectHeadset(phone, headset)

    phone.adapters.audioEngine.disconnectHeadset(headset)
    await flushPromises()

    expect(getActiveRoute(phone)).toBe(route)
  })
})

it.each([
  ["wired", "bluetooth"],
  ["bluetooth", "wired"],
])(
  "moves from a %s headset to a newer %s one",
  async (olderHeadset, newerHeadset) => {
    const phone = await createScriptedClient()
    await connectHeadset(phone, olderHeadset)

    await connectHeadset(phone, newerHeadset)

    expect(getActiveRoute(phone)).toBe(newerHeadset)
  },
)

it("keeps a held key open when a headset is connected", async () => {
  const phone = await createScriptedClient()
  phone.client.talk.pressKey("cameras")

  await connectHeadset(phone, "wired")

  expect(getTargets(phone)).toEqual(["cameras"])
})

it("shows no route after the user has left comms", async () => {
  const phone = await createScriptedClient()
  await connectHeadset(phone, "wired")

  phone.client.connection.leaveComms()

  expect(getActiveRoute(phone)).toBeNull()
})

it("repeats a request that the system has not confirmed", async () => {
  const phone = await createScriptedClient()
  phone.adapters.audioEngine.confirmsRoutes = false
  await connectHeadset(phone, "bluetooth")
  expect(getActiveRoute(phone)).toBe("earpiece")

  phone.adapters.audioEngine.confirmsRoutes = true
  phone.server.advanceTime(5000)
  await flushPromises()

  expect(getActiveRoute(phone)).toBe("bluetooth")
})

it("mutes playback until a headset that dropped to the loudspeaker is selected again", async () => {
  const phone = await createClientWithSettings({ route: "speaker" })
  const { audioEngine } = phone.adapters
  await connectHeadset(phone, "bluetooth")

  audioEngine.forceRoute("speaker")
  expect(audioEngine.playbackMix.isMuted).toBe(true)
  await flushPromises()

  expect(getActiveRoute(phone)).toBe("bluetooth")
  expect(audioEngine.playbackMix.isMuted).toBe(false)
})

it("mutes playback while the system has replaced the earpiece with the loudspeaker", async () => {
  const { adapters } = await createScriptedClient()

  adapters.audioEngine.forceRoute("speaker")

  expect(adapters.audioEngine.playbackMix.isMuted).toBe(true)
})

it("plays on the loudspeaker of a device without an earpiece", async () => {
  const adapters = createFakeAdapters()
  adapters.audioEngine.availableRoutes = ["speaker"]

  const phone = await createClientWithSettings(
    { route: "earpiece" },
    { adapters },
  )

  expect(getActiveRoute(phone)).toBe("speaker")
  expect(adapters.audioEngine.playbackMix.isMuted).toBe(false)
})

describe("a device without an earpiece that loses its headset", () => {
  async function disconnectTabletHeadset(route) {
    const adapters = createFakeAdapters()
    adapters.audioEngine.availableRoutes = ["speaker"]
    const tablet = await createClientWithSettings({ route }, { adapters })
    await connectHeadset(tablet, "wired")
    adapters.audioEngine.disconnectHeadset("wired")
    await flushPromises()
    return tablet
  }

  it("mutes playback", async () => {
    const { adapters } = await disconnectTabletHeadset("earpiece")

    expect(adapters.audioEngine.playbackMix.isMuted).toBe(true)
  })

  it("plays on the loudspeaker if that is the chosen route", async () => {
    const { adapters } = await disconnectTabletHeadset("speaker")

    expect(adapters.audioEngine.playbackMix.isMuted).toBe(false)
  })

  it("plays on the loudspeaker once the user allows it", async () => {
    const { client, adapters } = await disconnectTabletHeadset("earpiece")
    const selectRoute = vi.spyOn(adapters.audioEngine, "selectRoute")

    client.audio.allowSpeaker()

    expect(selectRoute).toHaveBeenCalledWith("speaker")
    expect(adapters.audioEngine.playbackMix.isMuted).toBe(false)
  })

  it("plays on the loudspeaker once the user chooses that route", async () => {
    const { client, adapters } = await disconnectTabletHeadset("earpiece")

    client.settings.updateAudio({ route: "speaker" })

    expect(adapters.audioEngine.playbackMix.isMuted).toBe(false)
  })

  it("plays again when a headset is connected", async () => {
    const tablet = await disconnectTabletHeadset("earpiece")

    await connectHeadset(tablet, "wired")

    expect(tablet.adapters.audioEngine.playbackMix.isMuted).toBe(false)
  })
})
