import { setImmediate } from "node:timers/promises"
import { describe, expect, it, vi } from "vitest"
import {
  FLUSHES_PER_ITERATION,
  FlushScheduler,
  getPauseMs,
} from "../flushScheduler"

describe("getPauseMs", () => {
  it.each([
    [0.5, 0],
    [2, 4],
    [5, 3],
    [40, 0],
  ])("follows a pass of %d ms with %d ms", (passDurationMs, expectedMs) => {
    expect(getPauseMs(passDurationMs)).toBe(expectedMs)
  })
})

describe("FlushScheduler", () => {
  /** Returns a mock that is called as each buffer is flushed. */
  function scheduleBuffers(scheduler, bufferCount) {
    const flush = vi.fn()
    for (let index = 0; index < bufferCount; index++) {
      scheduler.scheduleFlush({ flush })
    }
    return flush
  }

  it("yields to the event loop during a long pass", async () => {
    const flush = scheduleBuffers(new FlushScheduler(), 500)

    await setImmediate()

    expect(flush).toHaveBeenCalledTimes(FLUSHES_PER_ITERATION)
  })

  it("flushes every buffer of a long pass", async () => {
    const flush = scheduleBuffers(new FlushScheduler(), 500)

    await expect.poll(() => flush).toHaveBeenCalledTimes(500)
  })

  it("flushes a buffer again that became due later in the same pass", async () => {
    const scheduler = new FlushScheduler()
    const buffer = { flush: vi.fn() }
    scheduler.scheduleFlush(buffer)
    scheduleBuffers(scheduler, 500)
    await setImmediate()

    scheduler.scheduleFlush(buffer)

    await expect.poll(() => buffer.flush).toHaveBeenCalledTimes(2)
  })
})
