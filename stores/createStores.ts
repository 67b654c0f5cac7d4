import type { StoreApi } from "zustand/vanilla"
import type { Settings } from "@/utils/settings"
import { createAudioStore, type AudioState } from "./audio"
import { createCallsStore, type CallsState } from "./calls"
import { createConnectionStore, type ConnectionState } from "./connection"
import { createControlsStore, type ControlsState } from "./controls"
import { createJoinStore, type JoinState } from "./join"
import { createPreferencesStore, type Preferences } from "./preferences"
import { createProductionStore, type ProductionState } from "./production"
import { createRosterStore, type RosterState } from "./roster"
import { createSessionStore, type SessionState } from "./session"
import { createSettingsStore } from "./settings"
import { createTalkStore, type TalkState } from "./talk"

/** Only services write to the stores. */
export interface Stores {
  audio: StoreApi<AudioState>
  calls: StoreApi<CallsState>
  connection: StoreApi<ConnectionState>
  controls: StoreApi<ControlsState>
  join: StoreApi<JoinState>
  preferences: StoreApi<Preferences>
  production: StoreApi<ProductionState>
  roster: StoreApi<RosterState>
  session: StoreApi<SessionState>
  settings: StoreApi<Settings>
  talk: StoreApi<TalkState>
}

export function createStores(): Stores {
  return {
    audio: createAudioStore(),
    calls: createCallsStore(),
    connection: createConnectionStore(),
    controls: createControlsStore(),
    join: createJoinStore(),
    preferences: createPreferencesStore(),
    production: createProductionStore(),
    roster: createRosterStore(),
    session: createSessionStore(),
    settings: createSettingsStore(),
    talk: createTalkStore(),
  }
}
