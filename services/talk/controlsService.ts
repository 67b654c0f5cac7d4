import { selectIsMicrophoneOpen } from "@/stores/talk"
import type { ControlsService } from "../client"
import type { ClientContext } from "../context"
import { createTimer } from "../timer"
import type { TalkController } from "./talkController"

/** The test continues with the screen locked, so a forgotten one must end by itself. */
const KEY_TEST_TIMEOUT_MS = 60_000

export function createControlsService(
  { adapters, stores, events }: ClientContext,
  talkController: TalkController,
): ControlsService {
  const { controls } = stores
  const keyTestTimer = createTimer(adapters.timers)

  function stopMicrophoneCheck(): void {
    if (controls.getState().isMicrophoneCheckActive) {
      controls.setState({ isMicrophoneCheckActive: false })
    }
  }

  function stopKeyTest(): void {
    keyTestTimer.cancel()
    controls.setState({ keyTest: null })
  }

  stores.talk.subscribe((state) => {
    if (!selectIsMicrophoneOpen(state)) return
    stopMicrophoneCheck()
    // The hardware keys must be able to end talk that the screen has started.
    if (controls.getState().keyTest) stopKeyTest()
  })
  events.on("foregroundChanged", (isForeground) => {
    if (!isForeground) stopMicrophoneCheck()
  })
  events.on("sessionClosed", () => {
    keyTestTimer.cancel()
    controls.setState(controls.getInitialState())
  })

  return {
    setTouchLocked: (isTouchLocked) => controls.setState({ isTouchLocked }),
    startMicrophoneCheck() {
      talkController.endAllTalk()
      controls.setState({ isMicrophoneCheckActive: true })
    },
    stopMicrophoneCheck,
    startKeyTest() {
      talkController.endAllTalk()
      controls.setState({
        keyTest: {
          isVolumeKeyDown: false,
          volumeKeyPressCount: 0,
          headsetButtonPressCount: 0,
        },
      })
      keyTestTimer.start(stopKeyTest, KEY_TEST_TIMEOUT_MS)
    },
    stopKeyTest,
  }
}
