import { PROTOCOL_VERSION } from "@oncans/protocol"
import { expect, it, vi } from "vitest"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { PRODUCTION, SERVER_URL } from "@/dev/fakes/sampleProduction"
import {
  createScriptedClient,
  SAMPLE_JOIN_FORM,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import {
  deferResponse,
  flushPromises,
  getJoinError,
  getRequests,
  getSession,
  getStatus,
  restartApp,
} from "../../__tests__/support/actions"

const MATCH = { ...PRODUCTION, serverUrl: SERVER_URL, role: "crew" } as const
const NEWS = {
  ...MATCH,
  id: "news",
  name: "Evening News",
  role: "director",
} as const

it("connects to the only production, at the address that the user typed", async () => {
  const { client, server } = await startScriptedClient()

  await client.join.signIn({
    ...SAMPLE_JOIN_FORM,
    serverAddress: " 192.168.1.20:8080/ ",
  })

  expect(server.getSocket().options).toMatchObject({
    url: "ws://192.168.1.20:8080/ws?production=match",
    token: "login-token",
  })
})

it("opens the production that the user chooses from several", async () => {
  const phone = await startScriptedClient()
  phone.adapters.http.setResponse("GET /productions", {
    status: 200,
    body: [MATCH, NEWS],
  })
  await phone.client.join.signIn(SAMPLE_JOIN_FORM)
  expect(phone.client.stores.join.getState().productionChoices).toEqual([
    MATCH,
    NEWS,
  ])

  await phone.client.join.chooseProduction(NEWS)

  expect(getSession(phone)).toMatchObject({
    productionId: "news",
    role: "director",
  })
})

it.each([
  ["serverUnreachable", "GET /health", "networkError"],
  [
    "notIntercomServer",
    "GET /health",
    { status: 200, body: "<html>Hotel Wi-Fi</html>" },
  ],
  ["notIntercomServer", "GET /health", { status: 404 }],
  [
    "appOutdated",
    "GET /health",
    { status: 200, body: { protocolVersion: 2, database: "up" } },
  ],
  [
    "serverOutdated",
    "GET /health",
    { status: 200, body: { protocolVersion: 0, database: "up" } },
  ],
  ["wrongCredentials", "POST /auth/login", { status: 401 }],
  ["tooManyAttempts", "POST /auth/login", { status: 429 }],
  ["serverUnavailable", "POST /auth/login", { status: 503 }],
  ["noProductions", "GET /productions", { status: 200, body: [] }],
] as const)(
  "reports %s when %s answers %j",
  async (expectedError, route, response) => {
    const phone = await startScriptedClient()
    phone.adapters.http.setResponse(route, response)

    await phone.client.join.signIn(SAMPLE_JOIN_FORM)

    expect(getJoinError(phone)).toBe(expectedError)
    expect(getSession(phone)).toBeNull()
  },
)

it("times out a request after 10 s", async () => {
  const phone = await startScriptedClient()
  phone.adapters.http.setResponse("POST /auth/login", "noResponse")
  const attempt = phone.client.join.signIn(SAMPLE_JOIN_FORM)
  await flushPromises()
  phone.adapters.timers.advanceTime(9999)
  await flushPromises()
  expect(getJoinError(phone)).toBeNull()

  phone.adapters.timers.advanceTime(1)
  await attempt

  expect(getJoinError(phone)).toBe("serverUnreachable")
})

it.each([true, false])(
  "sends a password over public http only if confirmed (%s)",
  async (isAccepted) => {
    const phone = await startScriptedClient()
    const attempt = phone.client.join.signIn({
      ...SAMPLE_JOIN_FORM,
      serverAddress: "http://comms.example.tv",
    })
    await flushPromises()
    expect(phone.client.stores.join.getState().confirmation?.type).toBe(
      "plainHttp",
    )

    phone.client.join.answerConfirmation(isAccepted)
    await attempt

    expect(getRequests(phone, "POST /auth/login")).toHaveLength(
      Number(isAccepted),
    )
  },
)

it("prefers Wi-Fi from the first request to a local server until sign-out", async () => {
  const phone = await startScriptedClient()
  const sendHealth = deferResponse(phone, "GET /health")
  void phone.client.join.signIn({
    ...SAMPLE_JOIN_FORM,
    serverAddress: "comms.local",
  })
  await flushPromises()
  expect(phone.adapters.networkMonitor.isWifiPreferred).toBe(true)
  await sendHealth({
    status: 200,
    body: { protocolVersion: PROTOCOL_VERSION, database: "up" },
  })
  expect(phone.adapters.networkMonitor.isWifiPreferred).toBe(true)

  await phone.client.account.signOut()
  await flushPromises()

  expect(phone.adapters.networkMonitor.isWifiPreferred).toBe(false)
})

it("prefers Wi-Fi for a restored sign-in on a local server", async () => {
  const phone = await startScriptedClient()
  await phone.client.join.signIn({
    ...SAMPLE_JOIN_FORM,
    serverAddress: "comms.local",
  })

  const { adapters } = await restartApp(phone)

  expect(adapters.networkMonitor.isWifiPreferred).toBe(true)
})

it("stores the role that the server's configuration gives", async () => {
  const phone = await createScriptedClient({ role: "director" })

  phone.server.updateConfig({ role: "crew" })
  await flushPromises()

  expect(getSession(await restartApp(phone)).role).toBe("crew")
})

it("joins with a warning when the sign-in cannot be stored", async () => {
  const adapters = createFakeAdapters()
  vi.spyOn(adapters.tokenStorage, "writeValue").mockRejectedValue(
    new Error("Keystore is unavailable"),
  )

  const phone = await createScriptedClient({ adapters })

  expect(getStatus(phone)).toBe("connected")
  expect(getJoinError(phone)).toBe("signInNotSaved")
})
