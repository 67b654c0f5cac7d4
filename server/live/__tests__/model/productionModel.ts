import { TEST_PRODUCTION } from "@/dev/seed/testProduction"

// The protocol's rules, restated without any of the server's code.

export function createMemberModels(show) {
  return Object.entries(TEST_PRODUCTION.members).map(
    ([key, { displayName, role, lines }]) => ({
      show,
      key,
      id: show.memberIds[key],
      displayName,
      role,
      /** Rights by line key. */
      lines: { ...lines },
      tally: "off",
      isRevoked: false,
      connection: createConnectionModel(),
    }),
  )
}

export function createConnectionModel() {
  return { openKeys: new Set(), mutedLineKeys: new Set(), callee: null }
}

export function canListen(member, lineKey) {
  return ["talkAndListen", "listen"].includes(member.lines[lineKey])
}

/** `key` is a line key or "priority". */
export function canTalk(member, key) {
  if (key === "priority") return member.role !== "crew"
  const { kind } = TEST_PRODUCTION.lines[key]
  const isAssigned = ["talkAndListen", "talk"].includes(member.lines[key])
  return (
    isAssigned &&
    (kind === "party" || (kind === "ifb" && member.role === "director"))
  )
}

export function enforceRights(member) {
  const { openKeys = [], mutedLineKeys = [] } = member.connection ?? {}
  for (const key of openKeys) if (!canTalk(member, key)) openKeys.delete(key)
  for (const key of mutedLineKeys)
    if (!canListen(member, key)) mutedLineKeys.delete(key)
}

function getActiveKeys({ connection }) {
  return connection && !connection.callee ? [...connection.openKeys] : []
}

function getTargets(show, keys) {
  return keys.map((key) => show.lineIds[key] ?? key).sort()
}

function getVisibleTargets(talker, viewer) {
  const callee = talker.connection?.callee
  if (callee && [talker, callee].includes(viewer))
    return [`private:${callee.id}`]
  return getTargets(talker.show, getActiveKeys(talker))
}

function getAudibleTargets(talker, listener) {
  if (talker === listener) return []
  if (talker.connection?.callee === listener) return [`private:${listener.id}`]
  const keys = getActiveKeys(talker).filter(
    (key) =>
      key === "priority" ||
      (canListen(listener, key) && !listener.connection.mutedLineKeys.has(key)),
  )
  return getTargets(talker.show, keys)
}

function getCallKinds(talker, receiver) {
  const isIfbAddressed = receiver.role === "crew" && canListen(receiver, "ifb")
  return getActiveKeys(talker).filter(
    (key) => key === "priority" || (key === "ifb" && isIfbAddressed),
  )
}

/** What `viewer` must know, and must hear when every member sends a frame to every target. */
export function getExpectedView(members, viewer) {
  const showMembers = members.filter(({ show }) => show === viewer.show)
  return {
    role: viewer.role,
    roster: showMembers.map((member) => ({
      id: member.id,
      displayName: member.displayName,
      role: member.role,
      online: member.connection !== null,
      talkingOn: getVisibleTargets(member, viewer),
      tally: member.tally,
    })),
    frames: showMembers
      .map((talker) => ({
        talkerIndex: members.indexOf(talker),
        targets: getAudibleTargets(talker, viewer),
      }))
      .filter(({ targets }) => targets.length > 0),
    calls: showMembers
      .flatMap((talker) =>
        getCallKinds(talker, viewer).map((kind) => `${kind} ${talker.id}`),
      )
      .sort(),
  }
}
