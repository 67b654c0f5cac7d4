import { PRIORITY_TARGET, type TalkMode } from "@oncans/protocol"
import {
  getKeyModes,
  getOpenCalleeId,
  getTalkTargets,
  IDLE_KEY_STATE,
  type KeyState,
} from "@/utils/talk/keyState"
import type { SendMessage } from "../connection/connection"
import type { ClientContext } from "../context"
import { hasTalkRight } from "./talkRights"

/** The only caller of `AudioEngine.setTalkTargets`, and the only sender of talk state. */
interface TalkPublisher {
  /** Opens each target on the server before its first frame, and closes it after its last. */
  publishState: (state: KeyState) => void
  /** Closes every target at once, so that the next press is always announced. */
  publishIdle: () => void
}

export function createTalkPublisher(
  { adapters, stores }: ClientContext,
  sendMessage: SendMessage,
): TalkPublisher {
  const serverModes = new Map<string, TalkMode>()
  let serverCalleeId: string | null = null
  let latestRevision = 0

  function sendMode(keyId: string, mode: TalkMode): void {
    const wasOpen = serverModes.has(keyId)
    const isOpen = mode !== "idle"
    if (isOpen) serverModes.set(keyId, mode)
    else serverModes.delete(keyId)

    // When it withdraws a right, the server ends the talk and refuses further messages.
    if (!hasTalkRight(stores, keyId)) return
    if (keyId !== PRIORITY_TARGET) {
      sendMessage({ type: "talk", lineId: keyId, mode })
    } else if (isOpen !== wasOpen) {
      const type = isOpen ? "priorityStart" : "priorityEnd"
      sendMessage({ type: "event", event: { type, targetId: null, value: "" } })
    }
  }

  function sendCalleeId(calleeId: string | null): void {
    if (calleeId === serverCalleeId) return
    serverCalleeId = calleeId
    sendMessage({ type: "private", targetId: calleeId })
  }

  function openTargets(state: KeyState): void {
    const calleeId = getOpenCalleeId(state)
    if (calleeId !== null) sendCalleeId(calleeId)
    for (const [keyId, mode] of getKeyModes(state)) {
      if (serverModes.get(keyId) !== mode) sendMode(keyId, mode)
    }
  }

  function closeTargets(state: KeyState): void {
    const modes = getKeyModes(state)
    for (const keyId of [...serverModes.keys()]) {
      if (!modes.has(keyId)) sendMode(keyId, "idle")
    }
    // This is last: ending a private call resumes every key that is open on the server.
    if (getOpenCalleeId(state) === null) sendCalleeId(null)
  }

  async function applyState(state: KeyState): Promise<void> {
    const revision = ++latestRevision
    openTargets(state)
    await adapters.audioEngine.setTalkTargets(getTalkTargets(state))
    // A later state may have frames in flight, and closes the targets after those.
    if (revision === latestRevision) closeTargets(state)
  }

  return {
    publishState: (state) => void applyState(state),
    publishIdle() {
      void applyState(IDLE_KEY_STATE)
      closeTargets(IDLE_KEY_STATE)
    },
  }
}
