import { expect, it } from "vitest"
import { createMember, OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import { selectTalkerNames } from "@/stores/roster"
import { reconnectClient } from "../../__tests__/support/actions"

function getRoster({ client }) {
  return client.stores.roster.getState()
}

it("replaces one member object, and no list, when one of 2,000 members changes", async () => {
  const members = Array.from({ length: 2000 }, (_, index) =>
    createMember(`crew${index}`, `Crew ${index}`),
  )
  const phone = await createScriptedClient({ members })
  const previous = getRoster(phone)

  phone.server.updateMember("crew700", { tally: "preview" })

  const { memberIds, membersById, talkers } = getRoster(phone)
  expect(
    memberIds.filter(
      (id) => membersById.get(id) !== previous.membersById.get(id),
    ),
  ).toEqual(["crew700"])
  expect(memberIds).toBe(previous.memberIds)
  expect(talkers).toBe(previous.talkers)
})

it("names the other members who talk on a line, in the order that they started", async () => {
  const phone = await createScriptedClient()

  phone.server.updateMember("camera1", { talkingOn: ["cameras"] })
  phone.server.updateMember(OWN_MEMBER_ID, { talkingOn: ["cameras"] })
  phone.server.updateMember("director", { talkingOn: ["floor", "cameras"] })

  expect(selectTalkerNames(getRoster(phone), "cameras")).toEqual([
    "Camera 1",
    "Director",
  ])
})

it("counts the other members who are online", async () => {
  const phone = await createScriptedClient()

  phone.server.updateMember("director", { online: false })

  expect(getRoster(phone).onlineCount).toBe(1)
})

it("keeps the configured order as members are added and deleted", async () => {
  const phone = await createScriptedClient()

  phone.server.sendMessage({
    type: "memberUpdated",
    member: createMember("42", "Sound"),
  })
  phone.server.sendMessage({ type: "memberDeleted", memberId: "camera1" })

  expect(getRoster(phone).memberIds).toEqual([
    "director",
    "camera2",
    "camera3",
    "42",
  ])
})

it("shows a feed as live only on the connection that reported it", async () => {
  const phone = await createScriptedClient()
  const { production } = phone.client.stores
  phone.server.sendMessage({
    type: "feedStatus",
    lineId: "programme",
    live: true,
  })
  expect(production.getState().liveFeedLineIds).toEqual(["programme"])

  reconnectClient(phone)

  expect(production.getState().liveFeedLineIds).toEqual([])
})
