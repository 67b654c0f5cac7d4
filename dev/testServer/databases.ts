import {
  connectClient,
  getClientConfig,
} from "@oncans/server/database/connection"
import { createId } from "@oncans/server/database/ids"
import { getEnvironmentValue } from "../environment"

export interface DevDatabase {
  url: string
  /** Ends any remaining connections, then drops the database. */
  drop: () => Promise<void>
}

/** The database that this URL names is used only to create and drop others. */
function getMaintenanceUrl(): string {
  return getEnvironmentValue("DATABASE_URL") ?? "postgres://localhost/postgres"
}

export async function queryDatabase(
  databaseUrl: string,
  statement: string,
): Promise<Record<string, unknown>[]> {
  const client = await connectClient(getClientConfig(databaseUrl))
  try {
    return (await client.query<Record<string, unknown>>(statement)).rows
  } finally {
    await client.end()
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(
    getMaintenanceUrl(),
    `drop database if exists "${name}" with (force)`,
  )
}

/** Creates the database `name` on `DATABASE_URL`'s server, unless it exists. */
export async function createDatabase(name: string): Promise<DevDatabase> {
  const maintenanceUrl = getMaintenanceUrl()
  const rows = await queryDatabase(
    maintenanceUrl,
    "select datname from pg_database",
  )
  if (!rows.some(({ datname }) => datname === name)) {
    await queryDatabase(
      maintenanceUrl,
      `create database "${name}" template template0 encoding 'UTF8'`,
    )
    // The data is disposable, and waiting for a busy disk can exceed the query timeout.
    await queryDatabase(
      maintenanceUrl,
      `alter database "${name}" set synchronous_commit = off`,
    )
  }
  const url = new URL(maintenanceUrl)
  url.pathname = name
  return { url: url.href, drop: () => dropDatabase(name) }
}

export function createTemporaryDatabase(): Promise<DevDatabase> {
  return createDatabase(`oncans_test_${createId().toLowerCase()}`)
}
