import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { createTsl31Format } from "../protocols/tsl31"
import { TSL50_FORMAT } from "../protocols/tsl50"
import { createVmixParser } from "../protocols/vmix"
import { parseHex } from "./packets"

const TSL31_FORMAT = createTsl31Format(2)
const TSL31_LABEL = "43 41 4D 20 31" + " 20".repeat(11)
const TSL31_MESSAGE = `81 32 ${TSL31_LABEL}`
const TSL50_PACKET = "0F 00 00 00 00 00 01 00 C1 00 05 00 43 41 4D 20 31"
const TSL50_ESCAPED_FRAME =
  "FE 02 0F 00 00 00 00 00 FE FE 00 C1 00 05 00 43 41 4D 20 31"
const CAMERA_1 = { index: 1, tally: "program", label: "CAM 1" }
const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 }

describe("TSL 3.1", () => {
  it.each([
    ["30", 2, "off"],
    ["31", 2, "preview"],
    ["32", 2, "program"],
    ["33", 2, "program"],
    ["3C", 2, "off"],
    ["31", 1, "program"],
    ["32", 1, "preview"],
  ])(
    "reads control byte %s with programTallyNumber %i as %s",
    (control, programTallyNumber, tally) => {
      const format = createTsl31Format(programTallyNumber)

      expect(
        format.parseDatagram(parseHex(`81 ${control} ${TSL31_LABEL}`)),
      ).toEqual([{ ...CAMERA_1, tally }])
    },
  )

  it.each([
    ["NUL padding", "81 32 43 41 4D 20 31" + " 00".repeat(11), [CAMERA_1]],
    [
      "a Latin-1 label",
      "81 32 53 FC 64" + " 20".repeat(13),
      [{ ...CAMERA_1, label: "Süd" }],
    ],
    [
      "version 4.0's further bytes",
      `${TSL31_MESSAGE} 2B 02 11 11 ${TSL31_MESSAGE}`,
      [CAMERA_1, CAMERA_1],
    ],
    ["a truncated message", "81 32 43 41", []],
  ])("reads a datagram with %s", (_name, hex, expected) => {
    expect(TSL31_FORMAT.parseDatagram(parseHex(hex))).toEqual(expected)
  })

  it("resynchronises a stream after a truncated message", () => {
    expect(
      TSL31_FORMAT.createStreamParser()(
        parseHex(`20 20 82 31 43 ${TSL31_MESSAGE}`),
      ),
    ).toEqual([CAMERA_1])
  })
})

describe("TSL 5.0", () => {
  it.each([
    ["no lamp", "C0", "off"],
    ["the right lamp red", "C1", "program"],
    ["the text lamp green", "C8", "preview"],
    ["the left lamp amber", "F0", "program"],
    ["one lamp green and one red", "D2", "program"],
  ])("reads %s", (_name, control, tally) => {
    const datagram = parseHex(TSL50_PACKET.replace("C1", control))

    expect(TSL50_FORMAT.parseDatagram(datagram)).toEqual([
      { ...CAMERA_1, tally },
    ])
  })

  it.each([
    [
      "two displays",
      "1A 00 00 00 00 00 01 00 C1 00 05 00 43 41 4D 20 31 02 00 C2 00 05 00 43 41 4D 20 32",
      [CAMERA_1, { index: 2, tally: "preview", label: "CAM 2" }],
    ],
    [
      "UTF-16 text",
      "0E 00 00 01 00 00 01 00 C1 00 04 00 1A 04 31 00",
      [{ ...CAMERA_1, label: "К1" }],
    ],
    ["the screen control flag", "0A 00 00 02 00 00 01 00 C1 00 00 00", []],
    ["control data", "0A 00 00 00 00 00 01 00 C1 80 00 00", []],
    [
      "fewer bytes than its count",
      "0F 00 00 00 00 00 01 00 C1 00 05 00 43",
      [],
    ],
    [
      "text that exceeds its count",
      "0B 00 00 00 00 00 01 00 C1 00 05 00 43",
      [],
    ],
  ])("reads a datagram with %s", (_name, hex, expected) => {
    expect(TSL50_FORMAT.parseDatagram(parseHex(hex))).toEqual(expected)
  })

  it("removes the doubling of FE on a stream", () => {
    expect(
      TSL50_FORMAT.createStreamParser()(parseHex(TSL50_ESCAPED_FRAME)),
    ).toEqual([{ ...CAMERA_1, index: 254 }])
  })

  it.each([
    ["a truncated packet", "FE 02 0F 00 00"],
    ["a stray FE", "FE"],
    ["an oversized packet", "FE 02 FF FF" + " 00".repeat(3000)],
  ])("resynchronises a stream after %s", (_name, prefix) => {
    expect(
      TSL50_FORMAT.createStreamParser()(
        parseHex(`${prefix} FE 02 ${TSL50_PACKET}`),
      ),
    ).toEqual([CAMERA_1])
  })
})

describe("vMix", () => {
  it("reads one digit per input, from input 1", () => {
    const [response] = createVmixParser()("TALLY OK 012\r\n")

    expect(response).toMatchObject({
      inputs: [
        { index: 1, tally: "off" },
        { index: 2, tally: "program" },
        { index: 3, tally: "preview" },
      ],
    })
  })

  it("ignores other lines", () => {
    expect(
      createVmixParser()("VERSION OK 27.0.0.49\r\nTALLY ER No inputs\r\n"),
    ).toEqual([])
  })
})

describe.each([
  [
    "TSL 3.1",
    TSL31_FORMAT.createStreamParser,
    parseHex(TSL31_MESSAGE.repeat(3)),
  ],
  [
    "TSL 5.0",
    TSL50_FORMAT.createStreamParser,
    parseHex(TSL50_ESCAPED_FRAME.repeat(3)),
  ],
  [
    "vMix",
    createVmixParser,
    Buffer.from("SUBSCRIBE OK TALLY\r\nTALLY OK 0121\r\nTALLY OK 1\r\n"),
  ],
])("the %s stream parser", (_name, createParser, stream) => {
  it("gives the same three messages for any split of the stream", () => {
    const expected = createParser()(stream)
    const property = fc.property(
      fc.array(fc.nat(stream.length), { maxLength: 60, size: "max" }),
      (splitOffsets) => {
        const offsets = [
          0,
          ...splitOffsets.sort((first, second) => first - second),
        ]
        const chunks = offsets.map((offset, index) =>
          stream.subarray(offset, offsets[index + 1]),
        )

        expect(chunks.flatMap(createParser())).toEqual(expected)
      },
    )

    expect(expected).toHaveLength(3)
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it("recovers after random bytes", () => {
    const expected = createParser()(stream).at(-1)
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...stream))
    const property = fc.property(
      fc.array(byte, { size: "medium" }),
      (randomBytes) => {
        const messages = [Buffer.from(randomBytes), stream].flatMap(
          createParser(),
        )

        expect(messages.at(-1)).toEqual(expected)
      },
    )

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

it.each([
  ["TSL 3.1", TSL31_FORMAT],
  ["TSL 5.0", TSL50_FORMAT],
])("%s does not throw on a random datagram", (_name, format) => {
  const byte = fc.oneof(fc.nat(255), fc.nat(20), fc.constant(0))
  const property = fc.property(fc.array(byte, { size: "medium" }), (bytes) => {
    expect(() => format.parseDatagram(Buffer.from(bytes))).not.toThrow()
  })

  fc.assert(property, PROPERTY_OPTIONS)
})
