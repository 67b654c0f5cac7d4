import type { Line, Member } from "@oncans/protocol"

export const SERVER_URL = "https://comms.example.tv"
export const PRODUCTION = { id: "match", name: "Saturday Match" }
/** The member that a scripted client is signed in as. */
export const OWN_MEMBER_ID = "camera2"

export function createLine(
  id: string,
  name: string,
  overrides: Partial<Line> = {},
): Line {
  return {
    id,
    name,
    kind: "party",
    canTalk: true,
    canListen: true,
    ...overrides,
  }
}

export function createMember(
  id: string,
  displayName: string,
  overrides: Partial<Member> = {},
): Member {
  return {
    id,
    displayName,
    role: "crew",
    online: true,
    talkingOn: [],
    tally: "off",
    ...overrides,
  }
}

export const SAMPLE_LINES: readonly Line[] = [
  createLine("cameras", "Cameras"),
  createLine("floor", "Floor"),
  createLine("presenter", "Presenter", { kind: "ifb", canTalk: false }),
  createLine("programme", "Programme", { kind: "programme", canTalk: false }),
]

export const SAMPLE_MEMBERS: readonly Member[] = [
  createMember("director", "Director", { role: "director" }),
  createMember("camera1", "Camera 1"),
  createMember(OWN_MEMBER_ID, "Camera 2"),
  createMember("camera3", "Camera 3", { online: false }),
]
