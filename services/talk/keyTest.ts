import type { KeyTest } from "@/stores/controls"
import { selectIsMicrophoneOpen } from "@/stores/talk"
import { playAlerts } from "../audio/alerts"
import type { ControlsService } from "../client"
import type { ClientContext } from "../context"
import type { AudioEngineEvent } from "../device/audioEngine"
import { createTimer } from "../timer"
import type { TalkController } from "./talkController"

/** The test continues with the screen locked, so a forgotten one must end by itself. */
const KEY_TEST_TIMEOUT_MS = 60_000

const INITIAL_KEY_TEST: KeyTest = {
  isVolumeKeyDown: false,
  volumeKeyPressCount: 0,
  headsetButtonPressCount: 0,
}

/** Counts the presses of the hardware keys, to show which ones this phone reports. */
export function createKeyTest(
  context: ClientContext,
  talkController: TalkController,
): Pick<ControlsService, "startKeyTest" | "stopKeyTest"> {
  const { adapters, stores, events } = context
  const { controls } = stores
  const timeoutTimer = createTimer(adapters.timers)

  function startKeyTest(): void {
    talkController.endAllTalk()
    controls.setState({ keyTest: INITIAL_KEY_TEST })
    timeoutTimer.start(stopKeyTest, KEY_TEST_TIMEOUT_MS)
  }

  function stopKeyTest(): void {
    timeoutTimer.cancel()
    controls.setState({ keyTest: null })
  }

  function recordPress(keyTest: KeyTest): void {
    controls.setState({ keyTest })
    playAlerts(context, ["keyTest"])
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    const { keyTest } = controls.getState()
    if (!keyTest) return

    if (event.type === "headsetButton") {
      const headsetButtonPressCount = keyTest.headsetButtonPressCount + 1
      recordPress({ ...keyTest, headsetButtonPressCount })
    } else if (event.type === "volumeKey" && event.isDown) {
      if (keyTest.isVolumeKeyDown) return
      const volumeKeyPressCount = keyTest.volumeKeyPressCount + 1
      recordPress({ ...keyTest, isVolumeKeyDown: true, volumeKeyPressCount })
    } else if (
      event.type === "volumeKey" ||
      event.type === "volumeKeyCancelled"
    ) {
      controls.setState({ keyTest: { ...keyTest, isVolumeKeyDown: false } })
    }
  }

  events.on("audioEngineEvent", handleEngineEvent)
  events.on("sessionClosed", stopKeyTest)
  // The hardware keys must be able to end talk that the screen has started.
  stores.talk.subscribe((state) => {
    if (selectIsMicrophoneOpen(state) && controls.getState().keyTest)
      stopKeyTest()
  })

  return { startKeyTest, stopKeyTest }
}
