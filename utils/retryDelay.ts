import { TOKEN_LIFETIME_MS } from "@oncans/protocol"

const INITIAL_BACKOFF_DELAY_MS = 1000
const MAX_BACKOFF_DELAY_MS = 15_000
export const MIN_REFRESH_DELAY_MS = 60_000

export function getBackoffDelayMs(attemptIndex: number): number {
  return Math.min(
    INITIAL_BACKOFF_DELAY_MS * 2 ** attemptIndex,
    MAX_BACKOFF_DELAY_MS,
  )
}

/** Returns half of the token's remaining life, bounded because the phone's clock can be wrong. */
export function getRefreshDelayMs(expiresAt: string, epochMs: number): number {
  const remainingMs = Math.min(
    Date.parse(expiresAt) - epochMs,
    TOKEN_LIFETIME_MS,
  )
  return Math.max(Math.round(remainingMs / 2), MIN_REFRESH_DELAY_MS)
}
