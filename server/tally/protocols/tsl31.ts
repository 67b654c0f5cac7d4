import type { KnownTally } from "@oncans/protocol"
import type { TallyInput } from "@oncans/protocol/admin"
import { cleanLabel, type TslFormat } from "./tslFormat"

// A message is an address byte, a control byte and a 16-byte label.
const MESSAGE_BYTE_COUNT = 18
const ADDRESS_BASE = 0x80

/** Only an address byte has bit 7 set, which resynchronises a stream. */
const STREAM_MESSAGE_PATTERN = /[\x80-\xfe][^\x80-\xff]{17}/g
/** A datagram starts at a message boundary, so its labels may contain any byte. */
const DATAGRAM_MESSAGE_PATTERN = /[\x80-\xfe][^\x80-\xff].{16}/gs

function getTally(control: number, programTallyNumber: 1 | 2): KnownTally {
  const [programMask, previewMask] =
    programTallyNumber === 1 ? [0b01, 0b10] : [0b10, 0b01]
  if (control & programMask) return "program"
  return control & previewMask ? "preview" : "off"
}

export function createTsl31Format(programTallyNumber: 1 | 2): TslFormat {
  function parseMessages(text: string, pattern: RegExp): TallyInput[] {
    return Array.from(text.matchAll(pattern), ([message]) => ({
      index: message.charCodeAt(0) - ADDRESS_BASE,
      tally: getTally(message.charCodeAt(1), programTallyNumber),
      label: cleanLabel(message.slice(2)),
    }))
  }

  return {
    parseDatagram: (datagram) =>
      parseMessages(datagram.toString("latin1"), DATAGRAM_MESSAGE_PATTERN),
    createStreamParser: () => {
      let tail = ""
      return (chunk) => {
        const text = tail + chunk.toString("latin1")
        // One byte short of a message, so that none is parsed twice.
        tail = text.slice(-(MESSAGE_BYTE_COUNT - 1))
        return parseMessages(text, STREAM_MESSAGE_PATTERN)
      }
    },
  }
}
