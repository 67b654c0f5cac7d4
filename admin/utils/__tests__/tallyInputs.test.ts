import { describe, expect, it } from "vitest"
import { createInputRows } from "../tallyInputs"

describe("createInputRows", () => {
  it("gives a mapped input that is not reported the tally unknown", () => {
    const rows = createInputRows([{ index: 1, memberId: "camera" }], [])

    expect(rows).toMatchObject([{ index: 1, tally: "unknown" }])
  })

  it("lists mapped and unmapped inputs in numeric order", () => {
    const rows = createInputRows(
      [{ index: 10, memberId: "camera" }],
      [{ index: 2, tally: "off", label: "" }],
    )

    expect(rows.map(({ index }) => index)).toEqual([2, 10])
  })

  it("lists an input with several members once", () => {
    const mappings = ["camera", "grip"].map((memberId) => ({
      index: 1,
      memberId,
    }))

    const rows = createInputRows(mappings, [
      { index: 1, tally: "program", label: "CAM 1" },
    ])

    expect(rows).toEqual([
      {
        index: 1,
        label: "CAM 1",
        tally: "program",
        memberIds: ["camera", "grip"],
      },
    ])
  })
})
