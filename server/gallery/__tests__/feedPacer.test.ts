import { expect, it } from "vitest"
import { FeedPacer } from "../feedPacer"

const DAY_MS = 24 * 60 * 60 * 1000

function countAdmittedPackets({ packetCount, durationMs, intervalMs }) {
  let nowMs = 0
  const pacer = new FeedPacer({ getMonotonicMs: () => nowMs })
  let admittedCount = 0
  for (let index = 0; index < packetCount; index++) {
    if (pacer.admitPacket(durationMs)) admittedCount++
    nowMs += intervalMs
  }
  return admittedCount
}

it("admits a whole day from a sender whose clock is 500 ppm fast", () => {
  const packetCount = DAY_MS / 60

  expect(
    countAdmittedPackets({ packetCount, durationMs: 60, intervalMs: 59.97 }),
  ).toBe(packetCount)
})

it("admits one second of a two-second burst", () => {
  expect(
    countAdmittedPackets({ packetCount: 200, durationMs: 10, intervalMs: 0 }),
  ).toBe(100)
})
