import type { KnownTally } from "@oncans/protocol"
import type { ProductionConfig } from "./productionConfig"

export interface VerifiedToken {
  /** Identifies one sign-in. A refresh keeps it. */
  sessionId: string
  userId: string
  expiresAt: Date
}

/** What the live state needs from storage. Every method rejects while the database is down. */
export interface LiveStorage {
  /** Resolves to null for an unknown, expired or revoked token. */
  verifyToken(token: string): Promise<VerifiedToken | null>
  /** Reads one consistent snapshot. `productionId` is unvalidated client input. */
  loadProduction(productionId: string): Promise<ProductionConfig | null>
  /** Revokes every token of the session. An unknown `sessionId` is no error. */
  revokeSession(sessionId: string): Promise<void>
  /** An unknown `memberId` is no error. */
  saveTally(memberId: string, tally: KnownTally): Promise<void>
}
