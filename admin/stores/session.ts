import * as z from "zod"
import { create } from "zustand"
import { persist } from "zustand/middleware"

const STORAGE_KEY = "oncans.console.session"

const sessionStateSchema = z.object({ token: z.string().nullable() })
type SessionState = z.infer<typeof sessionStateSchema>

const useSessionStore = create<SessionState>()(
  persist<SessionState>(() => ({ token: null }), {
    name: STORAGE_KEY,
    version: 1,
    merge: (stored, current) =>
      sessionStateSchema.safeParse(stored).data ?? current,
  }),
)

// A refresh in one tab replaces the token that the other tabs hold.
window.addEventListener("storage", (event) => {
  if (event.key === STORAGE_KEY) void useSessionStore.persist.rehydrate()
})

export function getToken(): string | null {
  return useSessionStore.getState().token
}

export function setToken(token: string | null): void {
  useSessionStore.setState({ token })
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null)
}
