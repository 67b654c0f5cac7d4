import { type EventRequest, PRIORITY_TARGET } from "@oncans/protocol"
import type { Clock } from "../clock"
import type { Connection } from "../connection"
import type { LiveMember } from "../liveMember"
import { sendEvent } from "./sendEvent"

/** A priority call, or a director's talk on one IFB line. */
interface Call {
  fromId: string
  /** `priority` or the id of the IFB line. */
  target: string
  /** The connections that have received the start event, but not the end event. */
  receivers: Set<Connection>
}

function getCallTargets({ connection, lines }: LiveMember): string[] {
  return (connection?.talk.getPublicTargets() ?? []).filter(
    (target) => target === PRIORITY_TARGET || lines.get(target)?.kind === "ifb",
  )
}

function isAddressed({ role, lines }: LiveMember, target: string): boolean {
  if (target === PRIORITY_TARGET) return true
  return role === "crew" && lines.get(target)?.canListen === true
}

/** Sends the start and end events of calls, so that each connection gets them in pairs. */
export class CallPublisher {
  private readonly calls = new Set<Call>()

  constructor(
    private readonly connectionsByMemberId: ReadonlyMap<string, Connection>,
    private readonly clock: Clock,
  ) {}

  /** Starts and ends the calls of `talker` to match its talk state. */
  updateTalker(talker: LiveMember): void {
    const targets = getCallTargets(talker)
    const calls = [...this.calls].filter(({ fromId }) => fromId === talker.id)
    for (const call of calls) {
      if (!targets.includes(call.target)) this.endCall(call)
    }
    for (const target of targets) {
      if (!calls.some((call) => call.target === target)) {
        this.startCall(talker.id, target)
      }
    }
  }

  /** For a new connection, or one whose member has a new role or new lines. */
  updateReceiver(connection: Connection): void {
    for (const call of this.calls) {
      const isReceiver = call.receivers.has(connection)
      if (isReceiver === isAddressed(connection.member, call.target)) continue
      if (isReceiver) call.receivers.delete(connection)
      else call.receivers.add(connection)
      this.sendCallEvent([connection], call, isReceiver ? "End" : "Start")
    }
  }

  deleteReceiver(connection: Connection): void {
    for (const { receivers } of this.calls) receivers.delete(connection)
  }

  private startCall(fromId: string, target: string): void {
    const receivers = [...this.connectionsByMemberId.values()].filter(
      ({ member }) => isAddressed(member, target),
    )
    const call = { fromId, target, receivers: new Set(receivers) }
    this.calls.add(call)
    this.sendCallEvent(receivers, call, "Start")
  }

  private endCall(call: Call): void {
    this.calls.delete(call)
    this.sendCallEvent(call.receivers, call, "End")
  }

  private sendCallEvent(
    receivers: Iterable<Connection>,
    { fromId, target }: Call,
    phase: "Start" | "End",
  ): void {
    if (target === PRIORITY_TARGET) {
      const event: EventRequest = {
        type: `priority${phase}`,
        targetId: null,
        value: "",
      }
      sendEvent(receivers, event, fromId, this.clock)
      return
    }
    for (const receiver of receivers) {
      const event: EventRequest = {
        type: `ifb${phase}`,
        targetId: receiver.member.id,
        value: target,
      }
      sendEvent([receiver], event, fromId, this.clock)
    }
  }
}
