export type CancelTimer = () => void

/** The time source for heartbeats, timeouts, rate limits, retries and token expiry. */
export interface Clock {
  getMonotonicMs(): number
  getDate(): Date
  setTimeout(callback: () => void, delayMs: number): CancelTimer
  setInterval(callback: () => void, intervalMs: number): CancelTimer
}

/** Its timers do not keep the process alive. */
export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref()
    return () => clearTimeout(timer)
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs).unref()
    return () => clearInterval(timer)
  },
}
