import { test } from "vitest"
import { startFakeServer } from "@/dev/fakeServer/startFakeServer"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { startTestServer } from "@/dev/testServer"
import { createManualClock } from "./manualClock"
import { startShow } from "./show"

/** Returns an `it` with two fixtures: `server`, on a manual clock, and a new `show` on it. */
export function createServerTest(startServer, scope) {
  return (
    test
      // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
      .extend("server", { scope }, async ({}, { onCleanup }) => {
        const clock = createManualClock()
        const server = await startServer({ clock })
        onCleanup(() => server.close())
        return { ...server, clock }
      })
      .extend("show", async ({ server }, { onCleanup }) => {
        const show = await startShow(server)
        onCleanup(() => show.close())
        return show
      })
  )
}

async function startRealServer(options) {
  const server = await startTestServer(options)
  return { ...server, admin: createRemoteAdmin(server.admin) }
}

export const realServerTest = createServerTest(startRealServer, "file")
export const fakeServerTest = createServerTest(startFakeServer, "test")

/** The contract suite runs once for each of these. */
export const SERVERS = [
  { name: "real", it: realServerTest },
  { name: "fake", it: fakeServerTest },
]
