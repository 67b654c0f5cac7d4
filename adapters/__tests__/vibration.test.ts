import * as Haptics from "expo-haptics"
import { AppState, Vibration } from "react-native"
import { beforeEach, describe, expect, it, vi } from "vitest"
import { iosTimers } from "../timers"
import { createAndroidVibration, createIosVibration } from "../vibration"

vi.mock("expo-haptics", () => ({
  impactAsync: vi.fn(),
  ImpactFeedbackStyle: { Heavy: "heavy" },
}))
vi.mock("react-native", () => ({
  AppState: {},
  Vibration: { vibrate: vi.fn() },
}))

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  return () => vi.useRealTimers()
})

it("uses Android's alarm vibration in the foreground too", () => {
  AppState.currentState = "active"
  const playVibration = vi.fn()

  createAndroidVibration({ playVibration }).playPattern([80, 60, 80])

  expect(playVibration).toHaveBeenCalledWith([80, 60, 80])
})

describe("on iOS", () => {
  function getPulseTimesMs(playPulse, patternMs) {
    const timesMs = []
    playPulse.mockImplementation(() => timesMs.push(Date.now()))
    createIosVibration(iosTimers).playPattern(patternMs)
    vi.runAllTimers()
    return timesMs
  }

  it("plays a haptic for each pulse in the foreground", () => {
    AppState.currentState = "active"

    expect(getPulseTimesMs(Haptics.impactAsync, [80, 60, 80])).toEqual([0, 140])
  })

  it("vibrates for each pulse in the background", () => {
    AppState.currentState = "background"
    const vibrate = vi.spyOn(Vibration, "vibrate")

    expect(getPulseTimesMs(vibrate, [80, 60, 80])).toEqual([0, 140])
  })
})
