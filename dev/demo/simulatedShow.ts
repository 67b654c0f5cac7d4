import { PRIORITY_TARGET, type Tally } from "@oncans/protocol"
import { applyMixerTally } from "@oncans/server/live/control/events"
import type { LiveProduction } from "@oncans/server/live/liveProduction"
import { setTimeout } from "node:timers/promises"
import type { SeededMember } from "../seed/seedProduction"
import { connectSocket, signInMember } from "../socketClient/connect"
import type { SocketClient } from "../socketClient/socketClient"
import { type ClipName, playClip } from "./clipPlayer"
import type { DemoProduction } from "./demoProduction"
import type { DemoServer } from "./demoServer"

const TALK_PAUSE_MS = 7000
const CUT_INTERVAL_MS = 15_000
const MIXER_ID = "demoMixer"
/** The tally of the first cameras in the cutting order. The others are off. */
const SHOT_TALLIES: Tally[] = ["program", "preview"]

/** Loops the commentary until another feed replaces it. */
async function playProgramme(
  live: LiveProduction,
  lineId: string,
  signal: AbortSignal,
): Promise<void> {
  const feedEnd = new AbortController()
  const feed = live.openFeed(lineId, () => feedEnd.abort())
  while (!feedEnd.signal.aborted)
    await playClip("programme", (frame) => feed.sendFrame(frame), signal)
}

async function cutCameras(
  live: LiveProduction,
  { members }: DemoProduction,
  signal: AbortSignal,
): Promise<never> {
  const cameraIds = [members.camera1.id, members.camera2.id, members.camera3.id]
  for (;;) {
    applyMixerTally(
      live,
      MIXER_ID,
      new Map(cameraIds.map((id, index) => [id, SHOT_TALLIES[index] ?? "off"])),
    )
    await setTimeout(CUT_INTERVAL_MS, undefined, { signal })
    cameraIds.push(...cameraIds.splice(0, 1))
  }
}

async function playCrewTalk(
  { url, production }: DemoServer,
  signal: AbortSignal,
): Promise<never> {
  async function connectMember(member: SeededMember): Promise<SocketClient> {
    return connectSocket(await signInMember(url, member))
  }

  async function speakClip(
    client: SocketClient,
    target: string,
    clipName: ClipName,
  ): Promise<void> {
    setTargetOpen(client, target, true)
    await playClip(
      clipName,
      (frame) => client.sendFrame([target], frame),
      signal,
    )
    setTargetOpen(client, target, false)
    client.clearRecords()
    await setTimeout(TALK_PAUSE_MS, undefined, { signal })
  }

  const { members, lineIds } = production
  const camera = await connectMember(members.camera1)
  const floorManager = await connectMember(members.floorManager)
  const producer = await connectMember(members.producer)
  for (;;) {
    await speakClip(camera, lineIds.cameras, "cameraReport")
    await speakClip(producer, PRIORITY_TARGET, "priorityCall")
    await speakClip(floorManager, lineIds.floor, "floorReport")
    await speakClip(producer, lineIds.presenter, "ifbCue")
  }
}

function setTargetOpen(
  client: SocketClient,
  target: string,
  isOpen: boolean,
): void {
  if (target === PRIORITY_TARGET) {
    const type = isOpen ? "priorityStart" : "priorityEnd"
    client.sendMessage({
      type: "event",
      event: { type, targetId: null, value: "" },
    })
  } else {
    client.sendMessage({
      type: "talk",
      lineId: target,
      mode: isOpen ? "holding" : "idle",
    })
  }
}

/** Plays a programme feed, crew talk and camera cuts on the demo production until `signal` aborts. */
export async function runSimulatedShow(
  server: DemoServer,
  signal: AbortSignal,
): Promise<void> {
  const { hub, production } = server
  const live = await hub.getProduction(production.id)
  if (!live)
    throw new Error(`The demo production ${production.id} does not exist`)
  try {
    await Promise.all([
      playProgramme(live, production.lineIds.programme, signal),
      cutCameras(live, production, signal),
      playCrewTalk(server, signal),
    ])
  } catch (error) {
    if (!signal.aborted) throw error
  }
}
