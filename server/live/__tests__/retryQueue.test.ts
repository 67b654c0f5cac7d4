import { setImmediate } from "node:timers/promises"
import { describe, expect, it, vi } from "vitest"
import { RetryQueue } from "../retryQueue"
import { createManualClock } from "./support/manualClock"

describe("RetryQueue", () => {
  it("resolves every caller that one attempt covers, although newer tasks keep coming", async () => {
    const queue = new RetryQueue(createManualClock(), console)
    let finishAttempt
    const runTask = () =>
      queue.runTask(
        "key",
        () => new Promise((resolve) => (finishAttempt = resolve)),
      )
    const onResolved = vi.fn()
    void runTask()
    await setImmediate()
    void runTask().then(onResolved)
    void runTask().then(onResolved)
    finishAttempt()
    await setImmediate()

    void runTask()
    finishAttempt()
    await setImmediate()

    expect(onResolved).toHaveBeenCalledTimes(2)
  })
})
