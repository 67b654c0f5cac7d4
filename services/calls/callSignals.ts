import { playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"
import type { CancelTimer } from "../device/deviceAdapters"

const CALL_SIGNAL_DURATION_MS = 5000

export function trackCallSignals(context: ClientContext): void {
  const { adapters, stores, events } = context
  const timersByLineId = new Map<string, CancelTimer>()

  function endSignal(lineId: string): void {
    timersByLineId.get(lineId)?.()
    timersByLineId.delete(lineId)
    const callSignals = new Map(stores.calls.getState().callSignals)
    callSignals.delete(lineId)
    stores.calls.setState({ callSignals })
  }

  function beginSignal(lineId: string, fromId: string): void {
    timersByLineId.get(lineId)?.()
    timersByLineId.set(
      lineId,
      adapters.timers.startTimer(
        () => endSignal(lineId),
        CALL_SIGNAL_DURATION_MS,
      ),
    )
    stores.calls.setState(({ callSignals }) => ({
      callSignals: new Map(callSignals).set(lineId, fromId),
    }))
    playAlerts(context, ["callSignal"])
  }

  events.on("serverMessage", (message) => {
    if (message.type === "callSignal")
      beginSignal(message.lineId, message.fromId)
  })
  events.on("sessionClosed", () => {
    for (const lineId of [...timersByLineId.keys()]) endSignal(lineId)
  })
}
