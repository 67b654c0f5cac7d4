import { hashSecret } from "../auth/secrets"
import type { Database } from "../database/database"
import { type ApiKeyRow, apiKeys } from "../database/schema"
import type { LiveHub } from "../live/liveHub"
import { RetryQueue } from "../live/retryQueue"
import { listTallySources } from "../tally/storedSources"
import type { TallyServices } from "../tally/tallySource"
import { TallySourceRegistry } from "../tally/tallySourceRegistry"
import { FeedRegistry } from "./feedRegistry"

/**
 * The API keys, feeds and tally sources of every production. They are in
 * memory, so that gallery equipment never waits for the database.
 */
export class Equipment {
  readonly feeds: FeedRegistry
  readonly tallySources: TallySourceRegistry
  private apiKeysByHash = new Map<string, ApiKeyRow>()
  private readonly retryQueue: RetryQueue

  constructor(
    private readonly database: Database,
    hub: LiveHub,
    services: TallyServices,
  ) {
    this.feeds = new FeedRegistry(services.clock)
    this.tallySources = new TallySourceRegistry(hub, services)
    this.retryQueue = new RetryQueue(services.clock, services.logger)
  }

  findApiKey(apiKey: string): ApiKeyRow | null {
    return this.apiKeysByHash.get(hashSecret(apiKey)) ?? null
  }

  async loadFromDatabase(): Promise<void> {
    const { keys, sources } = await this.database.query(async (db) => ({
      keys: await db.select().from(apiKeys),
      sources: await listTallySources(db),
    }))
    this.apiKeysByHash = new Map(keys.map((key) => [key.hash, key]))
    this.feeds.endRevokedFeeds(new Set(keys.map(({ id }) => id)))
    await this.tallySources.applySources(sources)
  }

  /** Applies a committed change. Never rejects: a failed read is retried in the background. */
  reloadFromDatabase(): Promise<void> {
    return this.retryQueue.runTask("equipment", () => this.loadFromDatabase())
  }

  async close(): Promise<void> {
    await this.retryQueue.close()
    this.tallySources.close()
  }
}
