import type { AddressInfo } from "node:net"
import cors from "@fastify/cors"
import { crewRoutes } from "@oncans/server/crew/crewRoutes"
import { createApp } from "@oncans/server/http/createApp"
import type { Clock } from "@oncans/server/live/clock"
import { LiveHub } from "@oncans/server/live/liveHub"
import { socketRoute } from "@oncans/server/live/socketRoute"
import type { ProductionAdmin } from "../seed/productionAdmin"
import { createFakeAccounts } from "./fakeAccounts"
import { createFakeAdmin } from "./fakeAdmin"
import { FakeDatabase } from "./fakeDatabase"

export interface FakeServerOptions {
  host?: string
  port?: number
  /** The address that invites carry. The default is `url`. */
  publicUrl?: string
  clock?: Clock
}

export interface FakeServer {
  /** The server's address on loopback. */
  url: string
  admin: ProductionAdmin
  hub: LiveHub
  database: FakeDatabase
  /** Ends every socket without a close frame, as a network failure does. */
  dropConnections(): void
  /**
   * Refuses every token issued so far with 401 and 4401. A refresh replaces
   * one unless `isRefreshable` is false. Open sockets stay open.
   */
  refuseTokens(options?: { isRefreshable?: boolean }): void
  close(): Promise<void>
}

/** Starts the server's own socket code and crew routes on in-memory storage. */
export async function startFakeServer({
  host = "127.0.0.1",
  port = 0,
  publicUrl,
  clock,
}: FakeServerOptions = {}): Promise<FakeServer> {
  const app = await createApp({ publicUrl })
  const database = new FakeDatabase()
  const hub = new LiveHub({ storage: database, logger: app.log, clock })
  // The browser preview runs on another origin.
  await app.register(cors, { origin: true, methods: ["GET", "POST", "DELETE"] })
  await app.register(crewRoutes, {
    accounts: createFakeAccounts(database, hub),
  })
  await app.register(socketRoute, { hub })
  await app.listen({ host, port })
  const url = `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`

  return {
    url,
    admin: createFakeAdmin(database, hub, publicUrl ?? url),
    hub,
    database,
    dropConnections() {
      for (const webSocket of app.websocketServer.clients) webSocket.terminate()
    },
    refuseTokens({ isRefreshable = true } = {}) {
      if (!isRefreshable) database.tokens.clear()
      for (const verified of database.tokens.values())
        verified.expiresAt = new Date(0)
    },
    close: () => app.close(),
  }
}
