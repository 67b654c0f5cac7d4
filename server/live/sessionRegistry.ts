import { hash } from "node:crypto"
import { TOKEN_LIFETIME_MS } from "@oncans/protocol"
import type { CancelTimer, Clock } from "./clock"
import type { LiveStorage, VerifiedToken } from "./liveStorage"

/** How long a silent database may delay a token that was verified before. */
export const REVERIFY_TIMEOUT_MS = 500
const PRUNE_INTERVAL_MS = 60 * 60 * 1000

function getTokenKey(token: string): string {
  return hash("sha256", token)
}

/**
 * What this process knows about sign-ins without the database: the tokens that
 * it has verified, and the sessions that were revoked since.
 */
export class SessionRegistry {
  private readonly verifiedTokens = new Map<string, VerifiedToken>()
  private readonly revokedAtMsBySessionId = new Map<string, number>()
  private readonly cancelTimer: CancelTimer

  constructor(
    private readonly storage: LiveStorage,
    private readonly clock: Clock,
  ) {
    this.cancelTimer = clock.setInterval(
      () => this.pruneEntries(),
      PRUNE_INTERVAL_MS,
    )
  }

  /**
   * Rejects if the database is down and `token` was never verified. The session
   * may be revoked while this is pending, so callers check `isRevoked` afterwards.
   */
  async verifyToken(token: string): Promise<VerifiedToken | null> {
    const remembered = this.verifiedTokens.get(getTokenKey(token))
    if (!remembered) return this.queryToken(token)
    try {
      return await this.rejectAfterTimeout(this.queryToken(token))
    } catch {
      return remembered.expiresAt > this.clock.getDate() ? remembered : null
    }
  }

  /** The first use of a token invalidates the earlier tokens of its session. */
  rememberVerifiedToken(token: string, verified: VerifiedToken): void {
    for (const [key, { sessionId, expiresAt }] of this.verifiedTokens) {
      if (sessionId === verified.sessionId && expiresAt < verified.expiresAt) {
        this.verifiedTokens.delete(key)
      }
    }
    this.rememberToken(token, verified)
  }

  rememberToken(token: string, verified: VerifiedToken): void {
    this.verifiedTokens.set(getTokenKey(token), verified)
  }

  markRevoked(sessionId: string): void {
    this.revokedAtMsBySessionId.set(sessionId, this.clock.getDate().getTime())
  }

  isRevoked(sessionId: string): boolean {
    return this.revokedAtMsBySessionId.has(sessionId)
  }

  close(): void {
    this.cancelTimer()
  }

  private async queryToken(token: string): Promise<VerifiedToken | null> {
    const verified = await this.storage.verifyToken(token)
    if (verified) this.rememberVerifiedToken(token, verified)
    else this.verifiedTokens.delete(getTokenKey(token))
    return verified
  }

  private rejectAfterTimeout<Result>(query: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.clock.setTimeout(
        () => reject(new Error(`No answer within ${REVERIFY_TIMEOUT_MS} ms`)),
        REVERIFY_TIMEOUT_MS,
      )
      query.finally(cancelTimer).then(resolve, reject)
    })
  }

  private pruneEntries(): void {
    const nowMs = this.clock.getDate().getTime()
    for (const [key, { expiresAt }] of this.verifiedTokens) {
      if (expiresAt.getTime() <= nowMs) this.verifiedTokens.delete(key)
    }
    // After TOKEN_LIFETIME_MS, every remembered token of the session has expired.
    for (const [sessionId, revokedAtMs] of this.revokedAtMsBySessionId) {
      if (nowMs - revokedAtMs > TOKEN_LIFETIME_MS) {
        this.revokedAtMsBySessionId.delete(sessionId)
      }
    }
  }
}
