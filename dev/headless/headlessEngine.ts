import type {
  AudioEngine,
  AudioEngineEvent,
  AudioLevels,
  CaptureSettings,
  PlaybackMix,
  Tone,
} from "@/services/device/audioEngine"
import type { AudioRoute } from "@/utils/audioRoute"
import { createListenerSet } from "../fakes/listenerSet"
import type { NativeCore, NativeDevice } from "./nativeBinding"

/** The real audio core on a device with an earpiece, a loudspeaker and no keys. */
export class HeadlessEngine implements AudioEngine {
  readonly capabilities = {
    hasVolumeKeyTalk: false,
    hasHeadsetButtonTalk: false,
    canSetSystemVolume: false,
  }

  private readonly listeners = createListenerSet<AudioEngineEvent>()
  readonly addListener = this.listeners.addListener
  private readonly resolversByRevision = new Map<number, () => void>()
  private lineIds: string[] = []
  private route: AudioRoute = "earpiece"

  constructor(
    private readonly core: NativeCore,
    private readonly device: NativeDevice,
  ) {}

  startAudio({ captureEnabled }: { captureEnabled: boolean }): Promise<null> {
    this.device.setStreamsEnabled({ capture: captureEnabled, render: true })
    this.selectRoute(this.route)
    return Promise.resolve(null)
  }

  stopAudio(): void {
    this.core.clearTalkTargets()
    this.device.setStreamsEnabled({ capture: false, render: false })
  }

  setTalkTargets(targets: readonly string[]): Promise<void> {
    return new Promise((resolve) => {
      this.resolversByRevision.set(this.core.setTalkTargets(targets), resolve)
    })
  }

  /** The send loop calls this after it has passed its frames to the socket. */
  resolveTargetChanges(flushedRevision: number): void {
    for (const [revision, resolve] of this.resolversByRevision) {
      if (revision > flushedRevision) return
      this.resolversByRevision.delete(revision)
      resolve()
    }
  }

  setCaptureSettings(settings: CaptureSettings): void {
    this.core.setCaptureSettings(settings)
  }

  setPlaybackMix(mix: PlaybackMix): void {
    this.lineIds = Object.keys(mix.lineGains)
    this.core.setPlaybackMix(mix)
  }

  playTones(tones: readonly Tone[]): void {
    this.core.playTones(tones)
  }

  getLevels(): AudioLevels {
    return {
      microphoneDb: this.core.getMicrophoneLevelDb(),
      lineDb: Object.fromEntries(
        this.lineIds.map((id) => [id, this.core.getLineLevelDb(id)]),
      ),
    }
  }

  selectRoute(route: AudioRoute): void {
    this.route = route
    queueMicrotask(() =>
      this.listeners.emitEvent({
        type: "routesChanged",
        activeRoute: route,
        availableRoutes: ["earpiece", "speaker"],
      }),
    )
  }

  // The device has no keys, volume control or notifications.
  setHardwareKeysEnabled(): void {}
  setSystemVolume(): void {}
  setNotification(): void {}
  getSystemVolume(): number {
    return 1
  }
}
