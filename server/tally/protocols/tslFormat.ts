import type { TallyInput } from "@oncans/protocol/admin"
import { MAX_NAME_LENGTH } from "@oncans/protocol"

export type ParseBytes = (bytes: Buffer) => TallyInput[]

/** One version of TSL UMD. Its parsers discard malformed input and never throw. */
export interface TslFormat {
  parseDatagram: ParseBytes
  /** The returned parser keeps an incomplete message until the next chunk. */
  createStreamParser: () => ParseBytes
}

export function cleanLabel(text: string): string {
  return text.replaceAll("\0", " ").trim().slice(0, MAX_NAME_LENGTH)
}
