import { describe, expect, it } from "vitest"
import { SILENCE_DB } from "@/services/device/audioEngine"
import { findAudibleRange, measureToneDb } from "../signals"
import {
  expectLevel,
  LISTEN_LEVEL_DB,
  openPrivateCall,
  SPEECH_DB,
  startSimulation,
} from "./simulation"

describe("hold to talk (acceptance check 3)", () => {
  it("delivers a 3 s hold with at most 20 ms cut, and nothing from outside it", async () => {
    const simulation = await startSimulation()
    const [talker, listener] = await simulation.joinPhones("camera1", "camera2")
    listener.device.startRecording()
    simulation.startSpeech(talker, 400)
    await simulation.advanceTime(203)

    talker.client.talk.pressKey(simulation.lineIds.cameras)
    await simulation.advanceTime(3000)
    talker.client.talk.releaseKey(simulation.lineIds.cameras)
    await simulation.advanceTime(300)

    const { startMs, endMs } = findAudibleRange(
      listener.device.stopRecording(),
      SPEECH_DB - 20,
    ) ?? { startMs: 0, endMs: 0 }
    expect(endMs - startMs).toBeGreaterThanOrEqual(2980)
    expect(endMs - startMs).toBeLessThanOrEqual(3000)
  })

  it("plays every frame that the talker sent", async () => {
    const simulation = await startSimulation()
    const [talker, listener] = await simulation.joinPhones("camera1", "camera2")

    talker.client.talk.pressKey(simulation.lineIds.cameras)
    await simulation.advanceTime(495)
    talker.client.talk.releaseKey(simulation.lineIds.cameras)
    await simulation.advanceTime(100)

    expect(listener.core.getStatistics()).toMatchObject({
      playedFrameCount: 50,
      concealedFrameCount: 0,
    })
  })

  it("shows the speech on the listener's line meter", async () => {
    const simulation = await startSimulation()
    const [talker, listener] = await simulation.joinPhones("camera1", "camera2")
    const { cameras } = simulation.lineIds

    talker.client.talk.pressKey(cameras)
    simulation.startSpeech(talker, 400)
    await simulation.advanceTime(200)

    expectLevel(listener.client.audio.getLevels().lineDb[cameras], SPEECH_DB)
  })

  it("plays nothing from micAlwaysOn while no key is down", async () => {
    const simulation = await startSimulation()
    const [talker, listener] = await simulation.joinPhones("camera1", "camera2")

    talker.client.settings.updateAudio({ micAlwaysOn: true })
    simulation.startSpeech(talker, 400)
    const heard = await simulation.recordOutput(listener, 300)

    expect(talker.core.getStatistics().sentFrameCount).toBe(30)
    expect(findAudibleRange(heard, SILENCE_DB)).toBeNull()
  })

  it("plays only current speech when LISTEN comes back on", async () => {
    const simulation = await startSimulation()
    const [talker, listener] = await simulation.joinPhones("camera1", "camera2")
    const { cameras } = simulation.lineIds
    talker.client.talk.toggleLatch(cameras)
    simulation.startSpeech(talker, 400, 950)
    await simulation.advanceTime(200)
    listener.client.settings.updateLine(cameras, { listenOn: false })
    await simulation.advanceTime(800)

    listener.client.settings.updateLine(cameras, { listenOn: true })
    simulation.startSpeech(talker, 1000)
    const heard = await simulation.recordOutput(listener, 200)

    expectLevel(measureToneDb(heard, 1000), SPEECH_DB + LISTEN_LEVEL_DB)
    expect(measureToneDb(heard, 400)).toBeLessThan(SPEECH_DB - 45)
  })
})

describe("private call (acceptance check 7)", () => {
  it("plays the speech to the callee at full level, even with LISTEN off", async () => {
    const simulation = await startSimulation()
    const [caller, callee] = await simulation.joinPhones("camera1", "camera2")
    callee.client.settings.updateLine(simulation.lineIds.cameras, {
      listenOn: false,
    })

    openPrivateCall(caller, callee)
    simulation.startSpeech(caller, 1000)

    expectLevel(
      measureToneDb(await simulation.recordOutput(callee, 300), 1000),
      SPEECH_DB,
    )
  })

  describe.each([false, true])("with a line latched: %s", (isLatched) => {
    it.each([0, 3, 17, 104, 500])(
      "gives a third client no sample of two calls %i ms apart",
      async (gapMs) => {
        const simulation = await startSimulation()
        const [caller, callee, third] = await simulation.joinPhones(
          "camera1",
          "camera2",
          "director",
        )
        if (isLatched)
          caller.client.talk.toggleLatch(simulation.lineIds.cameras)
        third.device.startRecording()
        await simulation.advanceTime(54)

        for (const pauseMs of [gapMs, 300]) {
          openPrivateCall(caller, callee)
          simulation.startSpeech(caller, 1000, 203)
          expectLevel(
            measureToneDb(await simulation.recordOutput(callee, 203), 1000),
            SPEECH_DB,
          )
          caller.client.talk.releaseMember(callee.id)
          await simulation.advanceTime(pauseMs)
        }

        expect(third.core.getStatistics().playedFrameCount > 0).toBe(isLatched)
        expect(
          findAudibleRange(third.device.stopRecording(), SILENCE_DB),
        ).toBeNull()
      },
    )
  })

  it("resumes the latched line after the call", async () => {
    const simulation = await startSimulation()
    const [caller, callee, third] = await simulation.joinPhones(
      "camera1",
      "camera2",
      "director",
    )
    caller.client.talk.toggleLatch(simulation.lineIds.cameras)
    simulation.startSpeech(caller, 400)
    openPrivateCall(caller, callee)
    await simulation.advanceTime(200)

    caller.client.talk.releaseMember(callee.id)
    await simulation.advanceTime(150)

    expectLevel(
      measureToneDb(await simulation.recordOutput(third, 50), 400),
      SPEECH_DB + LISTEN_LEVEL_DB,
    )
  })
})
