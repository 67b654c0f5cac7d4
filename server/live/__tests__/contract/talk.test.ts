import { describe, expect } from "vitest"
import { createError, createListen, createTalk } from "../support/messages"
import { SERVERS } from "../support/servers"

describe.each(SERVERS)("talk on the $name server", ({ it }) => {
  it.for(["holding", "latched"])(
    "shows to every member in mode %s",
    async (mode, { show }) => {
      const { cameras } = show.lineIds

      show.clients.camera1.sendMessage(createTalk(cameras, mode))
      await show.waitForDelivery()

      for (const client of Object.values(show.clients)) {
        expect(client.messages).toMatchObject([
          {
            type: "memberUpdated",
            member: { id: show.memberIds.camera1, talkingOn: [cameras] },
          },
        ])
      }
    },
  )

  it("ends on one line and continues on another", async ({ show }) => {
    const { camera1, director } = show.clients
    const { cameras, floor } = show.lineIds
    camera1.sendMessage(createTalk(cameras, "holding"))
    camera1.sendMessage(createTalk(floor, "holding"))

    camera1.sendMessage(createTalk(cameras, "idle"))
    await show.waitForDelivery()

    expect(director.roster.get(show.memberIds.camera1).talkingOn).toEqual([
      floor,
    ])
  })

  it("sends no update when a held key becomes latched", async ({ show }) => {
    const { camera1, director } = show.clients
    camera1.sendMessage(createTalk(show.lineIds.cameras, "holding"))
    await show.resetRecords()

    camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
    await show.waitForDelivery()

    expect(director.messages).toEqual([])
  })

  it.for([
    ["camera2", "floor"],
    ["director", "programme"],
    ["presenter", "ifb"],
  ])("is forbidden for %s on %s", async ([memberKey, lineKey], { show }) => {
    const client = show.clients[memberKey]

    client.sendMessage(createTalk(show.lineIds[lineKey], "holding"))
    await show.waitForDelivery()

    expect(client.messages).toMatchObject([createError("forbidden")])
  })

  it.for(["no-such-line", "priority"])(
    "is not_found on lineId %j",
    async (lineId, { show }) => {
      const { camera1 } = show.clients

      camera1.sendMessage(createTalk(lineId, "holding"))
      await show.waitForDelivery()

      expect(camera1.messages).toMatchObject([createError("not_found")])
    },
  )

  it("accepts idle on a line that the member does not have", async ({
    show,
  }) => {
    const { camera2 } = show.clients

    camera2.sendMessage(createTalk(show.lineIds.floor, "idle"))
    await show.waitForDelivery()

    expect(camera2.messages).toEqual([])
  })
})

describe.each(SERVERS)("a call signal on the $name server", ({ it }) => {
  it("reaches a member of the line whose LISTEN is off", async ({ show }) => {
    const { director, camera1 } = show.clients
    const lineId = show.lineIds.floor
    camera1.sendMessage(createListen(lineId, false))
    await show.resetRecords()

    director.sendMessage({ type: "callSignal", lineId })
    await show.waitForDelivery()

    expect(camera1.messages).toEqual([
      { type: "callSignal", lineId, fromId: show.memberIds.director },
    ])
  })

  it("reaches neither its sender nor a member without the line", async ({
    show,
  }) => {
    const { director, camera2 } = show.clients

    director.sendMessage({ type: "callSignal", lineId: show.lineIds.floor })
    await show.waitForDelivery()

    expect(director.messages).toEqual([])
    expect(camera2.messages).toEqual([])
  })

  it("is forbidden without the talk right", async ({ show }) => {
    const { presenter, director } = show.clients

    presenter.sendMessage({ type: "callSignal", lineId: show.lineIds.ifb })
    await show.waitForDelivery()

    expect(presenter.messages).toMatchObject([createError("forbidden")])
    expect(director.messages).toEqual([])
  })
})
