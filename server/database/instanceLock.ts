import type { FastifyBaseLogger } from "fastify"
import { type Client, DatabaseError } from "pg"
import { StartupError } from "../startupError"
import {
  connectClient,
  DATABASE_TIMEOUT_MS,
  getClientConfig,
} from "./connection"
import { createId } from "./ids"

const CHECK_INTERVAL_MS = 500
/** Long enough for PostgreSQL to notice that a killed server's socket has closed. */
const LOCK_TIMEOUT_MS = 2000
/** Frees the lock of a server whose machine went away without closing its socket. */
const IDLE_SESSION_TIMEOUT_MS = 15_000
const LOCK_NOT_AVAILABLE_SQLSTATE = "55P03"

class LockTakenError extends StartupError {
  constructor() {
    super(
      "Another OnCans server is already running on the database in DATABASE_URL. Two servers would split the crew, so only one may run.",
    )
  }
}

interface InstanceLockOptions {
  databaseUrl: string
  logger: FastifyBaseLogger
  /** Runs on each new lock connection, the only one that stays open to LISTEN. */
  onConnect: (client: Client) => Promise<void>
  /** Another server took the lock during an outage; this one must stop. */
  onLost: (error: Error) => void
}

/**
 * Keeps a second server off the database, by an advisory lock on a connection
 * of its own. It takes the lock again after an outage.
 */
export class InstanceLock {
  private readonly applicationName = `oncans lock ${createId()}`
  private client: Client | null = null
  private checkTimer: NodeJS.Timeout | undefined
  private isReleased = false

  constructor(private readonly options: InstanceLockOptions) {}

  async acquireLock(): Promise<void> {
    this.client = await this.connectAndLock()
    this.scheduleCheck()
  }

  releaseLock(): void {
    this.isReleased = true
    clearTimeout(this.checkTimer)
    this.disconnectClient()
  }

  private async connectAndLock(): Promise<Client> {
    const client = await connectClient({
      ...getClientConfig(this.options.databaseUrl),
      application_name: this.applicationName,
      query_timeout: LOCK_TIMEOUT_MS + DATABASE_TIMEOUT_MS,
      lock_timeout: LOCK_TIMEOUT_MS,
    })
    try {
      await client.query(
        `set idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`,
      )
      // After a network fault, this server's previous session can still hold the lock.
      await client.query(
        "select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1 and pid <> pg_backend_pid()",
        [this.applicationName],
      )
      await client.query("select pg_advisory_lock(hashtext('oncans server'))")
      await this.options.onConnect(client)
      return client
    } catch (error) {
      void client.end()
      const isTaken =
        error instanceof DatabaseError &&
        error.code === LOCK_NOT_AVAILABLE_SQLSTATE
      if (isTaken) throw new LockTakenError()
      throw new StartupError(
        "DATABASE_URL: cannot lock the database, which needs a direct connection to PostgreSQL 14 or later",
        error,
      )
    }
  }

  private scheduleCheck(): void {
    this.checkTimer = setTimeout(() => void this.checkLock(), CHECK_INTERVAL_MS)
  }

  private async checkLock(): Promise<void> {
    const { logger, onLost } = this.options
    try {
      if (this.client) {
        await this.client.query("select 1")
      } else {
        this.client = await this.connectAndLock()
        logger.info("database connection restored")
      }
    } catch (error) {
      if (error instanceof LockTakenError && !this.isReleased) {
        onLost(error)
        return
      }
      if (this.client) logger.error({ err: error }, "database connection lost")
      this.disconnectClient()
    }
    if (this.isReleased) this.disconnectClient()
    else this.scheduleCheck()
  }

  /** Does not wait, because ending a connection over a dead link never completes. */
  private disconnectClient(): void {
    void this.client?.end()
    this.client = null
  }
}
