import { CLOSE_CODE } from "@oncans/protocol"
import { userRoutes } from "@oncans/protocol/admin"
import { describe, expect, it } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  AdminClient,
  createProduction,
  createSignedInAccount,
  logIn,
  queryDatabase,
} from "@/dev/testServer"
import {
  getTokenStatus,
  startSharedServer,
} from "../../__tests__/serverFixture"

const NEW_PASSWORD = "a new password"

const server = await startSharedServer()
const { admin } = server

function updateUser({ userId }, body) {
  return admin.callRoute(userRoutes.updateUser, { params: { userId }, body })
}

function changeOwnPassword({ token }, currentPassword) {
  return new AdminClient(server.url, token).callRoute(
    userRoutes.changePassword,
    {
      body: { currentPassword, newPassword: NEW_PASSWORD },
    },
  )
}

async function createCrewAccount() {
  const account = await createSignedInAccount(admin)
  const production = await createProduction(admin)
  const { id: lineId } = await production.addLine("Cameras")
  const member = await production.addMember("Camera 2", {
    userId: account.userId,
    lines: [{ lineId, canTalk: true, canListen: true }],
  })
  return { account, production, member }
}

describe("an account", () => {
  it("is returned without its password hash", async () => {
    const user = await admin.callRoute(userRoutes.createUser, {
      body: {
        email: " Jib@Example.com",
        password: NEW_PASSWORD,
        displayName: "Jib",
      },
    })

    expect(user).toEqual({
      id: expect.any(String),
      email: "jib@example.com",
      displayName: "Jib",
      isAdmin: false,
      createdAt: expect.any(String),
    })
    expect(await admin.callRoute(userRoutes.listUsers, {})).toContainEqual(user)
  })

  it("cannot be created with another account's email", async () => {
    const { email } = await createSignedInAccount(admin)

    const result = createSignedInAccount(admin, { email: email.toUpperCase() })

    await expect(result).rejects.toMatchObject({ status: 409 })
  })

  it("cannot be changed to another account's email", async () => {
    const { email } = await createSignedInAccount(admin)

    const result = updateUser(await createSignedInAccount(admin), { email })

    await expect(result).rejects.toMatchObject({ status: 409 })
  })

  it("loses the console as soon as it is demoted", async () => {
    const account = await createSignedInAccount(admin, { isAdmin: true })

    await updateUser(account, { isAdmin: false })

    const response = await server.sendRequest("GET", "/admin/me", {
      token: account.token,
    })
    expect(response.status).toBe(403)
  })

  it("leaves its member's name when an administrator deletes it", async () => {
    const { account, production, member } = await createCrewAccount()

    await admin.callRoute(userRoutes.deleteUser, {
      params: { userId: account.userId },
    })

    expect(await production.listMembers()).toEqual([
      { ...member, userId: null },
    ])
  })
})

describe("a password reset", () => {
  it("replaces the password", async () => {
    const account = await createSignedInAccount(admin)

    await updateUser(account, { password: NEW_PASSWORD })

    await expect(logIn(server.url, account)).rejects.toMatchObject({
      status: 401,
    })
    await expect(
      logIn(server.url, { ...account, password: NEW_PASSWORD }),
    ).resolves.toMatchObject({ userId: account.userId })
  })

  it("signs the user out, on the socket too", async () => {
    const { account, production } = await createCrewAccount()
    const socket = await connectSocket({
      serverUrl: server.url,
      productionId: production.id,
      token: account.token,
    })

    await updateUser(account, { password: NEW_PASSWORD })

    expect(await socket.waitForClose()).toBe(CLOSE_CODE.invalidToken)
    expect(await getTokenStatus(server, account.token)).toBe(401)
  })
})

describe("changing one's own password", () => {
  it("needs the current one", async () => {
    const account = await createSignedInAccount(admin, { isAdmin: true })

    await expect(changeOwnPassword(account, "wrong")).rejects.toMatchObject({
      body: { code: "wrong_password" },
    })
  })

  it("ends every session but the current one", async () => {
    const account = await createSignedInAccount(admin, { isAdmin: true })
    const otherSession = await logIn(server.url, account)

    await changeOwnPassword(account, account.password)

    expect(await getTokenStatus(server, account.token)).toBe(200)
    expect(await getTokenStatus(server, otherSession.token)).toBe(401)
  })
})

describe("DELETE /me", () => {
  it("leaves no row of the user", async () => {
    const { token, userId } = await createSignedInAccount(admin)

    await server.sendRequest("DELETE", "/me", { token })

    const rows = await queryDatabase(
      server.databaseUrl,
      "select id from users union select id from accounts union select user_id from sessions",
    )
    expect(rows).not.toContainEqual({ id: userId })
  })

  it("renames the member and keeps its lines", async () => {
    const { account, production, member } = await createCrewAccount()

    await server.sendRequest("DELETE", "/me", { token: account.token })

    expect(await production.listMembers()).toEqual([
      { ...member, userId: null, displayName: "Unassigned" },
    ])
  })
})
