import type { EventType } from "./events"
import type { LineKind, Role } from "./model"

const SENDER_ROLES: Record<EventType, readonly Role[]> = {
  tally: ["director", "operator"],
  countIn: ["director", "operator"],
  priorityStart: ["director", "operator"],
  priorityEnd: ["director", "operator"],
  clearTalk: ["operator"],
  remove: ["operator"],
  // Only the server sends these, when a director talks on an IFB line.
  ifbStart: [],
  ifbEnd: [],
}

const TALKER_ROLES: Record<LineKind, readonly Role[]> = {
  party: ["crew", "director", "operator"],
  ifb: ["director"],
  programme: [],
}

export function canSendEvent(role: Role, eventType: EventType): boolean {
  return SENDER_ROLES[eventType].includes(role)
}

/** Whether a member with `role` may be given the talk right on a line of `lineKind`. */
export function canTalkOnLineKind(role: Role, lineKind: LineKind): boolean {
  return TALKER_ROLES[lineKind].includes(role)
}
