import { describe, expect, it } from "vitest"
import { BROADCAST_INDEX } from "../links/tallyLink"
import { MixerInputs } from "../mixerInputs"

const MAPPINGS = [
  { index: 1, memberId: "camera" },
  { index: 2, memberId: "camera" },
]

function getCameraTally(updates) {
  const inputs = new MixerInputs()
  for (const [index, tally] of updates)
    inputs.updateInput({ index, tally, label: "" })
  return inputs.getTallyByMemberId(MAPPINGS).get("camera")
}

describe("a member mapped to two inputs", () => {
  it.each([
    ["preview", "program", "program"],
    ["preview", "off", "preview"],
    ["off", "off", "off"],
  ])("gets the highest of %s and %s", (firstTally, secondTally, expected) => {
    expect(
      getCameraTally([
        [1, firstTally],
        [2, secondTally],
      ]),
    ).toBe(expected)
  })

  it("is unknown while one input is off and the other has not been reported", () => {
    expect(getCameraTally([[1, "off"]])).toBe("unknown")
  })

  it("follows a broadcast on reported and unreported inputs", () => {
    expect(
      getCameraTally([
        [1, "program"],
        [BROADCAST_INDEX, "off"],
      ]),
    ).toBe("off")
  })
})
