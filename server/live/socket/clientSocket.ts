import type { Writable } from "node:stream"
import {
  AUDIO_FRAME_RATE,
  CLOSE_CODE,
  CONTROL_MESSAGE_RATE,
} from "@oncans/protocol"
import type { FastifyBaseLogger } from "fastify"
import { WebSocket } from "ws"
import type { Clock } from "../clock"
import type { FlushScheduler } from "./flushScheduler"
import { Heartbeat } from "./heartbeat"
import { SendBuffer } from "./sendBuffer"
import { TokenBucket } from "./tokenBucket"

const ABNORMAL_CLOSE_CODE = 1006
const INTERNAL_ERROR_CLOSE_CODE = 1011

export interface SocketServices {
  clock: Clock
  logger: FastifyBaseLogger
  scheduler: FlushScheduler
}

export interface SocketHandlers {
  onText(text: string): void
  onAudioFrame(bytes: Buffer): void
  onAudioRateExceeded(): void
  /** Called once, and no handler is called after it. Sending never calls it synchronously. */
  onClose(code: number): void
}

/** One client's WebSocket, with its rate limits and heartbeat. It knows nothing of productions. */
export class ClientSocket {
  readonly output: SendBuffer
  /** Both are null before `startReceiving` and after the socket closes. */
  private handlers: SocketHandlers | null = null
  private heartbeat: Heartbeat | null = null
  private readonly controlBucket: TokenBucket
  private readonly audioBucket: TokenBucket

  constructor(
    private readonly webSocket: WebSocket,
    transport: Writable,
    private readonly services: SocketServices,
  ) {
    const { clock, scheduler } = services
    this.output = new SendBuffer(webSocket, transport, scheduler)
    const nowMs = clock.getMonotonicMs()
    this.controlBucket = new TokenBucket(CONTROL_MESSAGE_RATE, nowMs)
    this.audioBucket = new TokenBucket(AUDIO_FRAME_RATE, nowMs)

    // What the client sends during the handshake waits in the transport.
    webSocket.pause()
    webSocket.on("message", (data: Buffer, isBinary) =>
      this.receiveMessage(data, isBinary),
    )
    webSocket.on("pong", (payload) => this.heartbeat?.recordPong(payload))
    webSocket.on("ping", (payload) => this.output.sendPong(payload))
    webSocket.on("error", () => this.stopReceiving(ABNORMAL_CLOSE_CODE))
    webSocket.on("close", (code) => this.stopReceiving(code))
  }

  startReceiving(handlers: SocketHandlers): void {
    this.handlers = handlers
    this.heartbeat = new Heartbeat(this.output, this.services.clock, () =>
      this.webSocket.terminate(),
    )
    this.webSocket.resume()
  }

  isOpen(): boolean {
    return this.webSocket.readyState === WebSocket.OPEN
  }

  getRoundTripMs(): number | null {
    return this.heartbeat?.roundTripMs ?? null
  }

  /** Takes effect at once, whether or not the client answers the close frame. Idempotent. */
  close(code: number): void {
    // Nothing may remain pending when `ws` writes the close frame.
    this.output.flush(Infinity)
    this.webSocket.close(code)
    // A paused socket would never read the client's close frame.
    this.webSocket.resume()
    this.stopReceiving(code)
  }

  private stopReceiving(code: number): void {
    const { handlers, heartbeat } = this
    this.handlers = null
    this.heartbeat = null
    heartbeat?.close()
    handlers?.onClose(code)
  }

  private receiveMessage(data: Buffer, isBinary: boolean): void {
    const { handlers } = this
    if (!handlers) return
    const nowMs = this.services.clock.getMonotonicMs()
    this.heartbeat?.recordActivity(nowMs)

    try {
      if (isBinary) {
        if (this.audioBucket.takeToken(nowMs)) handlers.onAudioFrame(data)
        else handlers.onAudioRateExceeded()
      } else if (this.checkControlRate(nowMs)) {
        handlers.onText(data.toString())
      }
    } catch (error) {
      // An exception in an event listener would end the process, and every show with it.
      this.services.logger.error({ err: error }, "Message handler failed")
      this.close(INTERNAL_ERROR_CLOSE_CODE)
    }
  }

  /** Closes the socket and returns false if the client has exceeded the limit. */
  private checkControlRate(nowMs: number): boolean {
    const isAllowed = this.controlBucket.takeToken(nowMs)
    if (!isAllowed) this.close(CLOSE_CODE.rateLimited)
    return isAllowed
  }
}
