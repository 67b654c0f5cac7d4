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

function updateMember(server, show, memberKey, changes) {
  return server.admin.updateMember(
    show.productionId,
    show.memberIds[memberKey],
    changes,
  )
}

/** Replaces the member's lines, each with both rights. */
function assignLines(server, show, memberKey, lineKeys) {
  const lines = lineKeys.map((key) => ({
    lineId: show.lineIds[key],
    canTalk: true,
    canListen: true,
  }))
  return updateMember(server, show, memberKey, { lines })
}

describe.each(SERVERS)(
  "a configuration change on the $name server",
  ({ it }) => {
    it("sends config to the affected member only", async ({ server, show }) => {
      const { camera1, camera2 } = show.clients

      await assignLines(server, show, "camera2", ["floor", "cameras"])
      await show.waitForDelivery()

      expect(camera2.messages).toMatchObject([
        { type: "config", lines: [{ name: "Cameras" }, { name: "Floor" }] },
      ])
      expect(camera1.messages).toEqual([])
    })

    it("grants no talk on a programme line, nor on an IFB line to an operator", async ({
      server,
      show,
    }) => {
      await assignLines(server, show, "operator", ["programme", "ifb"])
      await show.waitForDelivery()

      expect(show.clients.operator.config.lines).toMatchObject([
        { kind: "programme", canTalk: false },
        { kind: "ifb", canTalk: false },
      ])
    })

    it("ends talk on a lost line and keeps it on another", async ({
      server,
      show,
    }) => {
      const { camera1, director } = show.clients
      const { cameras, floor } = show.lineIds
      camera1.sendMessage(createTalk(cameras, "latched"))
      camera1.sendMessage(createTalk(floor, "latched"))
      await show.resetRecords()

      await assignLines(server, show, "camera1", ["floor"])
      camera1.sendFrame([cameras, floor])
      await show.waitForDelivery()

      expect(director.messages).toMatchObject([
        { member: { talkingOn: [floor] } },
      ])
      expect(getFrameTargets(director)).toEqual([[floor]])
    })

    it("does not reopen talk when a lost line is assigned again", async ({
      server,
      show,
    }) => {
      const { camera1, director } = show.clients
      camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
      await show.resetRecords()

      await assignLines(server, show, "camera1", [])
      await assignLines(server, show, "camera1", ["cameras"])
      camera1.sendFrame([show.lineIds.cameras])
      await show.waitForDelivery()

      expect(director.frames).toEqual([])
    })

    it("ends suspended talk on a line lost during a private call", async ({
      server,
      show,
    }) => {
      const { camera1, director } = show.clients
      camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
      camera1.sendMessage(createPrivate(show.memberIds.camera2))
      await show.resetRecords()

      await assignLines(server, show, "camera1", [])
      camera1.sendMessage(createPrivate(null))
      camera1.sendFrame([show.lineIds.cameras])
      await show.waitForDelivery()

      expect(director.frames).toEqual([])
    })

    it("routes audio by the new lines", async ({ server, show }) => {
      const { director, camera2 } = show.clients
      const { cameras, floor } = show.lineIds
      director.sendMessage(createTalk(cameras, "latched"))
      director.sendMessage(createTalk(floor, "latched"))

      await assignLines(server, show, "camera2", ["floor"])
      director.sendFrame([cameras, floor])
      await show.waitForDelivery()

      expect(getFrameTargets(camera2)).toEqual([[floor]])
    })

    it("keeps LISTEN off on a line that stays assigned", async ({
      server,
      show,
    }) => {
      const { director, camera2 } = show.clients
      director.sendMessage(createTalk(show.lineIds.cameras, "latched"))
      camera2.sendMessage(createListen(show.lineIds.cameras, false))
      await show.resetRecords()

      await assignLines(server, show, "camera2", ["cameras", "floor"])
      director.sendFrame([show.lineIds.cameras])
      await show.waitForDelivery()

      expect(camera2.frames).toEqual([])
    })

    it("ends the priority call and IFB of a director who becomes crew", async ({
      server,
      show,
    }) => {
      const { director, presenter } = show.clients
      director.sendMessage(createEvent("priorityStart"))
      director.sendMessage(createTalk(show.lineIds.ifb, "latched"))
      await show.resetRecords()

      await updateMember(server, show, "director", { role: "crew" })
      await show.waitForDelivery()

      expect(getEventTypes(presenter)).toEqual(["priorityEnd", "ifbEnd"])
    })

    it("starts and ends IFB for a member who gains and loses the line", async ({
      server,
      show,
    }) => {
      show.clients.director.sendMessage(createTalk(show.lineIds.ifb, "latched"))
      await show.resetRecords()

      await assignLines(server, show, "camera2", ["ifb"])
      await assignLines(server, show, "camera2", [])
      await show.waitForDelivery()

      expect(getEventTypes(show.clients.camera2)).toEqual([
        "ifbStart",
        "ifbEnd",
      ])
      expect(show.clients.presenter.messages).toEqual([])
    })

    it("ends IFB when its line is deleted", async ({ server, show }) => {
      show.clients.director.sendMessage(createTalk(show.lineIds.ifb, "latched"))
      await show.resetRecords()

      await server.admin.deleteLine(show.productionId, show.lineIds.ifb)
      await show.waitForDelivery()

      expect(getEventTypes(show.clients.presenter)).toEqual(["ifbEnd"])
    })

    it("ends talk on a party line that becomes a programme line", async ({
      server,
      show,
    }) => {
      const { camera1, presenter } = show.clients
      camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
      await show.resetRecords()

      await server.admin.updateLine(show.productionId, show.lineIds.cameras, {
        kind: "programme",
      })
      await show.waitForDelivery()

      expect(presenter.messages).toMatchObject([{ member: { talkingOn: [] } }])
    })

    it("sends memberUpdated for a new member", async ({ server, show }) => {
      const fields = { displayName: "Camera 3", role: "crew" }

      const id = await server.admin.createMember(show.productionId, {
        ...fields,
        lines: [],
      })
      await show.waitForDelivery()

      expect(show.clients.camera1.messages).toEqual([
        {
          type: "memberUpdated",
          member: { ...fields, id, online: false, talkingOn: [], tally: "off" },
        },
      ])
    })

    it("closes a deleted member with 4403 and sends memberDeleted last", async ({
      server,
      show,
    }) => {
      const { camera1, director } = show.clients
      const memberId = show.memberIds.camera1

      await server.admin.deleteMember(show.productionId, memberId)

      expect(await camera1.waitForClose()).toBe(4403)
      await director.waitForRoundTrip()
      expect(director.messages.at(-1)).toEqual({
        type: "memberDeleted",
        memberId,
      })
    })

    it("closes everyone with 4403 when the production is deleted", async ({
      server,
      show,
    }) => {
      await server.admin.deleteProduction(show.productionId)

      for (const client of Object.values(show.clients)) {
        expect(await client.waitForClose()).toBe(4403)
      }
    })
  },
)
