import { screen } from "@testing-library/react-native"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { LIGHT_THEME } from "@/utils/theme"
import { pressControl, renderTab, runAction } from "./support/renderApp"

const COUNT_IN_EVENT = {
  type: "countIn",
  targetId: OWN_MEMBER_ID,
  value: 10,
} as const
const PRIORITY_EVENT = {
  type: "priorityStart",
  targetId: null,
  value: "",
} as const

describe("tally", () => {
  it.each(["Panel", "Roster", "Settings"])(
    "lights the lamp and the frame on the %s tab",
    async (tabName) => {
      const { server } = await renderTab(tabName)

      await runAction(() =>
        server.updateMember(OWN_MEMBER_ID, { tally: "program" }),
      )

      expect(screen.getByTestId("tally-lamp")).toHaveTextContent("ON AIR")
      expect(screen.getByTestId("tally-frame")).toHaveStyle({
        borderColor: LIGHT_THEME.colors.program,
      })
    },
  )

  it("is unknown, and not a stale colour, while offline", async () => {
    const { server } = await renderTab("Panel")
    await runAction(() =>
      server.updateMember(OWN_MEMBER_ID, { tally: "preview" }),
    )

    await runAction(() => server.closeConnection())

    expect(screen.getByTestId("tally-lamp")).toHaveTextContent("Tally unknown")
    expect(screen.queryByTestId("tally-frame")).toBeNull()
  })
})

describe("count-in", () => {
  it("acceptance check 9: counts from 10 to 0", async () => {
    const { server } = await renderTab("Panel")
    const displayedSeconds = []

    await runAction(() => server.sendEvent(COUNT_IN_EVENT))
    for (let index = 0; index <= 10; index++) {
      displayedSeconds.push(screen.getByTestId("count-in").props.children)
      await runAction(() => server.advanceTime(1000))
    }

    expect(displayedSeconds).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0])
  })

  it("stays visible during a priority call", async () => {
    const { server } = await renderTab("Panel")
    await runAction(() => server.sendEvent(COUNT_IN_EVENT))

    await runAction(() => server.sendEvent(PRIORITY_EVENT))

    expect(screen.getByTestId("cue")).toHaveTextContent(/PRIORITY.*10/)
  })

  it("is from the gallery when equipment starts it", async () => {
    const { server } = await renderTab("Settings")

    await runAction(() => server.sendEvent(COUNT_IN_EVENT, "api-key"))

    expect(screen.getByTestId("cue")).toHaveTextContent(/from the gallery/)
  })
})

describe("incoming call", () => {
  it.each([
    ["PRIORITY", (server) => server.sendEvent(PRIORITY_EVENT)],
    [
      "PRIVATE",
      (server) =>
        server.updateMember("director", {
          talkingOn: [`private:${OWN_MEMBER_ID}`],
        }),
    ],
    [
      "IFB",
      (server) =>
        server.sendEvent({
          type: "ifbStart",
          targetId: OWN_MEMBER_ID,
          value: "presenter",
        }),
    ],
  ])("shows %s with the caller's name", async (title, startCall) => {
    const { server } = await renderTab("Panel")

    await runAction(() => startCall(server))

    expect(screen.getByTestId("cue")).toHaveTextContent(
      new RegExp(`^${title}.*from Director`),
    )
  })
})

it("shows the round-trip time", async () => {
  const { server } = await renderTab("Panel")

  await runAction(() =>
    server.sendMessage({ type: "heartbeat", roundTripMs: 17.4 }),
  )

  expect(screen.getByText("Connected · 18 ms")).toBeVisible()
})

it("acceptance check 11: shows Bluetooth when a headset connects on the speaker route", async () => {
  const { engine } = await renderTab("Settings")
  await pressControl("radio", "Speaker")

  await runAction(() => engine.connectHeadset("bluetooth"))

  expect(screen.getByLabelText("Audio output: Bluetooth")).toBeVisible()
  expect(screen.getByText("Bluetooth headset connected")).toBeVisible()
})
