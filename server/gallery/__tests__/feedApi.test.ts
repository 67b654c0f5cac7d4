import { once } from "node:events"
import { request } from "node:http"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { startSharedServer } from "../../__tests__/serverFixture"
import { createManualClock } from "../../live/__tests__/support/manualClock"
import { REPLACEMENT_DELAY_MS } from "../feedRegistry"
import { FEED_IDLE_TIMEOUT_MS } from "../feedUpload"
import { startGalleryShow } from "./galleryFixture"
import {
  createAudioPages,
  createHeaderPages,
  createOggPage,
  createOggStream,
} from "./oggStream"

const clock = createManualClock()
const server = await startSharedServer({ clock })

function openFeed(
  show,
  bytes,
  { lineId = show.lineIds.programme, apiKey = show.key.apiKey } = {},
) {
  const upload = request(
    `${server.url}${show.productionPath}/lines/${lineId}/feed`,
    {
      method: "PUT",
      headers: {
        Authorization: `Bearer ${apiKey}`,
        "Content-Type": "audio/ogg",
      },
    },
  )
  const status = once(upload, "response").then(
    ([response]) => response.resume().statusCode,
    () => null,
  )
  upload.on("error", () => upload.destroy())
  onTestFinished(() => void upload.destroy())
  upload.write(bytes)
  return { upload, status }
}

function listFeedStates({ clients }) {
  return clients.presenter.messages
    .filter(({ type }) => type === "feedStatus")
    .map(({ live }) => live)
}

function listTimestamps({ clients }) {
  return clients.presenter.frames.map(({ timestamp }) => timestamp)
}

/** The presenter has received the feed's first frame. */
async function startLiveFeed() {
  const show = await startGalleryShow(server)
  const feed = openFeed(show, createOggStream(1))
  await expect.poll(() => show.clients.presenter.frames).toHaveLength(1)
  return { show, ...feed }
}

describe("a programme feed", () => {
  it("plays each packet as it arrives, with consecutive timestamps", async () => {
    const { show, upload } = await startLiveFeed()

    upload.write(createAudioPages(2))

    await expect.poll(() => listTimestamps(show)).toEqual([0, 480, 960])
  })

  it("does not reach a member without the line", async () => {
    const { show } = await startLiveFeed()

    await show.waitForDelivery()

    expect(show.clients.camera2.frames).toEqual([])
  })

  it("answers 204 at its end", async () => {
    const { upload, status } = await startLiveFeed()

    upload.end()

    expect(await status).toBe(204)
  })

  it("has no request timeout", () => {
    expect(server.app.server).toMatchObject({ requestTimeout: 0, timeout: 0 })
  })

  it("is live in the console", async () => {
    const { show } = await startLiveFeed()

    const { body } = await show.sendAdminRequest("GET", "/feeds")

    expect(body).toMatchObject([
      { lineId: show.lineIds.programme, liveFeed: { apiKeyId: show.key.id } },
    ])
  })

  it("stops being live when the sender disconnects", async () => {
    const { show, upload } = await startLiveFeed()

    upload.destroy()

    await expect.poll(() => listFeedStates(show)).toEqual([true, false])
  })

  it("is not live during a pause, and resumes after it", async () => {
    const { show, upload } = await startLiveFeed()

    clock.advanceTime(FEED_IDLE_TIMEOUT_MS)
    upload.write(createAudioPages(1))

    await expect.poll(() => listFeedStates(show)).toEqual([true, false, true])
  })

  it("ends with 401 when its API key is revoked", async () => {
    const { show, status } = await startLiveFeed()

    await show.sendAdminRequest("DELETE", `/api-keys/${show.key.id}`)

    expect(await status).toBe(401)
  })

  it("ends with 404 when its line is deleted", async () => {
    const { show, status } = await startLiveFeed()

    await show.sendAdminRequest("DELETE", `/lines/${show.lineIds.programme}`)

    expect(await status).toBe(404)
  })

  it("is refused on a party line before any audio", async () => {
    const show = await startGalleryShow(server)

    expect(
      await openFeed(show, createHeaderPages(), {
        lineId: show.lineIds.cameras,
      }).status,
    ).toBe(400)
  })

  it("is refused with another production's API key", async () => {
    const show = await startGalleryShow(server)
    const { key } = await startGalleryShow(server)

    expect(
      await openFeed(show, createOggStream(1), { apiKey: key.apiKey }).status,
    ).toBe(403)
  })
})

describe("a second feed on the line", () => {
  /** Resolves once the server has read its first packet. */
  async function openSecondFeed(show) {
    const setTimeoutSpy = vi.spyOn(clock, "setTimeout")
    onTestFinished(() => setTimeoutSpy.mockRestore())
    const feed = openFeed(show, createOggStream(2))
    await expect
      .poll(() => setTimeoutSpy)
      .toHaveBeenCalledWith(expect.any(Function), REPLACEMENT_DELAY_MS)
    return feed
  }

  it("ends the first with 409", async () => {
    const { show, status } = await startLiveFeed()
    await openSecondFeed(show)

    clock.advanceTime(REPLACEMENT_DELAY_MS)

    expect(await status).toBe(409)
  })

  it("plays from its first packet", async () => {
    const { show } = await startLiveFeed()
    await show.resetRecords()
    await openSecondFeed(show)

    clock.advanceTime(REPLACEMENT_DELAY_MS)

    await expect.poll(() => listTimestamps(show)).toEqual([0, 480])
  })

  it("plays although it is shorter than the replacement delay", async () => {
    const { show } = await startLiveFeed()
    await show.resetRecords()

    openFeed(show, createOggStream(2)).upload.end()

    await expect.poll(() => listTimestamps(show)).toEqual([0, 480])
  })

  it("ends an older request that has sent no audio yet", async () => {
    const show = await startGalleryShow(server)
    const playFeedSpy = vi.spyOn(server.equipment.feeds, "playFeed")
    onTestFinished(() => playFeedSpy.mockRestore())
    const { status } = openFeed(show, createHeaderPages())
    await expect.poll(() => playFeedSpy).toHaveBeenCalled()

    openFeed(show, createOggStream(1))

    expect(await status).toBe(409)
  })

  it("ends with 404 if the line is deleted during the delay", async () => {
    const { show } = await startLiveFeed()
    const { status } = await openSecondFeed(show)
    await show.sendAdminRequest("DELETE", `/lines/${show.lineIds.programme}`)

    clock.advanceTime(REPLACEMENT_DELAY_MS)

    expect(await status).toBe(404)
  })
})

describe.each([
  ["WAV", Buffer.from("RIFF....WAVEfmt ".padEnd(100)), "Ogg Opus"],
  ["Ogg Vorbis", createOggPage(Buffer.from("\x01vorbis")), "codec is not Opus"],
  ["surround Opus", createHeaderPages(1), "multichannel"],
  ["120 ms packets", createOggStream(1, Buffer.of(0xfb, 6)), "received 120 ms"],
  ["a minute of audio at once", createOggStream(6000), "faster than real time"],
])("a feed of %s", (_name, bytes, expectedReason) => {
  it("is refused with a reason that the console shows", async () => {
    const show = await startGalleryShow(server)

    expect(await openFeed(show, bytes).status).toBe(400)

    const { body } = await show.sendAdminRequest("GET", "/feeds")
    expect(body[0].lastRefusal).toContain(expectedReason)
  })

  it("does not disturb the live feed", async () => {
    const { show, upload, status } = await startLiveFeed()

    await openFeed(show, bytes).status
    upload.end(createAudioPages(1))
    await status
    await show.waitForDelivery()

    expect(listTimestamps(show)).toEqual([0, 480])
  })
})
