import { expect, it, vi } from "vitest"
import { createAudioEngine } from "../audioEngine"
import { createFakeModule } from "./fakeModule"

function createTestEngine() {
  let revision = 0
  const nativeModule = createFakeModule({
    startAudio: vi.fn(),
    setTalkTargets: () => ++revision,
    setPlaybackMix: vi.fn(),
    getMicrophoneLevelDb: () => -30,
    getLineLevelDb: (lineId) => (lineId === "cameras" ? -12 : -100),
  })
  return { nativeModule, engine: createAudioEngine(nativeModule, null) }
}

it("gives overlapping starts their own results", async () => {
  const { nativeModule, engine } = createTestEngine()
  const starts = [
    engine.startAudio({ captureEnabled: true }),
    engine.startAudio({ captureEnabled: false }),
  ]

  nativeModule.emitEvent("onAudioStartResult", {
    failure: "microphoneUnavailable",
  })
  nativeModule.emitEvent("onAudioStartResult", { failure: null })

  expect(await Promise.all(starts)).toEqual(["microphoneUnavailable", null])
})

it("resolves target changes in order, up to the flushed revision", async () => {
  const { nativeModule, engine } = createTestEngine()
  const flushedTargets = []
  const changes = ["cameras", "floor", "sound"].map(async (target) => {
    await engine.setTalkTargets([target])
    flushedTargets.push(target)
  })

  nativeModule.emitEvent("onTalkFlushed", { revision: 2 })
  await changes[1]

  expect(flushedTargets).toEqual(["cameras", "floor"])
})

it("passes each line's gain at the index of its id", () => {
  const { nativeModule, engine } = createTestEngine()

  engine.setPlaybackMix({
    lineGains: { cameras: 0.8, floor: 0.1 },
    isMuted: true,
  })

  expect(nativeModule.setPlaybackMix).toHaveBeenCalledWith(
    ["cameras", "floor"],
    [0.8, 0.1],
    true,
  )
})

it("reads the levels of the lines in the latest mix", () => {
  const { engine } = createTestEngine()

  engine.setPlaybackMix({ lineGains: { sound: 1 }, isMuted: false })
  engine.setPlaybackMix({ lineGains: { cameras: 1, floor: 0 }, isMuted: false })

  expect(engine.getLevels()).toEqual({
    microphoneDb: -30,
    lineDb: { cameras: -12, floor: -100 },
  })
})

it("offers only the headset button on iOS", () => {
  const { engine } = createTestEngine()

  expect(engine.capabilities).toEqual({
    hasVolumeKeyTalk: false,
    hasHeadsetButtonTalk: true,
    canSetSystemVolume: false,
  })
})
