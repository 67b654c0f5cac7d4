import { describe, expect, it } from "vitest"
import { getChangedMembers } from "../changedMembers"

const ASSIGNMENT = { lineId: "cameras", canTalk: true, canListen: true }
const CAMERA_1 = {
  id: "camera1",
  displayName: "Camera 1",
  role: "crew",
  userId: null,
  lines: [ASSIGNMENT],
  tally: "off",
}
const CAMERA_2 = { ...CAMERA_1, id: "camera2", displayName: "Camera 2" }
const PRODUCTION = {
  id: "news",
  name: "Evening News",
  lines: [{ id: "cameras", name: "Cameras", kind: "party" }],
  members: [CAMERA_1, CAMERA_2],
}

describe("getChangedMembers", () => {
  it.each([
    { id: "camera3" },
    { displayName: "Jib" },
    { role: "director" },
    { userId: "user1" },
    { lines: [] },
    { lines: [{ ...ASSIGNMENT, lineId: "floor" }] },
    { lines: [{ ...ASSIGNMENT, canTalk: false }] },
    { lines: [{ ...ASSIGNMENT, canListen: false }] },
  ])("returns only the member changed by %j", (changes) => {
    const changedMember = { ...CAMERA_2, ...changes }
    const next = structuredClone({
      ...PRODUCTION,
      members: [CAMERA_1, changedMember],
    })

    expect(getChangedMembers(PRODUCTION, next)).toEqual([changedMember])
  })

  it.each([{ name: "Late News" }, { lines: [] }])(
    "returns every member of a production changed by %j",
    (changes) => {
      const next = { ...PRODUCTION, ...changes }

      expect(getChangedMembers(PRODUCTION, next)).toEqual(PRODUCTION.members)
    },
  )
})
