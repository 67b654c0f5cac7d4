export const MAX_SOURCE_ID = 0xffff

/**
 * Allocates 16-bit source ids in rotation, so that a new source does not
 * inherit the jitter buffer that listeners still hold for a recent one.
 */
export class SourceIdPool {
  private readonly usedIds = new Set<number>()
  private lastId = 0

  /** A production's limits on members and lines keep the pool from running out. */
  allocateId(): number {
    do {
      this.lastId = (this.lastId % MAX_SOURCE_ID) + 1
    } while (this.usedIds.has(this.lastId))
    this.usedIds.add(this.lastId)
    return this.lastId
  }

  releaseId(sourceId: number): void {
    this.usedIds.delete(sourceId)
  }
}
