import { encodeAudioFrame } from "@oncans/protocol"
import { describe, expect } from "vitest"
import { SocketClient } from "@/dev/socketClient/socketClient"
import { createTalk } from "../support/messages"
import { realServerTest as it } from "../support/servers"

function sendCallSignals(show, messageCount) {
  for (let index = 0; index < messageCount; index++) {
    show.clients.camera1.sendMessage({
      type: "callSignal",
      lineId: show.lineIds.cameras,
    })
  }
}

function sendFrames(show, frameCount) {
  for (let index = 0; index < frameCount; index++) {
    show.clients.camera1.sendFrame([show.lineIds.cameras])
  }
}

function startTalk(show) {
  show.clients.camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
}

describe("the message size limit", () => {
  it("accepts 16 KiB", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    const message = { type: "callSignal", lineId: show.lineIds.cameras }

    camera1.webSocket.send(JSON.stringify(message).padEnd(16 * 1024))
    await show.waitForDelivery()

    expect(camera2.messages).toMatchObject([message])
  })

  it.for([true, false])(
    "closes the sender alone with 1009 (binary: %s)",
    async (binary, { show }) => {
      const { camera1, camera2 } = show.clients

      camera1.webSocket.send(Buffer.alloc(16 * 1024 + 1), { binary })

      expect(await camera1.waitForClose()).toBe(1009)
      await show.waitForDelivery()
      expect(camera2.messages).toMatchObject([
        { member: { id: show.memberIds.camera1, online: false } },
      ])
    },
  )
})

describe("the control message rate limit", () => {
  it("accepts a burst of 200, then 50 a second", async ({ server, show }) => {
    sendCallSignals(show, 200)
    await show.waitForDelivery()

    server.clock.advanceTime(1000)
    sendCallSignals(show, 50)
    await show.waitForDelivery()

    expect(show.clients.camera2.messages).toHaveLength(250)
  })

  it("closes the sender alone with 4429, and applies nothing past the limit", async ({
    show,
  }) => {
    const { camera1, camera2 } = show.clients

    sendCallSignals(show, 300)

    expect(await camera1.waitForClose()).toBe(4429)
    await show.waitForDelivery()
    expect(
      camera2.messages.filter(({ type }) => type === "callSignal"),
    ).toHaveLength(200)
  })
})

describe("the audio limits", () => {
  it("discard frames past a burst of 500, then past 150 a second", async ({
    server,
    show,
  }) => {
    startTalk(show)
    sendFrames(show, 600)
    await show.waitForDelivery()

    server.clock.advanceTime(1000)
    sendFrames(show, 200)
    await show.waitForDelivery()

    expect(show.clients.camera2.frames).toHaveLength(650)
  })

  it("discard an Opus packet of more than 1,500 bytes", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    startTalk(show)

    camera1.sendFrame([show.lineIds.cameras], { packet: new Uint8Array(1501) })
    camera1.sendFrame([show.lineIds.cameras], { packet: new Uint8Array(1500) })
    await show.waitForDelivery()

    expect(camera2.frames.map(({ packet }) => packet.length)).toEqual([1500])
  })

  it("discard a frame with more than 32 targets", async ({ show }) => {
    const { camera1, camera2 } = show.clients
    const validFrame = encodeAudioFrame({
      isLast: false,
      sourceId: 0,
      timestamp: 0,
      targets: Array(32).fill(show.lineIds.cameras),
      packet: Uint8Array.of(1, 65, 1),
    })
    // With a targetCount of 33, the packet's first two bytes are one more target.
    const invalidFrame = validFrame.with(8, 33)
    startTalk(show)

    camera1.webSocket.send(invalidFrame)
    camera1.webSocket.send(validFrame)
    await show.waitForDelivery()

    expect(camera2.frames).toMatchObject([{ packet: Uint8Array.of(1, 65, 1) }])
  })
})

describe("a WebSocket protocol violation", () => {
  it("closes with 1007 for text that is not UTF-8", async ({ show }) => {
    const { camera1 } = show.clients

    camera1.webSocket.send(Uint8Array.of(0xff), { binary: false })

    expect(await camera1.waitForClose()).toBe(1007)
  })

  it.for(["/health", "/unknown"])(
    "ends an upgrade to %s",
    async (path, { server }) => {
      const client = new SocketClient(server.url + path)

      await client.waitForClose()

      expect(client.messages).toEqual([])
    },
  )
})
