import { expect, onTestFinished, vi } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import { redeemInvite } from "@/dev/testServer"
import { UpgradePacer } from "../../socket/upgradePacer"
import { createTalk } from "../support/messages"
import { realServerTest as it } from "../support/servers"
import { seedShow } from "../support/show"

const GUEST_COUNT = 500
const TEST_TIMEOUT_MS = 240_000

async function signInGuests(server, show) {
  const { code } = await show.createInvite("presenter", { singleUse: false })
  const sessions = []
  while (sessions.length < GUEST_COUNT)
    sessions.push(await redeemInvite(server.url, code))
  return sessions
}

it("paces each upgrade", async ({ server }) => {
  const show = await seedShow(server)
  const waitForTurn = vi.spyOn(UpgradePacer.prototype, "waitForTurn")
  onTestFinished(() => waitForTurn.mockRestore())

  await show.connectMember("camera1")

  expect(waitForTurn).toHaveBeenCalledOnce()
})

it(
  "admits 500 members from one address at once, and loses no frame of current talk",
  { timeout: TEST_TIMEOUT_MS },
  async ({ server }) => {
    const show = await seedShow(server)
    const sessions = await signInGuests(server, show)
    const talker = await show.connectMember("camera1")
    const listener = await show.connectMember("camera2")
    talker.sendMessage(createTalk(show.lineIds.cameras, "latched"))

    await Promise.all(
      sessions.map(async (session) => {
        await connectSocket(session)
        talker.sendFrame([show.lineIds.cameras])
      }),
    )
    await show.waitForDelivery()

    const onlineMembers = [...listener.roster.values()].filter(
      ({ online }) => online,
    )
    expect(onlineMembers).toHaveLength(GUEST_COUNT + 2)
    expect(listener.frames).toHaveLength(GUEST_COUNT)
  },
)
