import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from "@oncans/protocol"
import { describe, expect, it, vi } from "vitest"
import { createProduction, createSignedInAccount } from "@/dev/testServer"
import {
  advanceDate,
  countStatuses,
  runConcurrently,
  startSharedServer,
} from "../../__tests__/serverFixture"

// Behind a trusted proxy, a header gives each test a client address of its own.
const server = await startSharedServer({ trustProxy: true })
const account = await createSignedInAccount(server.admin)
const otherAccount = await createSignedInAccount(server.admin)
let clientCount = 0

function createClient() {
  clientCount += 1
  const headers = { "X-Forwarded-For": `192.0.2.${clientCount}` }
  return {
    logIn: (body) =>
      server.sendRequest("POST", "/auth/login", { headers, body }),
    redeemInvite: (code) =>
      server.sendRequest("POST", "/invites/redeem", {
        headers,
        body: { code },
      }),
  }
}

function guessPasswords(client, guessCount = MAX_FAILURES_PER_ACCOUNT) {
  return runConcurrently(guessCount, () =>
    client.logIn({ email: account.email, password: "wrong" }),
  )
}

describe("the limit per account and address", () => {
  it("answers only 10 of 30 concurrent guesses", async () => {
    const responses = await guessPasswords(createClient(), 30)

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 20 })
  })

  it("refuses even the right password, and says when to retry", async () => {
    const client = createClient()
    await guessPasswords(client)

    const { status, headers } = await client.logIn(account)

    expect(status).toBe(429)
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0)
  })

  it("ends after a minute", async () => {
    const client = createClient()
    await guessPasswords(client)

    advanceDate(60_000)

    expect(await client.logIn(account)).toMatchObject({ status: 200 })
  })

  it("spares other accounts at that address", async () => {
    const client = createClient()

    await guessPasswords(client)

    expect(await client.logIn(otherAccount)).toMatchObject({ status: 200 })
  })

  it("spares that account at other addresses", async () => {
    await guessPasswords(createClient())

    expect(await createClient().logIn(account)).toMatchObject({ status: 200 })
  })
})

describe("the limit per address", () => {
  it("counts failed logins and redeems together", async () => {
    const client = createClient()
    await guessPasswords(client, 1)

    const responses = await runConcurrently(MAX_FAILURES_PER_ADDRESS, () =>
      client.redeemInvite("unknown"),
    )

    expect(countStatuses(responses)).toEqual({ 404: 99, 429: 1 })
  })

  it("does not withhold a session whose invite is already used up", async () => {
    const production = await createProduction(server.admin)
    const { id } = await production.addMember("Runner")
    const { code } = await production.addInvite(id)
    const client = createClient()
    // The limit is reached between the redeem's commit and its response.
    vi.spyOn(server.hub, "reloadProduction").mockImplementationOnce(() =>
      runConcurrently(MAX_FAILURES_PER_ADDRESS, () =>
        client.redeemInvite(code),
      ),
    )

    expect(await client.redeemInvite(code)).toMatchObject({ status: 200 })
  })

  it("does not count successes", async () => {
    const production = await createProduction(server.admin)
    const { id } = await production.addMember("Runner")
    const { code } = await production.addInvite(id, { singleUse: false })
    const client = createClient()

    const responses = await runConcurrently(MAX_FAILURES_PER_ADDRESS + 1, () =>
      client.redeemInvite(code),
    )

    expect(countStatuses(responses)).toEqual({ 200: 101 })
  })
})
