import { describe, expect, it, onTestFinished, vi } from "vitest"
import { queryDatabase, startRealServer } from "@/dev/testServer"
import { startProxiedServer } from "./proxiedServer"

const REFUSAL = "Another OnCans server is already running"

async function listLockHolderPids(databaseUrl) {
  const rows = await queryDatabase(
    databaseUrl,
    `select pid from pg_locks join pg_database on pg_database.oid = database
     where locktype = 'advisory' and granted and datname = current_database()`,
  )
  return rows.map(({ pid }) => pid)
}

describe("InstanceLock", () => {
  it.each(["refuseConnections", "discardTraffic"])(
    "refuses a second server after an outage by %s",
    async (faultName) => {
      const { proxy, databaseUrl } = await startProxiedServer()
      const previousPids = await listLockHolderPids(databaseUrl)

      proxy[faultName]()
      proxy.restoreTraffic()
      await expect
        .poll(() => listLockHolderPids(databaseUrl))
        .toEqual([expect.not.toBeOneOf(previousPids)])

      await expect(startRealServer({ databaseUrl })).rejects.toThrow(REFUSAL)
    },
  )

  it("stops a server whose lock was taken during an outage", async () => {
    const onDisplaced = vi.fn()
    const { server, proxy, databaseUrl } = await startProxiedServer({
      onDisplaced,
    })
    proxy.refuseConnections()
    const secondServer = await startRealServer({ databaseUrl })
    onTestFinished(secondServer.close)

    proxy.restoreTraffic()

    await expect.poll(() => onDisplaced).toHaveBeenCalledOnce()
    expect(server.app.server.listening).toBe(false)
  })
})
