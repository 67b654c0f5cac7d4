import { ApiError } from "../http/apiError"
import type { Clock } from "../live/clock"
import { TokenBucket } from "../live/socket/tokenBucket"

/** Covers the sender's clock drift, and the audio that it buffered before connecting. */
const MAX_SPEED_RATIO = 1.05
const MAX_LEAD_MS = 3000

/** In milliseconds of audio. A longer burst would displace speech from the listeners' send queues. */
const RELAY_RATE = { perSecond: 2000, burstSize: 1000 }

/** Compares a feed's audio with the time that has passed since its request began. */
export class FeedPacer {
  private readonly startedAtMs: number
  private readonly relayBudget: TokenBucket
  private audioMs = 0

  constructor(private readonly clock: Clock) {
    this.startedAtMs = clock.getMonotonicMs()
    this.relayBudget = new TokenBucket(RELAY_RATE, this.startedAtMs)
  }

  getAudioMs(): number {
    return this.audioMs
  }

  /** Returns false for a packet to discard. Throws if the feed is faster than real time. */
  admitPacket(durationMs: number): boolean {
    this.audioMs += durationMs
    const nowMs = this.clock.getMonotonicMs()
    const elapsedMs = nowMs - this.startedAtMs
    if (this.audioMs > elapsedMs * MAX_SPEED_RATIO + MAX_LEAD_MS) {
      throw new ApiError(
        "feed_too_fast",
        `The feed is faster than real time: ${this.audioMs} ms of audio arrived in ${Math.round(elapsedMs)} ms. With FFmpeg, put -re before -i`,
      )
    }
    return this.relayBudget.takeToken(nowMs, durationMs)
  }
}
