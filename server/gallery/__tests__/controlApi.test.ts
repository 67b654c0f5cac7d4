import { describe, expect, it } from "vitest"
import { queryDatabase } from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"
import { startGalleryShow } from "./galleryFixture"

const COUNT_IN = { type: "countIn", targetId: null, value: 10 }

const server = await startSharedServer()

async function getRosterEntry(show, memberKey) {
  const { body } = await server.sendRequest(
    "GET",
    `${show.productionPath}/roster`,
    { token: show.key.apiKey },
  )
  return body.find(({ id }) => id === show.memberIds[memberKey])
}

describe("the control API", () => {
  it("sets a member's tally", async () => {
    const show = await startGalleryShow(server)

    const { status } = await show.sendEvent({
      type: "tally",
      targetId: show.memberIds.camera1,
      value: "program",
    })

    expect(status).toBe(204)
    await expect.poll(() => show.getTally("camera1")).toBe("program")
  })

  it("sends a count-in from the API key", async () => {
    const show = await startGalleryShow(server)

    await show.sendEvent(COUNT_IN)

    await expect
      .poll(() => show.clients.camera2.getEvents())
      .toMatchObject([{ ...COUNT_IN, fromId: show.key.id }])
  })

  it("clears a member's talk", async () => {
    const show = await startGalleryShow(server)
    show.clients.camera1.sendMessage({
      type: "talk",
      lineId: show.lineIds.cameras,
      mode: "latched",
    })
    await expect
      .poll(() => getRosterEntry(show, "camera1"))
      .toMatchObject({ talkingOn: [show.lineIds.cameras] })

    await show.sendEvent({
      type: "clearTalk",
      targetId: show.memberIds.camera1,
    })

    expect((await getRosterEntry(show, "camera1")).talkingOn).toEqual([])
  })

  it("omits a private call from the roster", async () => {
    const show = await startGalleryShow(server)

    show.clients.camera1.sendMessage({
      type: "private",
      targetId: show.memberIds.camera2,
    })
    await show.waitForDelivery()

    expect(await getRosterEntry(show, "camera1")).toMatchObject({
      online: true,
      talkingOn: [],
    })
  })

  it.each([
    [{ type: "remove", targetId: "camera" }, 400],
    [{ type: "priorityStart", targetId: null }, 400],
    [{ ...COUNT_IN, value: 31 }, 400],
    [{ ...COUNT_IN, targetId: "absent" }, 404],
  ])("refuses %j with %i", async (event, expectedStatus) => {
    const show = await startGalleryShow(server)

    expect((await show.sendEvent(event)).status).toBe(expectedStatus)
  })

  it("refuses a member's token", async () => {
    const show = await startGalleryShow(server)

    expect(
      (await show.sendEvent(COUNT_IN, show.credentials.operator.token)).status,
    ).toBe(401)
  })
})

describe("an API key", () => {
  it("is not listed after its creation", async () => {
    const show = await startGalleryShow(server)

    const { body } = await show.sendAdminRequest("GET", "/api-keys")

    expect(body).toEqual([
      { id: show.key.id, name: "Gallery", createdAt: show.key.createdAt },
    ])
  })

  it("is stored only as a hash", async () => {
    const { key } = await startGalleryShow(server)

    const storedText = JSON.stringify(
      await queryDatabase(server.databaseUrl, "select * from api_keys"),
    )

    expect(storedText).toContain(key.id)
    expect(storedText).not.toContain(key.apiKey)
  })

  it("can be renamed", async () => {
    const show = await startGalleryShow(server)

    await show.sendAdminRequest("PATCH", `/api-keys/${show.key.id}`, {
      name: "Sound desk",
    })

    expect(
      (await show.sendAdminRequest("GET", `/api-keys/${show.key.id}`)).body
        .name,
    ).toBe("Sound desk")
  })

  it("is forbidden in another production", async () => {
    const show = await startGalleryShow(server)
    const { key } = await startGalleryShow(server)

    expect((await show.sendEvent(COUNT_IN, key.apiKey)).status).toBe(403)
  })

  it("is refused once revoked", async () => {
    const show = await startGalleryShow(server)

    await show.sendAdminRequest("DELETE", `/api-keys/${show.key.id}`)

    expect((await show.sendEvent(COUNT_IN)).status).toBe(401)
  })
})
