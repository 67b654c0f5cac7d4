import { describe, expect } from "vitest"
import {
  createError,
  createListen,
  createTalk,
  getFrameTargets,
} from "../support/messages"
import { SERVERS } from "../support/servers"

describe.each(SERVERS)("an audio frame on the $name server", ({ it }) => {
  it("reaches a listener with its packet, timestamp and flag unchanged", async ({
    show,
  }) => {
    const { camera1, camera2 } = show.clients
    const { cameras } = show.lineIds
    const fields = {
      packet: Uint8Array.of(9, 8, 7),
      timestamp: 0xffffffff,
      isLast: true,
    }
    camera1.sendMessage(createTalk(cameras, "holding"))

    camera1.sendFrame([cameras], fields)
    await show.waitForDelivery()

    expect(camera2.frames).toMatchObject([{ ...fields, targets: [cameras] }])
  })

  it("reaches neither its sender nor a member without the line", async ({
    show,
  }) => {
    const { camera1, presenter } = show.clients
    camera1.sendMessage(createTalk(show.lineIds.cameras, "holding"))

    camera1.sendFrame([show.lineIds.cameras])
    await show.waitForDelivery()

    expect(camera1.frames).toEqual([])
    expect(presenter.frames).toEqual([])
  })

  it("is relayed only between talk and idle", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    const { cameras } = show.lineIds

    camera1.sendFrame([cameras], { timestamp: 1 })
    camera1.sendMessage(createTalk(cameras, "holding"))
    camera1.sendFrame([cameras], { timestamp: 2 })
    camera1.sendMessage(createTalk(cameras, "idle"))
    camera1.sendFrame([cameras], { timestamp: 3 })
    await show.waitForDelivery()

    expect(camera2.frames).toMatchObject([{ timestamp: 2 }])
  })

  it("carries a distinct sourceId for each talker, whatever they claim", async ({
    show,
  }) => {
    const { camera1, camera2, director } = show.clients

    for (const talker of [camera1, camera2]) {
      talker.sendMessage(createTalk(show.lineIds.cameras, "holding"))
      talker.sendFrame([show.lineIds.cameras], { sourceId: 7 })
    }
    await show.waitForDelivery()

    expect(new Set(director.frames.map((frame) => frame.sourceId)).size).toBe(2)
  })

  it("reaches each listener once, with only the targets that reach them", async ({
    show,
  }) => {
    const { director, operator, camera1, camera2 } = show.clients
    const { cameras, floor } = show.lineIds
    operator.sendMessage(createListen(cameras, false))
    director.sendMessage(createTalk(cameras, "holding"))
    director.sendMessage(createTalk(floor, "holding"))
    await show.resetRecords()

    director.sendFrame([cameras, floor])
    await show.waitForDelivery()

    expect(getFrameTargets(camera1)).toEqual([[cameras, floor]])
    expect(getFrameTargets(camera2)).toEqual([[cameras]])
    expect(getFrameTargets(operator)).toEqual([[floor]])
  })

  it("loses its repeated targets and those that are not open", async ({
    show,
  }) => {
    const { director, camera1 } = show.clients
    const { cameras, floor } = show.lineIds
    director.sendMessage(createTalk(cameras, "holding"))

    director.sendFrame([
      cameras,
      cameras,
      floor,
      "priority",
      `private:${show.memberIds.camera1}`,
    ])
    await show.waitForDelivery()

    expect(getFrameTargets(camera1)).toEqual([[cameras]])
  })

  it("is not kept for a listener whose LISTEN is off", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    const { cameras } = show.lineIds
    camera1.sendMessage(createTalk(cameras, "latched"))
    camera2.sendMessage(createListen(cameras, false))
    await show.resetRecords()
    camera1.sendFrame([cameras], { timestamp: 1 })
    await show.waitForDelivery()

    camera2.sendMessage(createListen(cameras, true))
    await show.waitForDelivery()
    camera1.sendFrame([cameras], { timestamp: 2 })
    await show.waitForDelivery()

    expect(camera2.frames).toMatchObject([{ timestamp: 2 }])
  })

  it("does not reach a member who sends listen without the right", async ({
    show,
  }) => {
    const { camera1, camera2 } = show.clients
    const { floor } = show.lineIds
    camera1.sendMessage(createTalk(floor, "holding"))
    await show.resetRecords()

    camera2.sendMessage(createListen(floor, true))
    await show.waitForDelivery()
    camera1.sendFrame([floor])
    await show.waitForDelivery()

    expect(camera2.messages).toMatchObject([createError("forbidden")])
    expect(camera2.frames).toEqual([])
  })

  it.for([
    ["no bytes", []],
    ["another version", [2, 0, 0, 0, 0, 0, 0, 0, 0, 1]],
    ["a truncated target", [1, 0, 0, 0, 0, 0, 0, 0, 1, 9, 65]],
  ])("is discarded silently if it has %s", async ([, bytes], { show }) => {
    const { camera1, camera2 } = show.clients
    camera1.sendMessage(createTalk(show.lineIds.cameras, "holding"))
    await show.resetRecords()

    camera1.webSocket.send(Uint8Array.from(bytes))
    camera1.sendFrame([show.lineIds.cameras], { timestamp: 2 })
    await show.waitForDelivery()

    expect(camera1.messages).toEqual([])
    expect(camera2.frames).toMatchObject([{ timestamp: 2 }])
  })
})
