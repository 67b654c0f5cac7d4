import { FRAME_SAMPLE_COUNT, SAMPLE_RATE_HZ } from "@oncans/protocol"
import {
  type AudioEngine,
  type AudioEngineEvent,
  type AudioFailure,
  type AudioLevels,
  type CaptureSettings,
  type PlaybackMix,
  SILENCE_DB,
  type Tone,
} from "@/services/device/audioEngine"
import type { AudioRoute } from "@/utils/audioRoute"
import type { Unsubscribe } from "@/utils/subscription"
import type { AudioFrameSink } from "../browserSocket"
import { FrameEncoder } from "./frameEncoder"
import { measureLevelDb } from "./levels"
import { type CloseMicrophone, openMicrophone } from "./microphone"
import { Playback } from "./playback"

/**
 * Lets two browser tabs talk to each other. The Page Up key acts as a volume key.
 * There is no sidetone or notification, and both routes play on the default output.
 */
export class BrowserAudioEngine implements AudioEngine, AudioFrameSink {
  readonly capabilities = {
    hasVolumeKeyTalk: true,
    hasHeadsetButtonTalk: false,
    canSetSystemVolume: true,
  }

  private readonly audioContext = new AudioContext({
    sampleRate: SAMPLE_RATE_HZ,
  })
  private readonly playback = new Playback(this.audioContext)
  private readonly encoder: FrameEncoder
  private readonly listeners = new Set<(event: AudioEngineEvent) => void>()
  private microphone: Promise<CloseMicrophone | null> | null = null
  private microphoneDb = SILENCE_DB
  private targets: readonly string[] = []
  private areHardwareKeysEnabled = false
  private route: AudioRoute = "earpiece"
  private settings: CaptureSettings = {
    micGainDb: 0,
    noiseGateDb: SILENCE_DB,
    sidetoneGain: 0,
    transmitContinuously: false,
  }

  constructor(sendFrame: (bytes: Uint8Array<ArrayBuffer>) => void) {
    this.encoder = new FrameEncoder(sendFrame)
    // A browser keeps the context suspended until the first user gesture.
    window.addEventListener(
      "pointerdown",
      () => void this.audioContext.resume(),
      { capture: true },
    )
    window.addEventListener("keydown", (event) => this.handleKey(event))
    window.addEventListener("keyup", (event) => this.handleKey(event))
  }

  async startAudio({
    captureEnabled,
  }: {
    captureEnabled: boolean
  }): Promise<AudioFailure | null> {
    this.selectRoute(this.route)
    this.closeMicrophone()
    if (!captureEnabled) return null
    this.microphone = openMicrophone(this.audioContext, (samples) =>
      this.processBlock(samples),
    ).catch(() => null)
    if (!(await this.microphone)) return "microphoneUnavailable"
    void this.audioContext.resume()
    return null
  }

  stopAudio(): void {
    this.targets = []
    this.closeMicrophone()
  }

  setTalkTargets(targets: readonly string[]): Promise<void> {
    if (targets.length === 0 && this.targets.length > 0) {
      this.encoder.sendBlock(
        new Float32Array(FRAME_SAMPLE_COUNT),
        this.targets,
        true,
      )
    }
    this.targets = targets
    return this.encoder.waitUntilSent()
  }

  setCaptureSettings(settings: CaptureSettings): void {
    this.settings = settings
  }

  setPlaybackMix(mix: PlaybackMix): void {
    this.playback.setMix(mix)
  }

  playTones(tones: readonly Tone[]): void {
    this.playback.playTones(tones)
  }

  getLevels(): AudioLevels {
    return {
      microphoneDb: this.microphoneDb,
      lineDb: this.playback.getLineLevelsDb(),
    }
  }

  selectRoute(route: AudioRoute): void {
    this.route = route
    queueMicrotask(() => {
      this.emitEvent({
        type: "routesChanged",
        activeRoute: route,
        availableRoutes: ["earpiece", "speaker"],
      })
    })
  }

  setHardwareKeysEnabled(isEnabled: boolean): void {
    this.areHardwareKeysEnabled = isEnabled
  }

  getSystemVolume(): number {
    return this.playback.volumeNode.gain.value
  }

  setSystemVolume(volume: number): void {
    this.playback.volumeNode.gain.value = volume
  }

  setNotification(): void {}

  addListener(listener: (event: AudioEngineEvent) => void): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  receiveFrame(bytes: Uint8Array): void {
    this.playback.playFrame(bytes)
  }

  handleSocketClose(): void {
    this.targets = []
    this.playback.removeSources()
  }

  private emitEvent(event: AudioEngineEvent): void {
    for (const listener of this.listeners) listener(event)
  }

  private handleKey(event: KeyboardEvent): void {
    if (!this.areHardwareKeysEnabled || event.key !== "PageUp") return
    event.preventDefault()
    if (event.repeat) return
    this.emitEvent({
      type: "volumeKey",
      isDown: event.type === "keydown",
      timestampMs: event.timeStamp,
    })
  }

  private processBlock(capturedSamples: Float32Array<ArrayBuffer>): void {
    const micGain = 10 ** (this.settings.micGainDb / 20)
    const samples = capturedSamples.map((sample) => sample * micGain)
    this.microphoneDb = measureLevelDb(samples)
    if (this.microphoneDb < this.settings.noiseGateDb) samples.fill(0)

    if (this.targets.length > 0 || this.settings.transmitContinuously)
      this.encoder.sendBlock(samples, this.targets)
    else this.encoder.skipBlock()
  }

  private closeMicrophone(): void {
    void this.microphone?.then((close) => close?.())
    this.microphone = null
    this.microphoneDb = SILENCE_DB
  }
}
