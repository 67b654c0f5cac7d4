import {
  getOpenCalleeId,
  IDLE_KEY_STATE,
  type KeyState,
  type PrivateKey,
} from "./keyState"

// A roster row's key id is the member's id, which never contains a hyphen.
export const REPLY_KEY_ID = "reply-key"
const PRIVATE_LATCH_KEY_ID = "private-latch"

function findPrivateKey(
  state: KeyState,
  keyId: string,
): PrivateKey | undefined {
  return state.privateKeys.find((key) => key.keyId === keyId)
}

export function pressPrivateKey(
  state: KeyState,
  keyId: string,
  calleeId: string,
): KeyState {
  if (findPrivateKey(state, keyId)) return state
  return {
    ...state,
    privateKeys: [...state.privateKeys, { keyId, calleeId, phase: "pending" }],
  }
}

/** Opens the call of a pending key. It replaces a latched call, but never a held one. */
export function holdPrivateKey(state: KeyState, keyId: string): KeyState {
  const heldKey = findPrivateKey(state, keyId)
  if (heldKey?.phase !== "pending") return state

  const otherKeys = state.privateKeys.filter(
    (key) => key !== heldKey && key.keyId !== PRIVATE_LATCH_KEY_ID,
  )
  const phase = otherKeys.some((key) => key.phase === "open") ? "muted" : "open"
  return { ...state, privateKeys: [...otherKeys, { ...heldKey, phase }] }
}

export function releasePrivateKey(state: KeyState, keyId: string): KeyState {
  return {
    ...state,
    privateKeys: state.privateKeys.filter((key) => key.keyId !== keyId),
  }
}

/**
 * A user whose touch is cancelled during a call still believes that it is private,
 * so no suspended key may resume.
 */
export function cancelPrivateKey(state: KeyState, keyId: string): KeyState {
  const key = findPrivateKey(state, keyId)
  if (!key) return state
  if (key.phase === "pending") return releasePrivateKey(state, keyId)
  return IDLE_KEY_STATE
}

export function cancelPrivateTouches(state: KeyState): KeyState {
  return state.privateKeys
    .map((key) => key.keyId)
    .filter((keyId) => keyId !== PRIVATE_LATCH_KEY_ID)
    .reduce(cancelPrivateKey, state)
}

export function togglePrivateLatch(
  state: KeyState,
  calleeId: string,
): KeyState {
  const latchedKey = findPrivateKey(state, PRIVATE_LATCH_KEY_ID)
  const unlatchedState = releasePrivateKey(state, PRIVATE_LATCH_KEY_ID)
  if (latchedKey?.calleeId === calleeId) return unlatchedState
  if (getOpenCalleeId(unlatchedState) !== null) return state

  return holdPrivateKey(
    pressPrivateKey(unlatchedState, PRIVATE_LATCH_KEY_ID, calleeId),
    PRIVATE_LATCH_KEY_ID,
  )
}

/** Ends the open call without the user's action. No suspended key resumes. */
export function interruptPrivateCall(state: KeyState): KeyState {
  // A latched call has no release that could end the suspension later.
  if (findPrivateKey(state, PRIVATE_LATCH_KEY_ID)) return IDLE_KEY_STATE
  return interruptHeldPrivateCall(state)
}

export function interruptHeldPrivateCall(state: KeyState): KeyState {
  return {
    ...state,
    privateKeys: state.privateKeys.map((key) =>
      key.phase === "open" && key.keyId !== PRIVATE_LATCH_KEY_ID
        ? { ...key, phase: "muted" }
        : key,
    ),
  }
}
