import { selectIsOnComms } from "@/stores/connection"
import type { AudioService } from "../client"
import type { ClientContext } from "../context"
import type { AudioEngineEvent } from "../device/audioEngine"
import { createTimer } from "../timer"
import { watchStores } from "../watchStores"
import { playAlerts } from "./alerts"
import { applyEngineSettings } from "./engineSettings"

const FAILURE_RETRY_DELAY_MS = 2000

/** Runs the engine for as long as the user is on comms, reconnections included. */
export function createAudioService(context: ClientContext): AudioService {
  const { adapters, stores, events } = context
  const { audioEngine } = adapters
  const retryTimer = createTimer(adapters.timers)
  /** Increases whenever the result of a pending `start` becomes obsolete. */
  let latestRevision = 0

  function isOnComms(): boolean {
    return selectIsOnComms(stores.connection.getState())
  }

  function discardPendingStart(): void {
    latestRevision += 1
    retryTimer.cancel()
  }

  async function startAudio(): Promise<void> {
    discardPendingStart()
    const revision = latestRevision
    stores.audio.setState({ status: "starting", failure: null })
    applyEngineSettings(context)

    const failure = await audioEngine.start({
      captureEnabled: stores.audio.getState().permission === "granted",
    })
    if (revision !== latestRevision) return
    stores.audio.setState({ status: failure ? "failed" : "running", failure })
  }

  function stopAudio(): void {
    discardPendingStart()
    stores.audio.setState({ status: "stopped", failure: null })
    audioEngine.stop()
  }

  function resumeAudio(): void {
    const { status } = stores.audio.getState()
    if (status === "interrupted" || status === "failed") void startAudio()
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    if (!isOnComms()) return
    if (event.type === "interruptionBegan") {
      discardPendingStart()
      stores.audio.setState({ status: "interrupted", failure: null })
    } else if (event.type === "interruptionEnded") {
      resumeAudio()
      // The phone app can hold the audio device for a moment after its call has ended.
      retryTimer.start(resumeAudio, FAILURE_RETRY_DELAY_MS)
    } else if (event.type === "failed") {
      discardPendingStart()
      stores.audio.setState({ status: "failed", failure: event.failure })
      playAlerts(context, ["connectionLost"])
      retryTimer.start(resumeAudio, FAILURE_RETRY_DELAY_MS)
    }
  }

  watchStores([stores.connection], isOnComms, (shouldRun) => {
    adapters.keepAwake.setEnabled(shouldRun)
    if (shouldRun) void startAudio()
    else stopAudio()
  })
  watchStores(
    [stores.audio],
    () => stores.audio.getState().permission === "granted",
    () => {
      if (isOnComms()) void startAudio()
    },
  )
  events.on("audioEngineEvent", handleEngineEvent)
  events.on("foregroundChanged", (isForeground) => {
    if (isForeground) resumeAudio()
  })

  return {
    capabilities: audioEngine.capabilities,
    getLevels: () => audioEngine.getLevels(),
    getSystemVolume: () => audioEngine.getSystemVolume(),
    setSystemVolume: (volume) => audioEngine.setSystemVolume(volume),
    resumeAudio,
  }
}
