import { onTestFinished } from "vitest"
import {
  createTemporaryDatabase,
  startDatabaseProxy,
  startRealServer,
} from "@/dev/testServer"

/** Starts a server that reaches its database through `proxy`, for the current test. */
export async function startProxiedServer(options = {}) {
  const database = await createTemporaryDatabase()
  onTestFinished(database.drop)
  const proxy = await startDatabaseProxy(database.url)
  onTestFinished(proxy.close)
  const server = await startRealServer({ databaseUrl: proxy.url, ...options })
  onTestFinished(server.close)
  return { server, proxy, databaseUrl: database.url }
}
