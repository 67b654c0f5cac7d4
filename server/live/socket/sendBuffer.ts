import type { Writable } from "node:stream"
import { MAX_SERVER_MESSAGE_BYTES, type ServerMessage } from "@oncans/protocol"
import type { WebSocket } from "ws"
import type { Flushable, FlushScheduler } from "./flushScheduler"

/** Audio is discarded while more than this is waiting for the kernel to accept it. */
export const MAX_AUDIO_BACKLOG_BYTES = 16 * 1024
/** Control messages are never discarded, so past this the connection is dropped. */
export const MAX_BACKLOG_BYTES = MAX_SERVER_MESSAGE_BYTES

const TEXT_OPTIONS = { binary: false }
const BINARY_OPTIONS = { binary: true }

/** Serializes `message` once for any number of receivers. */
export function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message))
}

/**
 * One socket's output, in order and bounded. The transport stays corked between
 * flushes, so everything sent in between leaves in one write.
 */
export class SendBuffer implements Flushable {
  private isCorked = false
  /** What earlier flushes had left unwritten when the current batch began. */
  private backlogBytes = 0

  constructor(
    private readonly webSocket: WebSocket,
    private readonly transport: Writable,
    private readonly scheduler: FlushScheduler,
  ) {}

  sendMessage(message: ServerMessage): void {
    this.sendEncodedMessage(encodeMessage(message))
  }

  sendEncodedMessage(bytes: Buffer): void {
    this.writeText(bytes)
    this.scheduler.scheduleFlush(this)
  }

  /** Keeps the message's position in the output, but does not hasten the next write. */
  sendDeferredMessage(bytes: Buffer): void {
    this.writeText(bytes)
    this.scheduler.scheduleDeferredFlush(this)
  }

  /** Returns false if the frame was discarded. */
  sendAudioFrame(bytes: Buffer): boolean {
    this.beginBatch()
    this.scheduler.scheduleFlush(this)
    if (this.backlogBytes > MAX_AUDIO_BACKLOG_BYTES) return false
    this.webSocket.send(bytes, BINARY_OPTIONS)
    return true
  }

  sendPing(payload: string): void {
    this.beginBatch()
    this.webSocket.ping(payload)
    this.scheduler.scheduleFlush(this)
  }

  sendPong(payload: Buffer): void {
    this.beginBatch()
    this.webSocket.pong(payload)
    this.scheduler.scheduleFlush(this)
  }

  flush(): void {
    if (!this.isCorked) return
    this.isCorked = false
    this.transport.uncork()
  }

  private writeText(bytes: Buffer): void {
    this.beginBatch()
    this.webSocket.send(bytes, TEXT_OPTIONS)
  }

  private beginBatch(): void {
    if (this.isCorked) return
    this.isCorked = true
    this.backlogBytes = this.webSocket.bufferedAmount
    this.transport.cork()
    if (this.backlogBytes > MAX_BACKLOG_BYTES) this.webSocket.terminate()
  }
}
