import { Mutex } from "async-mutex"
import { type SQL, sql } from "drizzle-orm"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import { setTimeout } from "node:timers/promises"
import { Pool, type PoolClient } from "pg"
import {
  DATABASE_TIMEOUT_MS,
  getClientConfig,
  ignoreConnectionError,
} from "./connection"
import { DatabaseUnavailableError, translateQueryError } from "./errors"

export type Connection = NodePgDatabase
type Work<Result> = (db: Connection) => Promise<Result>

/**
 * The connection pool. While PostgreSQL is unreachable, every method rejects
 * with `DatabaseUnavailableError` within about `DATABASE_TIMEOUT_MS`.
 */
export class Database {
  private readonly pool: Pool
  private readonly writeMutex = new Mutex(new DatabaseUnavailableError())
  /** A Drizzle instance caches column names, so each client keeps its own. */
  private readonly connections = new WeakMap<PoolClient, Connection>()

  constructor(databaseUrl: string) {
    this.pool = new Pool({
      ...getClientConfig(databaseUrl),
      query_timeout: DATABASE_TIMEOUT_MS,
      // Frees the locks of a transaction whose connection died without a close.
      idle_in_transaction_session_timeout: 2 * DATABASE_TIMEOUT_MS,
    })
    this.pool.on("error", ignoreConnectionError)
    this.pool.on("connect", (client) =>
      client.on("error", ignoreConnectionError),
    )
  }

  /** Runs `work` outside a transaction. */
  async query<Result>(work: Work<Result>): Promise<Result> {
    const client = await this.pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnavailableError(cause)
    })
    const db =
      this.connections.get(client) ?? drizzle({ client, casing: "snake_case" })
    this.connections.set(client, db)
    let isBroken = false
    try {
      return await work(db)
    } catch (cause) {
      const error = translateQueryError(cause)
      isBroken = error instanceof DatabaseUnavailableError
      throw error
    } finally {
      client.release(isBroken)
    }
  }

  /** Runs `work` on one consistent, read-only snapshot. */
  readSnapshot<Result>(work: Work<Result>): Promise<Result> {
    return this.runTransaction(
      sql`begin isolation level repeatable read read only`,
      work,
    )
  }

  /**
   * Runs `work` in a transaction, one at a time. One server runs per database,
   * so what `work` has checked still holds when it commits.
   */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(async () => {
      try {
        return await this.runTransaction(sql`begin`, work)
      } catch (error) {
        // Otherwise each queued write would wait for a timeout of its own in turn.
        if (error instanceof DatabaseUnavailableError) this.writeMutex.cancel()
        throw error
      }
    })
  }

  /** Resolves once no write is running or queued, or after `timeoutMs`. */
  waitForWrites(timeoutMs: number): Promise<void> {
    return Promise.race([
      this.writeMutex.waitForUnlock(),
      setTimeout(timeoutMs, undefined, { ref: false }),
    ])
  }

  isUp(): Promise<boolean> {
    return this.query((db) => db.execute(sql`select 1`)).then(
      () => true,
      () => false,
    )
  }

  close(): Promise<void> {
    return this.pool.end()
  }

  /** Drizzle's `transaction` would wait for a second timeout to roll back a dead connection. */
  private runTransaction<Result>(
    beginStatement: SQL,
    work: Work<Result>,
  ): Promise<Result> {
    return this.query(async (db) => {
      await db.execute(beginStatement)
      try {
        const result = await work(db)
        await db.execute(sql`commit`)
        return result
      } catch (error) {
        if (!(translateQueryError(error) instanceof DatabaseUnavailableError)) {
          await db.execute(sql`rollback`)
        }
        throw error
      }
    })
  }
}
