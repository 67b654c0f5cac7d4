import { userInfo } from "node:os"
import { Client, type ClientConfig } from "pg"
import { parseIntoClientConfig } from "pg-connection-string"
import { StartupError } from "../startupError"

/** Below the app's timeouts, so that it receives a 503 or 1013 instead of silence. */
export const DATABASE_TIMEOUT_MS = 4000

export function getClientConfig(databaseUrl: string): ClientConfig {
  const config = parseIntoClientConfig(databaseUrl)
  // Like psql. pg alone would rely on $USER, which services and containers lack.
  if (config.user === "") {
    config.user = process.env.PGUSER ?? userInfo().username
  }
  return {
    application_name: "oncans",
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    ...config,
  }
}

/**
 * A listener for a client's `error` event, which would otherwise end the
 * process. pg also rejects the client's current and later queries.
 */
export function ignoreConnectionError(): void {}

/** Opens a connection outside the pool. The caller ends it. */
export async function connectClient(config: ClientConfig): Promise<Client> {
  const client = new Client(config).on("error", ignoreConnectionError)
  await client.connect().catch((cause: unknown) => {
    throw new StartupError(
      `DATABASE_URL: cannot connect to PostgreSQL at ${client.host}:${client.port}`,
      cause,
    )
  })
  return client
}
