import { randomUUID } from "node:crypto"
import {
  type KnownTally,
  type LoginRequest,
  type LoginResponse,
  TOKEN_LIFETIME_MS,
  type TokenResponse,
} from "@oncans/protocol"
import type { CreateInviteRequest } from "@oncans/protocol/admin"
import { requireFound } from "@oncans/server/http/apiError"
import type {
  LiveStorage,
  VerifiedToken,
} from "@oncans/server/live/liveStorage"
import type {
  LineConfig,
  MemberConfig,
  ProductionConfig,
} from "@oncans/server/live/productionConfig"

export interface FakeProduction extends ProductionConfig {
  lines: LineConfig[]
  members: MemberConfig[]
}

export interface FakeInvite extends CreateInviteRequest {
  productionId: string
  /** Each redeem's user id, by its idempotency key. */
  redeems: Map<string, string>
}

/** The fake server's tables. Nothing here notifies the live state. */
export class FakeDatabase implements LiveStorage {
  accounts: (LoginRequest & { userId: string })[] = []
  readonly productions = new Map<string, FakeProduction>()
  readonly invitesByCode = new Map<string, FakeInvite>()
  /** In the order issued. */
  readonly tokens = new Map<string, VerifiedToken>()
  private idCount = 0

  createId(prefix: string): string {
    return `${prefix}${++this.idCount}`
  }

  getProduction(productionId: string): FakeProduction {
    return requireFound(
      this.productions.get(productionId),
      "productionId",
      productionId,
    )
  }

  createSession(userId: string): LoginResponse {
    return { userId, ...this.issueToken(this.createId("session"), userId) }
  }

  issueToken(sessionId: string, userId: string): TokenResponse {
    const token = randomUUID()
    const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS)
    this.tokens.set(token, { sessionId, userId, expiresAt })
    return { token, expiresAt: expiresAt.toISOString() }
  }

  verifyToken(token: string): Promise<VerifiedToken | null> {
    const verified = this.tokens.get(token)
    if (!verified || verified.expiresAt <= new Date())
      return Promise.resolve(null)

    for (const [earlierToken, { sessionId }] of this.tokens) {
      if (earlierToken === token) break
      if (sessionId === verified.sessionId) this.tokens.delete(earlierToken)
    }
    return Promise.resolve(verified)
  }

  revokeSession(sessionId: string): Promise<void> {
    for (const [token, verified] of this.tokens) {
      if (verified.sessionId === sessionId) this.tokens.delete(token)
    }
    return Promise.resolve()
  }

  loadProduction(productionId: string): Promise<ProductionConfig | null> {
    return Promise.resolve(
      structuredClone(this.productions.get(productionId) ?? null),
    )
  }

  saveTally(memberId: string, tally: KnownTally): Promise<void> {
    for (const { members } of this.productions.values()) {
      const member = members.find(({ id }) => id === memberId)
      if (member) member.tally = tally
    }
    return Promise.resolve()
  }
}
