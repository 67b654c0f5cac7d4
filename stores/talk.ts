import type { TalkMode } from "@oncans/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

export interface TalkState {
  /** By key id: a line id or `PRIORITY_TARGET`. An absent key is idle. */
  modes: ReadonlyMap<string, TalkMode>
  /** The callee of the user's open private call. */
  calleeId: string | null
  /** Where the voice goes now. A private call suspends keys without changing `modes`. */
  targets: readonly string[]
  /** The line on which the hardware keys and the notification's Talk action act. */
  hardwareLineId: string | null
}

export function createTalkStore(): StoreApi<TalkState> {
  return createStore<TalkState>(() => ({
    modes: new Map(),
    calleeId: null,
    targets: [],
    hardwareLineId: null,
  }))
}

export function selectTalkMode(state: TalkState, keyId: string): TalkMode {
  return state.modes.get(keyId) ?? "idle"
}

export function selectIsMicrophoneOpen(state: TalkState): boolean {
  return state.targets.length > 0
}
