import { isDeepStrictEqual } from "node:util"
import { createPrivateTarget, type Member } from "@oncans/protocol"
import type { Connection } from "../connection"
import type { LiveMember } from "../liveMember"
import { encodeMessage } from "../socket/sendBuffer"

export interface RosterEntry {
  /** What a third party sees: it never shows a private call. */
  publicView: Member
  calleeId: string | null
}

function getView(
  { publicView, calleeId }: RosterEntry,
  viewerId: string,
): Member {
  const isParty = viewerId === publicView.id || viewerId === calleeId
  return calleeId !== null && isParty
    ? { ...publicView, talkingOn: [createPrivateTarget(calleeId)] }
    : publicView
}

/**
 * Keeps every connection's roster up to date. A connection gets a message only
 * if its own view has changed, since even a redundant one would reveal a private call.
 */
export class RosterPublisher {
  private readonly publishedEntries = new Map<string, RosterEntry>()

  constructor(
    private readonly connectionsByMemberId: ReadonlyMap<string, Connection>,
  ) {}

  sendRoster(viewer: Connection, liveMembers: LiveMember[]): void {
    const members = liveMembers.map((member) =>
      getView(member.getRosterEntry(), viewer.member.id),
    )
    viewer.output.sendMessage({ type: "roster", members })
  }

  publishEntry(entry: RosterEntry): void {
    const memberId = entry.publicView.id
    const previous = this.publishedEntries.get(memberId)
    this.publishedEntries.set(memberId, entry)

    const partyIds = new Set(
      [memberId, entry.calleeId, previous?.calleeId].filter(
        (id) => typeof id === "string",
      ),
    )
    for (const partyId of partyIds) {
      const member = getView(entry, partyId)
      if (previous && isDeepStrictEqual(getView(previous, partyId), member)) {
        continue
      }
      this.connectionsByMemberId
        .get(partyId)
        ?.output.sendMessage({ type: "memberUpdated", member })
    }
    this.publishPublicView(previous?.publicView, entry.publicView, partyIds)
  }

  publishDeletion(memberId: string): void {
    this.publishedEntries.delete(memberId)
    const bytes = encodeMessage({ type: "memberDeleted", memberId })
    for (const { output } of this.connectionsByMemberId.values()) {
      output.sendEncodedMessage(bytes)
    }
  }

  private publishPublicView(
    previous: Member | undefined,
    member: Member,
    excludedIds: ReadonlySet<string>,
  ): void {
    if (isDeepStrictEqual(previous, member)) return
    // Presence is deferred so that N members joining at once cost far fewer than N² writes.
    const isPresenceOnly = isDeepStrictEqual(previous, {
      ...member,
      online: !member.online,
    })

    const bytes = encodeMessage({ type: "memberUpdated", member })
    for (const [viewerId, { output }] of this.connectionsByMemberId) {
      if (excludedIds.has(viewerId)) continue
      if (isPresenceOnly) output.sendDeferredMessage(bytes)
      else output.sendEncodedMessage(bytes)
    }
  }
}
