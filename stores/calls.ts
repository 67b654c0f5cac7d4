import { createStore, type StoreApi } from "zustand/vanilla"
import type { IncomingCall } from "@/utils/incomingCall"

interface CountIn {
  secondsRemaining: number
  /** A member id, or the id of gallery equipment, which is not in the roster. */
  fromId: string
}

/** What other members are sending to the user. */
export interface CallsState {
  /** Priority calls first, then private calls, then IFB. */
  incomingCalls: readonly IncomingCall[]
  /** The member whom the Reply key calls. */
  lastPrivateCallerId: string | null
  /** The sender's member id by line id, while the line flashes. */
  callSignals: ReadonlyMap<string, string>
  countIn: CountIn | null
}

export function createCallsStore(): StoreApi<CallsState> {
  return createStore<CallsState>(() => ({
    incomingCalls: [],
    lastPrivateCallerId: null,
    callSignals: new Map(),
    countIn: null,
  }))
}
