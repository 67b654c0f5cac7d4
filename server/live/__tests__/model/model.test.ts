import * as fc from "fast-check"
import { expect } from "vitest"
import { TEST_PRODUCTION } from "@/dev/seed/testProduction"
import { waitForDelivery } from "@/dev/socketClient/connect"
import { realServerTest as it } from "../support/servers"
import { startShow } from "../support/show"
import {
  changeLine,
  changeRole,
  clearTalk,
  connectMember,
  dropConnection,
  getClient,
  removeMember,
  setMuted,
  setPriority,
  setTalk,
  setTally,
  togglePrivateCall,
} from "./actions"
import { createMemberModels, getExpectedView } from "./productionModel"

const SEED = 1
const RUN_COUNT = 10
const TEST_TIMEOUT_MS = 300_000
const MEMBER_KEYS = Object.keys(TEST_PRODUCTION.members)

const ACTION_WEIGHTS = new Map([
  [setTalk, 8],
  [connectMember, 3],
  [togglePrivateCall, 3],
  [changeLine, 3],
  [changeRole, 2],
  [setPriority, 2],
  [setMuted, 2],
  [clearTalk, 2],
  [removeMember, 2],
  [dropConnection, 1],
  [setTally, 1],
])

const stepArbitrary = fc.record({
  runAction: fc.oneof(
    ...[...ACTION_WEIGHTS].map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  showIndex: fc.constantFrom(0, 1),
  memberKey: fc.constantFrom(...MEMBER_KEYS),
  targetKey: fc.constantFrom(...MEMBER_KEYS),
  isTargetForeign: fc.constantFrom(false, false, false, true),
  lineKey: fc.constantFrom(...Object.keys(TEST_PRODUCTION.lines)),
  isOn: fc.constantFrom(true, true, true, false),
  role: fc.constantFrom("crew", "director", "operator"),
  rights: fc.constantFrom("talkAndListen", "listen", "talk", "none"),
  tally: fc.constantFrom("off", "preview", "program"),
})

/** Replays the client's call events. Each must change whether its call is open. */
function getOpenCalls(client) {
  const calls = new Set()
  for (const { type, fromId } of client.getEvents()) {
    const [, kind, phase] = /^(priority|ifb)(Start|End)$/.exec(type) ?? []
    if (!kind) continue
    const call = `${kind} ${fromId}`
    expect(calls.delete(call)).toBe(phase === "End")
    if (phase === "Start") calls.add(call)
  }
  return [...calls].sort()
}

function getActualView(client) {
  return {
    role: client.config.role,
    roster: [...client.roster.values()].map((member) => ({
      ...member,
      talkingOn: member.talkingOn.toSorted(),
    })),
    frames: client.frames
      .map(({ timestamp, targets }) => ({
        talkerIndex: timestamp,
        targets: targets.toSorted(),
      }))
      .sort((first, second) => first.talkerIndex - second.talkerIndex),
    calls: getOpenCalls(client),
  }
}

/** Every online member sends one frame with every target of both productions. */
async function compareWithModel(shows, members) {
  const allTargets = [
    "priority",
    ...shows.flatMap((show) => Object.values(show.lineIds)),
    ...members.map(({ id }) => `private:${id}`),
  ]
  const onlineMembers = members.filter(({ connection }) => connection)
  for (const member of onlineMembers) {
    getClient(member).sendFrame(allTargets, {
      timestamp: members.indexOf(member),
    })
  }
  await waitForDelivery(onlineMembers.map(getClient))

  for (const member of onlineMembers) {
    expect(getActualView(getClient(member))).toEqual(
      getExpectedView(members, member),
    )
    getClient(member).frames = []
  }
}

async function runSteps(server, steps) {
  const shows = [await startShow(server), await startShow(server)]
  const members = shows.flatMap(createMemberModels)

  function findMember(showIndex, memberKey) {
    return members.find(
      ({ show, key }) => show === shows[showIndex] && key === memberKey,
    )
  }

  try {
    for (const step of steps) {
      const { showIndex, memberKey, targetKey, isTargetForeign } = step
      const member = findMember(showIndex, memberKey)
      const target = findMember(
        isTargetForeign ? 1 - showIndex : showIndex,
        targetKey,
      )
      await step.runAction({ ...step, server, member, target })
      await compareWithModel(shows, members)
    }
  } finally {
    for (const show of shows) show.close()
  }
}

it(
  "matches the model's frames, rosters and calls after every step in two productions",
  { timeout: TEST_TIMEOUT_MS },
  async ({ server }) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 100, maxLength: 100 }),
        (steps) => runSteps(server, steps),
      ),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        plugins: [fc.unbiased()],
        endOnFailure: true,
      },
    )
  },
)
