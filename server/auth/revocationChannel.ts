import { sql } from "drizzle-orm"
import type { Client } from "pg"
import type { Connection } from "../database/database"

/** Lets create-admin, another process, close sockets of the running server. */
const CHANNEL = "oncans_session_revoked"

export async function announceRevokedSessions(
  db: Connection,
  sessionIds: string[],
): Promise<void> {
  for (const sessionId of sessionIds) {
    await db.execute(sql`select pg_notify(${CHANNEL}, ${sessionId})`)
  }
}

export async function listenForRevokedSessions(
  client: Client,
  onRevoked: (sessionId: string) => void,
): Promise<void> {
  client.on("notification", ({ payload }) => {
    if (payload) onRevoked(payload)
  })
  await client.query(`listen ${CHANNEL}`)
}
