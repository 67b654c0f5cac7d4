import {
  decodeAudioFrame,
  FRAME_DURATION_MS,
  FRAME_SAMPLE_COUNT,
  PRIORITY_TARGET,
} from "@oncans/protocol"
import { describe, it } from "vitest"
import { loadNativeBinding } from "../nativeBinding"
import { createTone, measureToneDb } from "../signals"
import {
  expectLevel,
  LISTEN_LEVEL_DB,
  openPrivateCall,
  SPEECH_DB,
  startSimulation,
} from "./simulation"

const PROGRAMME_HZ = 400
const PROGRAMME_DB = -20
const HEARD_PROGRAMME_DB = PROGRAMME_DB + LISTEN_LEVEL_DB
const DIRECTOR_HZ = 1500
const DUCK_DB = -20

/** Another core encodes the programme tone. */
async function startProgrammeFeed({ server, id, lineIds, timers }) {
  const production = await server.hub.getProduction(id)
  const feed = production.openFeed(lineIds.programme, () => undefined)
  const { NativeCore, NativeDevice } = loadNativeBinding()
  const encoder = new NativeCore({ isClockSimulated: true })
  const device = new NativeDevice(encoder, FRAME_SAMPLE_COUNT, 0)
  encoder.setSocketOpen(true)
  encoder.setTalkTargets([lineIds.programme])
  device.setStreamsEnabled({ capture: true, render: false })
  device.scheduleInput(createTone(PROGRAMME_HZ, PROGRAMME_DB, 5000), 0)

  function sendFrame() {
    device.advanceClock(timers.getMonotonicMs())
    feed.sendFrame(decodeAudioFrame(encoder.takeFrame() ?? new Uint8Array()))
    timers.startTimer(sendFrame, FRAME_DURATION_MS)
  }
  timers.startTimer(sendFrame, FRAME_DURATION_MS)
}

async function startShow() {
  const simulation = await startSimulation()
  const [director, presenter, camera] = await simulation.joinPhones(
    "director",
    "presenter",
    "camera1",
  )
  presenter.client.settings.updateAudio({
    duckProgrammeDb: 0,
    duckPriorityDb: 0,
    duckPrivateDb: 0,
  })
  await startProgrammeFeed(simulation)
  simulation.startSpeech(director, DIRECTOR_HZ)
  await simulation.advanceTime(100)
  return { ...simulation, director, presenter, camera }
}

async function measureOutputDb(show, phone, frequencyHz) {
  return measureToneDb(await show.recordOutput(phone, 20), frequencyHz)
}

describe.each([
  {
    call: "IFB (acceptance check 6)",
    duckSetting: "duckProgrammeDb",
    startCall: ({ director, lineIds }) =>
      director.client.talk.pressKey(lineIds.ifb),
    callGainDb: LISTEN_LEVEL_DB,
    otherMemberDuckDb: 0,
  },
  {
    call: "a priority call",
    duckSetting: "duckPriorityDb",
    startCall: ({ director }) => director.client.talk.pressKey(PRIORITY_TARGET),
    callGainDb: 0,
    otherMemberDuckDb: DUCK_DB,
  },
  {
    call: "a private call",
    duckSetting: "duckPrivateDb",
    startCall: ({ director, presenter }) =>
      openPrivateCall(director, presenter),
    callGainDb: 0,
    otherMemberDuckDb: 0,
  },
])("$call", ({ duckSetting, startCall, callGainDb, otherMemberDuckDb }) => {
  async function startShowWithCall() {
    const show = await startShow()
    show.presenter.client.settings.updateAudio({ [duckSetting]: DUCK_DB })
    startCall(show)
    await show.advanceTime(100)
    return show
  }

  it("lowers programme by the duck depth for the addressed member", async () => {
    const show = await startShowWithCall()

    expectLevel(
      await measureOutputDb(show, show.presenter, PROGRAMME_HZ),
      HEARD_PROGRAMME_DB + DUCK_DB,
    )
  })

  it("does not lower the director's voice", async () => {
    const show = await startShowWithCall()

    expectLevel(
      await measureOutputDb(show, show.presenter, DIRECTOR_HZ),
      SPEECH_DB + callGainDb,
    )
  })

  it(`changes programme by ${otherMemberDuckDb} dB for another member`, async () => {
    const show = await startShowWithCall()

    expectLevel(
      await measureOutputDb(show, show.camera, PROGRAMME_HZ),
      HEARD_PROGRAMME_DB + otherMemberDuckDb,
    )
  })

  it("restores programme within 200 ms of its end", async () => {
    const show = await startShowWithCall()

    show.director.client.talk.endAllTalk()
    await show.advanceTime(170)

    expectLevel(
      await measureOutputDb(show, show.presenter, PROGRAMME_HZ),
      HEARD_PROGRAMME_DB,
    )
  })
})
