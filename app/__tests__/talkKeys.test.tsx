import { fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import {
  createLine,
  OWN_MEMBER_ID,
  SAMPLE_LINES,
} from "@/dev/fakes/sampleProduction"
import {
  beginHold,
  beginTouch,
  cancelHold,
  changeState,
  doubleTapKey,
  releaseHold,
  tapKey,
} from "./support/gestures"
import { pressControl, renderTab, runAction } from "./support/renderApp"

function getKeyState(lineId) {
  return screen.getByTestId(`talk-${lineId}`).props["aria-valuetext"]
}

async function renderPanelWithOption(optionTitle) {
  const app = await renderTab("Settings")
  await pressControl("switch", optionTitle)
  await pressControl("tab", "Panel")
  return app
}

describe("TALK", () => {
  it("acceptance check 3: talks while it is held", async () => {
    const { engine } = await renderTab("Panel")

    await beginHold("talk-cameras")

    expect(screen.getByTestId("talk-cameras")).toHaveTextContent(/TALKING/)
    expect(engine.talkTargets).toEqual(["cameras"])
  })

  it("acceptance check 3: stops on release", async () => {
    const { engine, server } = await renderTab("Panel")
    await beginHold("talk-cameras")
    await runAction(() => server.advanceTime(3000))

    await releaseHold("talk-cameras")

    expect(getKeyState("cameras")).toBe("TALK")
    expect(engine.talkTargets).toEqual([])
  })

  it("acceptance check 4: latches on a double-tap", async () => {
    const { engine } = await renderTab("Panel")

    await doubleTapKey("talk-cameras")

    expect(getKeyState("cameras")).toBe("LATCHED")
    expect(engine.talkTargets).toEqual(["cameras"])
  })

  it("acceptance check 4: unlatches on a tap", async () => {
    const { engine } = await renderTab("Panel")
    await doubleTapKey("talk-cameras")

    await tapKey("talk-cameras")

    expect(getKeyState("cameras")).toBe("TALK")
    expect(engine.talkTargets).toEqual([])
  })

  it("acceptance check 5: releases the latched line with one talk line at a time", async () => {
    await renderPanelWithOption("One talk line at a time")
    await doubleTapKey("talk-cameras")

    await beginHold("talk-floor")

    expect([getKeyState("cameras"), getKeyState("floor")]).toEqual([
      "TALK",
      "TALKING",
    ])
  })

  it("acceptance check 8: shows both latched keys idle after Clear talk", async () => {
    const { server } = await renderTab("Panel")
    await doubleTapKey("talk-cameras")
    await doubleTapKey("talk-floor")

    await runAction(() =>
      server.sendEvent({
        type: "clearTalk",
        targetId: OWN_MEMBER_ID,
        value: "",
      }),
    )

    expect([getKeyState("cameras"), getKeyState("floor")]).toEqual([
      "TALK",
      "TALK",
    ])
  })

  it("acceptance check 10: shows talk by a volume key", async () => {
    const { engine } = await renderPanelWithOption("Hardware push-to-talk")

    await runAction(() =>
      engine.emitEvent({ type: "volumeKey", isDown: true, timestampMs: 0 }),
    )

    expect(getKeyState("cameras")).toBe("TALKING")
  })

  it("can be held on two lines at once", async () => {
    const { engine } = await renderTab("Panel")

    await beginHold("talk-cameras")
    await beginHold("talk-floor")

    expect(engine.talkTargets).toEqual(["cameras", "floor"])
  })

  it("does not latch two separate taps that a blocked client receives together", async () => {
    const { engine } = await renderTab("Panel")
    await tapKey("talk-cameras")
    // This advances the UI thread's clock but not the client's.
    await runAction(() => jest.advanceTimersByTime(1000))

    await tapKey("talk-cameras")

    expect(engine.talkTargets).toEqual([])
  })

  it("does not count a cancelled touch as the second tap", async () => {
    const { engine } = await renderTab("Panel")
    await tapKey("talk-cameras")

    await beginHold("talk-cameras")
    await cancelHold("talk-cameras")

    expect(engine.talkTargets).toEqual([])
  })

  it("talks when the gesture activates without a BEGAN state", async () => {
    const { engine } = await renderTab("Panel")

    await changeState("talk-cameras", State.UNDETERMINED, State.ACTIVE)

    expect(engine.talkTargets).toEqual(["cameras"])
  })

  it("does not talk on a BEGAN state alone", async () => {
    const { engine } = await renderTab("Panel")

    await beginTouch("talk-cameras")

    expect(engine.talkTargets).toEqual([])
  })

  it.each([
    ["the touch is cancelled", () => cancelHold("talk-cameras")],
    ["the tab changes", () => pressControl("tab", "Roster")],
    [
      "its line is removed",
      ({ server }) =>
        runAction(() => server.updateConfig({ lines: SAMPLE_LINES.slice(1) })),
    ],
    [
      "the app leaves the foreground",
      ({ adapters }) =>
        runAction(() => adapters.foregroundMonitor.setForeground(false)),
    ],
  ])("ends a hold when %s", async (_description, interruptHold) => {
    const app = await renderTab("Panel")
    await beginHold("talk-cameras")

    await interruptHold(app)

    expect(app.engine.talkTargets).toEqual([])
  })

  it("ignores a touch-down that arrives after the tab has changed", async () => {
    const { engine } = await renderTab("Panel")
    await pressControl("tab", "Roster")

    await beginHold("talk-cameras")

    expect(engine.talkTargets).toEqual([])
  })

  it("keeps a hold when a new line rearranges the grid", async () => {
    const { engine, server } = await renderTab("Panel")
    await beginHold("talk-floor")

    await runAction(() =>
      server.updateConfig({
        lines: [createLine("sound", "Sound"), ...SAMPLE_LINES],
      }),
    )

    expect(engine.talkTargets).toEqual(["floor"])
  })

  it.each(["accessibilityAction", "accessibilityTap"])(
    "latches on a screen reader's %s",
    async (eventName) => {
      await renderTab("Panel")

      await runAction(() =>
        fireEvent(screen.getByTestId("talk-cameras"), eventName),
      )

      expect(getKeyState("cameras")).toBe("LATCHED")
    },
  )
})

describe("Priority", () => {
  it("is absent for crew", async () => {
    await renderTab("Panel", { role: "crew" })

    expect(screen.queryByTestId("priority")).toBeNull()
  })

  it("calls everyone while a director holds it", async () => {
    const { engine } = await renderTab("Panel", { role: "director" })

    await beginHold("priority")

    expect(engine.talkTargets).toEqual(["priority"])
  })
})

describe("Reply", () => {
  async function receivePrivateCall(server, callerId) {
    await runAction(() =>
      server.updateMember(callerId, {
        talkingOn: [`private:${OWN_MEMBER_ID}`],
      }),
    )
    await runAction(() => server.updateMember(callerId, { talkingOn: [] }))
  }

  it("is disabled until someone has called", async () => {
    await renderTab("Panel")

    expect(screen.getByTestId("reply")).toBeDisabled()
  })

  it("calls the last private caller", async () => {
    const { engine, server } = await renderTab("Panel")
    await receivePrivateCall(server, "director")

    await beginHold("reply")

    expect(engine.talkTargets).toEqual(["private:director"])
  })

  it("keeps its callee's name when someone else calls during the hold", async () => {
    const { server } = await renderTab("Panel")
    await receivePrivateCall(server, "director")
    await beginHold("reply")

    await receivePrivateCall(server, "camera1")

    expect(screen.getByTestId("reply")).toHaveTextContent(/Director/)
  })
})
