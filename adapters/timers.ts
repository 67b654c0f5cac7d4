import type { AndroidModule } from "@/modules/intercom-audio"
import type { Timers } from "@/services/device/deviceAdapters"

/** React Native's timers stop while an Android activity is paused. */
export function createAndroidTimers(androidModule: AndroidModule): Timers {
  const callbacksByTimerId = new Map<number, () => void>()
  let lastTimerId = 0

  androidModule.addListener("onTimer", ({ timerId }) => {
    const callback = callbacksByTimerId.get(timerId)
    callbacksByTimerId.delete(timerId)
    callback?.()
  })

  return {
    startTimer: (callback, delayMs) => {
      const timerId = ++lastTimerId
      callbacksByTimerId.set(timerId, callback)
      androidModule.startTimer(timerId, delayMs)
      return () => {
        callbacksByTimerId.delete(timerId)
        androidModule.cancelTimer(timerId)
      }
    },
    getMonotonicMs: () => androidModule.getMonotonicMs(),
    getEpochMs: () => Date.now(),
  }
}

/** On iOS, React Native's timers run for as long as the process does. */
export const iosTimers: Timers = {
  startTimer: (callback, delayMs) => {
    const timeout = setTimeout(callback, delayMs)
    return () => clearTimeout(timeout)
  },
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
}
