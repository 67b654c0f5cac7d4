import { describe, expect, it } from "vitest"
import { applyEdit, countReducedCells, getRights } from "../matrix"

const cameras = { id: "cameras", name: "Cameras", kind: "party" }
const presenter = { id: "presenter", name: "Presenter", kind: "ifb" }
const lines = [cameras, presenter]

const BOTH = { canTalk: true, canListen: true }
const LISTEN_ONLY = { canTalk: false, canListen: true }
const NONE = { canTalk: false, canListen: false }

function createMember(id, role, rightsByLineId = {}) {
  const assignments = Object.entries(rightsByLineId).map(
    ([lineId, rights]) => ({ lineId, ...rights }),
  )
  return { id, role, lines: assignments }
}

describe("getRights", () => {
  it("returns no rights for a line without an assignment", () => {
    expect(getRights(createMember("camera", "crew"), cameras)).toEqual(NONE)
  })

  it("ignores a stored talk right that the role does not allow", () => {
    const member = createMember("camera", "crew", { presenter: BOTH })

    expect(getRights(member, presenter)).toEqual(LISTEN_ONLY)
  })
})

describe("applyEdit", () => {
  const cellRange = { scope: "cell", memberId: "camera", lineId: "cameras" }

  it("keeps the right that the change omits", () => {
    const members = [createMember("camera", "crew", { cameras: LISTEN_ONLY })]

    const [member] = applyEdit(members, lines, {
      range: cellRange,
      change: { canTalk: true },
    })

    expect(getRights(member, cameras)).toEqual(BOTH)
  })

  it("keeps the identity of members outside the range", () => {
    const members = [
      createMember("camera", "crew"),
      createMember("sound", "crew"),
    ]

    const result = applyEdit(members, lines, { range: cellRange, change: BOTH })

    expect(result[1]).toBe(members[1])
  })

  it("gives talk in an IFB column to directors only", () => {
    const members = [
      createMember("director", "director"),
      createMember("camera", "crew"),
    ]

    const result = applyEdit(members, lines, {
      range: { scope: "column", lineId: "presenter" },
      change: BOTH,
    })

    expect(result.map((member) => getRights(member, presenter))).toEqual([
      BOTH,
      LISTEN_ONLY,
    ])
  })
})

describe("countReducedCells", () => {
  const members = [
    createMember("camera", "crew", { cameras: BOTH, presenter: LISTEN_ONLY }),
  ]
  const range = { scope: "row", memberId: "camera" }

  it.each([
    [BOTH, 0],
    [LISTEN_ONLY, 1],
    [NONE, 2],
  ])(
    "counts the cells that lose a right when a row becomes %o",
    (change, expectedCount) => {
      expect(countReducedCells(members, lines, { range, change })).toBe(
        expectedCount,
      )
    },
  )
})
