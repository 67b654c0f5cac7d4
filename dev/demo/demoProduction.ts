import type { LoginRequest } from "@oncans/protocol"
import type { InviteLinks } from "../seed/productionAdmin"
import type {
  MemberDescription,
  ProductionDescription,
  SeededMember,
  SeededProduction,
} from "../seed/seedProduction"

export const DEMO_PASSWORD = "oncans-demo"

function createLogin(userName: string): LoginRequest {
  return { email: `${userName}@example.com`, password: DEMO_PASSWORD }
}

export const DEMO_ADMINISTRATOR = createLogin("admin")

const GALLERY_LINES: MemberDescription["lines"] = {
  cameras: "talkAndListen",
  floor: "talkAndListen",
  sound: "talkAndListen",
  lighting: "talkAndListen",
  programme: "listen",
}

const CAMERA_LINES: MemberDescription["lines"] = {
  cameras: "talkAndListen",
  floor: "talkAndListen",
  engineering: "talkAndListen",
  programme: "listen",
}

/** An outside broadcast of a football match. */
export const DEMO_PRODUCTION = {
  name: "Saturday Match",
  lines: {
    cameras: { name: "Cameras", kind: "party" },
    floor: { name: "Floor", kind: "party" },
    sound: { name: "Sound", kind: "party" },
    lighting: { name: "Lighting", kind: "party" },
    engineering: { name: "Engineering", kind: "party" },
    presenter: { name: "Presenter", kind: "ifb" },
    programme: { name: "Programme", kind: "programme" },
  },
  members: {
    director: {
      displayName: "Director",
      role: "director",
      lines: { ...GALLERY_LINES, presenter: "talkAndListen" },
      account: createLogin("director"),
    },
    producer: {
      displayName: "Producer",
      role: "director",
      lines: { ...GALLERY_LINES, presenter: "talkAndListen" },
    },
    operator: {
      displayName: "Comms Operator",
      role: "operator",
      lines: { ...GALLERY_LINES, engineering: "talkAndListen" },
      account: createLogin("operator"),
    },
    camera1: { displayName: "Camera 1", role: "crew", lines: CAMERA_LINES },
    camera2: {
      displayName: "Camera 2",
      role: "crew",
      lines: CAMERA_LINES,
      account: createLogin("camera2"),
    },
    camera3: { displayName: "Camera 3", role: "crew", lines: CAMERA_LINES },
    floorManager: {
      displayName: "Floor Manager",
      role: "crew",
      lines: { floor: "talkAndListen", cameras: "listen", programme: "listen" },
    },
    presenter: {
      displayName: "Presenter",
      role: "crew",
      lines: { floor: "talk", presenter: "listen", programme: "listen" },
      account: createLogin("presenter"),
    },
    sound: {
      displayName: "Sound",
      role: "crew",
      lines: {
        sound: "talkAndListen",
        engineering: "talkAndListen",
        programme: "listen",
      },
    },
    runner: {
      displayName: "Runner",
      role: "crew",
      lines: {
        cameras: "talkAndListen",
        floor: "talkAndListen",
        programme: "listen",
      },
      isInviteReusable: true,
    },
  },
} satisfies ProductionDescription

export type DemoProduction = SeededProduction<
  keyof typeof DEMO_PRODUCTION.lines,
  keyof typeof DEMO_PRODUCTION.members
>

export function getInvite({ id, invite }: SeededMember): InviteLinks {
  if (!invite) throw new Error(`Member ${id} has an account, not an invite`)
  return invite
}
