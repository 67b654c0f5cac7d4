import { describe, expect } from "vitest"
import {
  createError,
  createEvent,
  createPrivate,
  createTalk,
  getFrameTargets,
} from "../support/messages"
import { SERVERS } from "../support/servers"

/** The director, latched on Cameras, calls Camera 1. Returns the private target. */
async function openCallOverLatchedLine(show) {
  const { director } = show.clients
  director.sendMessage(createTalk(show.lineIds.cameras, "latched"))
  director.sendMessage(createPrivate(show.memberIds.camera1))
  await show.resetRecords()
  return `private:${show.memberIds.camera1}`
}

describe.each(SERVERS)("a private call on the $name server", ({ it }) => {
  it("is heard by the callee alone, whatever targets its frames carry", async ({
    show,
  }) => {
    const { director, camera1, camera2 } = show.clients
    const privateTarget = await openCallOverLatchedLine(show)

    director.sendFrame([
      show.lineIds.cameras,
      privateTarget,
      `private:${show.memberIds.camera2}`,
    ])
    await show.waitForDelivery()

    expect(getFrameTargets(camera1)).toEqual([[privateTarget]])
    expect(camera2.frames).toEqual([])
  })

  it("shows to the caller and the callee, and as silence to a third party", async ({
    show,
  }) => {
    const { director, camera1, camera2 } = show.clients
    const callerId = show.memberIds.director

    const privateTarget = await openCallOverLatchedLine(show)

    expect(director.roster.get(callerId).talkingOn).toEqual([privateTarget])
    expect(camera1.roster.get(callerId).talkingOn).toEqual([privateTarget])
    expect(camera2.roster.get(callerId).talkingOn).toEqual([])
  })

  it("causes no message at all to a third party", async ({ show }) => {
    const { camera1, operator } = show.clients

    camera1.sendMessage(createPrivate(show.memberIds.camera2))
    camera1.sendMessage(createPrivate(show.memberIds.director))
    camera1.sendMessage(createPrivate(null))
    await show.waitForDelivery()

    expect(operator.messages).toEqual([])
  })

  it("looks to a third party exactly like a release of the suspended key", async ({
    show,
  }) => {
    const { director, presenter } = show.clients
    director.sendMessage(createEvent("priorityStart"))
    director.sendMessage(createEvent("priorityEnd"))
    await show.waitForDelivery()
    const releaseMessages = presenter.messages
    await show.resetRecords()

    director.sendMessage(createEvent("priorityStart"))
    director.sendMessage(createPrivate(show.memberIds.camera1))
    await show.waitForDelivery()

    expect(presenter.messages).toEqual(releaseMessages)
  })

  it("stays hidden when the caller's tally changes", async ({ show }) => {
    const { operator } = show.clients
    await openCallOverLatchedLine(show)

    operator.sendMessage(
      createEvent("tally", show.memberIds.director, "preview"),
    )
    await show.waitForDelivery()

    expect(operator.messages).toMatchObject([
      { member: { tally: "preview", talkingOn: [] } },
    ])
  })

  it("is absent from the roster of a third party who connects during it", async ({
    show,
  }) => {
    await openCallOverLatchedLine(show)

    const client = await show.connectMember("camera2")

    expect(client.roster.get(show.memberIds.director).talkingOn).toEqual([])
  })

  it("is absent from the production's status", async ({ server, show }) => {
    await openCallOverLatchedLine(show)

    const production = await server.hub.getProduction(show.productionId)

    const { members } = production.getStatus()
    expect(members.flatMap((member) => member.talkingOn)).toEqual([])
  })

  it("reaches a callee who reconnects during it", async ({ show }) => {
    const { director, camera1 } = show.clients
    const privateTarget = await openCallOverLatchedLine(show)
    await camera1.close()

    const callee = await show.connectMember("camera1")
    director.sendFrame([privateTarget])
    await show.waitForDelivery()

    expect(callee.roster.get(show.memberIds.director).talkingOn).toEqual([
      privateTarget,
    ])
    expect(getFrameTargets(callee)).toEqual([[privateTarget]])
  })

  it("ends for the first callee when the caller calls another", async ({
    show,
  }) => {
    const { director, camera1 } = show.clients
    const privateTarget = await openCallOverLatchedLine(show)

    director.sendMessage(createPrivate(show.memberIds.camera2))
    director.sendFrame([privateTarget])
    await show.waitForDelivery()

    expect(camera1.messages).toMatchObject([{ member: { talkingOn: [] } }])
    expect(camera1.frames).toEqual([])
  })

  it("lets the latched line resume when it ends", async ({ show }) => {
    const { director, camera2 } = show.clients
    const { cameras } = show.lineIds
    await openCallOverLatchedLine(show)

    director.sendMessage(createPrivate(null))
    director.sendFrame([cameras])
    await show.waitForDelivery()

    expect(camera2.messages).toMatchObject([
      { member: { talkingOn: [cameras] } },
    ])
    expect(getFrameTargets(camera2)).toEqual([[cameras]])
  })

  it("keeps the latched line suspended after the callee is deleted", async ({
    server,
    show,
  }) => {
    const { director, camera1, camera2 } = show.clients
    await openCallOverLatchedLine(show)

    await server.admin.deleteMember(show.productionId, show.memberIds.camera1)
    await camera1.waitForClose()
    director.sendFrame([show.lineIds.cameras])
    await show.waitForDelivery()

    expect(camera2.frames).toEqual([])
  })

  it("is not_found for an unknown callee", async ({ show }) => {
    const { camera1 } = show.clients

    camera1.sendMessage(createPrivate("unknown"))
    await show.waitForDelivery()

    expect(camera1.messages).toMatchObject([createError("not_found")])
  })

  it("is forbidden to oneself", async ({ show }) => {
    const { camera1 } = show.clients

    camera1.sendMessage(createPrivate(show.memberIds.camera1))
    await show.waitForDelivery()

    expect(camera1.messages).toMatchObject([createError("forbidden")])
  })
})
