import { TOKEN_LIFETIME_MS, TOKEN_REFRESH_WINDOW_MS } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
import { createSignedInAccount, logIn, queryDatabase } from "@/dev/testServer"
import {
  advanceDate,
  getTokenStatus,
  startSharedServer,
} from "../../__tests__/serverFixture"

const server = await startSharedServer()

function sendLogin(body) {
  return server.sendRequest("POST", "/auth/login", { body })
}

function sendRefresh(token) {
  return server.sendRequest("POST", "/auth/refresh", { token })
}

async function refreshToken(token) {
  return (await sendRefresh(token)).body.token
}

describe("POST /auth/login", () => {
  it("ignores the email's case and surrounding spaces", async () => {
    const { email, password, userId } = await createSignedInAccount(
      server.admin,
    )

    const { body } = await sendLogin({
      email: ` ${email.toUpperCase()} `,
      password,
    })

    expect(body).toEqual({
      userId,
      token: expect.any(String),
      expiresAt: expect.any(String),
    })
  })

  it("accepts a password whose accents were composed differently", async () => {
    const password = "régie-caméra"
    const { email } = await createSignedInAccount(server.admin, { password })

    const response = await sendLogin({
      email,
      password: password.normalize("NFD"),
    })

    expect(response.status).toBe(200)
  })

  it("answers a wrong password and an unknown email alike", async () => {
    const { email } = await createSignedInAccount(server.admin)

    const wrongPassword = await sendLogin({ email, password: "wrong" })
    const unknownEmail = await sendLogin({
      email: "nobody@example.com",
      password: "wrong",
    })

    expect(wrongPassword.status).toBe(401)
    expect(unknownEmail).toMatchObject({
      status: 401,
      body: wrongPassword.body,
    })
  })

  it("stores an argon2id hash, and neither the password nor the token", async () => {
    const { password, token } = await createSignedInAccount(server.admin)

    const rows = await queryDatabase(
      server.databaseUrl,
      "select * from accounts, tokens",
    )

    const storedText = JSON.stringify(rows)
    expect(storedText).toContain("$argon2id$")
    expect(storedText).not.toContain(password)
    expect(storedText).not.toContain(token)
  })
})

describe("token lifetime", () => {
  it("ends after 12 hours", async () => {
    const { token } = await createSignedInAccount(server.admin)

    advanceDate(TOKEN_LIFETIME_MS)

    expect(await getTokenStatus(server, token)).toBe(401)
  })

  it("starts again when an expired token is refreshed", async () => {
    const { token } = await createSignedInAccount(server.admin)
    advanceDate(TOKEN_LIFETIME_MS)

    const newToken = await refreshToken(token)

    expect(await getTokenStatus(server, newToken)).toBe(200)
  })

  it("cannot be refreshed after 30 days", async () => {
    const { token } = await createSignedInAccount(server.admin)

    advanceDate(TOKEN_REFRESH_WINDOW_MS)

    expect(await sendRefresh(token)).toMatchObject({ status: 401 })
  })
})

describe("POST /auth/refresh", () => {
  it("keeps the previous token valid while the new one is unused", async () => {
    const { token } = await createSignedInAccount(server.admin)

    await refreshToken(token)

    expect(await getTokenStatus(server, token)).toBe(200)
  })

  it("revokes the previous token at the new one's first use", async () => {
    const { token } = await createSignedInAccount(server.admin)

    await getTokenStatus(server, await refreshToken(token))

    expect(await getTokenStatus(server, token)).toBe(401)
  })

  it("counts a second refresh as a use", async () => {
    const { token } = await createSignedInAccount(server.admin)

    await refreshToken(await refreshToken(token))

    expect(await sendRefresh(token)).toMatchObject({ status: 401 })
  })

  it("succeeds again after a lost response", async () => {
    const { token } = await createSignedInAccount(server.admin)
    await sendRefresh(token)

    const newToken = await refreshToken(token)

    expect(await getTokenStatus(server, newToken)).toBe(200)
  })
})

describe("POST /auth/logout", () => {
  it("revokes every token of the session", async () => {
    const { token } = await createSignedInAccount(server.admin)
    const newToken = await refreshToken(token)

    const response = await server.sendRequest("POST", "/auth/logout", { token })

    expect(response.status).toBe(204)
    expect(await getTokenStatus(server, token)).toBe(401)
    expect(await getTokenStatus(server, newToken)).toBe(401)
  })

  it("keeps the user's other sessions", async () => {
    const account = await createSignedInAccount(server.admin)
    const { token } = await logIn(server.url, account)

    await server.sendRequest("POST", "/auth/logout", { token })

    expect(await getTokenStatus(server, account.token)).toBe(200)
  })
})
