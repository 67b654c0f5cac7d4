import { MAX_OPUS_PACKET_BYTES } from "@oncans/protocol"
import type { Readable } from "node:stream"
import prism from "prism-media"
import { ApiError } from "../http/apiError"
import { getOpusDurationMs } from "./opusPacket"

const MAX_PACKET_DURATION_MS = 60
/** Two Ogg pages of the maximum size. The demuxer buffers without limit what it cannot parse. */
const MAX_BYTES_BETWEEN_PACKETS = 128 * 1024
/** In the OpusHead packet. Family 0 is mono or stereo in a single stream. */
const MAPPING_FAMILY_OFFSET = 18

export interface OpusPacket {
  packet: Buffer
  durationMs: number
}

function createFormatError(reason: string): ApiError {
  return new ApiError(
    "invalid_input",
    `The feed must be one mono or stereo Ogg Opus stream: ${reason}`,
  )
}

function parsePacket(packet: Buffer): OpusPacket {
  const durationMs = getOpusDurationMs(packet)
  if (
    durationMs === 0 ||
    durationMs > MAX_PACKET_DURATION_MS ||
    packet.length > MAX_OPUS_PACKET_BYTES
  ) {
    throw new ApiError(
      "invalid_input",
      `An Opus packet must last 2.5–${MAX_PACKET_DURATION_MS} ms and have at most ${MAX_OPUS_PACKET_BYTES} bytes, received ${durationMs} ms in ${packet.length} bytes`,
    )
  }
  return { packet, durationMs }
}

/**
 * Yields the audio packets of `input` as they arrive. Throws an `ApiError` for
 * invalid input, or `signal`'s reason. Leaves `input` open for the response.
 */
export async function* readOpusPackets(
  input: Readable,
  signal?: AbortSignal,
): AsyncGenerator<OpusPacket> {
  const demuxer = new prism.opus.OggDemuxer({ signal })
  let headCount = 0
  let bytesSincePacket = 0

  demuxer.on("head", (head: Buffer) => {
    headCount++
    if (head[MAPPING_FAMILY_OFFSET] !== 0)
      demuxer.destroy(new Error("it has a multichannel mapping"))
  })
  demuxer.on("unknownSegment", () =>
    demuxer.destroy(new Error("its codec is not Opus")),
  )
  input.on("error", (error) => demuxer.destroy(error))
  input.on("data", (chunk: Buffer) => {
    if (bytesSincePacket > MAX_BYTES_BETWEEN_PACKETS) {
      demuxer.destroy(
        new Error(`${bytesSincePacket} bytes contained no audio packet`),
      )
    }
    bytesSincePacket += chunk.length
  })

  try {
    for await (const packet of input.pipe(demuxer) as AsyncIterable<Buffer>) {
      bytesSincePacket = 0
      yield parsePacket(packet)
    }
  } catch (error) {
    signal?.throwIfAborted()
    // A sender that disconnects has ended its feed.
    if (error === input.errored) return
    throw error instanceof ApiError
      ? error
      : createFormatError((error as Error).message)
  }
  if (headCount === 0) throw createFormatError("it has no OpusHead packet")
}
