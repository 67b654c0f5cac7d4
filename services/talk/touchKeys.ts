import type { KeyInput, KeyState } from "@/utils/talk/keyState"
import {
  cancelPrivateKey,
  cancelPrivateTouches,
  holdPrivateKey,
  pressPrivateKey,
  releasePrivateKey,
  REPLY_KEY_ID,
  togglePrivateLatch,
} from "@/utils/talk/privateKeys"
import { applyRelease, cancelPresses } from "@/utils/talk/talkKeys"
import type { TalkService } from "../client"
import type { ClientContext } from "../context"
import type { TalkController } from "./talkController"

function cancelTouches(state: KeyState): KeyState {
  return cancelPrivateTouches(
    cancelPresses(state, (press) => press.source === "touch"),
  )
}

/** Turns touches on the Panel and the roster into key state. */
export function createTouchKeys(
  { adapters, stores, events }: ClientContext,
  controller: TalkController,
): TalkService {
  const { updateKeys } = controller

  function createInput(
    keyId: string,
    timestampMs = adapters.timers.getMonotonicMs(),
  ): KeyInput {
    return { keyId, source: "touch", timestampMs }
  }

  /** A touch-down that is delivered after the app has left the foreground gets no release. */
  function isTouchEnabled(): boolean {
    return (
      adapters.foregroundMonitor.isForeground() &&
      !stores.controls.getState().isTouchLocked
    )
  }

  /** A user who dismissed the permission sheet sees it again on trying to talk. */
  function offerPermission(): void {
    if (stores.audio.getState().permission === "undetermined") {
      stores.audio.setState({ isPermissionSheetOpen: true })
    }
  }

  events.on("foregroundChanged", (isForeground) => {
    if (!isForeground) updateKeys(cancelTouches)
  })
  stores.controls.subscribe(({ isTouchLocked }) => {
    if (isTouchLocked) updateKeys(cancelTouches)
  })

  return {
    pressKey(keyId, timestampMs) {
      if (!isTouchEnabled()) return
      controller.pressKey(createInput(keyId, timestampMs))
      offerPermission()
    },
    releaseKey(keyId, timestampMs) {
      updateKeys((state) =>
        applyRelease(state, createInput(keyId, timestampMs)),
      )
    },
    cancelKey(keyId) {
      updateKeys((state) =>
        cancelPresses(
          state,
          (press) => press.keyId === keyId && press.source === "touch",
        ),
      )
    },
    toggleLatch(keyId) {
      controller.toggleLatch(keyId)
      offerPermission()
    },

    pressMember(memberId) {
      if (!isTouchEnabled()) return
      updateKeys((state) => pressPrivateKey(state, memberId, memberId))
    },
    holdMember(memberId) {
      updateKeys((state) => holdPrivateKey(state, memberId))
      offerPermission()
    },
    releaseMember(memberId) {
      updateKeys((state) => releasePrivateKey(state, memberId))
    },
    cancelMember(memberId) {
      updateKeys((state) => cancelPrivateKey(state, memberId))
    },

    pressReply() {
      const calleeId = stores.calls.getState().lastPrivateCallerId
      if (calleeId === null || !isTouchEnabled()) return
      updateKeys((state) =>
        holdPrivateKey(
          pressPrivateKey(state, REPLY_KEY_ID, calleeId),
          REPLY_KEY_ID,
        ),
      )
      offerPermission()
    },
    releaseReply() {
      updateKeys((state) => releasePrivateKey(state, REPLY_KEY_ID))
    },
    cancelReply() {
      updateKeys((state) => cancelPrivateKey(state, REPLY_KEY_ID))
    },
    togglePrivateLatch(memberId) {
      updateKeys((state) => togglePrivateLatch(state, memberId))
      offerPermission()
    },

    endAllTalk: controller.endAllTalk,
  }
}
