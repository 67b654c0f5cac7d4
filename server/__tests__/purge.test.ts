import { TOKEN_LIFETIME_MS, TOKEN_REFRESH_WINDOW_MS } from "@oncans/protocol"
import { memberRoutes } from "@oncans/protocol/admin"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import {
  createProduction,
  queryDatabase,
  startTestServer,
} from "@/dev/testServer"
import { createManualClock } from "../live/__tests__/support/manualClock"
import {
  INVITE_RETENTION_MS,
  PURGE_INTERVAL_MS,
  purgeExpiredData,
} from "../purge"
import { advanceDate } from "./serverFixture"

let clock, server, production, member, guest

beforeEach(async () => {
  clock = createManualClock()
  server = await startTestServer({ clock })
  production = await createProduction(server.admin)
  member = await production.addMember("Jib")
  guest = await production.addGuest(member.id)
})

afterEach(async () => {
  vi.useRealTimers()
  await server.close()
})

function listRows(tableName) {
  return queryDatabase(server.databaseUrl, `select * from ${tableName}`)
}

describe("the purge", () => {
  it("keeps a guest whose expired token can still be refreshed", async () => {
    advanceDate(TOKEN_REFRESH_WINDOW_MS - TOKEN_LIFETIME_MS)

    await purgeExpiredData(server)

    const response = await server.sendRequest("POST", "/auth/refresh", {
      token: guest.token,
    })
    expect(response.status).toBe(200)
  })

  it("keeps an invite for a week after its expiry", async () => {
    advanceDate(INVITE_RETENTION_MS)

    await purgeExpiredData(server)

    expect(await listRows("invites")).toHaveLength(1)
  })

  it("leaves only accounts and set-up after 30 idle days", async () => {
    advanceDate(TOKEN_REFRESH_WINDOW_MS)

    await purgeExpiredData(server)

    const [administrator] = await listRows("accounts")
    expect(await listRows("users")).toEqual([{ id: administrator.id }])
    expect(await listRows("sessions")).toEqual([])
    expect(await listRows("invites")).toEqual([])
    expect(await listRows("members")).toHaveLength(1)
  })

  it("deletes a guest whose member was deleted", async () => {
    await server.admin.callRoute(memberRoutes.deleteMember, {
      params: { ...production.params, memberId: member.id },
    })

    await purgeExpiredData(server)

    expect(await listRows("users")).not.toContainEqual({ id: guest.userId })
  })

  it("frees a signed-out guest's member at the next interval", async () => {
    await server.sendRequest("POST", "/auth/logout", { token: guest.token })

    clock.advanceTime(PURGE_INTERVAL_MS)

    await expect.poll(() => production.listMembers()).toEqual([member])
  })
})
