import type { TallyStatus } from "@oncans/protocol/admin"
import { setTimeout } from "node:timers/promises"
import { isDeepStrictEqual } from "node:util"
import type { LiveHub } from "../live/liveHub"
import type { LiveProduction } from "../live/liveProduction"
import type { StoredTallySource } from "./storedSources"
import { type TallyServices, TallySource } from "./tallySource"

/** After this a link opens in the background, so that slow DNS delays no restart or request. */
const OPEN_TIMEOUT_MS = 1000

/** Owns the running tally sources of every production. */
export class TallySourceRegistry {
  private readonly sources = new Map<string, TallySource>()

  constructor(
    private readonly hub: LiveHub,
    private readonly services: TallyServices,
  ) {}

  listStatuses(production: LiveProduction): TallyStatus[] {
    return [...this.sources.values()]
      .filter((source) => source.production === production)
      .map((source) => source.getStatus())
  }

  /** Runs exactly `storedSources`. A link whose settings are unchanged stays open. */
  async applySources(
    storedSources: readonly StoredTallySource[],
  ): Promise<void> {
    for (const [id, source] of this.sources) {
      if (storedSources.some((stored) => stored.id === id)) continue
      source.setMappings([])
      source.closeLink()
      this.sources.delete(id)
    }
    await Promise.all(storedSources.map((stored) => this.applySource(stored)))
  }

  close(): void {
    for (const source of this.sources.values()) source.closeLink()
  }

  private async applySource({
    id,
    productionId,
    inputMappings,
    ...settings
  }: StoredTallySource): Promise<void> {
    const runningSource = this.sources.get(id)
    if (runningSource && isDeepStrictEqual(runningSource.settings, settings)) {
      runningSource.setMappings(inputMappings)
      return
    }

    const production = await this.hub.getProduction(productionId)
    if (!production) return
    runningSource?.closeLink()
    const source = new TallySource(id, settings, production, this.services)
    this.sources.set(id, source)
    source.setMappings(inputMappings)
    await Promise.race([
      source.openLink(),
      setTimeout(OPEN_TIMEOUT_MS, undefined, { ref: false }),
    ])
  }
}
