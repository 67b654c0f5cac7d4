import type { Session } from "@oncans/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

export interface ClientSession extends Session {
  /** The invite that a guest joined with. null for an account. */
  inviteCode: string | null
}

export interface SessionState {
  /** False until the stored sign-in has been read. */
  isRestored: boolean
  session: ClientSession | null
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ isRestored: false, session: null }))
}

export function selectIsGuest({ session }: SessionState): boolean {
  return session !== null && session.inviteCode !== null
}
