import { subscribe } from "node:diagnostics_channel"
import { describe, expect, it } from "vitest"
import { createProduction, createSignedInAccount } from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"

const routes = []
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url }) => routes.push([method, url]))
})

const server = await startSharedServer()
const adminRoutes = routes.filter(([, url]) => url.startsWith("/admin"))

const production = await createProduction(server.admin)
const account = await createSignedInAccount(server.admin)
await production.addMember("Comms", {
  role: "operator",
  userId: account.userId,
})
const guest = await production.addGuest((await production.addMember("Jib")).id)

async function getStatus(method, path, token) {
  return (await server.sendRequest(method, path, { token })).status
}

describe("the administrator guard", () => {
  it("is tested on the server's own route table", () => {
    expect(adminRoutes).toContainEqual(["POST", "/admin/users"])
  })

  it.each(adminRoutes)(
    "refuses %s %s to everyone else",
    async (method, url) => {
      const path = url
        .replace(":productionId", production.id)
        .replace(/:\w+/g, "id")

      expect({
        anonymous: await getStatus(method, path, undefined),
        operator: await getStatus(method, path, account.token),
        guest: await getStatus(method, path, guest.token),
      }).toEqual({ anonymous: 401, operator: 403, guest: 403 })
    },
  )

  it("covers a percent-encoded path", async () => {
    expect(await getStatus("GET", "/%61dmin/users", account.token)).toBe(403)
  })
})
