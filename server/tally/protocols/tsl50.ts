import type { KnownTally } from "@oncans/protocol"
import type { TallyInput } from "@oncans/protocol/admin"
import { cleanLabel, type ParseBytes, type TslFormat } from "./tslFormat"

// A packet is a byte count (2), a version (1), flags (1), a screen (2) and displays.
// A display is an index (2), a control word (2), a text length (2) and text.
const COUNT_FIELD_BYTES = 2
const FLAGS_OFFSET = 3
const PACKET_HEADER_BYTES = 6
const DISPLAY_HEADER_BYTES = 6
const MAX_PACKET_BYTES = 2048

const UTF16_FLAG = 0b01
const SCREEN_CONTROL_FLAG = 0b10
const CONTROL_DATA_FLAG = 0x8000

/** The bit offsets of the right, text and left lamps in the control word. */
const LAMP_OFFSETS = [0, 2, 4]
const LAMP = { red: 1, green: 2, amber: 3 }

// On TCP, DLE STX precedes each packet and each DLE inside it is doubled.
const DLE = 0xfe
const STX = 0x02

function getTally(control: number): KnownTally {
  const lamps = LAMP_OFFSETS.map((offset) => (control >> offset) & 0b11)
  if (lamps.includes(LAMP.red) || lamps.includes(LAMP.amber)) return "program"
  return lamps.includes(LAMP.green) ? "preview" : "off"
}

function getPacketLength(bytes: Buffer): number {
  return COUNT_FIELD_BYTES + bytes.readUInt16LE(0)
}

function parsePacket(bytes: Buffer): TallyInput[] {
  if (bytes.length < PACKET_HEADER_BYTES) return []
  const packetLength = getPacketLength(bytes)
  const flags = bytes.readUInt8(FLAGS_OFFSET)
  if (packetLength > bytes.length || flags & SCREEN_CONTROL_FLAG) return []
  const encoding = flags & UTF16_FLAG ? "utf16le" : "latin1"

  const inputs: TallyInput[] = []
  let offset = PACKET_HEADER_BYTES
  while (offset + DISPLAY_HEADER_BYTES <= packetLength) {
    const control = bytes.readUInt16LE(offset + 2)
    if (control & CONTROL_DATA_FLAG) break
    const textOffset = offset + DISPLAY_HEADER_BYTES
    const endOffset = textOffset + bytes.readUInt16LE(offset + 4)
    if (endOffset > packetLength) break
    inputs.push({
      index: bytes.readUInt16LE(offset),
      tally: getTally(control),
      label: cleanLabel(bytes.toString(encoding, textOffset, endOffset)),
    })
    offset = endOffset
  }
  return inputs
}

function createStreamParser(): ParseBytes {
  const packet = Buffer.alloc(MAX_PACKET_BYTES)
  /** null between packets. */
  let byteCount: number | null = null
  let isAfterDle = false

  function appendByte(byte: number): TallyInput[] {
    if (byteCount === null || byteCount === MAX_PACKET_BYTES) return []
    packet[byteCount++] = byte
    if (byteCount < getPacketLength(packet)) return []
    byteCount = null
    return parsePacket(packet)
  }

  function parseByte(byte: number): TallyInput[] {
    if (!isAfterDle) {
      isAfterDle = byte === DLE
      return isAfterDle ? [] : appendByte(byte)
    }
    // Between packets no DLE is doubled, so the second one may start a packet.
    isAfterDle = byte === DLE && byteCount === null
    if (byte === DLE) return appendByte(DLE)
    byteCount = byte === STX ? 0 : null
    return []
  }

  return (chunk) => [...chunk].flatMap(parseByte)
}

export const TSL50_FORMAT: TslFormat = {
  parseDatagram: parsePacket,
  createStreamParser,
}
