import type { KnownTally, Tally } from "@oncans/protocol"

/** Highest first. `unknown` outranks `off`, which would claim that the member is off air. */
const TALLY_PRECEDENCE = ["program", "preview", "unknown", "off"] as const

/** Returns undefined if `tallies` is empty. */
export function getHighestTally(tallies: Tally[]): Tally | undefined {
  return TALLY_PRECEDENCE.find((tally) => tallies.includes(tally))
}

/** One member's tally, from vision mixers and from Set tally. */
export class TallyState {
  private readonly tallyBySourceId = new Map<string, Tally>()
  /** A manual value on a mapped member. It holds until the mixers' value changes. */
  private manualOverride: KnownTally | null = null

  constructor(
    /** The manual value of an unmapped member. */
    private storedTally: KnownTally,
    private readonly saveTally: (tally: KnownTally) => void,
  ) {}

  getTally(): Tally {
    return this.manualOverride ?? this.getMixerTally() ?? this.storedTally
  }

  /** Has no effect while a mixer has the member on programme. */
  setManualTally(tally: KnownTally): void {
    const mixerTally = this.getMixerTally()
    if (mixerTally === undefined) this.storeTally(tally)
    else if (mixerTally !== "program") this.manualOverride = tally
  }

  /** An undefined `tally` means that the source does not map this member. */
  setMixerTally(sourceId: string, tally: Tally | undefined): void {
    const previousTally = this.getMixerTally()
    if (tally === undefined) this.tallyBySourceId.delete(sourceId)
    else this.tallyBySourceId.set(sourceId, tally)
    if (this.getMixerTally() === previousTally) return

    this.manualOverride = null
    // A value from before the mapping must not return when the mapping ends.
    this.storeTally("off")
  }

  private getMixerTally(): Tally | undefined {
    return getHighestTally([...this.tallyBySourceId.values()])
  }

  private storeTally(tally: KnownTally): void {
    if (tally === this.storedTally) return
    this.storedTally = tally
    this.saveTally(tally)
  }
}
