import {
  type AudioCapabilities,
  type AudioEngine,
  type AudioEngineEvent,
  type AudioFailure,
  type AudioLevels,
  type CaptureSettings,
  type PlaybackMix,
  SILENCE_DB,
  type StatusNotification,
  type Tone,
} from "@/services/device/audioEngine"
import type { AudioRoute, HeadsetRoute } from "@/utils/audioRoute"
import type { Unsubscribe } from "@/utils/subscription"
import { createListenerSet } from "./listenerSet"

/** Records calls in its public fields, and behaves as the interface documents. */
export class FakeAudioEngine implements AudioEngine {
  // Tests set these.
  capabilities: AudioCapabilities = {
    hasVolumeKeyTalk: true,
    hasHeadsetButtonTalk: true,
    canSetSystemVolume: true,
  }
  levels: AudioLevels = { microphoneDb: SILENCE_DB, lineDb: {} }
  startFailure: AudioFailure | null = null
  availableRoutes: AudioRoute[] = ["earpiece", "speaker"]
  confirmsRoutes = true

  // Tests read these.
  isRunning = false
  isCaptureEnabled = false
  areHardwareKeysEnabled = false
  activeRoute: AudioRoute = "earpiece"
  talkTargets: readonly string[] = []
  captureSettings: CaptureSettings | null = null
  playbackMix: PlaybackMix = { lineGains: {}, isMuted: false }
  notification: StatusNotification | null = null
  readonly talkTargetHistory: (readonly string[])[] = []
  readonly playedTones: (readonly Tone[])[] = []

  private readonly listeners = createListenerSet<AudioEngineEvent>()
  private systemVolume = 0.5
  private frameFlush = Promise.resolve()

  startAudio(options: {
    captureEnabled: boolean
  }): Promise<AudioFailure | null> {
    this.isRunning = this.startFailure === null
    this.isCaptureEnabled = options.captureEnabled
    return Promise.resolve().then(() => {
      this.reportRoutes()
      return this.startFailure
    })
  }

  stopAudio(): void {
    this.isRunning = false
    this.talkTargets = []
  }

  setTalkTargets(targets: readonly string[]): Promise<void> {
    this.talkTargets = targets
    this.talkTargetHistory.push(targets)
    return this.frameFlush
  }

  setCaptureSettings(settings: CaptureSettings): void {
    this.captureSettings = settings
  }

  setPlaybackMix(mix: PlaybackMix): void {
    this.playbackMix = mix
  }

  playTones(tones: readonly Tone[]): void {
    this.playedTones.push(tones)
  }

  getLevels(): AudioLevels {
    return this.levels
  }

  selectRoute(route: AudioRoute): void {
    if (!this.confirmsRoutes) return
    this.activeRoute = route
    void Promise.resolve().then(() => this.reportRoutes())
  }

  setHardwareKeysEnabled(isEnabled: boolean): void {
    this.areHardwareKeysEnabled = isEnabled
  }

  getSystemVolume(): number {
    return this.systemVolume
  }

  setSystemVolume(volume: number): void {
    this.systemVolume = volume
  }

  setNotification(notification: StatusNotification): void {
    this.notification = notification
  }

  addListener(listener: (event: AudioEngineEvent) => void): Unsubscribe {
    return this.listeners.addListener(listener)
  }

  /** Like the phone, this reports hardware keys only while they are enabled. */
  emitEvent(event: AudioEngineEvent): void {
    const isKeyEvent =
      event.type === "volumeKey" || event.type === "headsetButton"
    if (isKeyEvent && !this.areHardwareKeysEnabled) return
    if (event.type === "interruptionBegan" || event.type === "failed")
      this.stopAudio()
    if (event.type === "routesChanged") {
      this.activeRoute = event.activeRoute
      this.availableRoutes = event.availableRoutes
    }
    this.listeners.emitEvent(event)
  }

  connectHeadset(headset: HeadsetRoute): void {
    this.availableRoutes = [...this.availableRoutes, headset]
    this.reportRoutes()
  }

  disconnectHeadset(headset: HeadsetRoute): void {
    this.availableRoutes = this.availableRoutes.filter(
      (route) => route !== headset,
    )
    const builtInRoute = this.availableRoutes.includes("earpiece")
      ? "earpiece"
      : "speaker"
    this.forceRoute(
      this.activeRoute === headset ? builtInRoute : this.activeRoute,
    )
  }

  /** The system changes the route without a request. */
  forceRoute(route: AudioRoute): void {
    this.activeRoute = route
    this.reportRoutes()
  }

  /** Keeps `setTalkTargets` pending until the returned function is called. */
  delayFrameFlush(): () => void {
    let finishFlush: () => void
    this.frameFlush = new Promise((resolve) => (finishFlush = resolve))
    return () => finishFlush()
  }

  /** Whether a frame captured now would leave the phone. */
  isTransmitting(): boolean {
    const isContinuous = this.captureSettings?.transmitContinuously ?? false
    return (
      this.isRunning &&
      this.isCaptureEnabled &&
      (this.talkTargets.length > 0 || isContinuous)
    )
  }

  private reportRoutes(): void {
    if (!this.isRunning) return
    const { activeRoute, availableRoutes } = this
    this.emitEvent({ type: "routesChanged", activeRoute, availableRoutes })
  }
}
