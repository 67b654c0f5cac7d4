import { expect, it } from "vitest"
import { getOpusDurationMs } from "../opusPacket"

it.each([
  ["one 60 ms SILK frame", [0x18], 60],
  ["one 20 ms hybrid frame in stereo", [0x7c], 20],
  ["one 2.5 ms CELT frame", [0xe0], 2.5],
  ["two 10 ms CELT frames", [0xf1], 20],
  ["three 20 ms CELT frames", [0xfb, 0x83], 60],
  ["a missing frame count", [0xfb], 0],
  ["no bytes", [], 0],
])("reads the duration of a packet with %s", (_name, bytes, expectedMs) => {
  expect(getOpusDurationMs(Uint8Array.from(bytes))).toBe(expectedMs)
})
