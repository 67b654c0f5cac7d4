import { type AudioFrame, MAX_OPUS_PACKET_BYTES } from "@oncans/protocol"
import type { LineConfig } from "../productionConfig"
import type { AudioRouter } from "./audioRouter"
import type { SourceIdPool } from "./sourceIdPool"

/** `lineRemoved` includes a line that is no longer a programme line. */
export type FeedEndReason = "replaced" | "lineRemoved" | "productionClosed"

/** An audio source on one programme line. Both methods do nothing once it has ended. */
export interface Feed {
  sendFrame(frame: Pick<AudioFrame, "packet" | "timestamp" | "isLast">): void
  /** Ends the feed without calling its `onEnd`. */
  close(): void
}

interface FeedSource {
  sourceId: number
  onEnd: (reason: FeedEndReason) => void
}

/** One production's programme feeds, at most one on each line. */
export class Feeds {
  private readonly sourcesByLineId = new Map<string, FeedSource>()

  constructor(
    private readonly router: AudioRouter,
    private readonly sourceIds: SourceIdPool,
    private readonly onChange: () => void,
  ) {}

  getLiveLineIds(): string[] {
    return [...this.sourcesByLineId.keys()]
  }

  openFeed(lineId: string, onEnd: FeedSource["onEnd"]): Feed {
    const source = { sourceId: this.sourceIds.allocateId(), onEnd }
    const isLive = (): boolean => this.sourcesByLineId.get(lineId) === source
    this.replaceSource(lineId, source)?.onEnd("replaced")

    return {
      sendFrame: (frame) => {
        if (!isLive()) return
        const { length } = frame.packet
        if (length === 0 || length > MAX_OPUS_PACKET_BYTES) {
          this.router.countDiscardedFrame()
          return
        }
        const { sourceId } = source
        this.router.relayFrame({ ...frame, sourceId, targets: [lineId] })
      },
      close: () => {
        if (isLive()) this.replaceSource(lineId, null)
      },
    }
  }

  endFeedsWithoutLine(lines: readonly LineConfig[]): void {
    for (const lineId of this.getLiveLineIds()) {
      if (lines.find(({ id }) => id === lineId)?.kind !== "programme") {
        this.replaceSource(lineId, null)?.onEnd("lineRemoved")
      }
    }
  }

  close(): void {
    for (const lineId of this.getLiveLineIds()) {
      this.replaceSource(lineId, null)?.onEnd("productionClosed")
    }
  }

  /** Returns the line's previous source. */
  private replaceSource(
    lineId: string,
    source: FeedSource | null,
  ): FeedSource | undefined {
    const previous = this.sourcesByLineId.get(lineId)
    if (previous) this.sourceIds.releaseId(previous.sourceId)
    if (source) this.sourcesByLineId.set(lineId, source)
    else this.sourcesByLineId.delete(lineId)
    this.onChange()
    return previous
  }
}
