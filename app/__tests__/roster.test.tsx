import { screen } from "@testing-library/react-native"
import { createMember, OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import {
  beginHold,
  beginScroll,
  beginTouch,
  cancelHold,
  doubleTapKey,
  releaseHold,
} from "./support/gestures"
import {
  pressButton,
  pressControl,
  renderTab,
  runAction,
} from "./support/renderApp"

function getRow(name) {
  return screen.getByRole("button", { name })
}

describe("list", () => {
  const ownMember = createMember(OWN_MEMBER_ID, "Camera 2")

  it("shows a member's role, line and tally", async () => {
    const { server } = await renderTab("Roster")

    await runAction(() =>
      server.updateMember("camera1", {
        talkingOn: ["cameras"],
        tally: "program",
      }),
    )

    expect(getRow("Camera 1")).toHaveTextContent(
      /Crew · Talking on Cameras.*ON AIR/,
    )
  })

  it("disables an offline member", async () => {
    await renderTab("Roster")

    expect(getRow("Camera 3")).toHaveTextContent(/Offline/)
    expect(getRow("Camera 3")).toBeDisabled()
  })

  it.each([
    ["no other member", [ownMember]],
    [
      "only offline members",
      [ownMember, createMember("sound", "Sound", { online: false })],
    ],
  ])("shows the empty state with %s", async (_description, members) => {
    await renderTab("Roster", { members })

    expect(screen.getByText("No one else is on comms yet.")).toBeVisible()
  })
})

describe("with a latched line", () => {
  async function renderLatchedRoster() {
    const app = await renderTab("Panel")
    await doubleTapKey("talk-cameras")
    await pressControl("tab", "Roster")
    return app
  }

  it("shows the open microphone", async () => {
    await renderLatchedRoster()

    expect(screen.getByText("Talking on Cameras")).toBeVisible()
  })

  it("ends talk from the strip", async () => {
    const { engine } = await renderLatchedRoster()

    await pressButton("Stop")

    expect(engine.talkTargets).toEqual([])
  })

  it("acceptance check 7: holding a row talks to that member only", async () => {
    const { engine } = await renderLatchedRoster()

    await beginHold("member-camera1")

    expect(engine.talkTargets).toEqual(["private:camera1"])
    expect(screen.getByText("Private call to Camera 1")).toBeVisible()
  })

  it("suspends the line at touch-down", async () => {
    const { engine } = await renderLatchedRoster()

    await beginTouch("member-camera1")

    expect(engine.talkTargets).toEqual([])
  })

  it("restores the line and calls nobody when the touch becomes a scroll", async () => {
    const { engine } = await renderLatchedRoster()
    await beginTouch("member-camera1")

    await beginScroll("member-camera1")

    expect(engine.talkTargets).toEqual(["cameras"])
    expect(engine.talkTargetHistory.flat()).not.toContain("private:camera1")
  })

  it("resumes the line when the finger lifts", async () => {
    const { engine } = await renderLatchedRoster()
    await beginHold("member-camera1")

    await releaseHold("member-camera1")

    expect(engine.talkTargets).toEqual(["cameras"])
  })

  it.each([
    ["the touch is cancelled", () => cancelHold("member-camera1")],
    ["the tab changes", () => pressControl("tab", "Panel")],
    [
      "the row is deleted",
      (server) =>
        runAction(() =>
          server.sendMessage({ type: "memberDeleted", memberId: "camera1" }),
        ),
    ],
  ])(
    "closes the microphone if %s during a private call",
    async (_description, interruptCall) => {
      const { engine, server } = await renderLatchedRoster()
      await beginHold("member-camera1")

      await interruptCall(server)

      expect(engine.talkTargets).toEqual([])
    },
  )
})

describe("row menu", () => {
  async function openMenu(role) {
    const app = await renderTab("Roster", { role })
    await pressButton("Actions for Camera 1")
    return app
  }

  function listSentEvents(server) {
    return server
      .getSocket()
      .sentMessages.flatMap((message) => message.event ?? [])
  }

  it("is absent for crew", async () => {
    await renderTab("Roster", { role: "crew" })

    expect(screen.queryByLabelText("Actions for Camera 1")).toBeNull()
  })

  it("offers a director no Clear talk and no Remove", async () => {
    await openMenu("director")

    expect(screen.queryByText("Clear talk")).toBeNull()
    expect(screen.queryByText("Remove from comms")).toBeNull()
  })

  it("sets tally", async () => {
    const { server } = await openMenu("director")

    await pressControl("radio", "Preview")

    expect(listSentEvents(server)).toEqual([
      { type: "tally", targetId: "camera1", value: "preview" },
    ])
  })

  it("clears talk", async () => {
    const { server } = await openMenu("operator")

    await pressButton("Clear talk")

    expect(listSentEvents(server)).toEqual([
      { type: "clearTalk", targetId: "camera1", value: "" },
    ])
  })

  it("removes a member once, after the confirmation", async () => {
    const { server } = await openMenu("operator")
    await pressButton("Remove from comms")

    await pressButton("Remove")

    expect(listSentEvents(server)).toEqual([
      { type: "remove", targetId: "camera1", value: "" },
    ])
  })

  it.each([
    ["5", "One second more", 6],
    ["30", "One second more", 30],
    ["3", "One second less", 3],
  ])(
    "starts a count-in from preset %s and “%s” with %d s",
    async (preset, stepButtonName, value) => {
      const { server } = await openMenu("operator")
      await pressButton("Start count-in")

      await pressControl("radio", preset)
      await pressButton(stepButtonName)
      await pressButton("Start count-in")

      expect(listSentEvents(server)).toEqual([
        { type: "countIn", targetId: "camera1", value },
      ])
    },
  )

  it("says that an action was not sent while offline", async () => {
    const { server } = await openMenu("operator")
    await runAction(() => server.closeConnection())

    await pressButton("Clear talk")

    expect(screen.getByText("Not sent: you’re off comms")).toBeOnTheScreen()
  })

  it("has a counterpart in the heading that counts everyone in", async () => {
    const { server } = await renderTab("Roster", { role: "director" })
    await pressButton("Count in")

    await pressButton("Start count-in")

    expect(listSentEvents(server)).toEqual([
      { type: "countIn", targetId: null, value: 10 },
    ])
  })
})
