import { TOKEN_LIFETIME_MS } from "@oncans/protocol"
import { describe, expect, it, onTestFinished } from "vitest"
import { createRemoteAdmin } from "@/dev/seed/remoteAdmin"
import { seedProduction } from "@/dev/seed/seedProduction"
import { TEST_PRODUCTION } from "@/dev/seed/testProduction"
import {
  createAdminClient,
  startRealServer,
  startTestServer,
} from "@/dev/testServer"
import { createManualClock } from "@/server/live/__tests__/support/manualClock"
import {
  doubleTapKey,
  getGain,
  getJoinError,
  getLineNames,
  getMember,
  getSession,
  getStatus,
  getTargets,
} from "./support/actions"
import {
  captureSpeech,
  finishBackoff,
  joinPhones,
  startPhone,
  waitForStatus,
} from "./support/crew"
import { startPortMapping } from "./support/portMapping"

/** Starts the real server behind a port mapping, through which it is also configured. */
async function startMappedProduction() {
  const server = await startTestServer({ clock: createManualClock() })
  onTestFinished(server.close)
  const mapping = await startPortMapping(server.port)
  const admin = createRemoteAdmin(
    await createAdminClient(mapping.url, server.databaseUrl),
  )
  return {
    server,
    mapping,
    admin,
    ...(await seedProduction(admin, TEST_PRODUCTION)),
  }
}

/** Restarts on a new port, because another process can take the one that is released. */
async function restartServer({ app, databaseUrl }, mapping, phone) {
  await app.close()
  const restartedServer = await startRealServer({
    databaseUrl,
    clock: createManualClock(),
  })
  onTestFinished(restartedServer.close)
  mapping.setTargetPort(restartedServer.port)
  await finishBackoff(phone, 1000)
  await waitForStatus(phone, "connected")
}

describe("after a server restart", () => {
  it("rejoins without a touch, with talk idle", async () => {
    const { server, mapping, members, lineIds } = await startMappedProduction()
    const [phone] = await joinPhones(members.camera1)
    doubleTapKey(phone, lineIds.cameras)

    await restartServer(server, mapping, phone)

    expect(getTargets(phone)).toEqual([])
    expect(getMember(phone, phone.id)).toMatchObject({
      online: true,
      talkingOn: [],
    })
  })

  it("has the same route, levels and LISTEN states", async () => {
    const { server, mapping, members, lineIds } = await startMappedProduction()
    const [phone] = await joinPhones(members.camera1)
    phone.client.settings.updateAudio({ route: "speaker" })
    phone.client.settings.updateLine(lineIds.cameras, { listenLevel: 35 })
    phone.client.settings.updateLine(lineIds.floor, { listenOn: false })

    await restartServer(server, mapping, phone)

    expect(phone.adapters.audioEngine.activeRoute).toBe("speaker")
    expect(getGain(phone, lineIds.cameras)).toBe(0.35)
    expect(getGain(phone, lineIds.floor)).toBe(0)
  })
})

it("has the server's roster, lines and tally after they changed while it was offline", async () => {
  const { admin, id, members, lineIds } = await startMappedProduction()
  const [camera, director] = await joinPhones(members.camera1, members.director)
  const getMembers = ({ client }) => [
    ...client.stores.roster.getState().membersById.values(),
  ]
  camera.adapters.networkMonitor.setConnected(false)
  await admin.deleteLine(id, lineIds.floor)
  await admin.deleteMember(id, members.camera2.id)
  await admin.updateMember(id, members.presenter.id, { displayName: "Anchor" })
  director.client.commands.setTally(camera.id, "program")
  await expect.poll(() => getMember(director, camera.id).tally).toBe("program")

  camera.adapters.networkMonitor.setConnected(true)
  await waitForStatus(camera, "connected")

  expect(getLineNames(camera)).toEqual(["Cameras", "Programme"])
  expect(camera.client.stores.roster.getState().ownTally).toBe("program")
  await expect.poll(() => getMembers(director)).toEqual(getMembers(camera))
})

it("joins at the mapped address and carries audio through a port mapping", async () => {
  const { mapping, members, lineIds } = await startMappedProduction()
  const [talker, listener] = await joinPhones(members.camera1, members.camera2)

  talker.client.talk.pressKey(lineIds.cameras)
  captureSpeech(talker, "through the mapping")

  expect(getSession(talker).serverUrl).toBe(mapping.url)
  await expect.poll(() => listener.heardSpeech).toEqual(["through the mapping"])
})

it("ends talk and rejoins when the link dies without a close", async () => {
  const { mapping, members, lineIds } = await startMappedProduction()
  const [phone] = await joinPhones(members.camera1)
  doubleTapKey(phone, lineIds.cameras)

  mapping.stopForwarding()
  phone.adapters.timers.advanceTime(6000)

  expect(getStatus(phone)).toBe("reconnecting")
  expect(getTargets(phone)).toEqual([])
  await finishBackoff(phone, 1000)
  await waitForStatus(phone, "connected")
})

it("redeems a single-use invite on the retry after a lost response", async () => {
  const { members } = await startMappedProduction()
  const phone = await startPhone()
  phone.lostResponsePaths.add("/invites/redeem")
  await phone.client.join.openInvite(members.camera1.invite?.appUrl ?? "")
  expect(getJoinError(phone)).toBe("serverUnreachable")

  await phone.client.join.retryInvite()

  await waitForStatus(phone, "connected")
})

it("refreshes the token on the retry after a lost response", async () => {
  const { members } = await startMappedProduction()
  const [phone] = await joinPhones(members.camera1)
  const firstToken = getSession(phone).token
  // Off comms, hours can pass without heartbeats.
  phone.client.connection.leaveComms()
  phone.lostResponsePaths.add("/auth/refresh")
  phone.adapters.timers.blockThread(TOKEN_LIFETIME_MS / 2)
  await expect.poll(() => phone.lostResponsePaths.size).toBe(0)

  phone.adapters.timers.advanceTime(60_000)

  await expect.poll(() => getSession(phone).token).not.toBe(firstToken)
  phone.client.connection.rejoinComms()
  await waitForStatus(phone, "connected")
})
