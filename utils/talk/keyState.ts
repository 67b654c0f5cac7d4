import { createPrivateTarget, type TalkMode } from "@oncans/protocol"

type PressSource = "touch" | "volumeKey"

/** A key going down or up. `keyId` is a line id or `PRIORITY_TARGET`. */
export interface KeyInput {
  keyId: string
  source: PressSource
  /** Each source may have its own monotonic clock. */
  timestampMs: number
}

export interface KeyPress extends KeyInput {
  /** What the press does if it is released soon enough to be a tap. */
  tapEffect: "beginDoubleTap" | "latch" | "none"
}

/** A roster row or the Reply key under a finger, or a screen reader's latch. */
export interface PrivateKey {
  keyId: string
  calleeId: string
  /**
   * `pending`: the touch may still become a scroll.
   * `muted`: the call is impossible or has ended, but the user may still be speaking.
   */
  phase: "pending" | "open" | "muted"
}

/** Everything that decides where the user's voice goes. */
export interface KeyState {
  presses: readonly KeyPress[]
  latchedKeyIds: readonly string[]
  /** The releases that a second tap can complete to a double-tap. */
  firstTaps: readonly KeyInput[]
  /** At most one is `open`. */
  privateKeys: readonly PrivateKey[]
}

export const IDLE_KEY_STATE: KeyState = {
  presses: [],
  latchedKeyIds: [],
  firstTaps: [],
  privateKeys: [],
}

/** Returns the mode of every key that is not idle. */
export function getKeyModes(state: KeyState): Map<string, TalkMode> {
  const modes = new Map<string, TalkMode>()
  for (const { keyId } of state.presses) modes.set(keyId, "holding")
  for (const keyId of state.latchedKeyIds) modes.set(keyId, "latched")
  return modes
}

export function getOpenCalleeId(state: KeyState): string | null {
  return state.privateKeys.find((key) => key.phase === "open")?.calleeId ?? null
}

/** The only source of the microphone's targets. */
export function getTalkTargets(state: KeyState): string[] {
  if (state.privateKeys.length === 0) return [...getKeyModes(state).keys()]

  const calleeId = getOpenCalleeId(state)
  return calleeId === null ? [] : [createPrivateTarget(calleeId)]
}
