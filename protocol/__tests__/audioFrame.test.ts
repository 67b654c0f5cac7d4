import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { decodeAudioFrame, encodeAudioFrame } from "../audioFrame"
import vectors from "./frameVectors.json"

function createFrame({ isLast, sourceId, timestamp, targets, packetHex }) {
  return {
    isLast,
    sourceId,
    timestamp,
    targets,
    packet: Buffer.from(packetHex, "hex"),
  }
}

describe("decodeAudioFrame", () => {
  it.each(vectors.valid)("decodes $name", (vector) => {
    expect(decodeAudioFrame(Buffer.from(vector.hex, "hex"))).toEqual(
      createFrame(vector),
    )
  })

  it.each(vectors.invalid)("discards $name", ({ hex }) => {
    expect(decodeAudioFrame(Buffer.from(hex, "hex"))).toBeNull()
  })

  it("does not throw on random bytes after a valid header", () => {
    const property = fc.property(
      fc.nat(4),
      fc.uint8Array({ max: 12 }),
      (targetCount, body) => {
        const bytes = Uint8Array.of(
          1,
          0,
          0,
          0,
          0,
          0,
          0,
          0,
          targetCount,
          ...body,
        )

        expect(() => decodeAudioFrame(bytes)).not.toThrow()
      },
    )

    fc.assert(property, { seed: 1, numRuns: 2000 })
  })
})

describe("encodeAudioFrame", () => {
  it.each(vectors.valid)("encodes $name", (vector) => {
    expect(
      Buffer.from(encodeAudioFrame(createFrame(vector))).toString("hex"),
    ).toBe(vector.hex)
  })

  it("rejects 33 targets", () => {
    const frame = {
      ...createFrame(vectors.valid[0]),
      targets: Array(33).fill("a"),
    }

    expect(() => encodeAudioFrame(frame)).toThrow(
      "targets.length must be at most 32, received 33",
    )
  })
})
