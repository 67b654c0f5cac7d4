import type { ProductionDescription } from "./seedProduction"

/** A small production with every role and line kind. Each member joins by invite. */
export const TEST_PRODUCTION = {
  name: "Evening News",
  lines: {
    cameras: { name: "Cameras", kind: "party" },
    floor: { name: "Floor", kind: "party" },
    programme: { name: "Programme", kind: "programme" },
    ifb: { name: "Presenter IFB", kind: "ifb" },
  },
  members: {
    director: {
      displayName: "Director",
      role: "director",
      lines: {
        cameras: "talkAndListen",
        floor: "talkAndListen",
        programme: "listen",
        ifb: "talkAndListen",
      },
    },
    operator: {
      displayName: "Comms Operator",
      role: "operator",
      lines: {
        cameras: "talkAndListen",
        floor: "talkAndListen",
        ifb: "listen",
      },
    },
    camera1: {
      displayName: "Camera 1",
      role: "crew",
      lines: {
        cameras: "talkAndListen",
        floor: "talkAndListen",
        programme: "listen",
      },
    },
    camera2: {
      displayName: "Camera 2",
      role: "crew",
      lines: { cameras: "talkAndListen" },
    },
    presenter: {
      displayName: "Presenter",
      role: "crew",
      lines: { programme: "listen", ifb: "listen" },
    },
  },
} satisfies ProductionDescription
