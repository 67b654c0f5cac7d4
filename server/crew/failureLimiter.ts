import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from "@oncans/protocol"
import { RateLimiterMemory } from "rate-limiter-flexible"
import { ApiError, RateLimitError } from "../http/apiError"

const WINDOW_SECONDS = 60

interface Counter {
  limiter: RateLimiterMemory
  key: string
}

async function assertBelowLimits(counters: Counter[]): Promise<void> {
  for (const { limiter, key } of counters) {
    const state = await limiter.get(key)
    if (state?.remainingPoints === 0 && state.msBeforeNext > 0) {
      throw new RateLimitError(Math.ceil(state.msBeforeNext / 1000))
    }
  }
}

/** Limits failed logins and redeems. Successes are free: a crew shares one address. */
export class FailureLimiter {
  private readonly addressLimiter = new RateLimiterMemory({
    points: MAX_FAILURES_PER_ADDRESS,
    duration: WINDOW_SECONDS,
  })
  private readonly accountLimiter = new RateLimiterMemory({
    points: MAX_FAILURES_PER_ACCOUNT,
    duration: WINDOW_SECONDS,
  })

  /** Runs `attempt`, which reports a failure by returning the error to throw. */
  async runAttempt<Result>(
    { address, email }: { address: string; email?: string },
    attempt: () => Promise<Result | ApiError>,
  ): Promise<Result> {
    const counters = [{ limiter: this.addressLimiter, key: address }]
    if (email !== undefined) {
      counters.push({
        limiter: this.accountLimiter,
        key: `${address} ${email}`,
      })
    }

    await assertBelowLimits(counters)
    const result = await attempt()
    const hasFailed = result instanceof ApiError
    // Concurrent guesses all pass the first check, so this one withholds their results.
    // A successful redeem is exempt: it has used up its invite, and codes cannot be guessed.
    if (hasFailed || email !== undefined) await assertBelowLimits(counters)
    if (hasFailed) {
      await Promise.all(
        counters.map(({ limiter, key }) => limiter.penalty(key)),
      )
      throw result
    }
    return result
  }
}
