import { isAppInviteLink } from "@/utils/inviteLink"
import { loadPermission } from "./audio/permissionService"
import type { Client, JoinService } from "./client"
import type { ClientContext } from "./context"
import type { SessionManager } from "./session/sessionManager"

/** Owns every subscription to the device. */
export function createLifecycle(
  context: ClientContext,
  sessionManager: SessionManager,
  join: JoinService,
): Pick<Client, "start" | "stop"> {
  const { adapters, events } = context
  let releaseDevice: (() => void) | null = null

  async function restoreState(signal: AbortSignal): Promise<void> {
    await loadPermission(context)
    await sessionManager.restoreSession(signal)
  }

  async function startClient(): Promise<void> {
    if (releaseDevice) return
    const controller = new AbortController()
    const restoration = restoreState(controller.signal)

    // An invite is compared with the stored sign-in, so it waits for that.
    async function openLink(link: string | null): Promise<void> {
      await restoration
      if (controller.signal.aborted) return
      if (link && isAppInviteLink(link)) void join.openInvite(link)
    }

    const subscriptions = [
      adapters.audioEngine.addListener((event) =>
        events.emit("audioEngineEvent", event),
      ),
      adapters.networkMonitor.addListener((state) =>
        events.emit("networkChanged", state),
      ),
      adapters.foregroundMonitor.addListener((isForeground) =>
        events.emit("foregroundChanged", isForeground),
      ),
      adapters.links.addListener((link) => void openLink(link)),
    ]
    releaseDevice = () => {
      controller.abort()
      for (const unsubscribe of subscriptions) unsubscribe()
    }

    await openLink(await adapters.links.getInitialUrl())
  }

  function stopClient(): void {
    releaseDevice?.()
    releaseDevice = null
    join.answerConfirmation(false)
    sessionManager.closeSession()
  }

  return { start: startClient, stop: stopClient }
}
