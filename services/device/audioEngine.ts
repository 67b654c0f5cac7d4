import type { AudioRoute } from "@/utils/audioRoute"
import type { AudioFailure } from "@/utils/audioStatus"
import type { Unsubscribe } from "@/utils/subscription"

export interface AudioCapabilities {
  /** Android only: iOS reports no key-up for the volume keys. */
  hasVolumeKeyTalk: boolean
  hasHeadsetButtonTalk: boolean
  /** Whether `setSystemVolume` has an effect. */
  canSetSystemVolume: boolean
}

export interface CaptureSettings {
  micGainDb: number
  noiseGateDb: number
  /** Linear, 0–1. Sidetone plays only while a talk target is open. */
  sidetoneGain: number
  /** Sends frames without a target too, while the socket is open. */
  transmitContinuously: boolean
}

/** The engine ramps to new gains. Priority and private audio play at gain 1. */
export interface PlaybackMix {
  /** Linear gain by line id, ducking included. A line that is absent is silent. */
  lineGains: Readonly<Record<string, number>>
  /** Silences the whole output: lines, calls, sidetone and tones. */
  isMuted: boolean
}

export interface Tone {
  /** 0 is a pause. */
  frequencyHz: number
  durationMs: number
}

export const SILENCE_DB = -100

/** Recent levels in dBFS, from `SILENCE_DB` to 0. Reading them resets nothing. */
export interface AudioLevels {
  /** After mic gain, on the scale of `noiseGateDb`. Measured without a talk target too. */
  microphoneDb: number
  /** By line id, before line gain. A line that is absent is silent. */
  lineDb: Readonly<Record<string, number>>
}

/** Translated text for the notification of Android's foreground service. */
export interface StatusNotification {
  channelName: string
  title: string
  text: string
  /** null hides the Talk action. */
  talkLabel: string | null
  leaveLabel: string
  /** iOS posts this as a local notification when audio cannot resume in the background. */
  resumeText: string
}

export type { AudioFailure }

export type AudioEngineEvent =
  /** Sent after `startAudio`, and on each change. The system has confirmed `activeRoute`. */
  | {
      type: "routesChanged"
      activeRoute: AudioRoute
      availableRoutes: AudioRoute[]
    }
  /** Both volume keys act as one. `timestampMs` is on the clock of `Timers.getMonotonicMs`. */
  | { type: "volumeKey"; isDown: boolean; timestampMs: number }
  /** The system has interrupted a press, so its key-up may never arrive. */
  | { type: "volumeKeyCancelled" }
  | { type: "headsetButton" }
  | { type: "notificationAction"; action: "talk" | "leave" }
  /** Audio has paused, and the engine has cleared its talk targets. */
  | { type: "interruptionBegan" }
  /** `startAudio` can now resume audio. The system does not send this after every interruption. */
  | { type: "interruptionEnded" }
  /** Audio has stopped, and the engine has cleared its talk targets. `startAudio` retries. */
  | { type: "failed"; failure: AudioFailure }

/**
 * Capture, playback, routes and hardware keys. The engine exchanges audio frames
 * directly with the socket of the same `DeviceAdapters`, and makes no decisions.
 * Every setter may be called while the engine is stopped.
 */
export interface AudioEngine {
  readonly capabilities: AudioCapabilities

  /**
   * Starts playback, background operation and, if `captureEnabled`, capture.
   * A further call changes `captureEnabled`, or resumes after an interruption or a failure.
   * Resolves to null on success, and never rejects.
   */
  startAudio(options: { captureEnabled: boolean }): Promise<AudioFailure | null>
  /** Clears the talk targets and releases the audio devices. Idempotent. */
  stopAudio(): void

  /**
   * Applies `targets` at once to the samples captured from now on. Resolves, in call
   * order, when every frame with earlier targets has been passed to the socket or
   * discarded, and never rejects. The engine clears its targets when the socket closes.
   */
  setTalkTargets(targets: readonly string[]): Promise<void>
  setCaptureSettings(settings: CaptureSettings): void
  setPlaybackMix(mix: PlaybackMix): void
  /** Plays at most 16 tones in sequence, replacing a sequence in progress. */
  playTones(tones: readonly Tone[]): void
  getLevels(): AudioLevels

  /** Requests `route`. A `routesChanged` event confirms it. */
  selectRoute(route: AudioRoute): void
  /** While enabled, key presses become events and do not change the volume. */
  setHardwareKeysEnabled(isEnabled: boolean): void
  /** The system's call volume, 0–1. */
  getSystemVolume(): number
  setSystemVolume(volume: number): void
  /** Must be called before the first `startAudio`. */
  setNotification(notification: StatusNotification): void

  addListener(listener: (event: AudioEngineEvent) => void): Unsubscribe
}
