import type { CancelTimer, Clock } from "./live/clock"

/** Calls `onTimeout` when `timeoutMs` has passed since the last `restartTimeout`. */
export class Watchdog {
  private cancelTimer: CancelTimer | null = null

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  restartTimeout(): void {
    this.cancelTimeout()
    this.cancelTimer = this.clock.setTimeout(this.onTimeout, this.timeoutMs)
  }

  cancelTimeout(): void {
    this.cancelTimer?.()
  }
}
