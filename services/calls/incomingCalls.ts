import { type ControlEvent, createPrivateTarget } from "@oncans/protocol"
import { shallow } from "zustand/vanilla/shallow"
import type { IncomingCall } from "@/utils/incomingCall"
import { playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"
import { watchStores } from "../watchStores"

const KIND_ORDER = { priority: 0, private: 1, ifb: 2 }

/** Tracks each call by its caller, so that overlapping calls end one by one. */
export function trackIncomingCalls(context: ClientContext): void {
  const { stores, events } = context

  function addCall(call: IncomingCall): void {
    const { incomingCalls } = stores.calls.getState()
    if (incomingCalls.some((other) => shallow(other, call))) return
    stores.calls.setState({
      incomingCalls: [...incomingCalls, call].sort(
        (first, second) => KIND_ORDER[first.kind] - KIND_ORDER[second.kind],
      ),
    })

    // IFB has no alert, because its listener may be on air.
    if (call.kind === "priority") playAlerts(context, ["priorityCall"])
    if (call.kind === "private") {
      stores.calls.setState({ lastPrivateCallerId: call.fromId })
      playAlerts(context, ["privateCall"])
    }
  }

  function removeCalls(shouldRemove: (call: IncomingCall) => boolean): void {
    const { incomingCalls } = stores.calls.getState()
    if (!incomingCalls.some(shouldRemove)) return
    stores.calls.setState({
      incomingCalls: incomingCalls.filter((call) => !shouldRemove(call)),
    })
  }

  function setCallActive(call: IncomingCall, isActive: boolean): void {
    if (isActive) addCall(call)
    else removeCalls((other) => shallow(other, call))
  }

  function handleEvent({ type, fromId, value }: ControlEvent): void {
    if (fromId === stores.production.getState().memberId) return
    if (type === "priorityStart" || type === "priorityEnd") {
      setCallActive({ kind: "priority", fromId }, type === "priorityStart")
    } else if (type === "ifbStart" || type === "ifbEnd") {
      setCallActive({ kind: "ifb", fromId, lineId: value }, type === "ifbStart")
    }
  }

  // A private call has no event. It appears in the caller's `talkingOn`.
  function getPrivateCallerIds(): string[] {
    const { memberId } = stores.production.getState()
    if (memberId === null) return []
    const { talkers } = stores.roster.getState()
    return talkers
      .filter(({ talkingOn }) =>
        talkingOn.includes(createPrivateTarget(memberId)),
      )
      .map(({ id }) => id)
  }

  watchStores([stores.roster], getPrivateCallerIds, (callerIds) => {
    for (const fromId of callerIds) addCall({ kind: "private", fromId })
    removeCalls(
      ({ kind, fromId }) => kind === "private" && !callerIds.includes(fromId),
    )
  })

  events.on("serverMessage", (message) => {
    if (message.type === "event") handleEvent(message.event)
    if (
      message.type === "memberDeleted" &&
      message.memberId === stores.calls.getState().lastPrivateCallerId
    ) {
      stores.calls.setState({ lastPrivateCallerId: null })
    }
  })
  events.on("socketClosed", () => removeCalls(() => true))
  events.on("sessionClosed", () =>
    stores.calls.setState({ lastPrivateCallerId: null }),
  )
}
