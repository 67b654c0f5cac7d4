import { SAMPLE_RATE_HZ } from "@oncans/protocol"
import { ApiError } from "../http/apiError"
import type { Clock } from "../live/clock"
import type { LiveProduction } from "../live/liveProduction"
import type { Feed } from "../live/media/feeds"
import { Watchdog } from "../watchdog"

/** A feed that is silent for this long is not live. Its request stays open, so that it can resume. */
export const FEED_IDLE_TIMEOUT_MS = 3000

export interface FeedTarget {
  production: LiveProduction
  lineId: string
  apiKeyId: string
}

/** One feed request, as an audio source on its line. */
export class FeedUpload {
  readonly startedAt: string
  private readonly abortController = new AbortController()
  /** Aborts with the `ApiError` to answer the request with. */
  readonly signal = this.abortController.signal
  private readonly idleTimer: Watchdog
  private feed: Feed | null = null

  constructor(
    readonly target: FeedTarget,
    clock: Clock,
  ) {
    this.startedAt = clock.getDate().toISOString()
    this.idleTimer = new Watchdog(clock, FEED_IDLE_TIMEOUT_MS, () =>
      this.closeFeed(),
    )
  }

  isLive(): boolean {
    return this.feed !== null
  }

  relayPacket(packet: Uint8Array, offsetMs: number): void {
    const { production, lineId } = this.target
    this.feed ??= production.openFeed(lineId, () =>
      this.abortRequest(
        new ApiError(
          "not_found",
          `lineId "${lineId}" no longer accepts a feed`,
        ),
      ),
    )
    const timestamp = ((offsetMs * SAMPLE_RATE_HZ) / 1000) % 2 ** 32
    this.feed.sendFrame({ packet, timestamp, isLast: false })
    this.idleTimer.restart()
  }

  abortRequest(reason: ApiError): void {
    this.abortController.abort(reason)
  }

  closeFeed(): void {
    this.idleTimer.stop()
    this.feed?.close()
    this.feed = null
  }
}
