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

/** Both systems ignore haptics from the background, so a locked phone uses the vibrator. */
export function createVibration(
  androidModule: AndroidModule | null,
  timers: Timers,
): Vibration {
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
      } else if (androidModule) {
        androidModule.playVibration(patternMs)
      } else {
        schedulePulses(patternMs, () => SystemVibration.vibrate())
      }
    },
  }
}
