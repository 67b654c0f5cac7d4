import { createClock } from "@sinonjs/fake-timers"

/** A `Clock` that moves only when a test advances it. */
export function createManualClock() {
  const timers = createClock(Date.now())
  return {
    getMonotonicMs: () => timers.now,
    getDate: () => new Date(timers.now),
    setTimeout(callback, delayMs) {
      const timer = timers.setTimeout(callback, delayMs)
      return () => timers.clearTimeout(timer)
    },
    setInterval(callback, intervalMs) {
      const timer = timers.setInterval(callback, intervalMs)
      return () => timers.clearInterval(timer)
    },
    advanceTime(durationMs) {
      timers.tick(durationMs)
    },
  }
}
