import { describe, expect, it } from "vitest"
import { MAX_SOURCE_ID, SourceIdPool } from "../sourceIdPool"

describe("SourceIdPool", () => {
  it("does not reuse a released id at once", () => {
    const pool = new SourceIdPool()
    const releasedId = pool.allocateId()

    pool.releaseId(releasedId)

    expect(pool.allocateId()).not.toBe(releasedId)
  })

  it("skips an id that is still in use after wrapping", () => {
    const pool = new SourceIdPool()
    const usedId = pool.allocateId()

    for (let index = 1; index < MAX_SOURCE_ID; index++)
      pool.releaseId(pool.allocateId())

    expect(pool.allocateId()).toBe(usedId + 1)
  })
})
