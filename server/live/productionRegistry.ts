import { CLOSE_CODE } from "@oncans/protocol"
import { LiveProduction, type ProductionServices } from "./liveProduction"
import type { LiveStorage } from "./liveStorage"
import type { RetryQueue } from "./retryQueue"

function getReloadKey(productionId: string): string {
  return `reload:${productionId}`
}

/** Owns every live production: loads it on first use and keeps it until it is deleted. */
export class ProductionRegistry {
  private readonly productions = new Map<string, LiveProduction>()
  private readonly pendingLoads = new Map<string, Promise<void>>()

  constructor(
    private readonly storage: LiveStorage,
    private readonly retryQueue: RetryQueue,
    private readonly services: ProductionServices,
  ) {}

  listProductions(): LiveProduction[] {
    return [...this.productions.values()]
  }

  findProduction(productionId: string): LiveProduction | null {
    return this.productions.get(productionId) ?? null
  }

  /** Makes the production live if it exists. Concurrent calls share one query. */
  async loadProduction(productionId: string): Promise<void> {
    if (this.productions.has(productionId)) return
    let pendingLoad = this.pendingLoads.get(productionId)
    if (!pendingLoad) {
      pendingLoad = this.applyStoredConfig(productionId).finally(() =>
        this.pendingLoads.delete(productionId),
      )
      this.pendingLoads.set(productionId, pendingLoad)
    }
    await pendingLoad
  }

  reloadProduction(productionId: string): Promise<void> {
    return this.retryQueue.runTask(getReloadKey(productionId), async () => {
      // A pending first load may have read its snapshot before the change.
      await this.pendingLoads.get(productionId)
      if (this.productions.has(productionId)) {
        await this.applyStoredConfig(productionId)
      }
    })
  }

  /** Whether storage holds a change that the live production lacks. */
  isStale(productionId: string): boolean {
    return this.retryQueue.hasTask(getReloadKey(productionId))
  }

  private async applyStoredConfig(productionId: string): Promise<void> {
    const config = await this.storage.loadProduction(productionId)
    if (!config) {
      this.productions.get(productionId)?.close(CLOSE_CODE.notMember)
      this.productions.delete(productionId)
      return
    }

    const production = this.productions.get(config.id)
    if (production) production.applyConfig(config)
    else
      this.productions.set(config.id, new LiveProduction(config, this.services))
  }
}
