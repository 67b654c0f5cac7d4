import { Writable } from "node:stream"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import { DEFERRED_FLUSH_DELAY_MS, FlushScheduler } from "../flushScheduler"
import {
  MAX_AUDIO_BACKLOG_BYTES,
  MAX_BACKLOG_BYTES,
  SendBuffer,
} from "../sendBuffer"

/** `writes` gets the text of each write to the transport. */
function createSendBuffer({ isStalled = false, onWrite = vi.fn() } = {}) {
  const writes = []
  const transport = new Writable({
    writev(chunks, onWritten) {
      writes.push(chunks.map(({ chunk }) => chunk).join(""))
      onWrite()
      if (!isStalled) onWritten()
    },
  })
  const webSocket = {
    send: (bytes) => transport.write(bytes),
    terminate: vi.fn(),
    get bufferedAmount() {
      return transport.writableLength
    },
  }
  const buffer = new SendBuffer(webSocket, transport, new FlushScheduler())
  return { buffer, writes, webSocket }
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

describe("paced writes", () => {
  it("put everything sent between two flushes in one write, without delay", () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendAudioFrame(Buffer.from("a"))
    buffer.sendEncodedMessage(Buffer.from("b"))
    buffer.sendAudioFrame(Buffer.from("c"))
    vi.advanceTimersByTime(0)

    expect(writes).toEqual(["abc"])
  })

  it.each([
    [3, 3],
    [40, 5],
  ])(
    "follow a flush of %i ms with a pause of %i ms",
    (flushMs, expectedPauseMs) => {
      const getNow = vi.spyOn(performance, "now").mockReturnValue(0)
      const { buffer } = createSendBuffer({
        onWrite: () => getNow.mockReturnValue(flushMs),
      })
      buffer.sendAudioFrame(Buffer.from("a"))
      vi.advanceTimersByTime(0)
      const startMs = Date.now()

      buffer.sendAudioFrame(Buffer.from("b"))
      vi.advanceTimersToNextTimer()

      expect(Date.now() - startMs).toBe(expectedPauseMs)
    },
  )

  it("put deferred messages from different moments in one write", () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendDeferredMessage(Buffer.from("a"))
    vi.advanceTimersByTime(DEFERRED_FLUSH_DELAY_MS - 1)
    buffer.sendDeferredMessage(Buffer.from("b"))
    vi.advanceTimersByTime(DEFERRED_FLUSH_DELAY_MS)

    expect(writes).toEqual(["ab"])
  })

  it("do not delay audio behind a deferred message", () => {
    const { buffer, writes } = createSendBuffer()

    buffer.sendDeferredMessage(Buffer.from("a"))
    buffer.sendAudioFrame(Buffer.from("b"))
    vi.advanceTimersByTime(0)

    expect(writes).toEqual(["ab"])
  })
})

describe("a backlog", () => {
  function createBacklog(byteCount) {
    const { buffer, webSocket } = createSendBuffer({ isStalled: true })
    buffer.sendEncodedMessage(Buffer.alloc(byteCount))
    buffer.flush()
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

    expect(webSocket.terminate).toHaveBeenCalledOnce()
  })
})
