import { MAX_LINE_COUNT, MAX_MEMBER_COUNT } from "@oncans/protocol"
import { crewImportRoutes } from "@oncans/protocol/admin"
import { beforeEach, describe, expect, it } from "vitest"
import { createProduction } from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"
import { PROBLEMS } from "../problems"

const server = await startSharedServer()
let production

beforeEach(async () => {
  production = await createProduction(server.admin)
})

function sendRows(route, rows) {
  return server.admin.callRoute(route, {
    params: production.params,
    body: Buffer.from(["name,role,lines", ...rows].join("\n")),
  })
}

function previewRows(rows) {
  return sendRows(crewImportRoutes.previewCrewImport, rows)
}

function importRows(rows) {
  return sendRows(crewImportRoutes.applyCrewImport, rows)
}

describe("a preview", () => {
  it("lists what the import would do", async () => {
    await production.addLine("Cameras")
    await production.addMember("Jib")

    const plan = await previewRows([
      "JIB,operator,cameras",
      "Sound,,Audio; AUDIO",
    ])

    expect(plan).toEqual({
      rows: [
        {
          rowNumber: 2,
          displayName: "Jib",
          role: "operator",
          lineNames: ["Cameras"],
          removedLineNames: [],
          action: "update",
        },
        {
          rowNumber: 3,
          displayName: "Sound",
          role: "crew",
          lineNames: ["Audio"],
          removedLineNames: [],
          action: "create",
        },
      ],
      newLineNames: ["Audio"],
      ignoredHeadings: [],
      problems: [],
    })
  })

  it("stores nothing", async () => {
    await previewRows(["Jib,crew,Cameras"])

    expect(await production.listMembers()).toEqual([])
    expect(await production.listLines()).toEqual([])
  })

  it("does not split the name of an existing line", async () => {
    await production.addLine("Sound, stage")

    const { rows } = await previewRows(['Jib,crew,"Sound, stage"'])

    expect(rows[0].lineNames).toEqual(["Sound, stage"])
  })

  it.each([
    ["Cameras / Floor", ["Cameras", "Floor"]],
    ["cameras+floor", ["Cameras", "Floor"]],
    ["Replay, Cameras and Floor", ["Replay", "Cameras", "Floor"]],
    ["Hair & make-up", ["Hair & make-up"]],
    ["–", []],
    ["N/A", []],
    ["None", []],
  ])("reads the lines cell %s as %j", async (cell, expectedNames) => {
    await production.addLine("Cameras")
    await production.addLine("Floor")

    const { rows } = await previewRows([`Jib,crew,"${cell}"`])

    expect(rows[0].lineNames).toEqual(expectedNames)
  })

  it("lists the lines that a member would lose", async () => {
    await importRows(["Jib,crew,Cameras;Floor"])

    const { rows } = await previewRows(["Jib,crew,Cameras"])

    expect(rows[0].removedLineNames).toEqual(["Floor"])
  })

  it("reports an empty file", async () => {
    const { problems } = await server.admin.callRoute(
      crewImportRoutes.previewCrewImport,
      { params: production.params, body: new Uint8Array() },
    )

    expect(problems).toEqual([{ rowNumber: 1, message: PROBLEMS.noHeader }])
  })

  it("reports a repeated name", async () => {
    const { problems } = await previewRows(["Jib,crew", "jib,crew"])

    expect(problems).toEqual([
      { rowNumber: 3, message: PROBLEMS.repeatedName("jib", 2) },
    ])
  })

  it("reports a name that several members have", async () => {
    await production.addMember("Jib")
    await production.addMember("JIB")

    const { problems } = await previewRows(["Jib,crew"])

    expect(problems).toEqual([
      { rowNumber: 2, message: PROBLEMS.ambiguousMember("Jib") },
    ])
  })

  it("reports a name that several lines have", async () => {
    await production.addLine("Floor")
    await production.addLine("Floor")

    const { problems } = await previewRows(["Jib,crew,Floor"])

    expect(problems).toEqual([
      { rowNumber: 2, message: PROBLEMS.ambiguousLine("Floor") },
    ])
  })

  it.each([
    ["member", MAX_MEMBER_COUNT, "Crew #,crew", PROBLEMS.tooManyMembers],
    ["line", MAX_LINE_COUNT, "Crew #,crew,Line #", PROBLEMS.tooManyLines],
  ])(
    "reports the row that passes the %s limit",
    async (_limit, maxCount, pattern, message) => {
      const rows = Array.from({ length: maxCount + 1 }, (_, index) =>
        pattern.replaceAll("#", String(index)),
      )

      const { problems } = await previewRows(rows)

      expect(problems).toEqual([{ rowNumber: maxCount + 2, message }])
    },
  )
})

describe("an import", () => {
  it("grants listen, and talk where the role and line kind allow it", async () => {
    await production.addLine("IFB", "ifb")

    await importRows(["Presenter,crew,IFB|Floor"])

    const [ifb, floor] = await production.listLines()
    const [presenter] = await production.listMembers()
    expect(presenter.lines).toEqual([
      { lineId: ifb.id, canTalk: false, canListen: true },
      { lineId: floor.id, canTalk: true, canListen: true },
    ])
  })

  it.each(["Producer,director,", "Producer,,Floor"])(
    "keeps the role and rights that the row %s does not change",
    async (row) => {
      const { id: lineId } = await production.addLine("Floor")
      const member = await production.addMember("Producer", {
        role: "director",
        lines: [{ lineId, canTalk: false, canListen: true }],
      })

      await importRows([row])

      expect(await production.listMembers()).toEqual([member])
    },
  )

  it("updates a member without signing its guest out", async () => {
    const { id } = await production.addMember("Jib")
    const { userId } = await production.addGuest(id)

    await importRows(["Jib,operator"])

    expect(await production.listMembers()).toMatchObject([
      { id, userId, role: "operator" },
    ])
  })

  it("stores nothing if one row has a problem", async () => {
    const result = importRows(["Jib,crew,Cameras", "Sound,boss"])

    await expect(result).rejects.toMatchObject({
      status: 400,
      body: { message: `Row 3: ${PROBLEMS.unknownRole("boss")}` },
    })
    expect(await production.listMembers()).toEqual([])
    expect(await production.listLines()).toEqual([])
  })
})
