import { createInterface } from "node:readline"
import { execa } from "execa"
import { describe, expect, it, onTestFinished } from "vitest"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  createAdminClient,
  createTemporaryDatabase,
  queryDatabase,
} from "@/dev/testServer"
import { createEvent, createTalk } from "../support/messages"
import { startShow } from "../support/show"

async function startServerProcess(databaseUrl) {
  const subprocess = execa(
    process.execPath,
    ["--import", "tsx", "server/main.ts"],
    {
      env: {
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
        LOG_LEVEL: "info",
      },
      reject: false,
    },
  )
  onTestFinished(() => void subprocess.kill("SIGKILL"))
  for await (const line of createInterface(subprocess.stdout)) {
    const url = /Server listening at ([^"]+)/.exec(line)?.[1]
    if (url) return { subprocess, url }
  }
  throw new Error(
    `The server exited before listening: ${(await subprocess).stderr}`,
  )
}

async function startShowInSubprocess() {
  const { url: databaseUrl, drop } = await createTemporaryDatabase()
  onTestFinished(drop)
  const { subprocess, url } = await startServerProcess(databaseUrl)
  const admin = createRemoteAdmin(await createAdminClient(url, databaseUrl))
  return { subprocess, databaseUrl, show: await startShow({ url, admin }) }
}

describe("the server process", () => {
  it("returns from SIGKILL with configuration, sign-ins and manual tally, but no talk", async () => {
    const { subprocess, databaseUrl, show } = await startShowInSubprocess()
    const { director, camera1 } = show.clients
    camera1.sendMessage(createTalk(show.lineIds.cameras, "latched"))
    director.sendMessage(
      createEvent("tally", show.memberIds.camera1, "program"),
    )
    await expect
      .poll(() =>
        queryDatabase(
          databaseUrl,
          "select 1 from members where tally = 'program'",
        ),
      )
      .toHaveLength(1)

    subprocess.kill("SIGKILL")
    await subprocess
    const { url: serverUrl } = await startServerProcess(databaseUrl)
    const client = await connectSocket({
      ...show.credentials.camera1,
      serverUrl,
    })

    expect(client.config).toEqual(camera1.config)
    expect(client.roster.get(show.memberIds.camera1)).toMatchObject({
      tally: "program",
      talkingOn: [],
    })
  })

  it("closes with 1012 and exits at SIGTERM, although one client has stopped reading", async () => {
    const { subprocess, show } = await startShowInSubprocess()
    show.clients.camera2.webSocket.pause()

    subprocess.kill("SIGTERM")

    expect(await show.clients.camera1.waitForClose()).toBe(1012)
    expect((await subprocess).exitCode).toBe(0)
  })
})
