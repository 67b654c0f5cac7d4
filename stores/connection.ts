import { createStore, type StoreApi } from "zustand/vanilla"

export type ConnectionStatus =
  | "signedOut"
  | "connecting"
  | "connected"
  | "reconnecting"
  // The remaining statuses last until the user rejoins.
  | "left"
  /** The same member connected on another device. */
  | "replaced"
  | "appOutdated"
  | "serverOutdated"

export interface ConnectionState {
  status: ConnectionStatus
  roundTripMs: number | null
  /** The server's latest `error` message. Each one is a new object. */
  lastRefusal: { code: string } | null
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    status: "signedOut",
    roundTripMs: null,
    lastRefusal: null,
  }))
}

export function selectIsConnected({ status }: ConnectionState): boolean {
  return status === "connected"
}

/** Whether the client is connected or trying to connect. */
export function selectIsOnComms({ status }: ConnectionState): boolean {
  return ["connecting", "connected", "reconnecting"].includes(status)
}
