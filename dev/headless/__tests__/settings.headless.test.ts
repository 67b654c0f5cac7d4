import { describe, expect, it } from "vitest"
import { SILENCE_DB } from "@/services/device/audioEngine"
import { measureToneDb } from "../signals"
import {
  expectLevel,
  LISTEN_LEVEL_DB,
  SPEECH_DB,
  startSimulation,
} from "./simulation"

const OWN_HZ = 400
const OTHER_HZ = 1500
const HEARD_DB = SPEECH_DB + LISTEN_LEVEL_DB

/** Two members talk on one line, each with a tone of their own. */
async function startConversation() {
  const simulation = await startSimulation()
  const [phone, otherPhone] = await simulation.joinPhones("camera1", "camera2")
  const lineId = simulation.lineIds.cameras
  phone.client.talk.pressKey(lineId)
  otherPhone.client.talk.pressKey(lineId)
  simulation.startSpeech(phone, OWN_HZ)
  simulation.startSpeech(otherPhone, OTHER_HZ)

  async function measureSettledDb(listener, frequencyHz) {
    await simulation.advanceTime(100)
    return measureToneDb(
      await simulation.recordOutput(listener, 100),
      frequencyHz,
    )
  }

  return { phone, otherPhone, lineId, measureSettledDb }
}

describe("audio settings", () => {
  it.each([-12, 0, 18])("applies a mic gain of %i dB", async (micGainDb) => {
    const { phone, otherPhone, measureSettledDb } = await startConversation()

    phone.client.settings.updateAudio({ micGainDb })

    expectLevel(
      await measureSettledDb(otherPhone, OWN_HZ),
      HEARD_DB + micGainDb,
    )
  })

  it("applies the listen level", async () => {
    const { phone, lineId, measureSettledDb } = await startConversation()

    phone.client.settings.updateLine(lineId, { listenLevel: 10 })

    expectLevel(await measureSettledDb(phone, OTHER_HZ), SPEECH_DB - 20)
  })

  it.each([
    { noiseGateDb: SPEECH_DB - 2, expectedDb: HEARD_DB },
    { noiseGateDb: SPEECH_DB + 2, expectedDb: SILENCE_DB },
  ])(
    "applies a gate of $noiseGateDb dB to speech at -30 dB",
    async ({ noiseGateDb, expectedDb }) => {
      const { phone, otherPhone, measureSettledDb } = await startConversation()

      phone.client.settings.updateAudio({ noiseGateDb })

      expectLevel(await measureSettledDb(otherPhone, OWN_HZ), expectedDb)
    },
  )

  it("plays sidetone at its level on the earpiece", async () => {
    const { phone, measureSettledDb } = await startConversation()

    phone.client.settings.updateAudio({ sidetone: 50 })

    expectLevel(await measureSettledDb(phone, OWN_HZ), SPEECH_DB - 6)
  })

  it("plays no sidetone on the loudspeaker", async () => {
    const { phone, measureSettledDb } = await startConversation()

    phone.client.settings.updateAudio({ sidetone: 100, route: "speaker" })

    expect(await measureSettledDb(phone, OWN_HZ)).toBeLessThan(SPEECH_DB - 55)
    expectLevel(await measureSettledDb(phone, OTHER_HZ), HEARD_DB)
  })

  it("silences playback during talk when muteHeadsetWhileTalking is true", async () => {
    const { phone, measureSettledDb } = await startConversation()

    phone.client.settings.updateAudio({ muteHeadsetWhileTalking: true })

    expect(await measureSettledDb(phone, OTHER_HZ)).toBe(SILENCE_DB)
  })

  it("restores playback after talk when muteHeadsetWhileTalking is true", async () => {
    const { phone, lineId, measureSettledDb } = await startConversation()
    phone.client.settings.updateAudio({ muteHeadsetWhileTalking: true })
    await measureSettledDb(phone, OTHER_HZ)

    phone.client.talk.releaseKey(lineId)

    expectLevel(await measureSettledDb(phone, OTHER_HZ), HEARD_DB)
  })
})
