import type { Tally } from "@oncans/protocol"

/** A lit tally state is also the name of its colour role. */
export function isTallyLit(tally: Tally): tally is "preview" | "program" {
  return tally === "preview" || tally === "program"
}
