import { type AudioFrame, SAMPLE_RATE_HZ } from "@oncans/protocol"
import {
  type OpusPacket,
  readOpusPackets,
} from "@oncans/server/gallery/oggOpusReader"
import { createReadStream } from "node:fs"
import path from "node:path"
import { setTimeout } from "node:timers/promises"

/** The clips are synthetic speech from espeak-ng. */
export type ClipName =
  "programme" | "cameraReport" | "floorReport" | "ifbCue" | "priorityCall"

type SendFrame = (
  frame: Pick<AudioFrame, "packet" | "timestamp" | "isLast">,
) => void

async function readClip(clipName: ClipName): Promise<OpusPacket[]> {
  const file = createReadStream(
    path.join(import.meta.dirname, "clips", `${clipName}.opus`),
  )
  const packets: OpusPacket[] = []
  for await (const packet of readOpusPackets(file)) packets.push(packet)
  return packets
}

/** Sends the clip's packets in real time. Rejects when `signal` aborts. */
export async function playClip(
  clipName: ClipName,
  sendFrame: SendFrame,
  signal: AbortSignal,
): Promise<void> {
  const packets = await readClip(clipName)
  let dueAtMs = Math.ceil(performance.now())
  for (const [index, { packet, durationMs }] of packets.entries()) {
    const timestamp = ((dueAtMs * SAMPLE_RATE_HZ) / 1000) % 2 ** 32
    sendFrame({ packet, timestamp, isLast: index === packets.length - 1 })
    dueAtMs += durationMs
    await setTimeout(Math.max(0, dueAtMs - performance.now()), undefined, {
      signal,
    })
  }
}
