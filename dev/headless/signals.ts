import { SAMPLE_RATE_HZ } from "@oncans/protocol"
import { SILENCE_DB } from "@/services/device/audioEngine"

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000

/** Mono samples, and the time of the first one. */
export interface Signal {
  startMs: number
  samples: Float32Array
}

/** `levelDb` is the RMS level in dBFS, as everywhere in this file. */
export function createTone(
  frequencyHz: number,
  levelDb: number,
  durationMs: number,
): Float32Array {
  const amplitude = Math.SQRT2 * 10 ** (levelDb / 20)
  return Float32Array.from(
    { length: Math.round(durationMs * SAMPLES_PER_MS) },
    (_, index) => amplitude * Math.sin(getPhase(frequencyHz, index)),
  )
}

/** The level of one frequency. A Hann window keeps other tones out of the result. */
export function measureToneDb(
  { samples }: Signal,
  frequencyHz: number,
): number {
  let real = 0
  let imaginary = 0
  samples.forEach((sample, index) => {
    const weight = 1 - Math.cos((2 * Math.PI * index) / samples.length)
    real += weight * sample * Math.cos(getPhase(frequencyHz, index))
    imaginary += weight * sample * Math.sin(getPhase(frequencyHz, index))
  })
  const level = (Math.SQRT2 * Math.hypot(real, imaginary)) / samples.length
  return Math.max(SILENCE_DB, 20 * Math.log10(level))
}

/** The times of the first and last sample above `thresholdDb`, or null if there is none. */
export function findAudibleRange(
  signal: Signal,
  thresholdDb: number,
): { startMs: number; endMs: number } | null {
  const threshold = 10 ** (thresholdDb / 20)
  const isAudible = (sample: number): boolean => Math.abs(sample) > threshold
  const firstIndex = signal.samples.findIndex(isAudible)
  if (firstIndex === -1) return null
  return {
    startMs: getTimeMs(signal, firstIndex),
    endMs: getTimeMs(signal, signal.samples.findLastIndex(isAudible)),
  }
}

function getPhase(frequencyHz: number, sampleIndex: number): number {
  return (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ
}

function getTimeMs(signal: Signal, sampleIndex: number): number {
  return signal.startMs + sampleIndex / SAMPLES_PER_MS
}
