import type { CancelTimer, Timers } from "@/services/device/deviceAdapters"

interface PendingTimer {
  dueMs: number
  callback: () => void
}

/** Time passes only in `advanceTime`. */
export class ManualTimers implements Timers {
  private readonly startEpochMs = Date.now()
  private readonly pendingTimers = new Set<PendingTimer>()
  private nowMs = 0

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.nowMs + delayMs, callback }
    this.pendingTimers.add(timer)
    return () => this.pendingTimers.delete(timer)
  }

  getMonotonicMs(): number {
    return this.nowMs
  }

  getEpochMs(): number {
    return this.startEpochMs + this.nowMs
  }

  getPendingCount(): number {
    return this.pendingTimers.size
  }

  /** Runs each timer that becomes due, at its own time. */
  advanceTime(durationMs: number): void {
    const endMs = this.nowMs + durationMs
    let timer = this.findNextTimer()
    while (timer && timer.dueMs <= endMs) {
      this.pendingTimers.delete(timer)
      this.nowMs = Math.max(this.nowMs, timer.dueMs)
      timer.callback()
      timer = this.findNextTimer()
    }
    this.nowMs = endMs
  }

  /** Runs the timers that become due late, as a blocked JavaScript thread does. */
  blockThread(durationMs: number): void {
    this.nowMs += durationMs
    this.advanceTime(0)
  }

  private findNextTimer(): PendingTimer | undefined {
    return [...this.pendingTimers].sort(
      (first, second) => first.dueMs - second.dueMs,
    )[0]
  }
}

/** The timers of Node or a browser. */
export const SYSTEM_TIMERS: Timers = {
  startTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs)
    return () => clearTimeout(timeout)
  },
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
}
