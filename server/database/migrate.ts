import { DrizzleQueryError } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { join } from "node:path"
import { StartupError } from "../startupError"
import { connectClient, getClientConfig } from "./connection"

// This path holds from server/database/ and from the bundle in server/dist/.
const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../migrations")

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(getClientConfig(databaseUrl))
  try {
    // create-admin can run while the server starts.
    await client.query("select pg_advisory_lock(hashtext('oncans migration'))")
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    })
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error
    throw new StartupError(
      "DATABASE_URL: cannot create or update the tables",
      error.cause,
    )
  } finally {
    await client.end()
  }
}
