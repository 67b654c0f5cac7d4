import type { Tally } from "@oncans/protocol"
import type { InputMapping, TallyInput } from "@oncans/protocol/admin"
import { getHighestTally } from "../live/control/tallyState"
import { BROADCAST_INDEX } from "./links/tallyLink"

/** What one mixer has reported since its link came up. */
export class MixerInputs {
  private readonly inputsByIndex = new Map<number, TallyInput>()
  /** The state of an input that has had no message of its own. */
  private defaultTally: Tally = "unknown"

  isEmpty(): boolean {
    return this.inputsByIndex.size === 0 && this.defaultTally === "unknown"
  }

  listInputs(): TallyInput[] {
    return [...this.inputsByIndex.values()].sort(
      (first, second) => first.index - second.index,
    )
  }

  updateInput(input: TallyInput): void {
    if (input.index !== BROADCAST_INDEX) {
      this.inputsByIndex.set(input.index, input)
      return
    }
    this.defaultTally = input.tally
    for (const knownInput of this.inputsByIndex.values())
      knownInput.tally = input.tally
  }

  /** A member with several inputs gets their highest state. */
  getTallyByMemberId(mappings: readonly InputMapping[]): Map<string, Tally> {
    const tallyByMemberId = new Map<string, Tally>()
    for (const { index, memberId } of mappings) {
      const inputTally =
        this.inputsByIndex.get(index)?.tally ?? this.defaultTally
      const memberTally = tallyByMemberId.get(memberId) ?? "off"
      tallyByMemberId.set(
        memberId,
        getHighestTally([inputTally, memberTally]) ?? "unknown",
      )
    }
    return tallyByMemberId
  }
}
