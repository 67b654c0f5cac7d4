import { CONNECTION_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS } from "@oncans/protocol"
import type { CancelTimer, Clock } from "../clock"
import type { SendBuffer } from "./sendBuffer"

/** Pings one client, measures its round-trip time and detects a silent link. */
export class Heartbeat {
  /** null until the first pong. */
  roundTripMs: number | null = null
  private lastActivityMs: number
  private cancelTimeout: CancelTimer
  private readonly cancelInterval: CancelTimer

  constructor(
    private readonly output: Pick<SendBuffer, "sendPing" | "sendMessage">,
    private readonly clock: Clock,
    private readonly onTimeout: () => void,
  ) {
    this.lastActivityMs = clock.getMonotonicMs()
    this.cancelTimeout = this.scheduleTimeoutCheck(CONNECTION_TIMEOUT_MS)
    this.cancelInterval = clock.setInterval(() => {
      this.sendPing()
      output.sendMessage({ type: "heartbeat", roundTripMs: this.roundTripMs })
    }, HEARTBEAT_INTERVAL_MS)
    this.sendPing()
  }

  recordActivity(nowMs: number): void {
    this.lastActivityMs = nowMs
  }

  /** A pong echoes its ping's send time, but an unsolicited one can hold anything. */
  recordPong(payload: Buffer): void {
    const nowMs = this.clock.getMonotonicMs()
    this.recordActivity(nowMs)
    const sentAtMs = Number.parseFloat(payload.toString())
    if (sentAtMs >= 0 && sentAtMs <= nowMs) {
      this.roundTripMs = Math.round(nowMs - sentAtMs)
    }
  }

  close(): void {
    this.cancelInterval()
    this.cancelTimeout()
  }

  private sendPing(): void {
    this.output.sendPing(String(this.clock.getMonotonicMs()))
  }

  private scheduleTimeoutCheck(delayMs: number): CancelTimer {
    return this.clock.setTimeout(() => {
      const silenceMs = this.clock.getMonotonicMs() - this.lastActivityMs
      const remainingMs = Math.ceil(CONNECTION_TIMEOUT_MS - silenceMs)
      if (remainingMs <= 0) this.onTimeout()
      else this.cancelTimeout = this.scheduleTimeoutCheck(remainingMs)
    }, delayMs)
  }
}
