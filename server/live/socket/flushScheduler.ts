export const DEFERRED_FLUSH_DELAY_MS = 100
/** About 1 ms of writes, after which the event loop reads input again. */
export const FLUSHES_PER_ITERATION = 64
/** The shortest delay that `setTimeout` can produce. */
const TIMER_RESOLUTION_MS = 1
/** A pass and its pause. Shorter than an audio frame, so a single talker never waits. */
const MAX_CYCLE_MS = 8

export interface Flushable {
  /** Only the scheduler writes this. */
  isFlushDue: boolean
  flush(): void
}

/** Limits writing to a third of the time, where `MAX_CYCLE_MS` allows it. */
export function getPauseMs(passDurationMs: number): number {
  if (passDurationMs < TIMER_RESOLUTION_MS) return 0
  const remainingMs = Math.max(MAX_CYCLE_MS - passDurationMs, 0)
  return Math.min(2 * passDurationMs, remainingMs)
}

function yieldToEventLoop(delayMs = 0): Promise<unknown> {
  return new Promise((resolve) => {
    if (delayMs < TIMER_RESOLUTION_MS) setImmediate(resolve)
    else setTimeout(resolve, delayMs)
  })
}

/**
 * Decides when buffered output is written. The number of socket writes sets the
 * server's CPU cost, so the scheduler flushes all due buffers in one pass and pauses
 * after a long one. An idle server adds no delay; a busy one batches more frames
 * into each write.
 */
export class FlushScheduler {
  /** Not a Set: V8 frees a long-lived Set's discarded tables only in full garbage collections. */
  private readonly dueBuffers: Flushable[] = []
  private readonly deferredBuffers = new Set<Flushable>()
  private isRunning = false

  scheduleFlush(buffer: Flushable): void {
    if (buffer.isFlushDue) return
    buffer.isFlushDue = true
    this.dueBuffers.push(buffer)
    if (!this.isRunning) void this.runPasses()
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

  private async runPasses(): Promise<void> {
    this.isRunning = true
    await yieldToEventLoop()
    while (this.dueBuffers.length > 0) {
      const startMs = performance.now()
      await this.flushDueBuffers()
      await yieldToEventLoop(getPauseMs(performance.now() - startMs))
    }
    this.isRunning = false
  }

  /** A frame that arrives during a pass still joins the writes that remain in it. */
  private async flushDueBuffers(): Promise<void> {
    let flushCount = 0
    for (const buffer of this.dueBuffers.splice(0)) {
      buffer.isFlushDue = false
      buffer.flush()
      if (++flushCount % FLUSHES_PER_ITERATION === 0) await yieldToEventLoop()
    }
  }
}
