import { screen } from "@testing-library/react-native"
import { createLine } from "@/dev/fakes/sampleProduction"
import { beginHold, doubleTapKey, tapKey } from "./support/gestures"
import { pressButton, renderTab, runAction } from "./support/renderApp"

const CALL_SIGNAL_MESSAGE = {
  type: "callSignal",
  lineId: "floor",
  fromId: "director",
} as const

describe("tile", () => {
  it("acceptance check 3: names the member who is talking", async () => {
    const { server } = await renderTab("Panel")

    await runAction(() =>
      server.updateMember("director", { talkingOn: ["cameras"] }),
    )

    expect(screen.getByTestId("tile-cameras")).toHaveTextContent(/Director/)
    expect(screen.getByTestId("tile-floor")).not.toHaveTextContent(/Director/)
  })

  it("silences its line when LISTEN is pressed", async () => {
    const { engine } = await renderTab("Panel")

    await tapKey("listen-cameras")

    expect(
      screen.getByRole("switch", { name: "Listen to Cameras" }),
    ).not.toBeChecked()
    expect(engine.playbackMix.lineGains.cameras ?? 0).toBe(0)
  })

  it("has no TALK key without the talk right", async () => {
    await renderTab("Panel")

    expect(screen.getByTestId("tile-programme")).not.toHaveTextContent(/TALK/)
  })

  it.each([
    [true, /Live/],
    [false, /No feed/],
  ])(
    "shows the programme feed's state when live is %s",
    async (live, expectedText) => {
      const { server } = await renderTab("Panel")

      await runAction(() =>
        server.sendMessage({ type: "feedStatus", lineId: "programme", live }),
      )

      expect(screen.getByTestId("tile-programme")).toHaveTextContent(
        expectedText,
      )
    },
  )

  it("sends a call signal from its bell", async () => {
    const { server } = await renderTab("Panel")

    await tapKey("call-signal-floor")

    expect(server.getSocket().sentMessages).toContainEqual({
      type: "callSignal",
      lineId: "floor",
    })
  })

  it("names the sender of a call signal", async () => {
    const { server } = await renderTab("Panel")

    await runAction(() => server.sendMessage(CALL_SIGNAL_MESSAGE))

    expect(screen.getByTestId("tile-floor")).toHaveTextContent(/Call: Director/)
  })
})

describe("pages", () => {
  const lines = Array.from({ length: 20 }, (_, index) =>
    createLine(`line${index + 1}`, `Line ${index + 1}`),
  )

  it("shows the next six lines on the second page", async () => {
    await renderTab("Panel", { lines })

    await pressButton("Page 2")

    expect(
      screen.getAllByTestId(/^tile-/).map((tile) => tile.props.testID),
    ).toEqual(lines.slice(6, 12).map((line) => `tile-${line.id}`))
  })

  it("marks a hidden page that has a latched line", async () => {
    await renderTab("Panel", { lines })
    await doubleTapKey("talk-line1")

    await pressButton("Page 2")

    expect(
      screen.getByRole("button", { name: "Page 1" }),
    ).toHaveAccessibilityValue({ text: "Your microphone is open" })
  })

  it("marks a hidden page on which someone is talking", async () => {
    const { server } = await renderTab("Panel", { lines })

    await runAction(() =>
      server.updateMember("director", { talkingOn: ["line20"] }),
    )

    expect(
      screen.getByRole("button", { name: "Page 4" }),
    ).toHaveAccessibilityValue({ text: "Someone is talking" })
  })

  it("ends a hold when its tile leaves the screen", async () => {
    const { engine } = await renderTab("Panel", { lines })
    await beginHold("talk-line1")

    await pressButton("Page 2")

    expect(engine.talkTargets).toEqual([])
  })
})

describe("tab", () => {
  it("marks a latched key", async () => {
    await renderTab("Panel")

    await doubleTapKey("talk-cameras")

    expect(screen.getByRole("tab", { name: "Panel" })).toHaveAccessibilityValue(
      { text: "Your microphone is open" },
    )
  })

  it("marks a call signal that arrives on another tab", async () => {
    const { server } = await renderTab("Settings")

    await runAction(() => server.sendMessage(CALL_SIGNAL_MESSAGE))

    expect(screen.getByRole("tab", { name: "Panel" })).toHaveAccessibilityValue(
      { text: "A line is calling" },
    )
  })
})

it("explains a Panel without lines", async () => {
  await renderTab("Panel", { lines: [] })

  expect(screen.getByText("No lines yet")).toBeVisible()
})
