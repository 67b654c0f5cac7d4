const MAX_PAUSE_MS = 5
/** The shortest delay that `setTimeout` can produce. */
const TIMER_RESOLUTION_MS = 1
export const DEFERRED_FLUSH_DELAY_MS = 100

export interface Flushable {
  flush(): void
}

/**
 * Decides when buffered output is written. The number of socket writes sets the
 * server's CPU cost, so after each flush the scheduler pauses for as long as
 * that flush took. An idle server adds no delay; a busy one batches more frames
 * into each write.
 */
export class FlushScheduler {
  private readonly dueBuffers = new Set<Flushable>()
  private readonly deferredBuffers = new Set<Flushable>()
  private pausedUntilMs = 0

  scheduleFlush(buffer: Flushable): void {
    if (this.dueBuffers.size === 0) {
      const delayMs = this.pausedUntilMs - performance.now()
      if (delayMs < TIMER_RESOLUTION_MS) setImmediate(() => this.flushBuffers())
      else setTimeout(() => this.flushBuffers(), delayMs)
    }
    this.dueBuffers.add(buffer)
  }

  /** For output that can wait up to `DEFERRED_FLUSH_DELAY_MS` to share a write. */
  scheduleDeferredFlush(buffer: Flushable): void {
    if (this.deferredBuffers.size === 0) {
      setTimeout(() => {
        for (const deferred of this.deferredBuffers)
          this.scheduleFlush(deferred)
        this.deferredBuffers.clear()
      }, DEFERRED_FLUSH_DELAY_MS)
    }
    this.deferredBuffers.add(buffer)
  }

  private flushBuffers(): void {
    const startMs = performance.now()
    for (const buffer of this.dueBuffers) buffer.flush()
    this.dueBuffers.clear()
    const endMs = performance.now()
    this.pausedUntilMs = endMs + Math.min(endMs - startMs, MAX_PAUSE_MS)
  }
}
