import { Mutex } from "async-mutex"
import type { FastifyBaseLogger } from "fastify"
import type { CancelTimer, Clock } from "./clock"

export const RETRY_INTERVAL_MS = 1000

type Task = () => Promise<void>

interface Entry {
  /** null once the newest task has succeeded. */
  task: Task | null
  mutex: Mutex
  /** The attempt that waits for `mutex`. Every caller until it starts shares it. */
  nextAttempt: Promise<void> | null
  hasFailed: boolean
}

/**
 * Repeats storage tasks until they succeed. Tasks with the same key never
 * overlap, and a newer one supersedes an older one that has not succeeded.
 */
export class RetryQueue {
  private readonly entries = new Map<string, Entry>()
  private readonly cancelTimer: CancelTimer

  constructor(
    clock: Clock,
    private readonly logger: FastifyBaseLogger,
  ) {
    this.cancelTimer = clock.setInterval(() => {
      for (const [key, entry] of this.entries) {
        if (!entry.mutex.isLocked()) void this.attemptTask(key, entry)
      }
    }, RETRY_INTERVAL_MS)
  }

  /** Resolves after the first attempt, whether or not it succeeded. */
  runTask(key: string, task: Task): Promise<void> {
    const entry = this.entries.get(key) ?? {
      task,
      mutex: new Mutex(),
      nextAttempt: null,
      hasFailed: false,
    }
    entry.task = task
    this.entries.set(key, entry)
    return this.attemptTask(key, entry)
  }

  hasTask(key: string): boolean {
    return this.entries.has(key)
  }

  /** Stops retrying after one last attempt at each task. */
  async close(): Promise<void> {
    this.cancelTimer()
    await Promise.all(
      [...this.entries].map(([key, entry]) => this.attemptTask(key, entry)),
    )
  }

  private attemptTask(key: string, entry: Entry): Promise<void> {
    entry.nextAttempt ??= entry.mutex.runExclusive(async () => {
      entry.nextAttempt = null
      const { task } = entry
      if (!task) return
      try {
        await task()
      } catch (error) {
        if (!entry.hasFailed) {
          this.logger.warn({ err: error, key }, "Storage task failed; retrying")
        }
        entry.hasFailed = true
        return
      }
      if (entry.task === task) {
        entry.task = null
        this.entries.delete(key)
      }
    })
    return entry.nextAttempt
  }
}
