import { MAX_LINE_COUNT } from "@oncans/protocol"
import { lineRoutes } from "@oncans/protocol/admin"
import { describe, expect, it } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import { createProduction } from "@/dev/testServer"
import {
  runConcurrently,
  startSharedServer,
} from "../../__tests__/serverFixture"

const { admin } = await startSharedServer()

describe("lines", () => {
  it("reach connected phones in a new order", async () => {
    const production = await createProduction(admin, { template: "studioShow" })
    const [director] = await production.listMembers()
    const socket = await connectSocket(await production.addGuest(director.id))
    const lineIds = socket.config.lines.map(({ id }) => id).toReversed()

    await admin.callRoute(lineRoutes.setLineOrder, {
      params: production.params,
      body: { lineIds },
    })

    await expect
      .poll(() => socket.config.lines.map(({ id }) => id))
      .toEqual(lineIds)
  })

  it("that a new order omits follow the listed ones", async () => {
    const production = await createProduction(admin, { template: "studioShow" })
    const [first, second, ...others] = await production.listLines()

    await admin.callRoute(lineRoutes.setLineOrder, {
      params: production.params,
      body: { lineIds: ["deleted", second.id] },
    })

    expect(await production.listLines()).toEqual([second, first, ...others])
  })

  it("leave no assignment when deleted", async () => {
    const production = await createProduction(admin)
    const { id: lineId } = await production.addLine("Cameras")
    await production.addMember("Jib", {
      lines: [{ lineId, canTalk: true, canListen: true }],
    })

    await admin.callRoute(lineRoutes.deleteLine, {
      params: { ...production.params, lineId },
    })

    expect(await production.listMembers()).toMatchObject([{ lines: [] }])
  })

  it("cannot be reached through another production", async () => {
    const { id: lineId } = await (
      await createProduction(admin)
    ).addLine("Cameras")
    const { params } = await createProduction(admin)

    const result = admin.callRoute(lineRoutes.deleteLine, {
      params: { ...params, lineId },
    })

    await expect(result).rejects.toMatchObject({ status: 404 })
  })

  it("are limited to 128 in a production", async () => {
    const production = await createProduction(admin)

    await runConcurrently(MAX_LINE_COUNT, (index) =>
      production.addLine(`Line ${index}`),
    )

    await expect(production.addLine("Extra")).rejects.toMatchObject({
      status: 400,
      body: { code: "limit_exceeded" },
    })
  })
})
