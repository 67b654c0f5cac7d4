import type { Tally } from "@oncans/protocol"
import type { ConnectionStatus } from "@/stores/connection"
import { type AlertName, playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"

const TALLY_ALERTS: Record<Tally, AlertName> = {
  program: "tallyProgram",
  preview: "tallyPreview",
  off: "tallyOff",
  unknown: "tallyUnknown",
}

const LOST_STATUSES: readonly ConnectionStatus[] = ["reconnecting", "replaced"]

/** Beeps and vibrates when the user's tally changes, and when comms are lost or restored. */
export function announceStatusChanges(context: ClientContext): void {
  const { stores, events } = context
  let announcedTally: Tally = "off"

  function takeTallyAlerts(): AlertName[] {
    const { ownTally } = stores.roster.getState()
    if (ownTally === announcedTally) return []
    announcedTally = ownTally
    return [TALLY_ALERTS[ownTally]]
  }

  stores.connection.subscribe(({ status }, previous) => {
    if (status === previous.status) return
    if (status === "connected") {
      const alerts: AlertName[] =
        previous.status === "reconnecting" ? ["connectionRestored"] : []
      playAlerts(context, [...alerts, ...takeTallyAlerts()])
    } else if (
      previous.status === "connected" &&
      LOST_STATUSES.includes(status)
    ) {
      playAlerts(context, ["connectionLost"])
    }
  })
  events.on("serverMessage", ({ type }) => {
    const isConnected = stores.connection.getState().status === "connected"
    if (isConnected && (type === "memberUpdated" || type === "roster")) {
      playAlerts(context, takeTallyAlerts())
    }
  })
  events.on("sessionRevoked", () => playAlerts(context, ["connectionLost"]))
  events.on("sessionClosed", () => {
    announcedTally = "off"
  })
}
