import type { FastifyInstance } from "fastify"
import { addAdminGuard } from "./auth/adminGuard"
import { listenForRevokedSessions } from "./auth/revocationChannel"
import type { ServerContext } from "./context"
import { crewRoutes } from "./crew/crewRoutes"
import { createDatabaseAccountService } from "./crew/databaseAccountService"
import { crewImportApi } from "./crewImport/crewImportApi"
import { Database } from "./database/database"
import { createId } from "./database/ids"
import { InstanceLock } from "./database/instanceLock"
import { migrateDatabase } from "./database/migrate"
import { apiKeyApi } from "./gallery/apiKeyApi"
import { controlApi } from "./gallery/controlApi"
import { Equipment } from "./gallery/equipment"
import { feedApi } from "./gallery/feedApi"
import { consoleFiles } from "./http/consoleFiles"
import { type AppOptions, createApp } from "./http/createApp"
import { addOpenApi } from "./http/openApi"
import { inviteApi } from "./invites/inviteApi"
import { lineApi } from "./lines/lineApi"
import { type Clock, systemClock } from "./live/clock"
import { LiveHub } from "./live/liveHub"
import { socketRoute } from "./live/socketRoute"
import { matrixApi } from "./members/matrixApi"
import { memberApi } from "./members/memberApi"
import { metricsApi } from "./metrics/metricsApi"
import { createDatabaseLiveStorage } from "./productions/databaseLiveStorage"
import { productionApi } from "./productions/productionApi"
import { schedulePurge } from "./purge"
import { tallySourceApi } from "./tally/tallySourceApi"
import { userApi } from "./users/userApi"

export interface ServerOptions extends AppOptions {
  databaseUrl: string
  /** The local address on which tally sources listen. */
  host: string
  metricsToken?: string
  clock?: Clock
  /** Another server took over the database, and this one has closed itself. */
  onDisplaced?: (error: Error) => void
}

export interface Server extends ServerContext {
  app: FastifyInstance
}

async function addRoutes(
  app: FastifyInstance,
  context: ServerContext,
  { host, metricsToken }: ServerOptions,
): Promise<void> {
  await addOpenApi(app)
  addAdminGuard(app, context)
  await app.register(socketRoute, { hub: context.hub })
  await app.register(crewRoutes, {
    accounts: createDatabaseAccountService(context),
  })
  await app.register(userApi, context)
  await app.register(productionApi, context)
  await app.register(lineApi, context)
  await app.register(memberApi, context)
  await app.register(matrixApi, context)
  await app.register(inviteApi, context)
  await app.register(crewImportApi, context)
  await app.register(apiKeyApi, context)
  await app.register(controlApi, context)
  await app.register(feedApi, context)
  await app.register(tallySourceApi, { ...context, host })
  await app.register(metricsApi, { ...context, metricsToken })
  await app.register(consoleFiles)
}

/**
 * Locks and migrates the database, and returns a server that is ready for
 * `app.listen`. `app.close` releases everything.
 */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, host, clock = systemClock, onDisplaced } = options
  const app = await createApp(options)
  const database = new Database(databaseUrl)
  const storage = createDatabaseLiveStorage(database)
  const hub = new LiveHub({ storage, logger: app.log, clock })
  const equipment = new Equipment(database, hub, {
    host,
    clock,
    logger: app.log,
  })
  const instanceLock = new InstanceLock({
    databaseUrl,
    logger: app.log,
    onConnect: (client) =>
      listenForRevokedSessions(client, (id) => hub.revokeSessions([id])),
    onLost: (error) => app.close(() => onDisplaced?.(error)),
  })
  app.addHook("onClose", async () => {
    await equipment.close()
    await database.close()
    instanceLock.releaseLock()
  })

  try {
    await instanceLock.acquireLock()
    await migrateDatabase(databaseUrl)
    await equipment.loadFromDatabase()
  } catch (error) {
    await Promise.all([hub.close(), app.close()])
    throw error
  }

  const context = {
    database,
    hub,
    equipment,
    revision: { current: createId() },
  }
  schedulePurge(app, context, clock)
  await addRoutes(app, context, options)
  return { app, ...context }
}
