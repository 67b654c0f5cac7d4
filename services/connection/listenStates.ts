import { selectIsConnected } from "@/stores/connection"
import { getLineSettings } from "@/utils/settings"
import type { ClientContext } from "../context"
import { watchStores } from "../watchStores"
import type { SendMessage } from "./connection"

/** `listenOn` by line id, or null while offline. */
type ListenStates = ReadonlyMap<string, boolean> | null

/** Tells the server which LISTEN keys are off, so that it sends no audio for them. */
export function publishListenStates(
  { stores }: ClientContext,
  sendMessage: SendMessage,
): void {
  let publishedStates: ListenStates = null

  function getListenStates(): ListenStates {
    if (!selectIsConnected(stores.connection.getState())) return null
    const settings = stores.settings.getState()
    const { lines } = stores.production.getState()
    return new Map(
      lines
        .filter((line) => line.canListen)
        .map(({ id }) => [id, getLineSettings(settings, id).listenOn]),
    )
  }

  function publishChanges(states: ListenStates): void {
    for (const [lineId, listenOn] of states ?? []) {
      // On a new connection every line is on. For a line added later, nothing is assumed.
      const serverState = publishedStates ? publishedStates.get(lineId) : true
      if (listenOn !== serverState)
        sendMessage({ type: "listen", lineId, listenOn })
    }
    publishedStates = states
  }

  watchStores(
    [stores.connection, stores.production, stores.settings],
    getListenStates,
    publishChanges,
  )
}
