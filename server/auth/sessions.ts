import {
  type LoginResponse,
  TOKEN_REFRESH_WINDOW_MS,
  type TokenResponse,
} from "@oncans/protocol"
import { commitChanges, type ServerContext } from "../context"
import type { VerifiedToken } from "../live/liveStorage"
import { findAccountByEmail } from "../users/accounts"
import { verifyPassword } from "./passwords"
import {
  deleteSession,
  deleteToken,
  findToken,
  issueToken,
  startSession,
  verifyStoredToken,
} from "./tokens"

export async function logIn(
  { database }: ServerContext,
  email: string,
  password: string,
): Promise<LoginResponse | null> {
  const account = await database.query((db) => findAccountByEmail(db, email))
  const isCorrect = await verifyPassword(account?.passwordHash, password)
  if (!account || !isCorrect) return null

  return database.write(async (db) => {
    // The password can be reset while the hash is being verified.
    const currentAccount = await findAccountByEmail(db, email)
    if (currentAccount?.passwordHash !== account.passwordHash) return null
    const { token, expiresAt } = await startSession(db, account.id)
    return { userId: account.id, token, expiresAt }
  })
}

export async function verifyToken(
  { database, hub }: ServerContext,
  token: string,
): Promise<VerifiedToken | null> {
  const verifiedToken = await verifyStoredToken(database, token)
  // The hub knows of an operator's removal before the database does.
  if (!verifiedToken || hub.isSessionRevoked(verifiedToken.sessionId)) {
    return null
  }
  hub.rememberVerifiedToken(token, verifiedToken)
  return verifiedToken
}

export async function refreshToken(
  { database, hub }: ServerContext,
  previousToken: string,
): Promise<TokenResponse | null> {
  const issuedToken = await database.write(async (db) => {
    const stored = await findToken(db, previousToken, TOKEN_REFRESH_WINDOW_MS)
    if (!stored || hub.isSessionRevoked(stored.sessionId)) return null
    if (stored.previousHash) await deleteToken(db, stored.previousHash)
    return {
      userId: stored.userId,
      ...(await issueToken(db, stored.sessionId, previousToken)),
    }
  })
  if (!issuedToken) return null

  const { token, expiresAt, sessionId, userId } = issuedToken
  hub.rememberRefreshedToken(token, {
    sessionId,
    userId,
    expiresAt: new Date(expiresAt),
  })
  return { token, expiresAt }
}

export async function logOut(
  context: ServerContext,
  token: string,
): Promise<void> {
  const storedToken = await context.database.query((db) =>
    findToken(db, token, TOKEN_REFRESH_WINDOW_MS),
  )
  if (!storedToken) return
  await commitChanges(context, async (db, changes) => {
    await deleteSession(db, storedToken.sessionId)
    changes.revokedSessionIds.push(storedToken.sessionId)
  })
}
