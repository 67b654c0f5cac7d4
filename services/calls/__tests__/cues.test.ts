import { describe, expect, it } from "vitest"
import { createMember, OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  createClientWithSettings,
  restartApp,
} from "../../__tests__/support/actions"

function getOwnTally({ client }) {
  return client.stores.roster.getState().ownTally
}

function getCountInSeconds({ client }) {
  return client.stores.calls.getState().countIn?.secondsRemaining
}

function receiveCountIn({ server }, seconds) {
  server.sendEvent({ type: "countIn", targetId: null, value: seconds })
}

describe("tally", () => {
  it.each([
    { beeps: true, vibrate: false },
    { beeps: false, vibrate: true },
  ])("announces a change as %o allows", async (audioSettings) => {
    const { adapters, server } = await createClientWithSettings(audioSettings)

    server.updateMember(OWN_MEMBER_ID, { tally: "program" })

    expect(adapters.audioEngine.playedTones).toHaveLength(
      Number(audioSettings.beeps),
    )
    expect(adapters.vibration.playedPatterns).toHaveLength(
      Number(audioSettings.vibrate),
    )
  })

  it("is announced once, whatever else changes afterwards", async () => {
    const { adapters, server } = await createScriptedClient()
    server.updateMember(OWN_MEMBER_ID, { tally: "program" })

    server.updateMember("camera1", { online: false })

    expect(adapters.vibration.playedPatterns).toHaveLength(1)
  })

  it("does not announce another member's change", async () => {
    const { adapters, server } = await createScriptedClient()

    server.updateMember("camera1", { tally: "program" })

    expect(adapters.vibration.playedPatterns).toEqual([])
  })

  it.each(["off", "program"] as const)(
    "changes from %s to unknown when the connection is lost",
    async (tally) => {
      const phone = await createScriptedClient()
      phone.server.updateMember(OWN_MEMBER_ID, { tally })
      expect(getOwnTally(phone)).toBe(tally)

      phone.server.closeConnection()

      expect(getOwnTally(phone)).toBe("unknown")
    },
  )

  it("becomes unknown, with an alert, when the mixer's link is down", async () => {
    const phone = await createScriptedClient()

    phone.server.updateMember(OWN_MEMBER_ID, { tally: "unknown" })

    expect(getOwnTally(phone)).toBe("unknown")
    expect(phone.adapters.vibration.playedPatterns).toHaveLength(1)
  })

  it("is never read from the cache", async () => {
    const members = [
      createMember(OWN_MEMBER_ID, "Camera 2", { tally: "program" }),
    ]

    const phone = await restartApp(await createScriptedClient({ members }))

    expect(getOwnTally(phone)).toBe("unknown")
  })

  it("announces a member who joins while on air", async () => {
    const members = [
      createMember(OWN_MEMBER_ID, "Camera 2", { tally: "program" }),
    ]

    const { adapters } = await createScriptedClient({ members })

    expect(adapters.vibration.playedPatterns).toHaveLength(1)
  })
})

describe("a count-in", () => {
  it("is replaced by a new one", async () => {
    const phone = await createScriptedClient()
    receiveCountIn(phone, 3)
    phone.server.advanceTime(1500)

    receiveCountIn(phone, 20)
    phone.server.advanceTime(4999)

    expect(getCountInSeconds(phone)).toBe(16)
  })

  it("reaches zero on time after a late timer", async () => {
    const phone = await createScriptedClient()
    receiveCountIn(phone, 5)

    phone.adapters.timers.blockThread(3400)
    phone.server.advanceTime(1600)

    expect(getCountInSeconds(phone)).toBe(0)
  })

  it("beeps at its start, in each of the last five seconds and longer at zero", async () => {
    const phone = await createScriptedClient()
    receiveCountIn(phone, 10)

    phone.server.advanceTime(11_000)

    const durationsMs = phone.adapters.audioEngine.playedTones.map(
      ([tone]) => tone?.durationMs,
    )
    expect(durationsMs).toEqual([90, 60, 60, 60, 60, 60, 400])
  })

  it("continues while reconnecting", async () => {
    const phone = await createScriptedClient()
    receiveCountIn(phone, 10)

    phone.server.closeConnection()
    phone.adapters.timers.advanceTime(4000)

    expect(getCountInSeconds(phone)).toBe(6)
  })

  it.each([2, 31, 4.5])("of %d seconds is refused", async (seconds) => {
    const { client } = await createScriptedClient({ role: "director" })

    expect(() => client.commands.startCountIn(null, seconds)).toThrow(
      `received ${seconds}`,
    )
  })
})

it("flashes a signalled line for five seconds, with one alert", async () => {
  const { client, adapters, server } = await createScriptedClient()
  server.sendMessage({
    type: "callSignal",
    lineId: "floor",
    fromId: "director",
  })
  server.advanceTime(4999)
  expect(client.stores.calls.getState().callSignals.has("floor")).toBe(true)

  server.advanceTime(1)

  expect(client.stores.calls.getState().callSignals.has("floor")).toBe(false)
  expect(adapters.vibration.playedPatterns).toHaveLength(1)
})

it("alerts the callee of a private call", async () => {
  const { adapters, server } = await createScriptedClient()

  server.updateMember("director", { talkingOn: [`private:${OWN_MEMBER_ID}`] })

  expect(adapters.vibration.playedPatterns).toHaveLength(1)
})

it("alerts a member whom the operator removes", async () => {
  const { adapters, server } = await createScriptedClient()

  server.sendMessage({ type: "removed" })

  expect(adapters.vibration.playedPatterns).toHaveLength(1)
})

it("alerts a talking user whose talk the operator clears", async () => {
  const { client, adapters, server } = await createScriptedClient()
  client.talk.toggleLatch("cameras")

  server.sendEvent({ type: "clearTalk", targetId: OWN_MEMBER_ID, value: "" })

  expect(adapters.vibration.playedPatterns).toHaveLength(1)
})

it("alerts once on losing comms, and differently on regaining them", async () => {
  const { adapters, server } = await createScriptedClient()

  server.closeConnection()
  adapters.timers.advanceTime(1000)
  server.closeConnection()
  adapters.timers.advanceTime(2000)
  server.acceptConnection()

  for (const alerts of [
    adapters.audioEngine.playedTones,
    adapters.vibration.playedPatterns,
  ]) {
    expect(alerts).toHaveLength(2)
    expect(alerts[0]).not.toEqual(alerts[1])
  }
})
