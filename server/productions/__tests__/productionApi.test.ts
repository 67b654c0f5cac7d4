import { canTalkOnLineKind } from "@oncans/protocol"
import { productionRoutes, templateIdSchema } from "@oncans/protocol/admin"
import { describe, expect, it } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  createProduction,
  createSignedInAccount,
  ProductionBuilder,
  redeemInvite,
} from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"

const server = await startSharedServer()
const { admin } = server

async function duplicateProduction({ params }) {
  const { id } = await admin.callRoute(productionRoutes.duplicateProduction, {
    params,
    body: { name: "Copy" },
  })
  return new ProductionBuilder(admin, id)
}

/** Returns the matrix by names, without any id. */
async function listCells(production) {
  const lines = await production.listLines()
  const members = await production.listMembers()
  return members.flatMap(({ displayName, role, lines: assignments }) =>
    assignments.map(({ lineId, ...rights }) => {
      const { name, kind } = lines.find(({ id }) => id === lineId)
      return { displayName, role, name, kind, ...rights }
    }),
  )
}

function getRevision() {
  return admin.callRoute(productionRoutes.getRevision, {})
}

describe("a production", () => {
  it("is listed first when new, with its own counts", async () => {
    await createProduction(admin, { template: "studioShow" })
    const production = await createProduction(admin)
    await production.addLine("Cameras")

    const [newest] = await admin.callRoute(productionRoutes.listProductions, {})

    expect(newest).toMatchObject({
      id: production.id,
      lineCount: 1,
      memberCount: 0,
    })
  })

  it("is renamed on connected phones", async () => {
    const production = await createProduction(admin)
    const { id } = await production.addMember("Jib")
    const socket = await connectSocket(await production.addGuest(id))

    await admin.callRoute(productionRoutes.updateProduction, {
      params: production.params,
      body: { name: "Late News" },
    })

    await expect.poll(() => socket.config.production.name).toBe("Late News")
  })

  it("is unchanged by a PATCH without fields", async () => {
    const { params } = await createProduction(admin, { name: "Late News" })

    expect(
      await admin.callRoute(productionRoutes.updateProduction, {
        params,
        body: {},
      }),
    ).toMatchObject({ name: "Late News" })
  })

  it("is 404 once deleted", async () => {
    const { params } = await createProduction(admin, { template: "studioShow" })

    await admin.callRoute(productionRoutes.deleteProduction, { params })

    await expect(
      admin.callRoute(productionRoutes.getProduction, { params }),
    ).rejects.toMatchObject({ status: 404 })
  })

  it.each(["", "  ", "x".repeat(65), "a\0b"])(
    "cannot be named %j",
    async (name) => {
      await expect(createProduction(admin, { name })).rejects.toMatchObject({
        status: 400,
      })
    },
  )
})

describe.each(templateIdSchema.options)("the template %s", (template) => {
  it("has a member in every role", async () => {
    const cells = await listCells(await createProduction(admin, { template }))

    expect(new Set(cells.map(({ role }) => role))).toEqual(
      new Set(["crew", "director", "operator"]),
    )
  })

  it("grants talk only where it takes effect", async () => {
    const cells = await listCells(await createProduction(admin, { template }))

    expect(
      cells.filter(
        ({ canTalk, role, kind }) => canTalk && !canTalkOnLineKind(role, kind),
      ),
    ).toEqual([])
  })
})

describe("a duplicate", () => {
  it("has the same matrix on lines of its own", async () => {
    const original = await createProduction(admin, { template: "studioShow" })

    const copy = await duplicateProduction(original)

    expect(await listCells(copy)).toEqual(await listCells(original))
  })

  it("keeps accounts and leaves guests out", async () => {
    const original = await createProduction(admin)
    const { userId } = await createSignedInAccount(admin)
    await original.addMember("Director", { userId })
    await original.addGuest((await original.addMember("Jib")).id)

    const copy = await duplicateProduction(original)

    expect(await copy.listMembers()).toMatchObject([
      { userId },
      { userId: null },
    ])
  })
})

describe("the live view", () => {
  it("shows presence and no private call", async () => {
    const production = await createProduction(admin)
    const caller = await production.addMember("Caller")
    const callee = await production.addMember("Callee")
    const callerSocket = await connectSocket(
      await production.addGuest(caller.id),
    )
    const calleeSocket = await connectSocket(
      await production.addGuest(callee.id),
    )
    callerSocket.sendMessage({ type: "private", targetId: callee.id })
    await expect
      .poll(() => calleeSocket.roster.get(caller.id).talkingOn)
      .toHaveLength(1)

    const members = await admin.callRoute(productionRoutes.listLiveMembers, {
      params: production.params,
    })

    expect(members).toMatchObject([
      { id: caller.id, online: true, talkingOn: [] },
      { id: callee.id, online: true, talkingOn: [] },
    ])
  })
})

describe("the revision", () => {
  it("changes when a guest joins", async () => {
    const production = await createProduction(admin)
    const { code } = await production.addInvite(
      (await production.addMember("Jib")).id,
    )
    const previousRevision = await getRevision()

    await redeemInvite(server.url, code)

    expect(await getRevision()).not.toEqual(previousRevision)
  })

  it("does not change on a read", async () => {
    const previousRevision = await getRevision()

    await admin.callRoute(productionRoutes.listProductions, {})

    expect(await getRevision()).toEqual(previousRevision)
  })
})
