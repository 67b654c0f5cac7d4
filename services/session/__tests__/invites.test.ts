import { CLOSE_CODE, createInviteLink } from "@oncans/protocol"
import { describe, expect, it, vi } from "vitest"
import { SERVER_URL } from "@/dev/fakes/sampleProduction"
import {
  createScriptedClient,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import {
  createGuestClient,
  deferResponse,
  flushPromises,
  getJoinError,
  getRequests,
  getSession,
  getStatus,
  INVITE_LINK,
  restartApp,
} from "../../__tests__/support/actions"

const REDEEM_ROUTE = "POST /invites/redeem"
const OTHER_INVITE_LINK = createInviteLink(SERVER_URL, "other-code")
/** The code of `INVITE_LINK` at another address. */
const MOVED_INVITE_LINK = createInviteLink("http://10.0.0.5", "invite-code")

/** Opens another invite and answers the question whether to replace the sign-in. */
async function openOtherInvite(
  { client, adapters },
  isAccepted,
  link = OTHER_INVITE_LINK,
) {
  adapters.links.openUrl(link)
  await flushPromises()
  client.join.answerConfirmation(isAccepted)
  await flushPromises()
}

it("redeems a link once when it reaches the running app twice", async () => {
  const phone = await startScriptedClient()

  phone.adapters.links.openUrl(INVITE_LINK)
  phone.adapters.links.openUrl(INVITE_LINK)
  await flushPromises()

  expect(getSession(phone).token).toBe("invite-token")
  expect(getRequests(phone, REDEEM_ROUTE)).toHaveLength(1)
})

it("keeps the link's address when the server reports another", async () => {
  const phone = await startScriptedClient()

  await phone.client.join.openInvite(
    createInviteLink("http://10.0.0.5:9000", "code"),
  )

  expect(getSession(phone).serverUrl).toBe("http://10.0.0.5:9000")
})

it("reports a link that lacks its code", async () => {
  const phone = await startScriptedClient()

  await phone.client.join.openInvite("intercom://join?server=comms.local")

  expect(getJoinError(phone)).toBe("inviteLinkInvalid")
})

it("ignores a URL that is not an invite", async () => {
  const phone = await startScriptedClient()

  phone.adapters.links.openUrl("intercom://expo-development-client/?url=x")
  await flushPromises()

  expect(getJoinError(phone)).toBeNull()
})

it("warns about public http before any request", async () => {
  const { client, adapters } = await startScriptedClient()

  adapters.links.openUrl(createInviteLink("http://comms.example.tv", "code"))
  await flushPromises()

  expect(client.stores.join.getState().confirmation?.type).toBe("plainHttp")
  expect(adapters.http.requests).toEqual([])
})

it("sends nothing over public http when the user declines", async () => {
  const phone = await startScriptedClient()

  await openOtherInvite(
    phone,
    false,
    createInviteLink("http://comms.example.tv", "code"),
  )

  expect(phone.adapters.http.requests).toEqual([])
  expect(phone.client.stores.join.getState().confirmation).toBeNull()
})

it("redeems a link that arrives while a question about another is open", async () => {
  const phone = await startScriptedClient()
  phone.adapters.links.openUrl(
    createInviteLink("http://comms.example.tv", "code"),
  )
  await flushPromises()

  phone.adapters.links.openUrl(INVITE_LINK)
  await flushPromises()

  expect(getSession(phone)?.serverUrl).toBe(SERVER_URL)
})

it("does not use up an invite on a server with another protocol version", async () => {
  const phone = await startScriptedClient()
  phone.adapters.http.setResponse("GET /health", {
    status: 200,
    body: { protocolVersion: 2, database: "up" },
  })

  await phone.client.join.openInvite(INVITE_LINK)

  expect(getRequests(phone, REDEEM_ROUTE)).toEqual([])
})

it.each([
  {
    response: "networkError",
    canRetryInvite: true,
    error: "serverUnreachable",
  },
  { response: { status: 404 }, canRetryInvite: false, error: "inviteExpired" },
  { response: { status: 410 }, canRetryInvite: false, error: "inviteExpired" },
] as const)(
  "reports $error when the redeem gets $response",
  async ({ response, ...expectedState }) => {
    const { client, adapters } = await startScriptedClient()
    adapters.http.setResponse(REDEEM_ROUTE, response)

    await client.join.openInvite(INVITE_LINK)

    expect(client.stores.join.getState()).toMatchObject(expectedState)
  },
)

describe("the idempotency key", () => {
  function getIdempotencyKeys(phone) {
    return getRequests(phone, REDEEM_ROUTE).map(
      ({ headers }) => headers["Idempotency-Key"],
    )
  }

  it.each([
    ["fails", () => Promise.reject(new Error("Keystore is unavailable"))],
    ["is pending when the app exits", () => new Promise(() => undefined)],
  ])(
    "is repeated after a write of the sign-in that %s",
    async (_name, writeValue) => {
      const phone = await startScriptedClient()
      vi.spyOn(
        phone.adapters.tokenStorage,
        "writeValue",
      ).mockImplementationOnce(writeValue)
      phone.adapters.links.openUrl(INVITE_LINK)
      await flushPromises()

      const restartedPhone = await restartApp(phone)
      await restartedPhone.client.join.openInvite(INVITE_LINK)

      const [firstKey] = getIdempotencyKeys(phone)
      expect(getIdempotencyKeys(restartedPhone)).toEqual([firstKey])
    },
  )

  it("is replaced once the sign-in is stored", async () => {
    const phone = await createGuestClient()

    await openOtherInvite(phone, true)

    expect(new Set(getIdempotencyKeys(phone)).size).toBe(2)
  })
})

describe("the invite that this phone joined with", () => {
  it("opens the Panel on a cold start, without a question or a redeem", async () => {
    const phone = await restartApp(await createGuestClient(), {
      initialUrl: INVITE_LINK,
    })
    await flushPromises()

    expect(getStatus(phone)).toBe("connecting")
    expect(phone.client.stores.join.getState().confirmation).toBeNull()
    expect(phone.adapters.http.requests).toEqual([])
  })

  it("is redeemed at another address while the first one is unreachable", async () => {
    const phone = await createGuestClient()
    phone.server.closeConnection()

    await openOtherInvite(phone, true, MOVED_INVITE_LINK)

    expect(getSession(phone).serverUrl).toBe("http://10.0.0.5")
  })

  it("is not redeemed at another address while connected", async () => {
    const phone = await createGuestClient()

    await openOtherInvite(phone, true, MOVED_INVITE_LINK)

    expect(getSession(phone).serverUrl).toBe(SERVER_URL)
  })

  it("rejoins comms after leaving them", async () => {
    const phone = await createGuestClient()
    phone.client.connection.leaveComms()

    await phone.client.join.openInvite(INVITE_LINK)

    expect(getStatus(phone)).toBe("connecting")
  })
})

describe("another invite while signed in", () => {
  it("is not redeemed when the user declines", async () => {
    const phone = await createScriptedClient()

    await openOtherInvite(phone, false)

    expect(getRequests(phone, REDEEM_ROUTE)).toEqual([])
  })

  it("leaves the user on comms when its redeem fails", async () => {
    const phone = await createScriptedClient()
    phone.adapters.http.setResponse(REDEEM_ROUTE, { status: 410 })

    await openOtherInvite(phone, true)

    expect(getJoinError(phone)).toBe("inviteExpired")
    expect(getStatus(phone)).toBe("connected")
  })

  it("replaces and revokes the sign-in once its redeem succeeds", async () => {
    const phone = await createScriptedClient()

    await openOtherInvite(phone, true)

    expect(phone.server.getSocket().options.token).toBe("invite-token")
    expect(getRequests(phone, "POST /auth/logout")).toMatchObject([
      { headers: { Authorization: "Bearer login-token" } },
    ])
  })

  it("shows no error when its redeem revokes the previous sign-in first", async () => {
    const phone = await createScriptedClient()
    const body = { ...getSession(phone), token: "invite-token" }
    const sendRedeemResponse = deferResponse(phone, REDEEM_ROUTE)
    await openOtherInvite(phone, true)

    phone.server.closeConnection(CLOSE_CODE.notMember)
    await sendRedeemResponse({ status: 200, body })

    expect(getSession(phone).token).toBe("invite-token")
    expect(getJoinError(phone)).toBeNull()
  })
})
