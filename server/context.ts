import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import type { Connection, Database } from "./database/database"
import type { LiveHub } from "./live/liveHub"

export interface ServerContext {
  database: Database
  hub: LiveHub
}

export type RoutePlugin = FastifyPluginCallbackZod<ServerContext>

/** What a transaction changed that connected phones must learn of. */
export interface LiveChanges {
  revokedSessionIds: string[]
  productionIds: string[]
}

async function publishChanges(
  hub: LiveHub,
  { revokedSessionIds, productionIds }: LiveChanges,
): Promise<void> {
  // Revocation comes first, so that those sockets close with 4401 and not 4403.
  hub.revokeSessions(revokedSessionIds)
  await Promise.all(productionIds.map((id) => hub.reloadProduction(id)))
}

/** Runs `work` in a write transaction, then applies what it recorded in `changes` to the hub. */
export async function commitChanges<Result>(
  { database, hub }: ServerContext,
  work: (db: Connection, changes: LiveChanges) => Promise<Result>,
): Promise<Result> {
  const changes: LiveChanges = { revokedSessionIds: [], productionIds: [] }
  let isCommitSent = false
  const result = await database
    .write(async (db) => {
      const workResult = await work(db, changes)
      isCommitSent = true
      return workResult
    })
    .catch((error: unknown) => {
      // A commit whose response was lost may still have taken effect.
      if (isCommitSent) void publishChanges(hub, changes)
      throw error
    })
  await publishChanges(hub, changes)
  return result
}
