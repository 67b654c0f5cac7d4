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

interface FeedPacket {
  packet: Uint8Array
  /** From the start of the feed's audio. */
  offsetMs: number
}

/** One feed request, as an audio source on its line. */
export class FeedUpload {
  readonly startedAt: string
  private readonly abortController = new AbortController()
  /** Aborts with the `ApiError` to answer the request with. */
  readonly signal = this.abortController.signal
  private readonly idleTimer: Watchdog
  private readonly bufferedPackets: FeedPacket[] = []
  private isStarted = false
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

  /** Buffers the packet until `startPlayback`, and relays it at once afterwards. */
  addPacket(feedPacket: FeedPacket): void {
    if (this.isStarted) this.relayPacket(feedPacket)
    else this.bufferedPackets.push(feedPacket)
  }

  /** Never throws, since a timer can call it: a line that has gone aborts the request. */
  startPlayback(): void {
    this.isStarted = true
    try {
      for (const feedPacket of this.bufferedPackets.splice(0)) {
        this.relayPacket(feedPacket)
      }
    } catch (error) {
      this.abortController.abort(error)
    }
  }

  abortRequest(reason: ApiError): void {
    this.abortController.abort(reason)
  }

  closeFeed(): void {
    this.idleTimer.cancelTimeout()
    this.feed?.close()
    this.feed = null
  }

  private relayPacket({ packet, offsetMs }: FeedPacket): void {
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
    this.idleTimer.restartTimeout()
  }
}
