import { expect, it, vi } from "vitest"
import {
  createScriptedClient,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import {
  createClientWithSettings,
  INVITE_LINK,
  pressVolumeKey,
} from "./support/actions"

it("leaves no socket, audio or timer running after stop", async () => {
  const phone = await createClientWithSettings({ hardwarePtt: true })
  pressVolumeKey(phone)
  phone.server.sendEvent({ type: "countIn", targetId: null, value: 30 })
  phone.server.sendMessage({
    type: "callSignal",
    lineId: "floor",
    fromId: "director",
  })

  phone.client.stop()

  expect(phone.server.getSocket().isClosed).toBe(true)
  expect(phone.adapters.audioEngine.isRunning).toBe(false)
  expect(phone.adapters.timers.getPendingCount()).toBe(0)
})

it("connects once when it is started, stopped and started without a pause", async () => {
  const { client, adapters } = await createScriptedClient()
  client.stop()
  const openSocket = vi.spyOn(adapters.socketFactory, "openSocket")

  void client.start()
  client.stop()
  await client.start()

  expect(openSocket).toHaveBeenCalledOnce()
})

it("stores but does not open a sign-in that completes after stop", async () => {
  const { client, adapters } = await startScriptedClient()
  const attempt = client.join.openInvite(INVITE_LINK)

  client.stop()
  await attempt

  expect(adapters.socketFactory.sockets).toEqual([])
  expect(adapters.tokenStorage.value).toContain("invite-token")
})

it("ignores the device's events after stop", async () => {
  const { client, adapters } = await createScriptedClient()
  const getPermissionStatus = vi.spyOn(
    adapters.microphonePermission,
    "getStatus",
  )

  client.stop()
  adapters.foregroundMonitor.setForeground(true)

  expect(getPermissionStatus).not.toHaveBeenCalled()
})
