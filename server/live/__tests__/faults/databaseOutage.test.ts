import { describe, expect } from "vitest"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { connectSocket, openSocket } from "@/dev/socketClient/connect"
import {
  createAdminClient,
  createTemporaryDatabase,
  queryDatabase,
  startDatabaseProxy,
  startRealServer,
} from "@/dev/testServer"
import { RETRY_INTERVAL_MS } from "../../retryQueue"
import { REVERIFY_TIMEOUT_MS } from "../../sessionRegistry"
import { createEvent, createTalk, getEventTypes } from "../support/messages"
import { createServerTest } from "../support/servers"
import { seedShow } from "../support/show"

async function startServerBehindProxy(options) {
  const database = await createTemporaryDatabase()
  const proxy = await startDatabaseProxy(database.url)
  const server = await startRealServer({ ...options, databaseUrl: proxy.url })
  return {
    ...server,
    proxy,
    databaseUrl: database.url,
    admin: createRemoteAdmin(await createAdminClient(server.url, database.url)),
    async close() {
      proxy.close()
      await server.close()
      await database.drop()
    },
  }
}

/** Triggers a retry of the pending writes, then reads the database directly. */
function retryAndQuery(server, statement) {
  server.clock.advanceTime(RETRY_INTERVAL_MS)
  return queryDatabase(server.databaseUrl, statement)
}

async function removeCamera1DuringOutage(server, show) {
  server.proxy.refuseConnections()
  show.clients.operator.sendMessage(
    createEvent("remove", show.memberIds.camera1),
  )
  await show.clients.camera1.waitForClose()
  // Writes run in order, so this one fails only after the removal's has.
  await server.sendRequest("POST", "/auth/refresh", show.credentials.camera2)
}

const it = createServerTest(startServerBehindProxy, "test")

describe("while PostgreSQL is unreachable", () => {
  it("relays audio", async ({ server, show }) => {
    const { camera1, camera2 } = show.clients
    server.proxy.refuseConnections()

    camera1.sendMessage(createTalk(show.lineIds.cameras, "holding"))
    camera1.sendFrame([show.lineIds.cameras])
    await show.waitForDelivery()

    expect(camera2.frames).toHaveLength(1)
  })

  it.for([
    ["tally", "program"],
    ["countIn", 10],
    ["clearTalk", ""],
  ])("delivers %s", async ([type, value], { server, show }) => {
    server.proxy.discardTraffic()

    show.clients.operator.sendMessage(
      createEvent(type, show.memberIds.camera1, value),
    )
    await show.waitForDelivery()

    expect(getEventTypes(show.clients.camera1)).toEqual([type])
  })

  it("lets a member who was connected reconnect", async ({ server, show }) => {
    server.proxy.refuseConnections()
    await show.clients.camera1.close()

    const client = await show.connectMember("camera1")

    expect(client.config.memberId).toBe(show.memberIds.camera1)
  })

  it("lets a member reconnect when the database link is silent", async ({
    server,
    show,
  }) => {
    server.proxy.discardTraffic()
    const client = openSocket(show.credentials.camera1)

    client.webSocket.on("open", () =>
      server.clock.advanceTime(REVERIFY_TIMEOUT_MS),
    )
    await client.waitUntil(() => client.config !== null)

    expect(client.config.memberId).toBe(show.memberIds.camera1)
  })

  it("accepts a token that was refreshed just before", async ({
    server,
    show,
  }) => {
    const credentials = show.credentials.camera1
    const { body } = await server.sendRequest(
      "POST",
      "/auth/refresh",
      credentials,
    )
    server.proxy.refuseConnections()

    const client = await connectSocket({ ...credentials, token: body.token })

    expect(client.config.memberId).toBe(show.memberIds.camera1)
  })

  it("closes with 1013 for a token that was never verified", async ({
    server,
  }) => {
    const show = await seedShow(server)
    await show.connectMember("director")
    server.proxy.refuseConnections()

    const client = openSocket(show.credentials.camera1)

    expect(await client.waitForClose()).toBe(1013)
  })

  it("refuses a removed member's token", async ({ server, show }) => {
    await removeCamera1DuringOutage(server, show)

    const client = openSocket(show.credentials.camera1)

    expect(await client.waitForClose()).toBe(4401)
  })
})

describe("while a long write holds the write queue", () => {
  it("stores a manual tally at once", async ({ server, show }) => {
    const memberId = show.memberIds.camera1
    const statement = `select tally from members where id = '${memberId}'`

    await server.database.write(async () => {
      show.clients.director.sendMessage(
        createEvent("tally", memberId, "program"),
      )

      await expect
        .poll(() => queryDatabase(server.databaseUrl, statement))
        .toEqual([{ tally: "program" }])
    })
  })
})

describe("when PostgreSQL returns", () => {
  it("has signed nobody out", async ({ server, show }) => {
    const credentials = show.credentials.camera1
    server.proxy.refuseConnections()
    const duringOutage = await server.sendRequest(
      "POST",
      "/auth/refresh",
      credentials,
    )

    server.proxy.restoreTraffic()
    const afterOutage = await server.sendRequest(
      "POST",
      "/auth/refresh",
      credentials,
    )

    expect([duringOutage.status, afterOutage.status]).toEqual([503, 200])
    expect(server.hub.getCounters().connectionCount).toBe(5)
  })

  it("refuses a removed member's refresh before the removal is stored", async ({
    server,
    show,
  }) => {
    await removeCamera1DuringOutage(server, show)

    server.proxy.restoreTraffic()
    const { status } = await server.sendRequest(
      "POST",
      "/auth/refresh",
      show.credentials.camera1,
    )

    expect(status).toBe(401)
  })

  it("stores a removal from the outage", async ({ server, show }) => {
    const statement = `select 1 from sessions join members using (user_id) where members.id = '${show.memberIds.camera1}'`
    await removeCamera1DuringOutage(server, show)
    expect(await queryDatabase(server.databaseUrl, statement)).toHaveLength(1)

    server.proxy.restoreTraffic()

    await expect.poll(() => retryAndQuery(server, statement)).toEqual([])
  })

  it("stores the last manual tally from the outage", async ({
    server,
    show,
  }) => {
    const memberId = show.memberIds.camera1
    server.proxy.refuseConnections()
    show.clients.director.sendMessage(createEvent("tally", memberId, "program"))
    show.clients.director.sendMessage(createEvent("tally", memberId, "preview"))
    await show.waitForDelivery()

    server.proxy.restoreTraffic()

    await expect
      .poll(() =>
        retryAndQuery(
          server,
          `select tally from members where id = '${memberId}'`,
        ),
      )
      .toEqual([{ tally: "preview" }])
  })
})
