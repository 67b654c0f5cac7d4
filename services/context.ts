import type { ServerMessage } from "@oncans/protocol"
import type { Emitter } from "mitt"
import type { Stores } from "@/stores/createStores"
import type { ClientSession } from "@/stores/session"
import type { AudioEngineEvent } from "./device/audioEngine"
import type { DeviceAdapters, NetworkState } from "./device/deviceAdapters"

/** Handlers run synchronously, in the order in which the services were created. */
type ClientEvents = {
  /** A production was opened, by joining, switching or restoring the sign-in. */
  sessionOpened: ClientSession
  /** The server ended the session. `sessionClosed` follows. */
  sessionRevoked: undefined
  /** Always precedes the next `sessionOpened`. */
  sessionClosed: undefined
  serverMessage: ServerMessage
  /** Everything that the server reported as live is stale from now on. */
  socketClosed: undefined
  headsetDisconnected: undefined
  audioEngineEvent: AudioEngineEvent
  networkChanged: NetworkState
  foregroundChanged: boolean
}

export interface ClientContext {
  adapters: DeviceAdapters
  stores: Stores
  events: Emitter<ClientEvents>
}
