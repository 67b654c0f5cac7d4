import { describe, expect, vi } from "vitest"
import { applyGalleryEvent, applyMixerTally } from "../control/events"
import { createEvent, getFrameTargets } from "./support/messages"
import { fakeServerTest } from "./support/servers"

const FRAME = { packet: Uint8Array.of(1), timestamp: 0, isLast: false }

const it = fakeServerTest.extend("production", ({ server, show }) =>
  server.hub.getProduction(show.productionId),
)

describe("a feed", () => {
  it("is heard by the members of its line only", async ({
    production,
    show,
  }) => {
    const feed = production.openFeed(show.lineIds.programme, vi.fn())

    feed.sendFrame(FRAME)
    await show.waitForDelivery()

    expect(getFrameTargets(show.clients.presenter)).toEqual([
      [show.lineIds.programme],
    ])
    expect(show.clients.camera2.frames).toEqual([])
  })

  it("sends its status to the members of its line only", async ({
    production,
    show,
  }) => {
    const lineId = show.lineIds.programme

    production.openFeed(lineId, vi.fn()).close()
    await show.waitForDelivery()

    expect(show.clients.presenter.messages).toEqual([
      { type: "feedStatus", lineId, live: true },
      { type: "feedStatus", lineId, live: false },
    ])
    expect(show.clients.camera2.messages).toEqual([])
  })

  it("sends its status to a member who connects later", async ({
    production,
    show,
  }) => {
    production.openFeed(show.lineIds.programme, vi.fn())

    const client = await show.connectMember("presenter")
    await client.waitForRoundTrip()

    expect(client.messages[2]).toMatchObject({ type: "feedStatus", live: true })
  })

  it("is told when a newer feed replaces it", ({ production, show }) => {
    const onEnd = vi.fn()
    production.openFeed(show.lineIds.programme, onEnd)

    production.openFeed(show.lineIds.programme, vi.fn())

    expect(onEnd).toHaveBeenCalledExactlyOnceWith("replaced")
  })

  it("has no effect on the line once it is replaced", async ({
    production,
    show,
  }) => {
    const replacedFeed = production.openFeed(show.lineIds.programme, vi.fn())
    await show.resetRecords()
    production.openFeed(show.lineIds.programme, vi.fn())

    replacedFeed.sendFrame(FRAME)
    replacedFeed.close()
    await show.waitForDelivery()

    expect(show.clients.presenter.frames).toEqual([])
    expect(show.clients.presenter.messages).toEqual([])
  })

  it("ends when its line becomes a party line", async ({
    server,
    production,
    show,
  }) => {
    const onEnd = vi.fn()
    production.openFeed(show.lineIds.programme, onEnd)

    await server.admin.updateLine(show.productionId, show.lineIds.programme, {
      kind: "party",
    })

    expect(onEnd).toHaveBeenCalledExactlyOnceWith("lineRemoved")
  })

  it("is refused on a party line", ({ production, show }) => {
    expect(() => production.openFeed(show.lineIds.cameras, vi.fn())).toThrow(
      'must have kind "programme"',
    )
  })
})

describe("an event from equipment", () => {
  it("carries the equipment's id", async ({ production, show }) => {
    applyGalleryEvent(production, "apiKey1", {
      type: "countIn",
      targetId: null,
      value: 5,
    })
    await show.waitForDelivery()

    expect(show.clients.camera1.getEvents()).toMatchObject([
      { type: "countIn", fromId: "apiKey1" },
    ])
  })
})

describe("mixer tally", () => {
  function setCamera1Tally(production, show, tally) {
    applyMixerTally(
      production,
      "mixer1",
      new Map([[show.memberIds.camera1, tally]]),
    )
  }

  it("sends one event and one roster update for a repeated value", async ({
    production,
    show,
  }) => {
    setCamera1Tally(production, show, "program")
    setCamera1Tally(production, show, "program")
    await show.waitForDelivery()

    expect(show.clients.camera1.messages).toMatchObject([
      { event: { type: "tally", value: "program", fromId: "mixer1" } },
      { member: { tally: "program" } },
    ])
  })

  it("sends unknown in the roster only", async ({ production, show }) => {
    setCamera1Tally(production, show, "unknown")
    await show.waitForDelivery()

    expect(show.clients.camera1.messages).toMatchObject([
      { member: { tally: "unknown" } },
    ])
  })

  it("suppresses a manual tally event while it says programme", async ({
    production,
    show,
  }) => {
    setCamera1Tally(production, show, "program")
    await show.resetRecords()

    show.clients.director.sendMessage(
      createEvent("tally", show.memberIds.camera1, "off"),
    )
    await show.waitForDelivery()

    expect(show.clients.camera1.messages).toEqual([])
  })
})
