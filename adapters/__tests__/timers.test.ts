import { expect, it, vi } from "vitest"
import { createAndroidTimers } from "../timers"
import { createFakeModule } from "./fakeModule"

function createTestTimers() {
  const nativeModule = createFakeModule({
    startTimer: vi.fn(),
    cancelTimer: vi.fn(),
  })
  const timers = createAndroidTimers(nativeModule)
  const firedNames = []

  function startTimer(name) {
    const cancelTimer = timers.startTimer(() => firedNames.push(name), 1000)
    const [timerId] = nativeModule.startTimer.mock.lastCall
    return { timerId, cancelTimer }
  }

  return { nativeModule, firedNames, startTimer }
}

it("calls only the callback of the timer that fired", () => {
  const { nativeModule, firedNames, startTimer } = createTestTimers()
  const { timerId } = startTimer("heartbeat")
  startTimer("reconnect")

  nativeModule.emitEvent("onTimer", { timerId })

  expect(firedNames).toEqual(["heartbeat"])
})

it("ignores an event that was queued before its timer was cancelled", () => {
  const { nativeModule, firedNames, startTimer } = createTestTimers()
  const { timerId, cancelTimer } = startTimer("heartbeat")

  cancelTimer()
  nativeModule.emitEvent("onTimer", { timerId })

  expect(firedNames).toEqual([])
})
