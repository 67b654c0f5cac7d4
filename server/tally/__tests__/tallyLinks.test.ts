import getPort from "get-port"
import { lookup } from "node:dns/promises"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { startSharedServer } from "../../__tests__/serverFixture"
import { startGalleryShow } from "../../gallery/__tests__/galleryFixture"
import { createManualClock } from "../../live/__tests__/support/manualClock"
import { UDP_TIMEOUT_MS } from "../links/tslLink"
import { REOPEN_DELAY_MS } from "../tallySource"
import {
  addTallySource,
  connectTcpMixer,
  getTallyStatus,
  sendDatagram,
  startFakeVmix,
} from "./fakeMixers"
import { createTsl31Message, parseHex } from "./packets"

vi.mock("node:dns/promises", { spy: true })

const clock = createManualClock()
const server = await startSharedServer({ clock })

/** Camera 1 is on programme. */
async function startTcpShow() {
  const show = await startGalleryShow(server)
  const source = await addTallySource(show)
  const mixer = await connectTcpMixer(source)
  mixer.write(createTsl31Message(1, "program"))
  await expect.poll(() => show.getTally("camera1")).toBe("program")
  return { show, source, mixer }
}

/** Camera 1 is on programme. */
async function startVmixShow() {
  const show = await startGalleryShow(server)
  const mixerPort = await getPort()
  const vmix = await startFakeVmix(mixerPort, "12")
  await addVmixSource(show, mixerPort)
  await expect.poll(() => show.getTally("camera1")).toBe("program")
  return { show, vmix }
}

async function addVmixSource(show, mixerPort) {
  const { id } = await addTallySource(show, { protocol: "vmix", mixerPort })
  // Otherwise it would keep connecting to a port that the test has released.
  onTestFinished(() => show.sendAdminRequest("DELETE", `/tally-sources/${id}`))
}

describe("mixerHost", () => {
  it("is read as decimal when it is padded with zeros", async () => {
    const show = await startGalleryShow(server)

    const source = await addTallySource(show, { mixerHost: "127.000.000.010" })

    expect(source.mixerHost).toBe("127.0.0.10")
  })

  it("does not block the request when DNS never answers", async () => {
    const show = await startGalleryShow(server)
    vi.mocked(lookup).mockReturnValueOnce(new Promise(() => {}))

    const source = await addTallySource(show, { mixerHost: "localhost" })

    expect(await getTallyStatus(show)).toMatchObject({
      tallySourceId: source.id,
      linkState: "waiting",
    })
  })
})

describe("a TSL source on TCP", () => {
  it("makes a mapped member unknown before the first packet", async () => {
    const show = await startGalleryShow(server)

    await addTallySource(show)

    await expect.poll(() => show.getTally("camera1")).toBe("unknown")
  })

  it("sends a cut as an event from the source", async () => {
    const { show, source } = await startTcpShow()

    expect(show.clients.camera1.getEvents()).toMatchObject([
      { type: "tally", value: "program", fromId: source.id },
    ])
  })

  it("keeps each member's own state among forty addresses", async () => {
    const { show, mixer } = await startTcpShow()

    for (let index = 1; index <= 40; index++)
      mixer.write(createTsl31Message(index, index <= 2 ? "program" : "preview"))
    await expect
      .poll(async () => (await getTallyStatus(show)).inputs)
      .toHaveLength(40)
    await show.waitForDelivery()

    expect(["camera1", "camera2", "presenter"].map(show.getTally)).toEqual([
      "program",
      "program",
      "off",
    ])
  })

  it("makes the member unknown when the mixer disconnects", async () => {
    const { show, mixer } = await startTcpShow()

    mixer.resetAndDestroy()

    await expect.poll(() => show.getTally("camera1")).toBe("unknown")
  })

  it("discards the previous state when a restarted mixer connects again", async () => {
    const { show, source } = await startTcpShow()

    const restartedMixer = await connectTcpMixer(source)
    restartedMixer.write(createTsl31Message(2, "program"))

    await expect
      .poll(() => ["camera1", "camera2"].map(show.getTally))
      .toEqual(["unknown", "program"])
  })

  it("applies a new mapping without a further cut", async () => {
    const { show, source } = await startTcpShow()

    await show.sendAdminRequest("PATCH", `/tally-sources/${source.id}`, {
      inputMappings: [{ index: 1, memberId: show.memberIds.camera2 }],
    })

    await expect
      .poll(() => ["camera1", "camera2"].map(show.getTally))
      .toEqual(["off", "program"])
  })

  it("gives a member who joins late the current state", async () => {
    const { show } = await startTcpShow()

    await show.connectMember("camera1")

    expect(show.getTally("camera1")).toBe("program")
  })

  it("closes a connection from another address", async () => {
    const show = await startGalleryShow(server)
    const source = await addTallySource(show, { mixerHost: "127.0.0.2" })

    const socket = await connectTcpMixer(source)

    await expect.poll(() => socket.destroyed).toBe(true)
  })
})

describe("a TSL source on UDP", () => {
  const CAMERA_1_RED = parseHex(
    "0F 00 00 00 00 00 01 00 C1 00 05 00 43 41 4D 20 31",
  )

  async function sendCut(mixerHost) {
    const show = await startGalleryShow(server)
    sendDatagram(
      await addTallySource(show, {
        protocol: "tsl50",
        transport: "udp",
        mixerHost,
      }),
      CAMERA_1_RED,
    )
    return show
  }

  it.each(["127.0.0.1", " localhost "])(
    "accepts a cut from mixerHost %j",
    async (mixerHost) => {
      const show = await sendCut(mixerHost)

      await expect.poll(() => show.getTally("camera1")).toBe("program")
    },
  )

  it("reports and ignores another sender", async () => {
    const show = await sendCut("127.0.0.2")

    await expect
      .poll(() => getTallyStatus(show))
      .toMatchObject({ refusedAddress: "127.0.0.1", inputs: [] })
  })

  it("loses the link after the timeout", async () => {
    const show = await sendCut("127.0.0.1")
    await expect.poll(() => show.getTally("camera1")).toBe("program")

    clock.advanceTime(UDP_TIMEOUT_MS)
    await show.connectMember("camera1")

    expect(show.getTally("camera1")).toBe("unknown")
  })
})

describe("a vMix source", () => {
  it("subscribes, then requests the current tally", async () => {
    const { vmix } = await startVmixShow()

    expect(vmix.commands).toEqual(["SUBSCRIBE TALLY", "TALLY"])
  })

  it("follows a cut", async () => {
    const { show, vmix } = await startVmixShow()

    vmix.sendCut("21")

    await expect
      .poll(() => ["camera1", "camera2"].map(show.getTally))
      .toEqual(["preview", "program"])
  })

  it("makes the member unknown when vMix closes", async () => {
    const { show, vmix } = await startVmixShow()

    vmix.close()

    await expect.poll(() => show.getTally("camera1")).toBe("unknown")
  })

  it("makes the member unknown after 5 s without a response", async () => {
    const { show, vmix } = await startVmixShow()

    vmix.isResponding = false
    clock.advanceTime(5000)

    await expect.poll(() => show.getTally("camera1")).toBe("unknown")
  })

  it("connects to a vMix that starts after the server", async () => {
    const show = await startGalleryShow(server)
    const mixerPort = await getPort()
    await addVmixSource(show, mixerPort)
    await expect
      .poll(() => getTallyStatus(show))
      .toMatchObject({ linkState: "failed", failure: "ECONNREFUSED" })

    await startFakeVmix(mixerPort, "1")
    clock.advanceTime(REOPEN_DELAY_MS)

    await expect.poll(() => show.getTally("camera1")).toBe("program")
  })
})
