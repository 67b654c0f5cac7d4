import type { CancelTimer, Clock } from "./live/clock"

/** Calls `onTimeout` when `timeoutMs` has passed since the last `restart`. */
export class Watchdog {
  private cancelTimer: CancelTimer | null = null

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  restart(): void {
    this.stop()
    this.cancelTimer = this.clock.setTimeout(this.onTimeout, this.timeoutMs)
  }

  stop(): void {
    this.cancelTimer?.()
  }
}
