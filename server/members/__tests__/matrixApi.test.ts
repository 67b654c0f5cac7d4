import { matrixRoutes } from "@oncans/protocol/admin"
import { beforeEach, describe, expect, it } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import { createProduction } from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"

const BOTH_RIGHTS = { canTalk: true, canListen: true }
const LISTEN_ONLY = { canTalk: false, canListen: true }

const { admin } = await startSharedServer()
let production, floor, ifb, director, presenter

beforeEach(async () => {
  production = await createProduction(admin)
  floor = await production.addLine("Floor")
  ifb = await production.addLine("IFB", "ifb")
  director = await production.addMember("Director", { role: "director" })
  presenter = await production.addMember("Presenter")
})

function updateCell(member, line, body) {
  return admin.callRoute(matrixRoutes.updateMatrixCell, {
    params: { ...production.params, memberId: member.id, lineId: line.id },
    body,
  })
}

async function getRightsByLineId(member) {
  const members = await production.listMembers()
  const { lines } = members.find(({ id }) => id === member.id)
  return Object.fromEntries(
    lines.map(({ lineId, ...rights }) => [lineId, rights]),
  )
}

describe("the matrix", () => {
  it("loses none of several concurrent edits to one member", async () => {
    await Promise.all([
      updateCell(director, floor, { canTalk: true }),
      updateCell(director, floor, { canListen: true }),
      updateCell(director, ifb, { canListen: true }),
    ])

    expect(await getRightsByLineId(director)).toEqual({
      [floor.id]: BOTH_RIGHTS,
      [ifb.id]: LISTEN_ONLY,
    })
  })

  it("drops a cell that has no right left", async () => {
    await updateCell(presenter, floor, { canListen: true })

    await updateCell(presenter, floor, { canListen: false })

    expect(await getRightsByLineId(presenter)).toEqual({})
  })

  it("assigns a row, with talk only on the lines that allow it", async () => {
    await admin.callRoute(matrixRoutes.updateMatrixRow, {
      params: { ...production.params, memberId: presenter.id },
      body: BOTH_RIGHTS,
    })

    expect(await getRightsByLineId(presenter)).toEqual({
      [floor.id]: BOTH_RIGHTS,
      [ifb.id]: LISTEN_ONLY,
    })
  })

  it("assigns a column, with talk only for the roles that allow it", async () => {
    await admin.callRoute(matrixRoutes.updateMatrixColumn, {
      params: { ...production.params, lineId: ifb.id },
      body: BOTH_RIGHTS,
    })

    expect(await getRightsByLineId(director)).toEqual({ [ifb.id]: BOTH_RIGHTS })
    expect(await getRightsByLineId(presenter)).toEqual({
      [ifb.id]: LISTEN_ONLY,
    })
  })

  it("has sent an edit to the phone by the time it answers", async () => {
    const socket = await connectSocket(await production.addGuest(presenter.id))

    await updateCell(presenter, floor, BOTH_RIGHTS)

    await socket.waitForRoundTrip()
    expect(socket.config.lines).toEqual([{ ...floor, ...BOTH_RIGHTS }])
  })
})
