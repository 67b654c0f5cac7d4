import { isLocalServer } from "@/utils/serverAddress"
import type { ClientContext } from "../context"

/** Must precede the first request to `serverUrl`: a venue's Wi-Fi often has no internet. */
export function selectNetwork(
  { adapters }: ClientContext,
  serverUrl: string | undefined,
): Promise<void> {
  return adapters.networkMonitor.setWifiPreferred(
    serverUrl !== undefined && isLocalServer(serverUrl),
  )
}

/** Selects the network for the current session, or the system's default without one. */
export function selectSessionNetwork(context: ClientContext): Promise<void> {
  return selectNetwork(
    context,
    context.stores.session.getState().session?.serverUrl,
  )
}
