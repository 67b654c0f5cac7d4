import { DeviceEventEmitter } from "react-native"
import { State } from "react-native-gesture-handler"
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { runAction } from "./renderApp"

/** Sends the native event itself, because `fireGestureHandler` cannot leave a finger down. */
export async function changeState(testId, oldState, state) {
  const { handlerTag } = getByGestureTestId(testId)
  await runAction(() =>
    DeviceEventEmitter.emit("onGestureHandlerStateChange", {
      handlerTag,
      oldState,
      state,
    }),
  )
}

/** Touch-down, before a roster row's hold duration has elapsed. */
export async function beginTouch(testId) {
  await changeState(testId, State.UNDETERMINED, State.BEGAN)
}

export async function beginHold(testId) {
  await beginTouch(testId)
  await changeState(testId, State.BEGAN, State.ACTIVE)
}

export async function releaseHold(testId) {
  await changeState(testId, State.ACTIVE, State.END)
}

export async function cancelHold(testId) {
  await changeState(testId, State.ACTIVE, State.CANCELLED)
}

export async function beginScroll(testId) {
  await changeState(testId, State.BEGAN, State.FAILED)
}

export async function tapKey(testId) {
  await beginHold(testId)
  await releaseHold(testId)
}

export async function doubleTapKey(testId) {
  await tapKey(testId)
  await tapKey(testId)
}
