import {
  IDEMPOTENCY_WINDOW_MS,
  TOKEN_REFRESH_WINDOW_MS,
} from "@oncans/protocol"
import { and, eq, lte, notExists, or } from "drizzle-orm"
import type { FastifyInstance } from "fastify"
import { commitChanges, type ServerContext } from "./context"
import type { Connection } from "./database/database"
import {
  accounts,
  invites,
  members,
  redemptions,
  sessions,
  tokens,
  users,
} from "./database/schema"
import type { Clock } from "./live/clock"
import { deleteUser } from "./users/accounts"

export const PURGE_INTERVAL_MS = 10 * 60_000
/** An expired invite stays this long, so that its link says "expired" and not "unknown". */
export const INVITE_RETENTION_MS = 7 * 86_400_000

function getPastDate(ageMs: number): Date {
  return new Date(Date.now() - ageMs)
}

/** A guest who has lost their session or their member can never return. */
function listEndedGuests(db: Connection): Promise<{ id: string }[]> {
  const account = db.select().from(accounts).where(eq(accounts.id, users.id))
  const session = db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, users.id))
  const member = db.select().from(members).where(eq(members.userId, users.id))
  return db
    .select()
    .from(users)
    .where(and(notExists(account), or(notExists(session), notExists(member))))
}

export function purgeExpiredData(context: ServerContext): Promise<void> {
  return commitChanges(context, async (db, changes) => {
    await db
      .delete(invites)
      .where(lte(invites.expiresAt, getPastDate(INVITE_RETENTION_MS)))
    await db
      .delete(redemptions)
      .where(lte(redemptions.createdAt, getPastDate(IDEMPOTENCY_WINDOW_MS)))
    await db
      .delete(tokens)
      .where(lte(tokens.issuedAt, getPastDate(TOKEN_REFRESH_WINDOW_MS)))

    const token = db
      .select()
      .from(tokens)
      .where(eq(tokens.sessionId, sessions.id))
    const endedSessions = await db
      .delete(sessions)
      .where(notExists(token))
      .returning()
    changes.revokedSessionIds.push(...endedSessions.map(({ id }) => id))

    for (const { id } of await listEndedGuests(db)) {
      await deleteUser(db, changes, id)
    }
  })
}

/** Purges at start, then at intervals until `app` closes. */
export function schedulePurge(
  app: FastifyInstance,
  context: ServerContext,
  clock: Clock,
): void {
  function runPurge(): Promise<void> {
    return purgeExpiredData(context).catch((error: unknown) =>
      app.log.warn({ err: error }, "purge failed"),
    )
  }

  const cancelTimer = clock.setInterval(
    () => void runPurge(),
    PURGE_INTERVAL_MS,
  )
  app.addHook("onReady", runPurge)
  app.addHook("onClose", () => cancelTimer())
}
