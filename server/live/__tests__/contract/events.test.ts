import { describe, expect } from "vitest"
import { openSocket } from "@/dev/socketClient/connect"
import { sendRequest } from "@/dev/testServer"
import {
  createError,
  createEvent,
  createPrivate,
  createTalk,
  getEventTypes,
} from "../support/messages"
import { SERVERS } from "../support/servers"
import { seedShow } from "../support/show"

describe.each(SERVERS)("events on the $name server", ({ it }) => {
  it.for([
    ["camera1", "tally", "camera2", "program"],
    ["camera1", "countIn", "camera2", 10],
    ["camera1", "priorityStart", null, ""],
    ["camera1", "clearTalk", "camera2", ""],
    ["camera1", "remove", "camera2", ""],
    ["director", "clearTalk", "camera2", ""],
    ["director", "remove", "camera2", ""],
    ["director", "ifbStart", "camera2", "ifb"],
  ])(
    "forbids %s to send %s",
    async ([senderKey, type, targetKey, value], { show }) => {
      const sender = show.clients[senderKey]

      sender.sendMessage(createEvent(type, show.memberIds[targetKey], value))
      await show.waitForDelivery()

      expect(sender.messages).toMatchObject([createError("forbidden")])
      expect(show.clients.camera2.messages).toEqual([])
    },
  )

  it.for([
    ["tally", "program"],
    ["countIn", 10],
    ["clearTalk", ""],
    ["remove", ""],
  ])(
    "answers not_found to %s for another production's member",
    async ([type, value], { server, show }) => {
      const { operator } = show.clients
      const otherShow = await seedShow(server)

      operator.sendMessage(
        createEvent(type, otherShow.memberIds.camera1, value),
      )
      await show.waitForDelivery()

      expect(operator.messages).toMatchObject([createError("not_found")])
    },
  )

  it("sets sentAt and fromId itself", async ({ server, show }) => {
    const { director, camera1 } = show.clients
    const event = {
      type: "countIn",
      targetId: show.memberIds.camera1,
      value: 10,
    }

    director.sendMessage({
      type: "event",
      event: {
        ...event,
        sentAt: "2000-01-01T00:00:00Z",
        fromId: show.memberIds.operator,
      },
    })
    await show.waitForDelivery()

    expect(camera1.getEvents()).toEqual([
      {
        ...event,
        sentAt: server.clock.getDate().toISOString(),
        fromId: show.memberIds.director,
      },
    ])
  })

  it("sends a count-in to its target only", async ({ show }) => {
    const { operator, camera1, camera2 } = show.clients

    operator.sendMessage(createEvent("countIn", show.memberIds.camera1, 10))
    await show.waitForDelivery()

    expect(getEventTypes(camera1)).toEqual(["countIn"])
    expect(camera2.messages).toEqual([])
  })

  it("sends a count-in without a target to everyone", async ({ show }) => {
    show.clients.director.sendMessage(createEvent("countIn", null, 5))
    await show.waitForDelivery()

    for (const client of Object.values(show.clients)) {
      expect(client.getEvents()).toMatchObject([{ type: "countIn", value: 5 }])
    }
  })

  it("sends tally as an event to its target and as a roster update to everyone", async ({
    show,
  }) => {
    const { director, camera1, camera2 } = show.clients
    const update = { member: { id: show.memberIds.camera1, tally: "program" } }

    director.sendMessage(
      createEvent("tally", show.memberIds.camera1, "program"),
    )
    await show.waitForDelivery()

    expect(camera1.messages).toMatchObject([
      { event: { type: "tally", value: "program" } },
      update,
    ])
    expect(camera2.messages).toMatchObject([update])
  })

  it("ends every kind of talk at Clear talk, even if the client keeps sending", async ({
    show,
  }) => {
    const { director, operator, camera1 } = show.clients
    const { cameras } = show.lineIds
    director.sendMessage(createTalk(cameras, "latched"))
    director.sendMessage(createEvent("priorityStart"))
    director.sendMessage(createPrivate(show.memberIds.camera1))
    await show.resetRecords()

    operator.sendMessage(createEvent("clearTalk", show.memberIds.director))
    await show.waitForDelivery()
    director.sendFrame([
      cameras,
      "priority",
      `private:${show.memberIds.camera1}`,
    ])
    await show.waitForDelivery()

    expect(getEventTypes(director)).toEqual(["clearTalk"])
    expect(camera1.roster.get(show.memberIds.director).talkingOn).toEqual([])
    expect(camera1.frames).toEqual([])
  })
})

describe.each(SERVERS)("removal on the $name server", ({ it }) => {
  async function removeCamera1(show) {
    const { operator } = show.clients
    operator.sendMessage(createEvent("remove", show.memberIds.camera1))
    await operator.waitForRoundTrip()
  }

  it("sends the event and removed, then closes with 4403", async ({ show }) => {
    const { camera1 } = show.clients

    await removeCamera1(show)

    expect(await camera1.waitForClose()).toBe(4403)
    expect(camera1.messages).toMatchObject([
      { event: { type: "remove" } },
      { type: "removed" },
    ])
  })

  it("refuses the token on the socket and for a refresh", async ({
    server,
    show,
  }) => {
    const credentials = show.credentials.camera1

    await removeCamera1(show)

    const { status } = await sendRequest(
      server.url,
      "POST",
      "/auth/refresh",
      credentials,
    )
    expect(status).toBe(401)
    expect(await openSocket(credentials).waitForClose()).toBe(4401)
  })

  it("revokes the token of a member whose link has just dropped", async ({
    show,
  }) => {
    const { camera1, operator } = show.clients
    await camera1.close()
    await operator.waitUntil(
      () => !operator.roster.get(show.memberIds.camera1).online,
    )

    await removeCamera1(show)

    expect(await openSocket(show.credentials.camera1).waitForClose()).toBe(4401)
  })

  it("stops audio from and to a client that ignores it", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    const { cameras } = show.lineIds
    camera1.sendMessage(createTalk(cameras, "latched"))
    camera2.sendMessage(createTalk(cameras, "latched"))
    await show.resetRecords()
    camera1.webSocket.pause()

    await removeCamera1(show)
    camera1.sendMessage(createTalk(cameras, "latched"))
    camera1.sendFrame([cameras])
    camera2.sendFrame([cameras])
    await camera2.waitForRoundTrip()
    camera1.webSocket.resume()
    await camera1.waitForClose()
    await camera2.waitForRoundTrip()

    expect(camera1.frames).toEqual([])
    expect(camera2.frames).toEqual([])
  })
})
