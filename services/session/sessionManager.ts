import type { SignOutReason } from "@/stores/join"
import type { ClientSession } from "@/stores/session"
import { getRefreshDelayMs, MIN_REFRESH_DELAY_MS } from "@/utils/retryDelay"
import type { ClientContext } from "../context"
import { deleteProductionCache } from "../storage/productionCache"
import { createSessionStorage } from "../storage/sessionStorage"
import { createTimer } from "../timer"
import type { Api } from "./api"
import { selectNetwork, selectSessionNetwork } from "./networkSelection"

/** The only writer of the session store and of the stored sign-in. */
export interface SessionManager {
  /** Opens the stored session. After `signal` aborts, sessions are stored but not opened. */
  restoreSession: (signal: AbortSignal) => Promise<void>
  /** Replaces the current session, if there is one. Resolves to whether `session` is stored. */
  beginSession: (session: ClientSession) => Promise<boolean>
  /** `reason` is null if the user chose to sign out. */
  endSession: (reason: SignOutReason | null) => Promise<void>
  /** Closes the session but leaves it stored. */
  closeSession: () => void
  /** Resolves to whether the session has a new token. Only a 401 ends the session. */
  refreshToken: () => Promise<boolean>
}

export function createSessionManager(
  context: ClientContext,
  api: Api,
): SessionManager {
  const { adapters, stores, events } = context
  const storage = createSessionStorage(adapters.tokenStorage)
  const refreshTimer = createTimer(adapters.timers)
  const pendingRefreshes = new Map<string, Promise<boolean>>()
  let stopSignal: AbortSignal | null = null

  function getSession(): ClientSession | null {
    return stores.session.getState().session
  }

  function setSession(session: ClientSession): void {
    stores.session.setState({ session })
    scheduleRefresh(
      getRefreshDelayMs(session.expiresAt, adapters.timers.getEpochMs()),
    )
  }

  async function saveSession(session: ClientSession): Promise<boolean> {
    const isSaved = await storage.writeSession(session)
    if (!isSaved) stores.join.setState({ error: "signInNotSaved" })
    return isSaved
  }

  function openSession(session: ClientSession): void {
    if (getSession()) events.emit("sessionClosed")
    setSession(session)
    events.emit("sessionOpened", session)
  }

  function closeSession(): void {
    refreshTimer.cancel()
    if (getSession()) events.emit("sessionClosed")
    stores.session.setState({ session: null })
  }

  async function endSession(reason: SignOutReason | null): Promise<void> {
    const session = getSession()
    if (!session) return
    if (reason) events.emit("sessionRevoked")
    closeSession()
    // Signing out works offline, so it does not wait for the server.
    void revokeToken(session)
    stores.join.setState({ error: reason, canRetryInvite: false })
    deleteProductionCache(adapters.settingsStorage)
    await storage.writeSession(null)
  }

  async function revokeToken(session: ClientSession): Promise<void> {
    await api.logOut(session)
    // A join in progress has selected the network for its own server.
    if (stores.join.getState().activity === "idle")
      await selectSessionNetwork(context)
  }

  function scheduleRefresh(delayMs: number): void {
    refreshTimer.start(() => void refreshToken(), delayMs)
  }

  async function refreshToken(): Promise<boolean> {
    const session = getSession()
    if (!session) return false

    // A second concurrent request would invalidate the token that the first returns.
    const refresh = pendingRefreshes.get(session.token) ?? requestToken(session)
    pendingRefreshes.set(session.token, refresh)
    const isRefreshed = await refresh
    pendingRefreshes.delete(session.token)
    return isRefreshed
  }

  async function requestToken(requestSession: ClientSession): Promise<boolean> {
    const result = await api.refreshToken(requestSession)
    const session = getSession()
    if (session?.token !== requestSession.token) return false

    if (result.isOk) {
      await updateSession({ ...session, ...result.body })
    } else if (result.failure === 401) {
      await endSession("sessionExpired")
    } else {
      scheduleRefresh(MIN_REFRESH_DELAY_MS)
    }
    return result.isOk
  }

  async function updateSession(session: ClientSession): Promise<void> {
    setSession(session)
    await saveSession(session)
  }

  events.on("serverMessage", (message) => {
    const session = getSession()
    if (message.type === "config" && session && session.role !== message.role) {
      void updateSession({ ...session, role: message.role })
    }
  })

  return {
    async restoreSession(signal) {
      stopSignal = signal
      const session = await storage.readSession()
      if (session) await selectNetwork(context, session.serverUrl)
      if (signal.aborted) return
      if (session) openSession(session)
      stores.session.setState({ isRestored: true })
    },
    async beginSession(session) {
      const previousSession = getSession()
      // A new invite for the same member revokes the previous session first.
      stores.join.setState({ error: null })
      deleteProductionCache(adapters.settingsStorage)
      if (!stopSignal?.aborted) openSession(session)
      if (previousSession && previousSession.token !== session.token) {
        void revokeToken(previousSession)
      }
      return saveSession(session)
    },
    endSession,
    closeSession,
    refreshToken,
  }
}
