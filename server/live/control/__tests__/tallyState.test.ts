import { describe, expect, it, vi } from "vitest"
import { TallyState } from "../tallyState"

function createMappedTally(mixerTally) {
  const saveTally = vi.fn()
  const state = new TallyState("off", saveTally)
  state.setMixerTally("mixer1", mixerTally)
  return { state, saveTally }
}

describe("TallyState", () => {
  it("stores an unmapped member's manual tally", () => {
    const saveTally = vi.fn()

    new TallyState("off", saveTally).setManualTally("preview")

    expect(saveTally).toHaveBeenCalledExactlyOnceWith("preview")
  })

  it("does not store a mapped member's manual tally", () => {
    const { state, saveTally } = createMappedTally("off")

    state.setManualTally("preview")

    expect(saveTally).not.toHaveBeenCalled()
  })

  it("keeps the mixer's programme over a manual tally", () => {
    const { state } = createMappedTally("program")

    state.setManualTally("off")

    expect(state.getTally()).toBe("program")
  })

  it.each(["off", "unknown"])(
    "keeps a manual tally while the mixer repeats %s",
    (mixerTally) => {
      const { state } = createMappedTally(mixerTally)
      state.setManualTally("program")

      state.setMixerTally("mixer1", mixerTally)

      expect(state.getTally()).toBe("program")
    },
  )

  it("drops a manual tally when the mixer changes the member", () => {
    const { state } = createMappedTally("preview")
    state.setManualTally("program")

    state.setMixerTally("mixer1", "off")

    expect(state.getTally()).toBe("off")
  })

  it.each([
    ["program", "preview", "program"],
    ["program", "unknown", "program"],
    ["off", "preview", "preview"],
    ["off", "unknown", "unknown"],
  ])("combines %s and %s from two mixers as %s", (first, second, expected) => {
    const { state } = createMappedTally(first)

    state.setMixerTally("mixer2", second)

    expect(state.getTally()).toBe(expected)
  })

  it("does not restore an earlier manual tally when the mapping ends", () => {
    const state = new TallyState("program", vi.fn())
    state.setMixerTally("mixer1", "preview")

    state.setMixerTally("mixer1", undefined)

    expect(state.getTally()).toBe("off")
  })
})
