import { randomUUID } from "node:crypto"
import { describe, expect } from "vitest"
import { seedProduction } from "@/dev/seed/seedProduction"
import {
  connectSocket,
  openSocket,
  signInMember,
} from "@/dev/socketClient/connect"
import { sendRequest } from "@/dev/testServer"
import { SERVERS } from "../support/servers"

async function seedMember(server, fields = {}) {
  const { members } = await seedProduction(server.admin, {
    name: "Cup Final",
    lines: {},
    members: {
      runner: { displayName: "Runner", role: "crew", lines: {}, ...fields },
    },
  })
  return members.runner
}

function createAccount() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() }
}

function postRedeem(server, code, headers = {}) {
  return sendRequest(server.url, "POST", "/invites/redeem", {
    body: { code },
    headers,
  })
}

function postRefresh({ serverUrl, token }) {
  return sendRequest(serverUrl, "POST", "/auth/refresh", { token })
}

describe.each(SERVERS)("signing in on the $name server", ({ it }) => {
  it("reports its protocol version", async ({ server }) => {
    const { body } = await sendRequest(server.url, "GET", "/health")

    expect(body).toEqual({ protocolVersion: 1, database: "up" })
  })

  it("lists the productions of an account", async ({ server }) => {
    const member = await seedMember(server, { account: createAccount() })
    const { token } = await signInMember(server.url, member)

    const { body } = await sendRequest(server.url, "GET", "/productions", {
      token,
    })

    expect(body).toEqual([
      {
        id: member.productionId,
        name: "Cup Final",
        serverUrl: server.url,
        role: "crew",
      },
    ])
  })

  it("answers 401 to a wrong password", async ({ server }) => {
    const { account } = await seedMember(server, { account: createAccount() })

    const { status } = await sendRequest(server.url, "POST", "/auth/login", {
      body: { ...account, password: "wrong password" },
    })

    expect(status).toBe(401)
  })

  it("answers 404 to an unknown invite", async ({ server }) => {
    const { status } = await postRedeem(server, "unknown")

    expect(status).toBe(404)
  })

  it("answers 410 to a used single-use invite", async ({ server }) => {
    const { invite } = await seedMember(server)
    await postRedeem(server, invite.code)

    const { status } = await postRedeem(server, invite.code)

    expect(status).toBe(410)
  })

  it("repeats a redeem that has the same Idempotency-Key", async ({
    server,
  }) => {
    const { invite } = await seedMember(server)
    const headers = { "Idempotency-Key": randomUUID() }
    const first = await postRedeem(server, invite.code, headers)

    const second = await postRedeem(server, invite.code, headers)

    expect(second).toMatchObject({
      status: 200,
      body: { userId: first.body.userId },
    })
  })

  it("adds a numbered member at each use of a reusable invite", async ({
    server,
  }) => {
    const member = await seedMember(server, { isInviteReusable: true })
    await signInMember(server.url, member)

    const client = await connectSocket(await signInMember(server.url, member))

    const names = [...client.roster.values()].map(
      ({ displayName }) => displayName,
    )
    expect(names).toEqual(["Runner", "Runner 1", "Runner 2"])
  })

  it("closes a guest with 4401 when a new invite fills their member", async ({
    server,
    show,
  }) => {
    const { code } = await show.createInvite("camera1")

    await postRedeem(server, code)

    expect(await show.clients.camera1.waitForClose()).toBe(4401)
  })

  it("closes an account with 4403 when it no longer fills its member", async ({
    server,
  }) => {
    const member = await seedMember(server, { account: createAccount() })
    const client = await connectSocket(await signInMember(server.url, member))

    await server.admin.updateMember(member.productionId, member.id, {
      userId: null,
    })

    expect(await client.waitForClose()).toBe(4403)
  })

  it("accepts the previous token until the refreshed one is used", async ({
    show,
  }) => {
    await postRefresh(show.credentials.camera1)

    const client = await show.connectMember("camera1")

    expect(client.config.memberId).toBe(show.memberIds.camera1)
  })

  it("refuses the previous token once the refreshed one is used", async ({
    server,
    show,
  }) => {
    const { body } = await postRefresh(show.credentials.camera1)
    await sendRequest(server.url, "GET", "/productions", { token: body.token })

    const client = openSocket(show.credentials.camera1)

    expect(await client.waitForClose()).toBe(4401)
  })

  it("keeps a socket open after its token is replaced by a refresh", async ({
    server,
    show,
  }) => {
    const { body } = await postRefresh(show.credentials.camera1)

    await sendRequest(server.url, "GET", "/productions", { token: body.token })

    await expect(
      show.clients.camera1.waitForRoundTrip(),
    ).resolves.toBeUndefined()
  })

  it("closes the socket with 4401 at logout", async ({ server, show }) => {
    const { token } = show.credentials.camera1

    await sendRequest(server.url, "POST", "/auth/logout", { token })

    expect(await show.clients.camera1.waitForClose()).toBe(4401)
  })

  it("closes a deleted user with 4401 and renames their member", async ({
    server,
    show,
  }) => {
    const { camera1, director } = show.clients
    const { token } = show.credentials.camera1

    await sendRequest(server.url, "DELETE", "/me", { token })
    await director.waitForRoundTrip()

    expect(await camera1.waitForClose()).toBe(4401)
    expect(director.roster.get(show.memberIds.camera1)).toMatchObject({
      displayName: "Unassigned",
      online: false,
    })
  })
})
