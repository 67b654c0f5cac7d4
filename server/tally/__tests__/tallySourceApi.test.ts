import { describe, expect, it } from "vitest"
import { startSharedServer } from "../../__tests__/serverFixture"
import { startGalleryShow } from "../../gallery/__tests__/galleryFixture"
import { addTallySource, connectTcpMixer, sendDatagram } from "./fakeMixers"
import { createTsl31Message } from "./packets"

const server = await startSharedServer()

describe("creating a tally source", () => {
  it.each([
    ["listenPort", { listenPort: null }],
    ["mixerHost", { mixerHost: "http://localhost/" }],
    ["0–126", { inputMappings: [{ index: 127, memberId: "camera" }] }],
    [
      'memberId "absent"',
      { inputMappings: [{ index: 1, memberId: "absent" }] },
    ],
  ])(
    "refuses invalid input with a message that names %s",
    async (expectedText, fields) => {
      const response = await addTallySource(
        await startGalleryShow(server),
        fields,
      )

      expect(response).toEqual({
        code: "invalid_input",
        message: expect.stringContaining(expectedText),
      })
    },
  )

  it("refuses a port that is in use", async () => {
    const response = await addTallySource(await startGalleryShow(server), {
      listenPort: server.port,
    })

    expect(response.code).toBe("port_unavailable")
  })
})

describe("changing a tally source", () => {
  it("reopens the same port with the new settings", async () => {
    const show = await startGalleryShow(server)
    const source = await addTallySource(show, { transport: "udp" })

    await show.sendAdminRequest("PATCH", `/tally-sources/${source.id}`, {
      programTallyNumber: 1,
    })
    sendDatagram(source, createTsl31Message(1, "program"))

    await expect.poll(() => show.getTally("camera1")).toBe("preview")
  })

  it("validates the change together with the stored fields", async () => {
    const show = await startGalleryShow(server)
    const inputMappings = [{ index: 500, memberId: show.memberIds.camera1 }]
    const source = await addTallySource(show, {
      protocol: "tsl50",
      inputMappings,
    })

    const { status } = await show.sendAdminRequest(
      "PATCH",
      `/tally-sources/${source.id}`,
      { protocol: "tsl31" },
    )

    expect(status).toBe(400)
  })
})

describe("deleting", () => {
  it("a member removes their mapping", async () => {
    const show = await startGalleryShow(server)
    const source = await addTallySource(show)

    await show.sendAdminRequest("DELETE", `/members/${show.memberIds.camera1}`)

    const { body } = await show.sendAdminRequest(
      "GET",
      `/tally-sources/${source.id}`,
    )
    expect(body.inputMappings).toEqual([
      { index: 2, memberId: show.memberIds.camera2 },
    ])
  })

  it("a source turns its members' tally off", async () => {
    const show = await startGalleryShow(server)
    const source = await addTallySource(show)

    await show.sendAdminRequest("DELETE", `/tally-sources/${source.id}`)
    await show.waitForDelivery()

    expect(show.getTally("camera1")).toBe("off")
  })

  it("a production closes its source's port", async () => {
    const show = await startGalleryShow(server)
    const source = await addTallySource(show)

    await show.sendAdminRequest("DELETE", "")

    await expect(connectTcpMixer(source)).rejects.toThrow("ECONNREFUSED")
  })
})
