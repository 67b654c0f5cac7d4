import { expect, it } from "vitest"
import { createLine } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  getSentMessages,
  reconnectClient,
} from "../../__tests__/support/actions"

const FLOOR_OFF = { type: "listen", lineId: "floor", listenOn: false }

async function createClientWithFloorOff() {
  const phone = await createScriptedClient()
  phone.client.settings.updateLine("floor", { listenOn: false })
  return phone
}

it("sends a LISTEN state once, whatever else changes", async () => {
  const phone = await createClientWithFloorOff()

  phone.client.settings.updateLine("floor", { listenLevel: 10 })
  phone.server.updateConfig({ role: "director" })

  expect(getSentMessages(phone)).toEqual([FLOOR_OFF])
})

it("sends LISTEN off again on a new connection", async () => {
  const phone = await createClientWithFloorOff()

  reconnectClient(phone)

  expect(getSentMessages(phone)).toEqual([FLOOR_OFF])
})

it("sends LISTEN off again when the right to listen returns", async () => {
  const phone = await createClientWithFloorOff()
  phone.server.updateConfig({
    lines: [createLine("floor", "Floor", { canListen: false })],
  })

  phone.server.updateConfig({ lines: [createLine("floor", "Floor")] })

  expect(getSentMessages(phone)).toEqual([FLOOR_OFF, FLOOR_OFF])
})

it("sends LISTEN on after it was off", async () => {
  const phone = await createClientWithFloorOff()

  phone.client.settings.updateLine("floor", { listenOn: true })

  expect(getSentMessages(phone)).toEqual([
    FLOOR_OFF,
    { ...FLOOR_OFF, listenOn: true },
  ])
})
