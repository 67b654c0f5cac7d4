import { selectIsMicrophoneOpen } from "@/stores/talk"
import type { ControlsService } from "../client"
import type { ClientContext } from "../context"
import { createKeyTest } from "./keyTest"
import type { TalkController } from "./talkController"

export function createControlsService(
  context: ClientContext,
  talkController: TalkController,
): ControlsService {
  const { stores, events } = context
  const { controls } = stores

  function stopMicrophoneCheck(): void {
    if (controls.getState().isMicrophoneCheckActive) {
      controls.setState({ isMicrophoneCheckActive: false })
    }
  }

  stores.talk.subscribe((state) => {
    if (selectIsMicrophoneOpen(state)) stopMicrophoneCheck()
  })
  events.on("foregroundChanged", (isForeground) => {
    if (!isForeground) stopMicrophoneCheck()
  })
  events.on("sessionClosed", () =>
    controls.setState(controls.getInitialState()),
  )

  return {
    setTouchLocked: (isTouchLocked) => controls.setState({ isTouchLocked }),
    startMicrophoneCheck() {
      talkController.endAllTalk()
      controls.setState({ isMicrophoneCheckActive: true })
    },
    stopMicrophoneCheck,
    ...createKeyTest(context, talkController),
  }
}
