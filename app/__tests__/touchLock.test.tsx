import { screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import {
  pressButton,
  pressControl,
  renderTab,
  runAction,
} from "./support/renderApp"

async function renderTouchLock() {
  const app = await renderTab("Settings")
  await pressControl("switch", "Hardware push-to-talk")
  await pressButton("Pocket mode")
  return app
}

async function dragThumb(translationX) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId("unlock"), [
      { state: State.END, translationX },
    ]),
  )
}

it("leaves no control but Unlock", async () => {
  await renderTouchLock()

  expect(screen.getByRole("button")).toHaveAccessibleName("Unlock")
})

it("shows the tally", async () => {
  const { server } = await renderTouchLock()

  await runAction(() =>
    server.updateMember(OWN_MEMBER_ID, { tally: "program" }),
  )

  expect(screen.getByText("ON AIR")).toBeVisible()
})

it("shows talk by a volume key", async () => {
  const { engine } = await renderTouchLock()

  await runAction(() =>
    engine.emitEvent({ type: "volumeKey", isDown: true, timestampMs: 0 }),
  )

  expect(screen.getByText("Talking on Cameras")).toBeVisible()
})

it("stays locked after a short drag", async () => {
  await renderTouchLock()

  await dragThumb(60)

  expect(screen.getByText("Slide to unlock")).toBeVisible()
})

it("unlocks to the Panel after a full drag", async () => {
  await renderTouchLock()

  await dragThumb(210)

  expect(screen.getByRole("button", { name: "Talk on Cameras" })).toBeVisible()
})
