import { sql } from "drizzle-orm"
import { describe, expect, it } from "vitest"
import { createAdminClient, TEST_ADMINISTRATOR } from "@/dev/testServer"
import {
  countStatuses,
  getTokenStatus,
  runConcurrently,
} from "../../__tests__/serverFixture"
import { DatabaseUnavailableError } from "../errors"
import { startProxiedServer } from "./proxiedServer"

const REQUESTS = [
  ["POST", "/auth/login", TEST_ADMINISTRATOR],
  ["POST", "/auth/refresh"],
  ["POST", "/auth/logout"],
  ["GET", "/productions"],
  ["DELETE", "/me"],
  ["POST", "/invites/redeem", { code: "code" }],
  ["GET", "/join/code"],
  ["POST", "/admin/productions", { name: "News" }],
]

describe.each(["refuseConnections", "discardTraffic"])(
  "a database outage by %s",
  (faultName) => {
    it("turns every request into a 503", async () => {
      const { server, proxy, databaseUrl } = await startProxiedServer()
      const { token } = await createAdminClient(server.url, databaseUrl)
      proxy[faultName]()

      const responses = await Promise.all(
        REQUESTS.map(([method, path, body]) =>
          server.sendRequest(method, path, { token, body }),
        ),
      )

      expect(countStatuses(responses)).toEqual({ 503: REQUESTS.length })
    })

    it("fails queued writes together instead of one timeout each", async () => {
      const { server, proxy } = await startProxiedServer()
      proxy[faultName]()

      const responses = await runConcurrently(100, () =>
        server.sendRequest("POST", "/auth/refresh", { token: "token" }),
      )

      expect(countStatuses(responses)).toEqual({ 503: 100 })
    })

    it("shows in /health", async () => {
      const { server, proxy } = await startProxiedServer()

      proxy[faultName]()

      expect(await server.sendRequest("GET", "/health")).toMatchObject({
        status: 200,
        body: { database: "down" },
      })
    })

    it("signs nobody out", async () => {
      const { server, proxy, databaseUrl } = await startProxiedServer()
      const { token } = await createAdminClient(server.url, databaseUrl)
      proxy[faultName]()
      await server.sendRequest("POST", "/auth/refresh", { token })

      proxy.restoreTraffic()

      await expect.poll(() => getTokenStatus(server, token)).toBe(200)
    })

    it("rejects the transaction that it interrupts", async () => {
      const { server, proxy } = await startProxiedServer()

      const result = server.database.write((db) => {
        proxy[faultName]()
        return db.execute(sql`select 1`)
      })

      await expect(result).rejects.toThrow(DatabaseUnavailableError)
    })
  },
)
