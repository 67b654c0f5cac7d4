import { describe, expect } from "vitest"
import { openSocket } from "@/dev/socketClient/connect"
import { sendRequest } from "@/dev/testServer"
import { fakeServerTest as it } from "@/server/live/__tests__/support/servers"

describe("the fake server", () => {
  it("drops connections without a close frame", async ({ server, show }) => {
    server.dropConnections()

    expect(await show.clients.camera1.waitForClose()).toBe(1006)
  })

  it("refuses tokens with 4401", async ({ server, show }) => {
    server.refuseTokens()

    expect(await openSocket(show.credentials.camera1).waitForClose()).toBe(4401)
  })

  it.for([
    [true, 200],
    [false, 401],
  ])(
    "answers a refresh of a refused token (isRefreshable: %s) with %i",
    async ([isRefreshable, expectedStatus], { server, show }) => {
      server.refuseTokens({ isRefreshable })

      const { status } = await sendRequest(
        server.url,
        "POST",
        "/auth/refresh",
        show.credentials.camera1,
      )

      expect(status).toBe(expectedStatus)
    },
  )
})
