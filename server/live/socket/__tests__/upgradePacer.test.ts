import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import { UpgradePacer } from "../upgradePacer"

/** Returns a mock that is called as each upgrade gets its turn. */
function queueUpgrades(pacer, upgradeCount, transport = { readable: true }) {
  const onTurn = vi.fn()
  for (let index = 0; index < upgradeCount; index++) {
    void pacer.waitForTurn(transport).then(onTurn)
  }
  return onTurn
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

describe("UpgradePacer", () => {
  it("releases 200 upgrades a second", async () => {
    const onTurn = queueUpgrades(new UpgradePacer(), 500)

    await vi.advanceTimersByTimeAsync(999)

    expect(onTurn).toHaveBeenCalledTimes(200)
  })

  it("spends no time on clients that have disconnected", async () => {
    const pacer = new UpgradePacer()
    queueUpgrades(pacer, 100, { readable: false })

    const onTurn = queueUpgrades(pacer, 1)
    await vi.advanceTimersByTimeAsync(0)

    expect(onTurn).toHaveBeenCalledOnce()
  })

  it("releases every upgrade when it is closed", async () => {
    const pacer = new UpgradePacer()
    const onTurn = queueUpgrades(pacer, 500)

    await pacer.close()

    expect(onTurn).toHaveBeenCalledTimes(500)
  })
})
