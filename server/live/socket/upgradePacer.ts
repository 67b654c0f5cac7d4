import type { Readable } from "node:stream"
import { UPGRADES_PER_SECOND } from "@oncans/protocol"

const UPGRADE_INTERVAL_MS = 1000 / UPGRADES_PER_SECOND

/** Spaces upgrades out, so that many members joining at once do not delay current talk. */
export class UpgradePacer {
  private nextTurn = Promise.resolve()
  private isClosed = false

  /** Resolves in call order. */
  waitForTurn(transport: Readable): Promise<void> {
    const turn = this.nextTurn
    this.nextTurn = turn.then(async () => {
      // A client that disconnected in the queue does not delay the next one.
      if (this.isClosed || !transport.readable) return
      await new Promise((resolve) => setTimeout(resolve, UPGRADE_INTERVAL_MS))
    })
    return turn
  }

  /** Stops pacing. Resolves once every waiting upgrade has been released. */
  close(): Promise<void> {
    this.isClosed = true
    return this.nextTurn
  }
}
