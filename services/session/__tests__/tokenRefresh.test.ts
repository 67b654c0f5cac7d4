import { CLOSE_CODE, TOKEN_LIFETIME_MS } from "@oncans/protocol"
import { expect, it } from "vitest"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  createGuestClient,
  deferResponse,
  flushPromises,
  getJoinError,
  getRequests,
  getSession,
  restartApp,
} from "../../__tests__/support/actions"

const REFRESH_ROUTE = "POST /auth/refresh"

async function refuseToken({ server }) {
  server.closeConnection(CLOSE_CODE.invalidToken)
  await flushPromises()
}

it("refreshes and stores the token before it expires, on the same socket", async () => {
  const phone = await createScriptedClient()

  phone.server.advanceTime(TOKEN_LIFETIME_MS / 2)
  await flushPromises()

  expect(phone.adapters.socketFactory.sockets).toHaveLength(1)
  expect(getSession(await restartApp(phone)).token).toBe("refreshed-token")
})

it("reconnects at once with a new token after 4401", async () => {
  const phone = await createScriptedClient()

  await refuseToken(phone)

  expect(phone.server.getSocket().options.token).toBe("refreshed-token")
})

it("backs off when the new token is refused too", async () => {
  const phone = await createScriptedClient()
  await refuseToken(phone)

  await refuseToken(phone)

  expect(phone.adapters.socketFactory.sockets).toHaveLength(2)
})

it("returns to Join when the refresh gets 401", async () => {
  const phone = await createScriptedClient()
  phone.adapters.http.setResponse(REFRESH_ROUTE, { status: 401 })

  await refuseToken(phone)

  expect(getJoinError(phone)).toBe("sessionExpired")
  expect(phone.adapters.tokenStorage.value).toBeNull()
})

it.each([
  "networkError",
  { status: 503 },
  { status: 200, body: "<html>" },
  { status: 401, body: "<html>Router login</html>" },
] as const)(
  "keeps the sign-in and retries when the refresh gets %j",
  async (response) => {
    const phone = await createGuestClient()
    phone.adapters.http.setResponse(REFRESH_ROUTE, response)
    await refuseToken(phone)

    phone.server.resetResponses()
    phone.adapters.timers.advanceTime(1000)
    await refuseToken(phone)

    expect(phone.server.getSocket().options.token).toBe("refreshed-token")
  },
)

it("sends one refresh when the socket and a request are refused together", async () => {
  const phone = await createScriptedClient()
  phone.adapters.http.setResponse(REFRESH_ROUTE, "noResponse")
  phone.adapters.http.setResponse("GET /productions", { status: 401 })

  void phone.client.account.fetchProductions()
  await refuseToken(phone)

  expect(getRequests(phone, REFRESH_ROUTE)).toHaveLength(1)
})

it("stays signed out when a refresh succeeds after sign-out", async () => {
  const phone = await createScriptedClient()
  const body = { token: "late-token", expiresAt: getSession(phone).expiresAt }
  const sendRefreshResponse = deferResponse(phone, REFRESH_ROUTE)
  await refuseToken(phone)

  await phone.client.account.signOut()
  await sendRefreshResponse({ status: 200, body })

  expect(getSession(phone)).toBeNull()
  expect(phone.adapters.tokenStorage.value).toBeNull()
})

it("stays off comms when a refresh succeeds after the user has left", async () => {
  const phone = await createScriptedClient()
  phone.server.closeConnection(CLOSE_CODE.invalidToken)

  phone.client.connection.leaveComms()
  await flushPromises()

  expect(phone.adapters.socketFactory.sockets).toHaveLength(1)
})
