import { TOKEN_LIFETIME_MS } from "@oncans/protocol"
import { and, eq, gt, ne } from "drizzle-orm"
import type { Connection, Database } from "../database/database"
import { createId } from "../database/ids"
import { sessions, tokens } from "../database/schema"
import type { VerifiedToken } from "../live/liveStorage"
import { createSecret, hashSecret } from "./secrets"

export interface IssuedToken {
  sessionId: string
  token: string
  expiresAt: string
}

function getExpiryDate(issuedAt: Date): Date {
  return new Date(issuedAt.getTime() + TOKEN_LIFETIME_MS)
}

/** `previousToken` stays valid until the new token is first used. */
export async function issueToken(
  db: Connection,
  sessionId: string,
  previousToken?: string,
): Promise<IssuedToken> {
  const token = createSecret()
  const issuedAt = new Date()
  await db.insert(tokens).values({
    hash: hashSecret(token),
    previousHash: previousToken ? hashSecret(previousToken) : null,
    sessionId,
    issuedAt,
  })
  return { sessionId, token, expiresAt: getExpiryDate(issuedAt).toISOString() }
}

export async function startSession(
  db: Connection,
  userId: string,
): Promise<IssuedToken> {
  const sessionId = createId()
  await db.insert(sessions).values({ id: sessionId, userId })
  return issueToken(db, sessionId)
}

export async function deleteSession(
  db: Connection,
  sessionId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  db: Connection,
  userId: string,
  keptSessionId?: string,
): Promise<string[]> {
  const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined
  const rows = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isNotKept))
    .returning()
  return rows.map(({ id }) => id)
}

/** Returns undefined if `token` is unknown or older than `maxAgeMs`. */
export async function findToken(
  db: Connection,
  token: string,
  maxAgeMs: number,
): Promise<(VerifiedToken & { previousHash: string | null }) | undefined> {
  const [row] = await db
    .select()
    .from(tokens)
    .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
    .where(
      and(
        eq(tokens.hash, hashSecret(token)),
        gt(tokens.issuedAt, new Date(Date.now() - maxAgeMs)),
      ),
    )
  if (!row) return undefined
  return {
    sessionId: row.sessions.id,
    userId: row.sessions.userId,
    expiresAt: getExpiryDate(row.tokens.issuedAt),
    previousHash: row.tokens.previousHash,
  }
}

export async function deleteToken(db: Connection, hash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, hash))
}

/** Counts as a use of `token`, which revokes the one that it was refreshed from. */
export async function verifyStoredToken(
  database: Database,
  token: string,
): Promise<VerifiedToken | null> {
  const storedToken = await database.query((db) =>
    findToken(db, token, TOKEN_LIFETIME_MS),
  )
  if (!storedToken) return null
  const { previousHash, ...verifiedToken } = storedToken
  if (previousHash) await database.write((db) => deleteToken(db, previousHash))
  return verifiedToken
}
