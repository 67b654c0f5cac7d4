import { describe, expect, it } from "vitest"
import { clientMessageSchema, serverMessageSchema } from "../messages"

function createCountIn(value) {
  return { type: "event", event: { type: "countIn", targetId: null, value } }
}

describe("clientMessageSchema", () => {
  it.each([3, 30])("accepts a count-in of %j seconds", (value) => {
    expect(clientMessageSchema.safeParse(createCountIn(value)).success).toBe(
      true,
    )
  })

  it.each([2, 31, 5.5, "10"])("rejects a count-in of %j seconds", (value) => {
    expect(clientMessageSchema.safeParse(createCountIn(value)).success).toBe(
      false,
    )
  })

  it("rejects the tally value unknown", () => {
    const message = {
      type: "event",
      event: { type: "tally", targetId: "camera1", value: "unknown" },
    }

    expect(clientMessageSchema.safeParse(message).success).toBe(false)
  })
})

describe("serverMessageSchema", () => {
  it("ignores unknown fields", () => {
    const event = {
      type: "tally",
      targetId: "camera1",
      value: "program",
      sentAt: "2027-01-08T19:00:00Z",
      fromId: "director",
    }

    const message = serverMessageSchema.parse({
      type: "event",
      event: { ...event, brightness: 3 },
      sequence: 1,
    })

    expect(message).toEqual({ type: "event", event })
  })
})
