import { SILENCE_DB } from "@/services/device/audioEngine"

export function measureLevelDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0)
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / samples.length))
}
