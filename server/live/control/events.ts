import {
  canSendEvent,
  CLOSE_CODE,
  type EquipmentEvent,
  type EventRequest,
  PRIORITY_TARGET,
  type Tally,
} from "@oncans/protocol"
import { ApiError } from "../../http/apiError"
import type { Connection } from "../connection"
import type { LiveMember } from "../liveMember"
import type { LiveProduction } from "../liveProduction"

/** Applies an event from a member's socket. Throws an `ApiError` to refuse it. */
export function applyMemberEvent(
  production: LiveProduction,
  { member, talk }: Connection,
  event: EventRequest,
): void {
  if (!canSendEvent(member.role, event.type)) {
    throw new ApiError(
      "forbidden",
      `role "${member.role}" may not send event "${event.type}"`,
    )
  }

  switch (event.type) {
    case "priorityStart":
    case "priorityEnd":
      talk.setTargetOpen(PRIORITY_TARGET, event.type === "priorityStart")
      production.publishMember(member)
      break
    case "remove":
      production.deliverEvent(event, member.id)
      removeMember(production, production.getMember(event.targetId))
      break
    case "tally":
    case "countIn":
    case "clearTalk":
      applyGalleryEvent(production, member.id, event)
      break
    case "ifbStart":
    case "ifbEnd":
      // No role may send these.
      break
  }
}

/**
 * Applies an event that members and equipment share. The caller has checked the
 * right of `fromId`. Throws a `not_found` `ApiError` for an unknown target.
 */
export function applyGalleryEvent(
  production: LiveProduction,
  fromId: string,
  event: EquipmentEvent,
): void {
  if (event.type === "countIn") {
    production.deliverEvent(event, fromId)
    return
  }

  const target = production.getMember(event.targetId)
  if (event.type === "clearTalk") {
    target.connection?.talk.clearTalk()
  } else {
    target.tally.setManualTally(event.value)
    // The mixer's programme has won, so the event would state a wrong tally.
    if (target.tally.getTally() !== event.value) return
  }
  production.deliverEvent(event, fromId)
  production.publishMember(target)
}

/**
 * Replaces everything that one tally source says. A member absent from
 * `tallyByMemberId` is not mapped by it, so an empty map removes the source.
 */
export function applyMixerTally(
  production: LiveProduction,
  sourceId: string,
  tallyByMemberId: ReadonlyMap<string, Tally>,
): void {
  for (const member of production.listMembers()) {
    const previousValue = member.tally.getTally()
    member.tally.setMixerTally(sourceId, tallyByMemberId.get(member.id))
    const value = member.tally.getTally()
    if (value === previousValue) continue

    if (value !== "unknown") {
      const event = { type: "tally", targetId: member.id, value } as const
      production.deliverEvent(event, sourceId)
    }
    production.publishMember(member)
  }
}

/** Also works while `member` is offline, so that a dropped link does not evade it. */
function removeMember(production: LiveProduction, member: LiveMember): void {
  const { connection, lastSessionId } = member
  if (lastSessionId === null) {
    throw new ApiError("not_found", `targetId "${member.id}" is not on comms`)
  }
  connection?.output.sendMessage({ type: "removed" })
  connection?.socket.close(CLOSE_CODE.notMember)
  production.services.removeSession(lastSessionId)
}
