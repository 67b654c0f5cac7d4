import type { Member, ServerMessage } from "@oncans/protocol"
import { createRosterState, upsertMember } from "@/stores/roster"
import type { ClientSession } from "@/stores/session"
import type { ClientContext } from "../context"
import {
  readProductionCache,
  writeProductionCache,
} from "../storage/productionCache"
import { createTimer } from "../timer"

/** An import adds members by the hundred. The delay makes that one write. */
const CACHE_WRITE_DELAY_MS = 1000

type MemberIdentity = Pick<Member, "id" | "displayName" | "role">

function getIdentity({
  id,
  displayName,
  role,
}: MemberIdentity): MemberIdentity {
  return { id, displayName, role }
}

function createOfflineMember(identity: MemberIdentity): Member {
  return { ...identity, online: false, talkingOn: [], tally: "unknown" }
}

/** Keeps the production and roster stores equal to the server's state, and caches them. */
export function trackProductionState({
  adapters,
  stores,
  events,
}: ClientContext): void {
  const { production, roster } = stores
  const cacheTimer = createTimer(adapters.timers)

  function getMembers(): Member[] {
    return [...roster.getState().membersById.values()]
  }

  function setMembers(members: readonly Member[]): void {
    roster.setState(createRosterState(members, production.getState().memberId))
  }

  function loadCache({ role }: ClientSession): void {
    const { members, ...configuration } = readProductionCache(
      adapters.settingsStorage,
    )
    production.setState({ ...configuration, role })
    setMembers(members.map(createOfflineMember))
  }

  function saveCache(): void {
    const { memberId, name, lines } = production.getState()
    writeProductionCache(adapters.settingsStorage, {
      memberId,
      name,
      lines: [...lines],
      members: getMembers().map(getIdentity),
    })
  }

  function scheduleCacheWrite(): void {
    cacheTimer.start(saveCache, CACHE_WRITE_DELAY_MS)
  }

  function updateMember(member: Member): void {
    const previous = roster.getState().membersById.get(member.id)
    const ownId = production.getState().memberId
    roster.setState((state) => upsertMember(state, member, ownId))
    if (
      previous?.displayName !== member.displayName ||
      previous.role !== member.role
    ) {
      scheduleCacheWrite()
    }
  }

  function setFeedStatus(lineId: string, isLive: boolean): void {
    const otherIds = production
      .getState()
      .liveFeedLineIds.filter((id) => id !== lineId)
    production.setState({
      liveFeedLineIds: isLive ? [...otherIds, lineId] : otherIds,
    })
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === "config") {
      const { memberId, role, lines } = message
      production.setState({
        memberId,
        role,
        lines,
        name: message.production.name,
      })
      scheduleCacheWrite()
    } else if (message.type === "roster") {
      setMembers(message.members)
      cacheTimer.cancel()
      saveCache()
    } else if (message.type === "memberUpdated") {
      updateMember(message.member)
    } else if (message.type === "memberDeleted") {
      setMembers(getMembers().filter(({ id }) => id !== message.memberId))
      scheduleCacheWrite()
    } else if (message.type === "feedStatus") {
      setFeedStatus(message.lineId, message.live)
    }
  }

  events.on("sessionOpened", loadCache)
  events.on("serverMessage", handleMessage)
  events.on("socketClosed", () => {
    production.setState({ liveFeedLineIds: [] })
    // Each failed attempt to reconnect closes a socket too, with nothing left to clear.
    const members = getMembers()
    if (members.some(({ online, tally }) => online || tally !== "unknown")) {
      setMembers(members.map(createOfflineMember))
    }
  })
  events.on("sessionClosed", () => {
    cacheTimer.cancel()
    production.setState(production.getInitialState())
    roster.setState(roster.getInitialState())
  })
}
