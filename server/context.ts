import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import type { Connection, Database } from "./database/database"
import { createId } from "./database/ids"
import type { Equipment } from "./gallery/equipment"
import type { LiveHub } from "./live/liveHub"

export interface ServerContext {
  database: Database
  hub: LiveHub
  equipment: Equipment
  /** Changes at each `commitChanges`. The console polls it to know when to refetch. */
  revision: { current: string }
}

export type RoutePlugin<Options = unknown> = FastifyPluginCallbackZod<
  ServerContext & Options
>

/** What a transaction changed that connected phones must learn of. */
export interface LiveChanges {
  revokedSessionIds: string[]
  productionIds: string[]
  /** Whether an API key or a tally source has changed. */
  hasEquipmentChanged: boolean
}

async function publishChanges(
  { hub, equipment, revision }: ServerContext,
  { revokedSessionIds, productionIds, hasEquipmentChanged }: LiveChanges,
): Promise<void> {
  revision.current = createId()
  // Revocation comes first, so that those sockets close with 4401 and not 4403.
  hub.revokeSessions(revokedSessionIds)
  await Promise.all(productionIds.map((id) => hub.reloadProduction(id)))
  if (hasEquipmentChanged) await equipment.reloadFromDatabase()
}

/** Runs `work` in a write transaction, then applies what it recorded in `changes` to the hub. */
export async function commitChanges<Result>(
  context: ServerContext,
  work: (db: Connection, changes: LiveChanges) => Promise<Result>,
): Promise<Result> {
  const changes: LiveChanges = {
    revokedSessionIds: [],
    productionIds: [],
    hasEquipmentChanged: false,
  }
  let isCommitSent = false
  const result = await context.database
    .write(async (db) => {
      const workResult = await work(db, changes)
      isCommitSent = true
      return workResult
    })
    .catch((error: unknown) => {
      // A commit whose response was lost may still have taken effect.
      if (isCommitSent) void publishChanges(context, changes)
      throw error
    })
  await publishChanges(context, changes)
  return result
}
