import { Writable } from "node:stream"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import { WebSocket } from "ws"
import { DEFERRED_FLUSH_DELAY_MS, FlushScheduler } from "../flushScheduler"
import {
  MAX_AUDIO_BACKLOG_BYTES,
  MAX_BACKLOG_BYTES,
  MAX_WRITE_BYTES,
  SendBuffer,
} from "../sendBuffer"

/** `writes` gets the text of each write to the transport. */
function createSendBuffer({ isStalled = false } = {}) {
  const writes = []
  const transport = new Writable({
    write(chunk, _encoding, onWritten) {
      writes.push(chunk.toString())
      if (!isStalled) onWritten()
    },
  })
  const webSocket = { readyState: WebSocket.OPEN, terminate: vi.fn() }
  const buffer = new SendBuffer(webSocket, transport, new FlushScheduler())
  return { buffer, writes, webSocket }
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

describe("SendBuffer", () => {
  it("puts everything sent between two flushes in one write, without delay", async () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendAudioFrame(Buffer.from("a"))
    buffer.sendEncodedMessage(Buffer.from("b"))
    buffer.sendAudioFrame(Buffer.from("c"))
    await vi.advanceTimersByTimeAsync(0)

    expect(writes).toEqual(["abc"])
  })

  it("puts deferred messages from different moments in one write", async () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendDeferredMessage(Buffer.from("a"))
    await vi.advanceTimersByTimeAsync(DEFERRED_FLUSH_DELAY_MS - 1)
    buffer.sendDeferredMessage(Buffer.from("b"))
    await vi.advanceTimersByTimeAsync(DEFERRED_FLUSH_DELAY_MS)

    expect(writes).toEqual(["ab"])
  })

  it("does not delay audio behind a deferred message", async () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendDeferredMessage(Buffer.from("a"))
    buffer.sendAudioFrame(Buffer.from("b"))
    await vi.advanceTimersByTimeAsync(0)

    expect(writes).toEqual(["ab"])
  })

  it("writes nothing once the close handshake has begun", () => {
    const { buffer, writes, webSocket } = createSendBuffer()
    buffer.sendEncodedMessage(Buffer.from("a"))

    webSocket.readyState = WebSocket.CLOSING
    buffer.flush()

    expect(writes).toEqual([])
  })
})

describe("a long message", () => {
  const PARTS = ["a".repeat(MAX_WRITE_BYTES), "b".repeat(MAX_WRITE_BYTES), "c"]
  const MESSAGE = PARTS.join("")

  it("is written in parts, in order", async () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendEncodedMessage(Buffer.from(MESSAGE))
    await vi.advanceTimersByTimeAsync(0)

    expect(writes).toEqual(PARTS)
  })

  it("is written whole by a flush without a limit", () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendEncodedMessage(Buffer.from(MESSAGE))
    buffer.flush(Infinity)

    expect(writes).toEqual([MESSAGE])
  })

  it("counts as backlog at the next flush if its first part has stalled", () => {
    const { buffer } = createSendBuffer({ isStalled: true })
    buffer.sendEncodedMessage(Buffer.from(MESSAGE))
    buffer.flush()

    buffer.flush()

    expect(buffer.sendAudioFrame(Buffer.from("a"))).toBe(false)
  })
})

describe("a backlog", () => {
  function createBacklog(byteCount) {
    const { buffer, webSocket } = createSendBuffer({ isStalled: true })
    buffer.sendEncodedMessage(Buffer.alloc(byteCount))
    buffer.flush(Infinity)
    return { buffer, webSocket }
  }

  it.each([
    [MAX_AUDIO_BACKLOG_BYTES, true],
    [MAX_AUDIO_BACKLOG_BYTES + 1, false],
  ])("of %i bytes accepts audio: %s", (byteCount, expected) => {
    const { buffer } = createBacklog(byteCount)

    expect(buffer.sendAudioFrame(Buffer.from("a"))).toBe(expected)
  })

  it("drops the connection when it exceeds the limit for control messages", () => {
    const { buffer, webSocket } = createBacklog(MAX_BACKLOG_BYTES + 1)

    buffer.sendEncodedMessage(Buffer.from("a"))
    buffer.flush()

    expect(webSocket.terminate).toHaveBeenCalledOnce()
  })
})
