import { selectIsOnComms } from "@/stores/connection"
import { getBackoffDelayMs } from "@/utils/retryDelay"
import type { AudioService } from "../client"
import type { ClientContext } from "../context"
import type { AudioEngineEvent, AudioFailure } from "../device/audioEngine"
import { createTimer } from "../timer"
import { watchStores } from "../watchStores"
import { playAlerts } from "./alerts"
import { applyEngineSettings } from "./engineSettings"

/** A device is often busy for a moment, after a phone call or a route change. */
const MAX_AUTOMATIC_RETRY_COUNT = 3

/** Runs the engine for as long as the user is on comms, reconnections included. */
export function createAudioService(context: ClientContext): AudioService {
  const { adapters, stores, events } = context
  const { audioEngine } = adapters
  const retryTimer = createTimer(adapters.timers)
  let retryCount = 0
  /** Increases whenever the result of a pending `startAudio` becomes obsolete. */
  let latestRevision = 0

  function isOnComms(): boolean {
    return selectIsOnComms(stores.connection.getState())
  }

  function isMicrophoneGranted(): boolean {
    return stores.audio.getState().permission === "granted"
  }

  function discardPendingStart(): void {
    latestRevision += 1
    retryTimer.cancel()
  }

  async function startEngine(captureEnabled: boolean): Promise<void> {
    discardPendingStart()
    const revision = latestRevision
    applyEngineSettings(context)
    const failure = await audioEngine.startAudio({ captureEnabled })
    if (revision !== latestRevision) return

    if (failure === "microphoneUnavailable" && captureEnabled) {
      // A user who cannot talk must still hear the director.
      await startEngine(false)
    } else if (failure) {
      handleFailure(failure)
    } else {
      const isMicrophoneMissing = isMicrophoneGranted() && !captureEnabled
      stores.audio.setState({
        status: "running",
        failure: isMicrophoneMissing ? "microphoneUnavailable" : null,
      })
      retryCount = 0
    }
  }

  function handleFailure(failure: AudioFailure): void {
    discardPendingStart()
    stores.audio.setState({ status: "failed", failure })
    if (retryCount === MAX_AUTOMATIC_RETRY_COUNT) return
    retryTimer.start(
      () => void startEngine(isMicrophoneGranted()),
      getBackoffDelayMs(retryCount),
    )
    retryCount += 1
  }

  function startAudio(): void {
    retryCount = 0
    stores.audio.setState({ status: "starting", failure: null })
    void startEngine(isMicrophoneGranted())
  }

  function stopAudio(): void {
    discardPendingStart()
    stores.audio.setState({ status: "stopped", failure: null })
    audioEngine.stopAudio()
  }

  function resumeAudio(): void {
    const { status, failure } = stores.audio.getState()
    if (status === "interrupted" || failure) startAudio()
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    if (!isOnComms()) return
    if (event.type === "interruptionBegan") {
      discardPendingStart()
      stores.audio.setState({ status: "interrupted", failure: null })
    } else if (event.type === "interruptionEnded") {
      resumeAudio()
    } else if (event.type === "failed") {
      handleFailure(event.failure)
      playAlerts(context, ["connectionLost"])
    }
  }

  watchStores([stores.connection], isOnComms, (shouldRun) => {
    adapters.keepAwake.setEnabled(shouldRun)
    if (shouldRun) startAudio()
    else stopAudio()
  })
  watchStores([stores.audio], isMicrophoneGranted, () => {
    if (isOnComms()) startAudio()
  })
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
    allowSpeaker: () => stores.audio.setState({ isSpeakerBlocked: false }),
  }
}
