import type { RateLimit } from "@oncans/protocol"

export class TokenBucket {
  private tokenCount: number

  constructor(
    private readonly limit: RateLimit,
    private refilledAtMs: number,
  ) {
    this.tokenCount = limit.burstSize
  }

  /** Returns false if the limit is exceeded at `nowMs`. */
  takeToken(nowMs: number, cost = 1): boolean {
    const { perSecond, burstSize } = this.limit
    const refillCount = ((nowMs - this.refilledAtMs) * perSecond) / 1000
    this.tokenCount = Math.min(this.tokenCount + refillCount, burstSize)
    this.refilledAtMs = nowMs

    if (this.tokenCount < cost) return false
    this.tokenCount -= cost
    return true
  }
}
