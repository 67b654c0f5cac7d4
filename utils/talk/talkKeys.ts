import { PRIORITY_TARGET } from "@oncans/protocol"
import type { KeyInput, KeyPress, KeyState } from "./keyState"

/** A press that is shorter than this is a tap. */
const TAP_DURATION_LIMIT_MS = 300
const MAX_DOUBLE_TAP_GAP_MS = 300

function isSameKey(first: KeyInput, second: KeyInput): boolean {
  return first.keyId === second.keyId && first.source === second.source
}

function getTapEffect(state: KeyState, input: KeyInput): KeyPress["tapEffect"] {
  // An accidental latch on Priority would duck every line for the whole crew.
  if (input.keyId === PRIORITY_TARGET) return "none"
  if (state.latchedKeyIds.includes(input.keyId)) return "none"

  const firstTap = state.firstTaps.find((tap) => isSameKey(tap, input))
  const gapMs = firstTap ? input.timestampMs - firstTap.timestampMs : Infinity
  return gapMs <= MAX_DOUBLE_TAP_GAP_MS ? "latch" : "beginDoubleTap"
}

/** A press turns a latched key into a held one, so talk ends on release. */
export function applyPress(state: KeyState, input: KeyInput): KeyState {
  if (state.presses.some((press) => isSameKey(press, input))) return state
  return {
    ...state,
    presses: [
      ...state.presses,
      { ...input, tapEffect: getTapEffect(state, input) },
    ],
    latchedKeyIds: state.latchedKeyIds.filter((id) => id !== input.keyId),
    firstTaps: state.firstTaps.filter((tap) => tap.keyId !== input.keyId),
  }
}

export function applyRelease(state: KeyState, input: KeyInput): KeyState {
  const press = state.presses.find((other) => isSameKey(other, input))
  if (!press) return state

  const releasedState = cancelPresses(state, (other) => other === press)
  const isTap = input.timestampMs - press.timestampMs < TAP_DURATION_LIMIT_MS
  if (isTap && press.tapEffect === "latch") {
    return applyLatch(releasedState, input.keyId)
  }
  if (isTap && press.tapEffect === "beginDoubleTap") {
    return { ...releasedState, firstTaps: [...state.firstTaps, input] }
  }
  return releasedState
}

export function applyLatch(state: KeyState, keyId: string): KeyState {
  if (state.latchedKeyIds.includes(keyId)) return state
  return { ...state, latchedKeyIds: [...state.latchedKeyIds, keyId] }
}

/** A cancelled press is never a tap. Latches stay. */
export function cancelPresses(
  state: KeyState,
  shouldCancel: (press: KeyPress) => boolean,
): KeyState {
  return {
    ...state,
    presses: state.presses.filter((press) => !shouldCancel(press)),
  }
}

/** Makes keys idle, whether they are held or latched. */
export function resetKeys(
  state: KeyState,
  shouldReset: (keyId: string) => boolean,
): KeyState {
  return {
    ...cancelPresses(state, (press) => shouldReset(press.keyId)),
    latchedKeyIds: state.latchedKeyIds.filter((id) => !shouldReset(id)),
    firstTaps: state.firstTaps.filter((tap) => !shouldReset(tap.keyId)),
  }
}

/** Applies `oneTalkAtATime`. Priority is not a line: it neither releases nor is released. */
export function resetOtherLines(state: KeyState, keyId: string): KeyState {
  if (keyId === PRIORITY_TARGET) return state
  return resetKeys(state, (id) => id !== keyId && id !== PRIORITY_TARGET)
}
