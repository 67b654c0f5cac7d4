import type { Member, Tally } from "@oncans/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

/**
 * An update to one member leaves every unaffected field and member identical.
 * While offline, every member is offline and silent, with tally `unknown`.
 */
export interface RosterState {
  /** In configured order, the user's own member included. */
  memberIds: readonly string[]
  membersById: ReadonlyMap<string, Member>
  /** The other members who are talking now. */
  talkers: readonly Member[]
  /** The number of other members who are online. */
  onlineCount: number
  ownTally: Tally
}

export function createRosterStore(): StoreApi<RosterState> {
  return createStore<RosterState>(() => createRosterState([], null))
}

export function createRosterState(
  members: readonly Member[],
  ownId: string | null,
): RosterState {
  const membersById = new Map(members.map((member) => [member.id, member]))
  const others = members.filter((member) => member.id !== ownId)
  return {
    memberIds: [...membersById.keys()],
    membersById,
    talkers: others.filter(isTalking),
    onlineCount: others.filter((member) => member.online).length,
    ownTally: members.find((member) => member.id === ownId)?.tally ?? "unknown",
  }
}

export function upsertMember(
  state: RosterState,
  member: Member,
  ownId: string | null,
): RosterState {
  const previous = state.membersById.get(member.id)
  const nextState = {
    ...state,
    memberIds: previous ? state.memberIds : [...state.memberIds, member.id],
    membersById: new Map(state.membersById).set(member.id, member),
  }
  if (member.id === ownId) return { ...nextState, ownTally: member.tally }

  const wasOnline = previous?.online ?? false
  return {
    ...nextState,
    talkers: updateTalkers(state.talkers, member),
    onlineCount: state.onlineCount + Number(member.online) - Number(wasOnline),
  }
}

function updateTalkers(
  talkers: readonly Member[],
  member: Member,
): readonly Member[] {
  if (!talkers.some((talker) => talker.id === member.id)) {
    return isTalking(member) ? [...talkers, member] : talkers
  }
  return talkers
    .map((talker) => (talker.id === member.id ? member : talker))
    .filter(isTalking)
}

function isTalking(member: Member): boolean {
  return member.talkingOn.length > 0
}

/** Returns a new array, so a React selector needs `useShallow`. */
export function selectTalkerNames(
  state: RosterState,
  lineId: string,
): string[] {
  return state.talkers
    .filter((talker) => talker.talkingOn.includes(lineId))
    .map((talker) => talker.displayName)
}
