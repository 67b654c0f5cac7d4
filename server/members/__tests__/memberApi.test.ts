import { MAX_MEMBER_COUNT } from "@oncans/protocol"
import { crewImportRoutes, memberRoutes } from "@oncans/protocol/admin"
import { beforeEach, describe, expect, it } from "vitest"
import { createProduction, createSignedInAccount } from "@/dev/testServer"
import {
  getTokenStatus,
  startSharedServer,
} from "../../__tests__/serverFixture"

const server = await startSharedServer()
const { admin } = server
let production

beforeEach(async () => {
  production = await createProduction(admin)
})

function updateMember(memberId, body) {
  return admin.callRoute(memberRoutes.updateMember, {
    params: { ...production.params, memberId },
    body,
  })
}

function createListenAssignment({ id }) {
  return { lineId: id, canTalk: false, canListen: true }
}

describe("creating a member", () => {
  it("refuses another production's line", async () => {
    const line = await (await createProduction(admin)).addLine("Cameras")

    const result = production.addMember("Jib", {
      lines: [createListenAssignment(line)],
    })

    await expect(result).rejects.toMatchObject({ status: 400 })
  })

  it("refuses another production's guest", async () => {
    const otherProduction = await createProduction(admin)
    const { userId } = await otherProduction.addGuest(
      (await otherProduction.addMember("Jib")).id,
    )

    await expect(production.addMember("Jib", { userId })).rejects.toMatchObject(
      { status: 400 },
    )
  })

  it("stores nothing for an account that already fills a member", async () => {
    const { userId } = await createSignedInAccount(admin)
    const member = await production.addMember("Camera 1", { userId })

    const result = production.addMember("Camera 2", { userId })

    await expect(result).rejects.toMatchObject({ status: 409 })
    expect(await production.listMembers()).toEqual([member])
  })

  it("is refused past 2,000 members", async () => {
    const names = Array.from(
      { length: MAX_MEMBER_COUNT },
      (_, index) => `Crew ${index}`,
    )
    await admin.callRoute(crewImportRoutes.applyCrewImport, {
      params: production.params,
      body: Buffer.from(["name", ...names].join("\n")),
    })

    await expect(production.addMember("Extra")).rejects.toMatchObject({
      status: 400,
      body: { code: "limit_exceeded" },
    })
  })
})

describe("changing a member", () => {
  it("keeps the fields that the request omits", async () => {
    const { userId } = await createSignedInAccount(admin)
    const lines = [createListenAssignment(await production.addLine("Cameras"))]
    const member = await production.addMember("Jib", {
      role: "director",
      userId,
      lines,
    })

    const updatedMember = await updateMember(member.id, {
      displayName: "Crane",
    })

    expect(updatedMember).toEqual({ ...member, displayName: "Crane" })
  })

  it("replaces its lines whole", async () => {
    const cameras = createListenAssignment(await production.addLine("Cameras"))
    const floor = createListenAssignment(await production.addLine("Floor"))
    const { id } = await production.addMember("Jib", { lines: [cameras] })

    const { lines } = await updateMember(id, { lines: [floor] })

    expect(lines).toEqual([floor])
  })

  it("keeps its guest signed in when userId is unchanged", async () => {
    const { id } = await production.addMember("Jib")
    const { userId, token } = await production.addGuest(id)

    await updateMember(id, { userId })

    expect(await getTokenStatus(server, token)).toBe(200)
  })

  it("signs its guest out when userId is null", async () => {
    const { id } = await production.addMember("Jib")
    const { token } = await production.addGuest(id)

    await updateMember(id, { userId: null })

    expect(await getTokenStatus(server, token)).toBe(401)
  })
})

describe("the member order", () => {
  it("is stored", async () => {
    const first = await production.addMember("Camera 1")
    const second = await production.addMember("Director")

    await admin.callRoute(memberRoutes.setMemberOrder, {
      params: production.params,
      body: { memberIds: [second.id, first.id] },
    })

    expect(await production.listMembers()).toEqual([second, first])
  })
})
