import { describe, expect, it, onTestFinished } from "vitest"
import {
  createAdminClient,
  createTemporaryDatabase,
  startDatabaseProxy,
  startRealServer,
} from "@/dev/testServer"
import {
  addTallySource,
  connectTcpMixer,
} from "../../tally/__tests__/fakeMixers"
import { createTsl31Message } from "../../tally/__tests__/packets"
import { startGalleryShow } from "./galleryFixture"

async function startShowWithMixer() {
  const database = await createTemporaryDatabase()
  onTestFinished(database.drop)
  const proxy = await startDatabaseProxy(database.url)
  onTestFinished(proxy.close)
  const server = await startRealServer({ databaseUrl: proxy.url })
  onTestFinished(server.close)
  const admin = await createAdminClient(server.url, database.url)
  const show = await startGalleryShow({ ...server, admin })
  return { proxy, server, show, source: await addTallySource(show) }
}

describe("while the database is down", () => {
  it("a cut reaches the phone", async () => {
    const { proxy, show, source } = await startShowWithMixer()
    proxy.refuseConnections()

    const mixer = await connectTcpMixer(source)
    mixer.write(createTsl31Message(1, "program"))

    await expect.poll(() => show.getTally("camera1")).toBe("program")
  })

  it("the control API works", async () => {
    const { proxy, show } = await startShowWithMixer()
    proxy.refuseConnections()

    await show.sendEvent({
      type: "tally",
      targetId: show.memberIds.presenter,
      value: "preview",
    })

    await expect.poll(() => show.getTally("presenter")).toBe("preview")
  })
})

it("after a restart, a mapped member is unknown until the mixer reports", async () => {
  const { proxy, server, show, source } = await startShowWithMixer()
  await server.close()

  const restartedServer = await startRealServer({
    databaseUrl: proxy.url,
    port: server.port,
  })
  onTestFinished(restartedServer.close)
  await show.connectMember("camera1")
  const tallyBeforeReport = show.getTally("camera1")
  const mixer = await connectTcpMixer(source)
  mixer.write(createTsl31Message(1, "program"))

  expect(tallyBeforeReport).toBe("unknown")
  await expect.poll(() => show.getTally("camera1")).toBe("program")
})
