import { CLOSE_CODE, PROTOCOL_VERSION } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  getJoinError,
  getMember,
  getSentMessages,
  getSession,
  getStatus,
  reconnectClient,
  restartApp,
} from "../../__tests__/support/actions"

function getSocketCount({ adapters }) {
  return adapters.socketFactory.sockets.length
}

/** Fails the current socket and returns the time until the next one opens. */
function measureRetryDelayMs(phone) {
  const socketCount = getSocketCount(phone)
  phone.server.closeConnection()
  let delayMs = 0
  while (getSocketCount(phone) === socketCount && delayMs < 60_000) {
    phone.adapters.timers.advanceTime(100)
    delayMs += 100
  }
  return delayMs
}

describe("reconnection", () => {
  it("waits 1, 2, 4, 8 and then 15 s", async () => {
    const phone = await createScriptedClient()

    const delaysMs = Array.from({ length: 6 }, () => measureRetryDelayMs(phone))

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000])
  })

  it("waits 1 s again after a successful connection", async () => {
    const phone = await createScriptedClient()

    reconnectClient(phone)

    expect(measureRetryDelayMs(phone)).toBe(1000)
  })

  it("begins after 6 s without a message on a dead link", async () => {
    const phone = await createScriptedClient()
    phone.server.advanceTime(20_500)

    phone.adapters.timers.advanceTime(5999)
    expect(getStatus(phone)).toBe("connected")
    phone.adapters.timers.advanceTime(1)

    expect(getStatus(phone)).toBe("reconnecting")
  })

  it.each([
    { roundTripMs: 5999, expectedStatus: "connected" },
    { roundTripMs: 6000, expectedStatus: "reconnecting" },
  ])(
    "is $expectedStatus at a round-trip time of $roundTripMs ms",
    async ({ roundTripMs, expectedStatus }) => {
      const phone = await createScriptedClient()

      phone.server.sendMessage({ type: "heartbeat", roundTripMs })

      expect(getStatus(phone)).toBe(expectedStatus)
    },
  )

  it("abandons a handshake after 10 s", async () => {
    const phone = await createScriptedClient()
    measureRetryDelayMs(phone)

    phone.adapters.timers.advanceTime(10_000)

    expect(phone.server.getSocket().isClosed).toBe(true)
  })

  it("succeeds while the system reports no network", async () => {
    const phone = await createScriptedClient()
    phone.adapters.networkMonitor.setConnected(false)

    phone.adapters.timers.advanceTime(1000)
    phone.server.acceptConnection()
    phone.adapters.networkMonitor.setConnected(false)

    expect(getStatus(phone)).toBe("connected")
  })

  it("opens one socket when the network returns during the backoff", async () => {
    const phone = await createScriptedClient()
    phone.adapters.networkMonitor.setConnected(false)

    phone.adapters.networkMonitor.setConnected(true)
    expect(getSocketCount(phone)).toBe(2)
    phone.adapters.timers.advanceTime(1000)

    expect(getSocketCount(phone)).toBe(2)
  })

  it("is not undone by the timeout of an attempt that began without a network", async () => {
    const phone = await createScriptedClient()
    phone.adapters.networkMonitor.setConnected(false)
    phone.adapters.timers.advanceTime(1000)
    phone.adapters.networkMonitor.setConnected(true)
    phone.server.acceptConnection()

    phone.server.advanceTime(10_000)

    expect(getStatus(phone)).toBe("connected")
  })

  it("stops when the user leaves comms during the backoff", async () => {
    const phone = await createScriptedClient()
    phone.server.closeConnection()

    phone.client.connection.leaveComms()
    phone.adapters.timers.advanceTime(60_000)

    expect(getSocketCount(phone)).toBe(1)
  })

  it("keeps the socket when a connected user rejoins", async () => {
    const phone = await createScriptedClient()

    phone.client.connection.rejoinComms()

    expect(getSocketCount(phone)).toBe(1)
  })

  it("ignores events from a socket that has been replaced", async () => {
    const phone = await createScriptedClient()
    const replacedSocket = phone.server.getSocket()
    reconnectClient(phone)

    replacedSocket.receiveMessage({ type: "removed" })
    replacedSocket.receiveClose(CLOSE_CODE.replaced)

    expect(getStatus(phone)).toBe("connected")
  })
})

describe("close codes", () => {
  it.each([1009, 1012, 1013, 4429])("reconnects after %d", async (code) => {
    const phone = await createScriptedClient()

    phone.server.closeConnection(code)
    phone.adapters.timers.advanceTime(1000)

    expect(getSocketCount(phone)).toBe(2)
  })

  it("returns to Join after 4403", async () => {
    const phone = await createScriptedClient()

    phone.server.closeConnection(CLOSE_CODE.notMember)

    expect(getSession(phone)).toBeNull()
    expect(getJoinError(phone)).toBe("notMember")
  })

  it("waits for the user after 4409", async () => {
    const phone = await createScriptedClient()
    phone.server.closeConnection(CLOSE_CODE.replaced)
    phone.adapters.networkMonitor.setConnected(true)
    phone.adapters.timers.advanceTime(60_000)
    expect([getStatus(phone), getSocketCount(phone)]).toEqual(["replaced", 1])

    phone.client.connection.rejoinComms()
    phone.server.acceptConnection()

    expect(getStatus(phone)).toBe("connected")
  })
})

describe("messages", () => {
  it.each([
    [PROTOCOL_VERSION + 1, "appOutdated"],
    [PROTOCOL_VERSION - 1, "serverOutdated"],
  ])(
    "reports protocol version %d as %s, whatever else its config holds",
    async (protocolVersion, expectedStatus) => {
      const phone = await restartApp(await createScriptedClient())

      phone.server
        .getSocket()
        .options.onText(JSON.stringify({ type: "config", protocolVersion }))

      expect(getStatus(phone)).toBe(expectedStatus)
      expect(getSession(phone)).not.toBeNull()
    },
  )

  it.each(["{", "null", '{"type":"future"}', '{"type":"roster","members":7}'])(
    "ignores %s",
    async (text) => {
      const phone = await createScriptedClient()

      phone.server.getSocket().options.onText(text)

      expect(getStatus(phone)).toBe("connected")
      expect(getMember(phone, "director").online).toBe(true)
    },
  )

  it("shows the round-trip time only while connected", async () => {
    const { client, server } = await createScriptedClient()
    server.sendMessage({ type: "heartbeat", roundTripMs: 42 })
    expect(client.stores.connection.getState().roundTripMs).toBe(42)

    server.closeConnection()

    expect(client.stores.connection.getState().roundTripMs).toBeNull()
  })

  it("shows the server's refusal", async () => {
    const { client, server } = await createScriptedClient()

    server.sendMessage({ type: "error", code: "forbidden", message: "" })

    expect(client.stores.connection.getState().lastRefusal?.code).toBe(
      "forbidden",
    )
  })

  it("does not queue a command that is given offline", async () => {
    const phone = await createScriptedClient({ role: "director" })
    measureRetryDelayMs(phone)

    const isSent = phone.client.commands.setTally("camera1", "program")
    phone.server.acceptConnection()

    expect(isSent).toBe(false)
    expect(getSentMessages(phone)).toEqual([])
  })
})
