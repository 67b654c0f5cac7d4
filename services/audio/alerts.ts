import type { ClientContext } from "../context"
import type { Tone } from "../device/audioEngine"

interface Alert {
  /** One tone each. 0 is a pause. */
  frequenciesHz: readonly number[]
  toneDurationMs: number
  /** Starts and ends with a vibration. */
  vibrationMs: readonly number[]
}

const ALERT_GAP_MS = 250

/** The phone is often in a pocket, so each alert differs in both sound and vibration. */
const ALERTS = {
  tallyProgram: {
    frequenciesHz: [1320],
    toneDurationMs: 200,
    vibrationMs: [400],
  },
  tallyPreview: {
    frequenciesHz: [880, 0, 880],
    toneDurationMs: 60,
    vibrationMs: [80, 80, 80],
  },
  tallyOff: { frequenciesHz: [520], toneDurationMs: 90, vibrationMs: [100] },
  tallyUnknown: {
    frequenciesHz: [520, 0, 520],
    toneDurationMs: 150,
    vibrationMs: [250, 150, 250],
  },
  countInStart: {
    frequenciesHz: [1000, 0, 1000],
    toneDurationMs: 90,
    vibrationMs: [150, 100, 150],
  },
  countInTick: { frequenciesHz: [1000], toneDurationMs: 60, vibrationMs: [60] },
  countInEnd: {
    frequenciesHz: [1000],
    toneDurationMs: 400,
    vibrationMs: [600],
  },
  // These two are short, because the caller's first word follows at once.
  priorityCall: {
    frequenciesHz: [1180, 1570],
    toneDurationMs: 40,
    vibrationMs: [300, 80, 100],
  },
  privateCall: {
    frequenciesHz: [780, 1180],
    toneDurationMs: 40,
    vibrationMs: [180],
  },
  callSignal: {
    frequenciesHz: [1050, 1400, 1050, 1400, 1050, 1400],
    toneDurationMs: 80,
    vibrationMs: [120, 60, 120, 60, 120, 60, 120],
  },
  connectionLost: {
    frequenciesHz: [660, 520, 390],
    toneDurationMs: 150,
    vibrationMs: [500, 150, 500, 150, 500],
  },
  connectionRestored: {
    frequenciesHz: [390, 520, 660],
    toneDurationMs: 90,
    vibrationMs: [60, 80, 200],
  },
  talkLatched: {
    frequenciesHz: [1480, 0, 1480, 0, 1480],
    toneDurationMs: 30,
    vibrationMs: [50, 50, 50, 50, 50],
  },
  talkEnded: {
    frequenciesHz: [700, 350],
    toneDurationMs: 200,
    vibrationMs: [400, 100, 400],
  },
  keyTest: { frequenciesHz: [740], toneDurationMs: 60, vibrationMs: [40] },
} satisfies Record<string, Alert>

export type AlertName = keyof typeof ALERTS

/** Plays alerts in sequence, as far as the user's settings allow. */
export function playAlerts(
  { adapters, stores }: ClientContext,
  names: readonly AlertName[],
): void {
  const tones: Tone[] = []
  const patternMs: number[] = []
  for (const name of names) {
    const { frequenciesHz, toneDurationMs, vibrationMs } = ALERTS[name]
    if (tones.length > 0) {
      tones.push({ frequencyHz: 0, durationMs: ALERT_GAP_MS })
      patternMs.push(ALERT_GAP_MS)
    }
    for (const frequencyHz of frequenciesHz) {
      tones.push({ frequencyHz, durationMs: toneDurationMs })
    }
    patternMs.push(...vibrationMs)
  }
  if (tones.length === 0) return

  const { beeps, vibrate } = stores.settings.getState().audio
  if (beeps) adapters.audioEngine.playTones(tones)
  if (vibrate) adapters.vibration.playPattern(patternMs)
}
