import type { FeedStatus } from "@oncans/protocol/admin"
import type { Readable } from "node:stream"
import { ApiError } from "../http/apiError"
import type { CancelTimer, Clock } from "../live/clock"
import type { LiveProduction } from "../live/liveProduction"
import { FeedPacer } from "./feedPacer"
import { type FeedTarget, FeedUpload } from "./feedUpload"
import { readOpusPackets } from "./oggOpusReader"

/** A new feed must be valid for this long to replace a live one, so that a bad feed silences nothing. */
export const REPLACEMENT_DELAY_MS = 250

interface LineState {
  production: LiveProduction
  currentUpload: FeedUpload | null
  lastRefusal: string | null
}

/** Owns every feed request, and decides which one plays on each line. */
export class FeedRegistry {
  /** Oldest first. */
  private readonly uploads = new Set<FeedUpload>()
  private readonly linesById = new Map<string, LineState>()

  constructor(private readonly clock: Clock) {}

  listStatuses(production: LiveProduction): FeedStatus[] {
    return [...this.linesById]
      .filter(([, line]) => line.production === production)
      .map(([lineId, { currentUpload, lastRefusal }]) => ({
        lineId,
        lastRefusal,
        liveFeed: currentUpload?.isLive()
          ? {
              apiKeyId: currentUpload.target.apiKeyId,
              startedAt: currentUpload.startedAt,
            }
          : null,
      }))
  }

  /** Resolves at the end of `body`. Rejects with an `ApiError` if the feed is refused or ended early. */
  async playFeed(target: FeedTarget, body: Readable): Promise<void> {
    const { production, lineId } = target
    production.assertProgrammeLine(lineId)
    const line = this.linesById.get(lineId) ?? {
      production,
      currentUpload: null,
      lastRefusal: null,
    }
    this.linesById.set(lineId, line)
    const upload = new FeedUpload(target, this.clock)
    this.uploads.add(upload)

    try {
      await this.relayPackets(line, upload, body)
    } catch (error) {
      if (error instanceof ApiError && error.statusCode === 400)
        line.lastRefusal = error.message
      throw error
    } finally {
      upload.closeFeed()
      this.uploads.delete(upload)
    }
  }

  endRevokedFeeds(validApiKeyIds: ReadonlySet<string>): void {
    for (const upload of this.uploads) {
      if (validApiKeyIds.has(upload.target.apiKeyId)) continue
      upload.abortRequest(
        new ApiError("invalid_token", "The API key was revoked"),
      )
    }
  }

  private async relayPackets(
    line: LineState,
    upload: FeedUpload,
    body: Readable,
  ): Promise<void> {
    const pacer = new FeedPacer(this.clock)
    const packets = readOpusPackets(body, upload.signal)
    const startUpload = (): void => this.startUpload(line, upload)
    let cancelDelay: CancelTimer | undefined

    try {
      for await (const { packet, durationMs } of packets) {
        upload.signal.throwIfAborted()
        const offsetMs = pacer.getAudioMs()
        if (!pacer.admitPacket(durationMs)) continue
        upload.addPacket({ packet, offsetMs })

        if (line.currentUpload === upload) continue
        if (line.currentUpload?.isLive()) {
          cancelDelay ??= this.clock.setTimeout(
            startUpload,
            REPLACEMENT_DELAY_MS,
          )
        } else {
          startUpload()
        }
      }
      // A whole body that arrived within the delay is valid too.
      if (cancelDelay && body.readableEnded) startUpload()
    } finally {
      cancelDelay?.()
    }
  }

  /** Gives the line to `upload`, and ends every older request for it. Idempotent. */
  private startUpload(line: LineState, upload: FeedUpload): void {
    if (line.currentUpload === upload || upload.signal.aborted) return
    for (const olderUpload of this.uploads) {
      if (olderUpload === upload) break
      if (olderUpload.target.lineId !== upload.target.lineId) continue
      olderUpload.abortRequest(
        new ApiError(
          "feed_replaced",
          "A newer feed on the line replaced this one",
        ),
      )
    }
    line.currentUpload = upload
    line.lastRefusal = null
    upload.startPlayback()
  }
}
