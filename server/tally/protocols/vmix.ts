import type { KnownTally } from "@oncans/protocol"
import type { TallyInput } from "@oncans/protocol/admin"

/** Bounds memory. The longest valid line has one digit for each of 1,000 inputs. */
const MAX_LINE_LENGTH = 2048

const TALLY_BY_DIGIT: Partial<Record<string, KnownTally>> = {
  0: "off",
  1: "program",
  2: "preview",
}

export type VmixResponse =
  { type: "subscribed" } | { type: "tally"; inputs: TallyInput[] }

function parseLine(line: string): VmixResponse | null {
  if (line.startsWith("SUBSCRIBE OK")) return { type: "subscribed" }
  const digits = /^TALLY OK (\d*)$/.exec(line)?.[1]
  if (digits === undefined) return null

  const inputs = digits.split("").flatMap((digit, digitIndex) => {
    const tally = TALLY_BY_DIGIT[digit]
    return tally ? [{ index: digitIndex + 1, tally, label: "" }] : []
  })
  return { type: "tally", inputs }
}

/** The returned parser keeps an incomplete line until the next chunk. */
export function createVmixParser(): (chunk: string) => VmixResponse[] {
  let incompleteLine = ""
  return (chunk) => {
    const lines = (incompleteLine + chunk).split("\r\n")
    incompleteLine = (lines.pop() ?? "").slice(-MAX_LINE_LENGTH)
    return lines.flatMap((line) => parseLine(line) ?? [])
  }
}
