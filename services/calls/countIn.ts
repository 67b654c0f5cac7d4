import { selectIsOnComms } from "@/stores/connection"
import { playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"
import { createTimer } from "../timer"

const SECOND_MS = 1000
/** Only the last seconds tick, so that a long count-in does not cover speech. */
const TICKING_SECOND_COUNT = 5

/** Counts down on the monotonic clock from receipt, also while reconnecting. */
export function trackCountIn(context: ClientContext): void {
  const { adapters, stores, events } = context
  const tickTimer = createTimer(adapters.timers)

  function stopCountIn(): void {
    tickTimer.cancel()
    stores.calls.setState({ countIn: null })
  }

  function showSeconds(
    secondsRemaining: number,
    zeroMs: number,
    fromId: string,
  ): void {
    stores.calls.setState({ countIn: { secondsRemaining, fromId } })

    const nextTickMs = zeroMs - (secondsRemaining - 1) * SECOND_MS
    tickTimer.start(() => {
      // A late timer skips seconds, so that zero is never late.
      const clockSeconds = Math.ceil(
        (zeroMs - adapters.timers.getMonotonicMs()) / SECOND_MS,
      )
      handleTick(Math.min(clockSeconds, secondsRemaining - 1), zeroMs, fromId)
    }, nextTickMs - adapters.timers.getMonotonicMs())
  }

  function handleTick(
    secondsRemaining: number,
    zeroMs: number,
    fromId: string,
  ): void {
    if (secondsRemaining < 0) {
      stopCountIn()
    } else if (secondsRemaining === 0) {
      showSeconds(0, zeroMs, fromId)
      playAlerts(context, ["countInEnd"])
    } else {
      showSeconds(secondsRemaining, zeroMs, fromId)
      if (secondsRemaining <= TICKING_SECOND_COUNT)
        playAlerts(context, ["countInTick"])
    }
  }

  events.on("serverMessage", (message) => {
    if (message.type !== "event" || message.event.type !== "countIn") return
    const { value: seconds, fromId } = message.event
    showSeconds(
      seconds,
      adapters.timers.getMonotonicMs() + seconds * SECOND_MS,
      fromId,
    )
    playAlerts(context, ["countInStart"])
  })
  events.on("socketClosed", () => {
    if (!selectIsOnComms(stores.connection.getState())) stopCountIn()
  })
}
