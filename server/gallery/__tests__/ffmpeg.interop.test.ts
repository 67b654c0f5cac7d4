import { createFeedUrl, getFeedOutputArguments } from "@oncans/protocol/admin"
import { execa } from "execa"
import { setTimeout } from "node:timers/promises"
import { describe, expect, it, onTestFinished } from "vitest"
import which from "which"
import { createRealTimeAudio } from "@/dev/headless/headlessAudio"
import { joinHeadlessClient } from "@/dev/headless/headlessClient"
import { measureToneDb } from "@/dev/headless/signals"
import { startSharedServer } from "../../__tests__/serverFixture"
import { startGalleryShow } from "./galleryFixture"

const TONE_HZ = 1000
const TONE = `0.1*sin(2*PI*${TONE_HZ}*t)`
/** The tone's RMS level at the default listen level, 80. */
const EXPECTED_DB = 20 * Math.log10((0.1 / Math.SQRT2) * 0.8)
const MEASUREMENT_MS = 100

const ffmpegPath = await which("ffmpeg")
const server = await startSharedServer()

/** Runs the console's command. FFmpeg takes the last value of an option that `overrides` repeats. */
function startFfmpeg(show, { inputOptions = ["-re"], overrides = [] } = {}) {
  const feedUrl = createFeedUrl(
    server.url,
    show.productionId,
    show.lineIds.programme,
  )
  const outputArguments = getFeedOutputArguments(
    feedUrl,
    show.key.apiKey,
  ).toSpliced(-1, 0, ...overrides)
  const ffmpeg = execa(
    ffmpegPath,
    [
      ...inputOptions,
      "-f",
      "lavfi",
      "-i",
      `aevalsrc=${TONE}|${TONE}:s=48000:n=480,aformat=s16`,
      ...outputArguments,
    ],
    { reject: false, stdin: "ignore" },
  )
  onTestFinished(() => void ffmpeg.kill())
  return ffmpeg
}

async function joinPresenter(show) {
  const audio = createRealTimeAudio()
  onTestFinished(audio.close)
  const { appUrl } = await show.createInvite("presenter")
  const client = await joinHeadlessClient(appUrl, audio)
  onTestFinished(client.stop)
  return audio.device
}

async function measureOutputDb(device) {
  device.startRecording()
  await setTimeout(MEASUREMENT_MS)
  return measureToneDb(device.stopRecording(), TONE_HZ)
}

describe("a tone from FFmpeg", () => {
  it.each([
    ["10", "1"],
    ["10", "2"],
    ["20", "1"],
    ["20", "2"],
  ])(
    "plays at its level with %s ms packets in %s channels",
    async (durationMs, channelCount) => {
      const show = await startGalleryShow(server)
      const device = await joinPresenter(show)

      void startFfmpeg(show, {
        overrides: ["-frame_duration", durationMs, "-ac", channelCount],
      })

      await expect
        .poll(() => measureOutputDb(device))
        .toBeCloseTo(EXPECTED_DB, 0)
      expect(show.clients.camera1.frames[1].timestamp).toBe(
        48 * Number(durationMs),
      )
    },
  )

  it("drops by 20 dB during IFB, and returns after it", async () => {
    const show = await startGalleryShow(server)
    const device = await joinPresenter(show)
    const ifbTalk = { type: "talk", lineId: show.lineIds.ifb }
    void startFfmpeg(show)
    await expect.poll(() => measureOutputDb(device)).toBeCloseTo(EXPECTED_DB, 0)

    show.clients.director.sendMessage({ ...ifbTalk, mode: "holding" })
    await expect
      .poll(() => measureOutputDb(device))
      .toBeCloseTo(EXPECTED_DB - 20, 0)

    show.clients.director.sendMessage({ ...ifbTalk, mode: "idle" })
    await expect.poll(() => measureOutputDb(device)).toBeCloseTo(EXPECTED_DB, 0)
  })
})

describe("FFmpeg", () => {
  it("exits with 0 at the end of its input", async () => {
    const show = await startGalleryShow(server)

    const { exitCode } = await startFfmpeg(show, { overrides: ["-t", "1"] })

    expect(exitCode).toBe(0)
    await expect
      .poll(() => show.clients.camera1.frames.length)
      .toBeGreaterThanOrEqual(100)
  })

  it("is stopped when it reads its input without -re", async () => {
    const show = await startGalleryShow(server)

    const { failed } = await startFfmpeg(show, { inputOptions: [] })

    const { body } = await show.sendAdminRequest("GET", "/feeds")
    expect(failed).toBe(true)
    expect(body[0].lastRefusal).toContain("put -re before -i")
  })
})
