import { describe, expect, it, onTestFinished } from "vitest"
import { getMember } from "@/services/__tests__/support/actions"
import { createRealTimeAudio, getRealTimeMs } from "../headlessAudio"
import { joinHeadlessClient } from "../headlessClient"
import { createTone } from "../signals"
import { SPEECH_DB, startSimulation } from "./simulation"

async function joinRealTimePhone({ id, invite }) {
  const audio = createRealTimeAudio()
  onTestFinished(audio.close)
  const client = await joinHeadlessClient(invite.appUrl, audio)
  onTestFinished(client.stop)
  return { id, client, ...audio }
}

async function startTalk() {
  const { members, lineIds } = await startSimulation()
  const talker = await joinRealTimePhone(members.camera1)
  const listener = await joinRealTimePhone(members.camera2)
  talker.client.talk.pressKey(lineIds.cameras)
  return { talker, listener, lineId: lineIds.cameras }
}

describe("headless clients in real time", () => {
  it("carries speech through the native threads", async () => {
    const { talker, listener, lineId } = await startTalk()

    talker.device.scheduleInput(
      createTone(400, SPEECH_DB, 20_000),
      getRealTimeMs(),
    )

    await expect
      .poll(() => listener.client.audio.getLevels().lineDb[lineId])
      .toBeCloseTo(SPEECH_DB, 0)
  })

  it("ends talk on the server once the send loop has flushed a release", async () => {
    const { talker, listener, lineId } = await startTalk()
    const getTalkingOn = () => getMember(listener, talker.id)?.talkingOn
    await expect.poll(getTalkingOn).toEqual([lineId])

    talker.client.talk.releaseKey(lineId)

    await expect.poll(getTalkingOn).toEqual([])
  })
})
