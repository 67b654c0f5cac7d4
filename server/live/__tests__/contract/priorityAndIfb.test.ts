import { describe, expect } from "vitest"
import {
  createEvent,
  createListen,
  createPrivate,
  createTalk,
  getEventTypes,
  getFrameTargets,
} from "../support/messages"
import { SERVERS } from "../support/servers"

const CALL_KINDS = [
  { kind: "priority", createStart: () => createEvent("priorityStart") },
  {
    kind: "ifb",
    createStart: (show) => createTalk(show.lineIds.ifb, "latched"),
  },
]

describe.each(SERVERS)("a priority call on the $name server", ({ it }) => {
  it("sends its start and end events to everyone", async ({ show }) => {
    const fields = {
      targetId: null,
      value: "",
      fromId: show.memberIds.director,
    }

    show.clients.director.sendMessage(createEvent("priorityStart"))
    show.clients.director.sendMessage(createEvent("priorityEnd"))
    await show.waitForDelivery()

    for (const client of Object.values(show.clients)) {
      expect(client.getEvents()).toMatchObject([
        { type: "priorityStart", ...fields },
        { type: "priorityEnd", ...fields },
      ])
    }
  })

  it("is heard with every LISTEN off", async ({ show }) => {
    const { operator, camera2 } = show.clients
    camera2.sendMessage(createListen(show.lineIds.cameras, false))
    await show.resetRecords()

    operator.sendMessage(createEvent("priorityStart"))
    operator.sendFrame(["priority"])
    await show.waitForDelivery()

    expect(getFrameTargets(camera2)).toEqual([["priority"]])
  })

  it("continues when another talker's priority call ends", async ({ show }) => {
    const { director, operator, camera1 } = show.clients
    director.sendMessage(createEvent("priorityStart"))
    operator.sendMessage(createEvent("priorityStart"))
    await show.resetRecords()

    operator.sendMessage(createEvent("priorityEnd"))
    await show.waitForDelivery()

    expect(camera1.getEvents()).toMatchObject([
      { type: "priorityEnd", fromId: show.memberIds.operator },
    ])
    expect(camera1.roster.get(show.memberIds.director).talkingOn).toEqual([
      "priority",
    ])
  })

  it("ignores a repeated start and an end without a start", async ({
    show,
  }) => {
    const { director, camera1 } = show.clients

    director.sendMessage(createEvent("priorityEnd"))
    director.sendMessage(createEvent("priorityStart"))
    director.sendMessage(createEvent("priorityStart"))
    await show.waitForDelivery()

    expect(getEventTypes(camera1)).toEqual(["priorityStart"])
  })
})

describe.each(SERVERS)("IFB on the $name server", ({ it }) => {
  it("sends its start and end events to the line's crew", async ({ show }) => {
    const { director, presenter } = show.clients
    const { ifb } = show.lineIds
    const fields = {
      targetId: show.memberIds.presenter,
      value: ifb,
      fromId: show.memberIds.director,
    }

    director.sendMessage(createTalk(ifb, "holding"))
    director.sendMessage(createTalk(ifb, "idle"))
    await show.waitForDelivery()

    expect(presenter.getEvents()).toMatchObject([
      { type: "ifbStart", ...fields },
      { type: "ifbEnd", ...fields },
    ])
  })

  it("is heard without an event by an operator who monitors the line", async ({
    show,
  }) => {
    const { director, operator } = show.clients

    director.sendMessage(createTalk(show.lineIds.ifb, "holding"))
    director.sendFrame([show.lineIds.ifb])
    await show.waitForDelivery()

    expect(getFrameTargets(operator)).toEqual([[show.lineIds.ifb]])
    expect(operator.getEvents()).toEqual([])
  })

  it("sends no event to crew without the line", async ({ show }) => {
    show.clients.director.sendMessage(createTalk(show.lineIds.ifb, "holding"))
    await show.waitForDelivery()

    expect(show.clients.camera1.getEvents()).toEqual([])
  })
})

describe.each(SERVERS)("call events on the $name server", ({ it }) => {
  it.for(CALL_KINDS)(
    "end $kind when the talker's connection fails",
    async ({ kind, createStart }, { show }) => {
      const { director, presenter } = show.clients
      director.sendMessage(createStart(show))
      await show.resetRecords()

      director.webSocket.terminate()

      await expect.poll(() => getEventTypes(presenter)).toEqual([`${kind}End`])
    },
  )

  it.for(CALL_KINDS)(
    "end $kind when the talker's connection is replaced",
    async ({ kind, createStart }, { show }) => {
      const { director, presenter } = show.clients
      director.sendMessage(createStart(show))
      await show.resetRecords()

      await show.connectMember("director")
      await presenter.waitForRoundTrip()

      expect(getEventTypes(presenter)).toEqual([`${kind}End`])
    },
  )

  it.for(CALL_KINDS)(
    "start $kind for a member who connects during the call",
    async ({ kind, createStart }, { show }) => {
      show.clients.director.sendMessage(createStart(show))
      await show.resetRecords()

      const presenter = await show.connectMember("presenter")
      await presenter.waitForRoundTrip()

      expect(presenter.messages).toMatchObject([
        { type: "config" },
        { type: "roster" },
        { event: { type: `${kind}Start`, fromId: show.memberIds.director } },
      ])
    },
  )

  it.for(CALL_KINDS)(
    "end and restart $kind around a private call",
    async ({ kind, createStart }, { show }) => {
      const { director, presenter } = show.clients
      director.sendMessage(createStart(show))
      await show.resetRecords()

      director.sendMessage(createPrivate(show.memberIds.camera1))
      director.sendMessage(createPrivate(null))
      await show.waitForDelivery()

      expect(getEventTypes(presenter)).toEqual([`${kind}End`, `${kind}Start`])
    },
  )
})
