import { describe, expect, vi } from "vitest"
import { connectSocket, openSocket } from "@/dev/socketClient/connect"
import { redeemInvite, sendRequest } from "@/dev/testServer"
import { RETRY_INTERVAL_MS } from "../retryQueue"
import { createEvent } from "./support/messages"
import { fakeServerTest as it } from "./support/servers"
import { seedShow } from "./support/show"

/**
 * Runs `trigger`, and holds the answer to the first `methodName` query that it
 * causes. Resolves to the trigger's result and a function that releases the answer.
 */
function holdAnswer(server, methodName, trigger) {
  const runQuery = server.database[methodName].bind(server.database)
  return new Promise((resolve) => {
    server.database[methodName] = async (id) => {
      server.database[methodName] = runQuery
      const answer = await runQuery(id)
      await new Promise((releaseAnswer) => resolve([result, releaseAnswer]))
      return answer
    }
    const result = trigger()
  })
}

function startCamera1Handshake(server, show, methodName = "verifyToken") {
  return holdAnswer(server, methodName, () =>
    openSocket(show.credentials.camera1),
  )
}

describe("a pending handshake", () => {
  it.for(["verifyToken", "loadProduction"])(
    "closes with 4401 after a logout during %s",
    async (methodName, { server }) => {
      const show = await seedShow(server)
      const [client, releaseAnswer] = await startCamera1Handshake(
        server,
        show,
        methodName,
      )

      await sendRequest(
        server.url,
        "POST",
        "/auth/logout",
        show.credentials.camera1,
      )
      releaseAnswer()

      expect(await client.waitForClose()).toBe(4401)
      expect(client.messages).toEqual([])
    },
  )

  it("closes with 4401 after the member's removal", async ({
    server,
    show,
  }) => {
    const [client, releaseAnswer] = await startCamera1Handshake(server, show)

    show.clients.operator.sendMessage(
      createEvent("remove", show.memberIds.camera1),
    )
    await show.clients.camera1.waitForClose()
    releaseAnswer()

    expect(await client.waitForClose()).toBe(4401)
  })

  it("closes with 4403 after the production's deletion", async ({
    server,
    show,
  }) => {
    const [client, releaseAnswer] = await startCamera1Handshake(server, show)

    await server.admin.deleteProduction(show.productionId)
    releaseAnswer()

    expect(await client.waitForClose()).toBe(4403)
  })

  it("closes with 4409 after a newer connection of the member is admitted", async ({
    server,
    show,
  }) => {
    const [olderClient, releaseAnswer] = await startCamera1Handshake(
      server,
      show,
    )

    const newerClient = await show.connectMember("camera1")
    releaseAnswer()

    expect(await olderClient.waitForClose()).toBe(4409)
    await expect(newerClient.waitForRoundTrip()).resolves.toBeUndefined()
  })

  it("closes with 1012 when the server closes", async ({ server, show }) => {
    const [client] = await startCamera1Handshake(server, show)

    await server.close()

    expect(await client.waitForClose()).toBe(1012)
  })

  it("does not replace the member's connection if its own client has gone", async ({
    server,
    show,
  }) => {
    const [client, releaseAnswer] = await startCamera1Handshake(server, show)

    client.webSocket.terminate()
    await client.waitForClose()
    await show.waitForDelivery()
    releaseAnswer()

    await expect(
      show.clients.camera1.waitForRoundTrip(),
    ).resolves.toBeUndefined()
  })

  it("gets a change that was committed during the production's first load", async ({
    server,
  }) => {
    const show = await seedShow(server)
    const [client, releaseAnswer] = await startCamera1Handshake(
      server,
      show,
      "loadProduction",
    )

    const update = server.admin.updateMember(
      show.productionId,
      show.memberIds.camera1,
      { lines: [] },
    )
    releaseAnswer()
    await update

    await expect.poll(() => client.config?.lines).toEqual([])
  })
})

describe("reloading a production", () => {
  function renameCamera1(server, show, displayName) {
    return server.admin.updateMember(
      show.productionId,
      show.memberIds.camera1,
      { displayName },
    )
  }

  it("ends with the later of two changes when the earlier read is slow", async ({
    server,
    show,
  }) => {
    const [firstUpdate, releaseAnswer] = await holdAnswer(
      server,
      "loadProduction",
      () => renameCamera1(server, show, "Jib"),
    )

    const secondUpdate = renameCamera1(server, show, "Steadicam")
    await show.waitForDelivery()
    releaseAnswer()
    await Promise.all([firstUpdate, secondUpdate])
    await show.waitForDelivery()

    expect(
      show.clients.director.roster.get(show.memberIds.camera1).displayName,
    ).toBe("Steadicam")
  })

  it("retries a failed read", async ({ server, show }) => {
    vi.spyOn(server.database, "loadProduction").mockRejectedValueOnce(
      new Error("down"),
    )
    await renameCamera1(server, show, "Jib")

    server.clock.advanceTime(RETRY_INTERVAL_MS)
    await show.waitForDelivery()

    expect(
      show.clients.director.roster.get(show.memberIds.camera1).displayName,
    ).toBe("Jib")
  })

  it("closes a new guest with 1013, not 4403, until the read succeeds", async ({
    server,
    show,
  }) => {
    const { code } = await show.createInvite("camera1")
    vi.spyOn(server.database, "loadProduction").mockRejectedValueOnce(
      new Error("down"),
    )
    const session = await redeemInvite(server.url, code)

    await expect(connectSocket(session)).rejects.toThrow("1013")
  })

  it("keeps a manual tally that storage does not have yet", async ({
    server,
    show,
  }) => {
    const { director } = show.clients
    vi.spyOn(server.database, "saveTally").mockRejectedValue(new Error("down"))
    director.sendMessage(
      createEvent("tally", show.memberIds.camera1, "program"),
    )
    await show.resetRecords()

    await renameCamera1(server, show, "Jib")
    await show.waitForDelivery()

    expect(director.messages).toMatchObject([
      { member: { displayName: "Jib", tally: "program" } },
    ])
  })
})
