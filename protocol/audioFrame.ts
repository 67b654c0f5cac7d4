import { MAX_OPUS_PACKET_BYTES, MAX_TARGET_COUNT } from "./limits"

export const SAMPLE_RATE_HZ = 48_000
/** The duration of a frame from a phone. A feed's frames last 2.5–60 ms. */
export const FRAME_DURATION_MS = 10
export const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000

const FRAME_VERSION = 1
const LAST_FRAME_FLAG = 0b1

const VERSION_OFFSET = 0
const FLAGS_OFFSET = 1
const SOURCE_ID_OFFSET = 2
const TIMESTAMP_OFFSET = 4
const TARGET_COUNT_OFFSET = 8
const TARGETS_OFFSET = 9

export interface AudioFrame {
  /** True on the last frame before the sender pauses. */
  isLast: boolean
  /** Set by the server: distinct for each connection and feed. */
  sourceId: number
  /** The sender's 48 kHz clock, modulo 2^32. */
  timestamp: number
  targets: readonly string[]
  /** One Opus packet. */
  packet: Uint8Array
}

export function encodeAudioFrame(frame: AudioFrame): Uint8Array<ArrayBuffer> {
  const { targets, packet } = frame
  if (targets.length > MAX_TARGET_COUNT) {
    throw new RangeError(
      `targets.length must be at most ${MAX_TARGET_COUNT}, received ${targets.length}`,
    )
  }

  const targetByteCount = targets.reduce(
    (sum, target) => sum + 1 + target.length,
    0,
  )
  const bytes = new Uint8Array(TARGETS_OFFSET + targetByteCount + packet.length)
  const view = new DataView(bytes.buffer)
  view.setUint8(VERSION_OFFSET, FRAME_VERSION)
  view.setUint8(FLAGS_OFFSET, frame.isLast ? LAST_FRAME_FLAG : 0)
  view.setUint16(SOURCE_ID_OFFSET, frame.sourceId)
  view.setUint32(TIMESTAMP_OFFSET, frame.timestamp)
  view.setUint8(TARGET_COUNT_OFFSET, targets.length)

  let offset = TARGETS_OFFSET
  for (const target of targets) {
    bytes[offset++] = target.length
    for (let index = 0; index < target.length; index++) {
      bytes[offset++] = target.charCodeAt(index)
    }
  }
  bytes.set(packet, offset)
  return bytes
}

/**
 * Returns null for a frame that must be discarded.
 * The returned `packet` is a view of `bytes`, not a copy.
 */
export function decodeAudioFrame(bytes: Uint8Array): AudioFrame | null {
  if (bytes.length <= TARGETS_OFFSET) return null
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  if (view.getUint8(VERSION_OFFSET) !== FRAME_VERSION) return null
  const targetCount = view.getUint8(TARGET_COUNT_OFFSET)
  if (targetCount > MAX_TARGET_COUNT) return null

  const targets: string[] = []
  let offset = TARGETS_OFFSET
  while (targets.length < targetCount) {
    const endOffset = offset + 1 + view.getUint8(offset)
    // At least one byte follows every target: a length byte or the packet.
    if (endOffset >= bytes.length) return null
    targets.push(String.fromCharCode(...bytes.subarray(offset + 1, endOffset)))
    offset = endOffset
  }
  if (bytes.length - offset > MAX_OPUS_PACKET_BYTES) return null

  return {
    isLast: (view.getUint8(FLAGS_OFFSET) & LAST_FRAME_FLAG) !== 0,
    sourceId: view.getUint16(SOURCE_ID_OFFSET),
    timestamp: view.getUint32(TIMESTAMP_OFFSET),
    targets,
    packet: bytes.subarray(offset),
  }
}
