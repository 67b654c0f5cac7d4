import { once } from "node:events"
import { describe, expect } from "vitest"
import { connectSocket, openSocket } from "@/dev/socketClient/connect"
import { createError, createTalk } from "../support/messages"
import { SERVERS } from "../support/servers"
import { seedShow } from "../support/show"

describe.each(SERVERS)("a connection to the $name server", ({ it }) => {
  it("starts with the member's config", async ({ show }) => {
    const client = await show.connectMember("camera2")

    expect(client.messages[0]).toEqual({
      type: "config",
      protocolVersion: 1,
      memberId: show.memberIds.camera2,
      role: "crew",
      production: { id: show.productionId, name: "Evening News" },
      lines: [
        {
          id: show.lineIds.cameras,
          name: "Cameras",
          kind: "party",
          canTalk: true,
          canListen: true,
        },
      ],
    })
  })

  it("gets the roster second, with the receiver and offline members", async ({
    server,
  }) => {
    const show = await seedShow(server)

    const client = await show.connectMember("camera2")

    expect(client.messages[1]).toMatchObject({
      type: "roster",
      members: [
        { displayName: "Director", role: "director", online: false },
        { displayName: "Comms Operator", role: "operator", online: false },
        { displayName: "Camera 1", online: false },
        { displayName: "Camera 2", online: true, talkingOn: [], tally: "off" },
        { displayName: "Presenter", online: false },
      ],
    })
  })

  it("may carry its token in the bearer header", async ({ show }) => {
    const credentials = show.credentials.camera1
    const headers = { Authorization: `Bearer ${credentials.token}` }

    const client = await connectSocket(
      { ...credentials, token: "" },
      { headers },
    )

    expect(client.config.memberId).toBe(show.memberIds.camera1)
  })

  it("is not compressed", async ({ show }) => {
    const client = await show.connectMember("camera1", {
      perMessageDeflate: true,
    })

    expect(client.webSocket.extensions).toBe("")
  })

  it.for(["", "unknown", "\0"])(
    "closes with 4401 for token %j",
    async (token, { show }) => {
      const client = openSocket({ ...show.credentials.camera1, token })

      expect(await client.waitForClose()).toBe(4401)
      expect(client.messages).toEqual([])
    },
  )

  it.for(["", "unknown", "\0"])(
    "closes with 4403 for production %j",
    async (productionId, { show }) => {
      const client = openSocket({ ...show.credentials.camera1, productionId })

      expect(await client.waitForClose()).toBe(4403)
    },
  )

  it("closes with 4403 for another user's production", async ({
    server,
    show,
  }) => {
    const { productionId } = await seedShow(server)

    const client = openSocket({ ...show.credentials.camera1, productionId })

    expect(await client.waitForClose()).toBe(4403)
    expect(client.messages).toEqual([])
  })

  it("applies a message sent before config arrives", async ({ show }) => {
    const client = openSocket(show.credentials.camera1)
    await once(client.webSocket, "open")

    client.sendMessage(createTalk(show.lineIds.cameras, "holding"))
    await client.waitForRoundTrip()

    expect(client.roster.get(show.memberIds.camera1).talkingOn).toEqual([
      show.lineIds.cameras,
    ])
  })

  it("shows to the others when it ends and when it starts", async ({
    show,
  }) => {
    const { camera1, director } = show.clients
    const id = show.memberIds.camera1

    await camera1.close()
    await director.waitUntil(() => director.messages.length === 1)
    await show.connectMember("camera1")
    await director.waitUntil(() => director.messages.length === 2)

    expect(director.messages).toMatchObject([
      { type: "memberUpdated", member: { id, online: false } },
      { type: "memberUpdated", member: { id, online: true } },
    ])
  })

  it("closes with 4409 when the same member connects again", async ({
    show,
  }) => {
    const replacedClient = show.clients.camera1

    await show.connectMember("camera1")

    expect(await replacedClient.waitForClose()).toBe(4409)
  })

  it("does not inherit the talk of the connection that it replaces", async ({
    show,
  }) => {
    const { camera1, director } = show.clients
    camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
    await show.resetRecords()

    await show.connectMember("camera1")
    await director.waitForRoundTrip()

    expect(director.messages).toMatchObject([
      { member: { online: true, talkingOn: [] } },
    ])
  })

  it("gets a heartbeat with a round-trip time every second", async ({
    server,
    show,
  }) => {
    server.clock.advanceTime(2000)
    await show.waitForDelivery()

    expect(show.clients.camera1.roundTripTimesMs).toEqual([0, 0])
  })

  it.for([
    "not JSON",
    "null",
    "[]",
    '{"type":"wave"}',
    '{"type":"talk","lineId":7,"mode":"holding"}',
    '{"type":"talk","lineId":"cameras","mode":"loud"}',
    '{"type":"private"}',
    '{"type":"event","event":{"type":"countIn","value":10}}',
  ])("stays open and gets invalid_message for %s", async (text, { show }) => {
    const { director, camera1 } = show.clients

    director.webSocket.send(text)
    await show.waitForDelivery()

    expect(director.messages).toMatchObject([createError("invalid_message")])
    expect(camera1.messages).toEqual([])
  })
})
