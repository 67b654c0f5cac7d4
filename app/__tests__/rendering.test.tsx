import { act, screen } from "@testing-library/react-native"
import { Line } from "react-native-svg"
import * as memberActivity from "@/components/Roster/useMemberActivity"
import { createMember, SAMPLE_MEMBERS } from "@/dev/fakes/sampleProduction"
import { pressControl, renderTab, runAction } from "./support/renderApp"

async function advanceFrames() {
  await act(() => jest.advanceTimersByTimeAsync(500))
}

function getLitSegmentCount(lineId) {
  // The host element does not receive the animated values under Jest.
  const meter = screen
    .UNSAFE_getAllByType(Line)
    .find((line) => line.props.testID === `meter-${lineId}`)
  return meter?.props.jestAnimatedProps.value.x2
}

it("renders one row when one of 500 members changes", async () => {
  const extraMembers = Array.from(
    { length: 500 - SAMPLE_MEMBERS.length },
    (_, index) => createMember(`crew${index}`, `Crew ${index}`),
  )
  const { server } = await renderTab("Roster", {
    members: [...SAMPLE_MEMBERS, ...extraMembers],
  })
  // Every render of a row calls this hook once, with the row's member.
  const hookSpy = jest.spyOn(memberActivity, "useMemberActivity")

  await runAction(() =>
    server.updateMember("camera3", {
      online: true,
      talkingOn: ["cameras"],
      tally: "program",
    }),
  )

  expect(hookSpy.mock.calls.map(([member]) => member.id)).toEqual(["camera3"])
})

describe("meters", () => {
  it("follow the level without a React render", async () => {
    const { engine, onRender } = await renderTab("Panel")
    await advanceFrames()
    onRender.mockClear()

    engine.levels = { ...engine.levels, lineDb: { cameras: -15 } }
    await advanceFrames()

    expect([
      getLitSegmentCount("cameras"),
      getLitSegmentCount("floor"),
    ]).toEqual([12, 0])
    expect(onRender).not.toHaveBeenCalled()
  })

  it.each([
    [
      "in the background",
      (adapters) =>
        runAction(() => adapters.foregroundMonitor.setForeground(false)),
    ],
    ["on another tab", () => pressControl("tab", "Roster")],
  ])("read no level %s", async (_description, hidePanel) => {
    const { adapters, engine } = await renderTab("Panel")
    await hidePanel(adapters)
    const getLevelsSpy = jest.spyOn(engine, "getLevels")

    await advanceFrames()

    expect(getLevelsSpy).not.toHaveBeenCalled()
  })
})
