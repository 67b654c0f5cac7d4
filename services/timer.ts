import type { CancelTimer, Timers } from "./device/deviceAdapters"

/** A timer with at most one pending callback. */
interface Timer {
  /** Replaces the pending callback. */
  start: (callback: () => void, delayMs: number) => void
  cancel: () => void
}

export function createTimer(timers: Timers): Timer {
  let cancelPending: CancelTimer | null = null

  return {
    start(callback, delayMs) {
      cancelPending?.()
      cancelPending = timers.startTimer(() => {
        cancelPending = null
        callback()
      }, delayMs)
    },
    cancel() {
      cancelPending?.()
      cancelPending = null
    },
  }
}
