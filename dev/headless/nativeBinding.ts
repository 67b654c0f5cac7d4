import { existsSync } from "node:fs"
import { createRequire } from "node:module"
import path from "node:path"
import type {
  CaptureSettings,
  PlaybackMix,
  Tone,
} from "@/services/device/audioEngine"
import { BINDING_BUILD_DIRECTORY } from "./directories"
import type { Signal } from "./signals"

/** `IntercomStatistics` in intercom_core.h defines the fields. */
interface AudioStatistics {
  sentFrameCount: number
  unsentFrameCount: number
  playedFrameCount: number
  concealedFrameCount: number
  discardedFrameCount: number
  activeSourceCount: number
  bufferDelayMs: number
}

/** The audio core. intercom_core.h documents each method. */
export interface NativeCore {
  takeFrame(): Uint8Array | null
  getFlushedRevision(): number
  setSocketOpen(isOpen: boolean): void
  receiveFrame(frame: Uint8Array): void
  setTalkTargets(targets: readonly string[]): number
  clearTalkTargets(): void
  setCaptureSettings(settings: CaptureSettings): void
  setPlaybackMix(mix: PlaybackMix): void
  playTones(tones: readonly Tone[]): void
  getMicrophoneLevelDb(): number
  getLineLevelDb(lineId: string): number
  getStatistics(): AudioStatistics
}

/** A microphone and an output with no latency. Times are on the core's clock. */
export interface VirtualDevice {
  /** Adds `samples` to the microphone's signal, from `startMs` on. */
  scheduleInput(samples: Float32Array, startMs: number): void
  startRecording(): void
  /** Returns the output since `startRecording`. */
  stopRecording(): Signal
}

export interface NativeDevice extends VirtualDevice {
  setStreamsEnabled(streams: { capture: boolean; render: boolean }): void
  /** Runs the callbacks that are due by `timeMs` on a simulated clock. */
  advanceClock(timeMs: number): void
  /** Runs the callbacks in real time until `close`. */
  startThread(): void
  close(): void
}

/** The send loop, on its own thread. */
interface NativeSender {
  setQueuedByteCount(byteCount: number): void
  close(): void
}

interface NativeBinding {
  /** A core that is not simulated uses the clock of `process.hrtime`. */
  NativeCore: new (options: { isClockSimulated: boolean }) => NativeCore
  NativeDevice: new (
    core: NativeCore,
    callbackSampleCount: number,
    startMs: number,
  ) => NativeDevice
  NativeSender: new (
    core: NativeCore,
    onOutput: (frames: Uint8Array[], flushedRevision: number) => void,
  ) => NativeSender
}

export function loadNativeBinding(): NativeBinding {
  const bindingPath = path.join(
    BINDING_BUILD_DIRECTORY,
    "intercom_binding.node",
  )
  if (!existsSync(bindingPath)) {
    throw new Error(`${bindingPath} not found. Run \`npm run build:headless\`.`)
  }
  return createRequire(import.meta.url)(bindingPath) as NativeBinding
}
