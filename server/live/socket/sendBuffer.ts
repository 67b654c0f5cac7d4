import type { Writable } from "node:stream"
import { MAX_SERVER_MESSAGE_BYTES, type ServerMessage } from "@oncans/protocol"
import { WebSocket } from "ws"
import type { Flushable, FlushScheduler } from "./flushScheduler"
import { encodeWebSocketFrame } from "./webSocketFrame"

/** Audio is discarded while more than this is waiting for the kernel to accept it. */
export const MAX_AUDIO_BACKLOG_BYTES = 16 * 1024
/** Control messages are never discarded, so past this the connection is dropped. */
export const MAX_BACKLOG_BYTES = MAX_SERVER_MESSAGE_BYTES
/**
 * A TLS socket keeps a buffer as large as its largest write, which would be the
 * roster. A write of this size fits the smallest buffer.
 */
export const MAX_WRITE_BYTES = 16_000

/** Unlike `Buffer.concat`, does not copy a single chunk. */
function joinChunks(chunks: Buffer[]): Buffer {
  const [firstChunk] = chunks
  return firstChunk && chunks.length === 1 ? firstChunk : Buffer.concat(chunks)
}

/** Returns `message` as a WebSocket frame, for any number of receivers. */
export function encodeMessage(message: ServerMessage): Buffer {
  return encodeWebSocketFrame("text", Buffer.from(JSON.stringify(message)))
}

/**
 * One socket's output, in order and bounded. Everything sent between two flushes
 * leaves in one write. A `bytes` parameter is a complete WebSocket frame, because
 * `webSocket.send` would frame a broadcast again for each receiver.
 */
export class SendBuffer implements Flushable {
  isFlushDue = false
  private pendingChunks: Buffer[] = []

  constructor(
    private readonly webSocket: Pick<WebSocket, "readyState" | "terminate">,
    private readonly transport: Writable,
    private readonly scheduler: FlushScheduler,
  ) {}

  sendMessage(message: ServerMessage): void {
    this.sendEncodedMessage(encodeMessage(message))
  }

  sendEncodedMessage(bytes: Buffer): void {
    this.pendingChunks.push(bytes)
    this.scheduler.scheduleFlush(this)
  }

  /** Keeps the message's position in the output, but does not hasten the next write. */
  sendDeferredMessage(bytes: Buffer): void {
    this.pendingChunks.push(bytes)
    this.scheduler.scheduleDeferredFlush(this)
  }

  /** Returns false if the frame was discarded. */
  sendAudioFrame(bytes: Buffer): boolean {
    if (this.transport.writableLength > MAX_AUDIO_BACKLOG_BYTES) return false
    this.sendEncodedMessage(bytes)
    return true
  }

  sendPing(payload: string): void {
    this.sendEncodedMessage(encodeWebSocketFrame("ping", Buffer.from(payload)))
  }

  sendPong(payload: Buffer): void {
    this.sendEncodedMessage(encodeWebSocketFrame("pong", payload))
  }

  /** A write longer than `maxWriteBytes` is continued when its first part has completed. */
  flush(maxWriteBytes = MAX_WRITE_BYTES): void {
    const { transport, webSocket } = this
    const bytes = joinChunks(this.pendingChunks)
    this.pendingChunks = []
    // No frame may follow a close frame.
    if (bytes.length === 0 || webSocket.readyState !== WebSocket.OPEN) return

    if (transport.writableLength > MAX_BACKLOG_BYTES) {
      webSocket.terminate()
    } else if (bytes.length <= maxWriteBytes || transport.writableLength > 0) {
      // Behind a backlog everything goes to the transport, where the limits count it.
      transport.write(bytes)
    } else {
      this.pendingChunks = [bytes.subarray(maxWriteBytes)]
      transport.write(bytes.subarray(0, maxWriteBytes), () => this.flush())
    }
  }
}
