import { describe, expect, it, vi } from "vitest"
import { createManualClock } from "../../__tests__/support/manualClock"
import { Heartbeat } from "../heartbeat"

function createHeartbeat() {
  const clock = createManualClock()
  const output = { sendPing: vi.fn(), sendMessage: vi.fn() }
  return { heartbeat: new Heartbeat(output, clock, vi.fn()), clock, output }
}

describe("Heartbeat", () => {
  it("measures a round trip that is longer than the ping interval", () => {
    const { heartbeat, clock, output } = createHeartbeat()
    const [firstPayload] = output.sendPing.mock.lastCall
    clock.advanceTime(2300)

    heartbeat.recordPong(Buffer.from(firstPayload))

    expect(heartbeat.roundTripMs).toBe(2300)
  })

  it.each(["", "pong", "1e99"])(
    "measures nothing from the unsolicited pong %j",
    (payload) => {
      const { heartbeat } = createHeartbeat()

      heartbeat.recordPong(Buffer.from(payload))

      expect(heartbeat.roundTripMs).toBeNull()
    },
  )
})
