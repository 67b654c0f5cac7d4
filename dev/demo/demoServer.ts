import { productionRoutes } from "@oncans/protocol/admin"
import type { LiveHub } from "@oncans/server/live/liveHub"
import { buildConsole } from "../bundlers"
import { startFakeServer } from "../fakeServer/startFakeServer"
import { createRemoteAdmin } from "../seed/remoteAdmin"
import { seedProduction } from "../seed/seedProduction"
import {
  createAdminClient,
  createDatabase,
  startRealServer,
} from "../testServer"
import {
  DEMO_ADMINISTRATOR,
  DEMO_PRODUCTION,
  type DemoProduction,
} from "./demoProduction"

const DATABASE_NAME = "oncans_dev"

export interface DemoServerOptions {
  host: string
  port: number
  publicUrl: string
}

export interface DemoServer {
  /** The address on loopback. */
  url: string
  hub: LiveHub
  hasConsole: boolean
  production: DemoProduction
  close: () => Promise<void>
}

export async function startFakeDemoServer(
  options: DemoServerOptions,
): Promise<DemoServer> {
  const server = await startFakeServer(options)
  const production = await seedProduction(server.admin, DEMO_PRODUCTION)
  return { ...server, hasConsole: false, production }
}

/** Recreates the demo production. Other productions in the database are kept. */
export async function startRealDemoServer(
  options: DemoServerOptions,
): Promise<DemoServer> {
  const { url: databaseUrl } = await createDatabase(DATABASE_NAME)
  await buildConsole()
  const server = await startRealServer({ ...options, databaseUrl })
  const admin = await createAdminClient(
    server.url,
    databaseUrl,
    DEMO_ADMINISTRATOR,
  )

  for (const { id, name } of await admin.callRoute(
    productionRoutes.listProductions,
    {},
  )) {
    if (name === DEMO_PRODUCTION.name) {
      await admin.callRoute(productionRoutes.deleteProduction, {
        params: { productionId: id },
      })
    }
  }
  const production = await seedProduction(
    createRemoteAdmin(admin),
    DEMO_PRODUCTION,
  )
  return { ...server, hasConsole: true, production }
}
