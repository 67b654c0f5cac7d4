import { describe, expect, it, onTestFinished } from "vitest"
import getPort from "get-port"
import { connectSocket, signInMember } from "../../socketClient/connect"
import { startFakeDemoServer } from "../demoServer"
import { runSimulatedShow } from "../simulatedShow"

async function joinShowAsCamera2() {
  const port = await getPort()
  const server = await startFakeDemoServer({
    host: "127.0.0.1",
    port,
    publicUrl: `http://127.0.0.1:${port}`,
  })
  const { members, lineIds } = server.production
  const client = await connectSocket(
    await signInMember(server.url, members.camera2),
  )
  const shutdown = new AbortController()
  const show = runSimulatedShow(server, shutdown.signal)
  onTestFinished(async () => {
    shutdown.abort()
    await show
    await server.close()
  })
  return { client, members, lineIds }
}

describe("the simulated show", () => {
  it.each(["programme", "cameras"])(
    "plays audio on the %s line",
    async (lineKey) => {
      const { client, lineIds } = await joinShowAsCamera2()

      await expect
        .poll(() => client.frames.flatMap(({ targets }) => targets))
        .toContain(lineIds[lineKey])
    },
  )

  it("sets the cameras' tally", async () => {
    const { client, members } = await joinShowAsCamera2()

    await expect
      .poll(() => client.roster.get(members.camera2.id)?.tally)
      .toBe("preview")
  })
})
