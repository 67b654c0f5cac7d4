import { AUDIO_FRAME_RATE, MAX_OPUS_PACKET_BYTES } from "@oncans/protocol"
import { describe, expect } from "vitest"
import { createEvent, createTalk, getEventTypes } from "../support/messages"
import { realServerTest as it } from "../support/servers"

/** Advances one second at a time, so that reading clients answer each ping. */
async function advanceSeconds(server, show, secondCount) {
  for (let index = 0; index < secondCount; index++) {
    server.clock.advanceTime(1000)
    await show.waitForDelivery()
  }
}

/** Each burst uses a new connection, which has a full rate limit. */
async function sendAudioBurst(show) {
  await show.clients.camera1.close()
  const talker = await show.connectMember("camera1")
  const packet = new Uint8Array(MAX_OPUS_PACKET_BYTES)
  talker.sendMessage(createTalk(show.lineIds.cameras, "latched"))
  for (let index = 1; index < AUDIO_FRAME_RATE.burstSize; index++) {
    talker.sendFrame([show.lineIds.cameras], { packet })
  }
  await show.waitForDelivery()
}

/** Stops Camera 2 reading, and sends audio until the kernel's buffers for it are full. */
async function stallCamera2(server, show) {
  show.clients.camera2.webSocket.pause()
  const { discardedFrameCount } = server.hub.getCounters()
  while (server.hub.getCounters().discardedFrameCount === discardedFrameCount) {
    await sendAudioBurst(show)
  }
  await show.resetRecords()
}

function getBufferedBytes(server) {
  return [...server.app.websocketServer.clients].reduce(
    (sum, webSocket) => sum + webSocket.bufferedAmount,
    0,
  )
}

describe("a listener that stops reading", () => {
  it("costs the other listeners no frame", async ({ server, show }) => {
    await stallCamera2(server, show)

    await sendAudioBurst(show)

    expect(show.clients.director.frames).toHaveLength(
      AUDIO_FRAME_RATE.burstSize - 1,
    )
  })

  it("holds no more of the server's memory than one burst", async ({
    server,
    show,
  }) => {
    await stallCamera2(server, show)

    for (let index = 0; index < 4; index++) await sendAudioBurst(show)

    expect(getBufferedBytes(server)).toBeLessThan(1024 * 1024)
  })

  it("gets live audio, and not the discarded audio, once it reads again", async ({
    server,
    show,
  }) => {
    await stallCamera2(server, show)
    const { camera1, camera2 } = show.clients
    camera1.sendFrame([show.lineIds.cameras], { timestamp: 1 })
    await advanceSeconds(server, show, 1)

    camera2.webSocket.resume()
    await show.waitForDelivery()
    camera1.sendFrame([show.lineIds.cameras], { timestamp: 2 })
    await show.waitForDelivery()

    expect(
      camera2.frames.filter(({ timestamp }) => timestamp > 0),
    ).toMatchObject([{ timestamp: 2 }])
  })

  it("loses no control message", async ({ server, show }) => {
    const { director, camera2 } = show.clients
    await stallCamera2(server, show)
    director.sendMessage(createEvent("countIn", null, 10))
    await show.waitForDelivery()

    camera2.webSocket.resume()
    await show.waitForDelivery()

    expect(getEventTypes(camera2)).toEqual(["countIn"])
  })
})

describe("a link that dies without a close", () => {
  async function silenceTalkingDirector(show) {
    const { director } = show.clients
    director.sendMessage(createTalk(show.lineIds.cameras, "latched"))
    director.sendMessage(createTalk(show.lineIds.ifb, "latched"))
    director.sendMessage(createEvent("priorityStart"))
    await show.resetRecords()
    director.webSocket.pause()
  }

  it("changes nothing for 5 seconds", async ({ server, show }) => {
    await silenceTalkingDirector(show)

    await advanceSeconds(server, show, 5)

    expect(show.clients.presenter.messages).toEqual([])
  })

  it("ends talk, IFB and priority after 6 seconds", async ({
    server,
    show,
  }) => {
    await silenceTalkingDirector(show)

    await advanceSeconds(server, show, 6)

    await expect
      .poll(() => show.clients.presenter.messages)
      .toMatchObject([
        { event: { type: "ifbEnd" } },
        { event: { type: "priorityEnd" } },
        {
          member: { id: show.memberIds.director, online: false, talkingOn: [] },
        },
      ])
  })

  it("is not assumed of a client that sends messages but no pongs", async ({
    server,
    show,
  }) => {
    await show.clients.camera1.close()
    const client = await show.connectMember("camera1", { autoPong: false })
    await advanceSeconds(server, show, 5)

    client.sendFrame([])
    await show.waitForDelivery()
    await advanceSeconds(server, show, 5)

    expect(client.closeCode).toBeNull()
  })

  it("does not take its replacement offline when it finally closes", async ({
    server,
    show,
  }) => {
    const { camera1: deadClient, director } = show.clients
    const { clients: serverSockets } = server.app.websocketServer
    deadClient.webSocket.pause()
    const replacement = await show.connectMember("camera1")

    deadClient.webSocket.terminate()
    await expect.poll(() => serverSockets.size).toBe(5)
    director.sendMessage(createEvent("priorityStart"))
    director.sendFrame(["priority"])
    await show.waitForDelivery()

    expect(director.roster.get(show.memberIds.camera1).online).toBe(true)
    expect(replacement.frames).toHaveLength(1)
  })
})
