import * as Haptics from "expo-haptics"
import { Vibration as SystemVibration } from "react-native"
import type { AndroidModule } from "@/modules/intercom-audio"
import type { Timers, Vibration } from "@/services/device/deviceAdapters"
import { foregroundMonitor } from "./foregroundMonitor"

const LONG_PULSE_MS = 200

/** Haptics have fixed durations, so a long pulse gets the longest one. */
function playHapticPulse(durationMs: number): void {
  if (durationMs < LONG_PULSE_MS) {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)
  } else {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
  }
}

/** Android's haptics are too weak for a pocket, and stop when touch feedback is turned off. */
export function createAndroidVibration(
  androidModule: AndroidModule,
): Vibration {
  return { playPattern: (patternMs) => androidModule.playVibration(patternMs) }
}

/** iOS ignores haptics from the background, so a locked phone uses the system vibration. */
export function createIosVibration(timers: Timers): Vibration {
  function schedulePulses(
    patternMs: readonly number[],
    playPulse: (durationMs: number) => void,
  ): void {
    let offsetMs = 0
    patternMs.forEach((durationMs, index) => {
      const isPulse = index % 2 === 0
      if (isPulse) timers.startTimer(() => playPulse(durationMs), offsetMs)
      offsetMs += durationMs
    })
  }

  return {
    playPattern: (patternMs) => {
      if (foregroundMonitor.isForeground()) {
        schedulePulses(patternMs, playHapticPulse)
      } else {
        schedulePulses(patternMs, () => SystemVibration.vibrate())
      }
    },
  }
}
