import { selectIsOnComms } from "@/stores/connection"
import { applyRelease, cancelPresses } from "@/utils/talk/talkKeys"
import { playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"
import { createTimer } from "../timer"
import { watchStores } from "../watchStores"
import type { TalkController } from "./talkController"

/** Android can lose a key-up, which would leave the microphone open. */
const MAX_VOLUME_KEY_HOLD_MS = 60_000

/** Turns the volume keys and the headset button into key state, or counts them in a key test. */
export function followHardwareKeys(
  context: ClientContext,
  controller: TalkController,
): void {
  const { adapters, stores, events } = context
  const holdTimer = createTimer(adapters.timers)
  /** Fixed at key-down, since the last-used line can change during the hold. */
  let heldLineId: string | null = null
  let isVolumeKeyDown = false

  function getTalkLineId(): string | null {
    const { hardwarePtt } = stores.settings.getState().audio
    return hardwarePtt ? stores.talk.getState().hardwareLineId : null
  }

  /** A user who cannot talk keeps the keys for the volume. */
  function areKeysEnabled(): boolean {
    if (stores.controls.getState().keyTest) return true
    return (
      selectIsOnComms(stores.connection.getState()) &&
      stores.audio.getState().permission === "granted" &&
      getTalkLineId() !== null
    )
  }

  function cancelHold(): void {
    holdTimer.cancel()
    heldLineId = null
    controller.updateKeys((state) =>
      cancelPresses(state, (press) => press.source === "volumeKey"),
    )
  }

  function handleHoldTimeout(): void {
    const openKeyCount = stores.talk.getState().modes.size
    cancelHold()
    if (stores.talk.getState().modes.size < openKeyCount)
      playAlerts(context, ["talkEnded"])
  }

  function handleKeyDown(timestampMs: number): void {
    // An auto-repeat is not a new press, so it must not reopen talk that was ended.
    if (isVolumeKeyDown) return
    isVolumeKeyDown = true

    const { keyTest } = stores.controls.getState()
    if (keyTest) {
      const volumeKeyPressCount = keyTest.volumeKeyPressCount + 1
      stores.controls.setState({
        keyTest: { ...keyTest, isVolumeKeyDown: true, volumeKeyPressCount },
      })
      playAlerts(context, ["keyTest"])
      return
    }

    heldLineId = getTalkLineId()
    if (heldLineId === null) return
    controller.pressKey({ keyId: heldLineId, source: "volumeKey", timestampMs })
    holdTimer.start(handleHoldTimeout, MAX_VOLUME_KEY_HOLD_MS)
  }

  function clearKeyDown(): void {
    isVolumeKeyDown = false
    const { keyTest } = stores.controls.getState()
    if (keyTest)
      stores.controls.setState({
        keyTest: { ...keyTest, isVolumeKeyDown: false },
      })
  }

  function handleKeyCancel(): void {
    clearKeyDown()
    cancelHold()
  }

  function handleKeyUp(timestampMs: number): void {
    clearKeyDown()
    const keyId = heldLineId
    if (keyId === null) return
    holdTimer.cancel()
    heldLineId = null
    controller.updateKeys((state) =>
      applyRelease(state, { keyId, source: "volumeKey", timestampMs }),
    )
  }

  function handleHeadsetButton(): void {
    const { keyTest } = stores.controls.getState()
    if (keyTest) {
      const headsetButtonPressCount = keyTest.headsetButtonPressCount + 1
      stores.controls.setState({
        keyTest: { ...keyTest, headsetButtonPressCount },
      })
      playAlerts(context, ["keyTest"])
      return
    }

    const lineId = getTalkLineId()
    if (lineId !== null) controller.toggleLatch(lineId)
  }

  events.on("audioEngineEvent", (event) => {
    if (event.type === "headsetButton") handleHeadsetButton()
    if (event.type === "volumeKeyCancelled") handleKeyCancel()
    if (event.type !== "volumeKey") return
    if (event.isDown) handleKeyDown(event.timestampMs)
    else handleKeyUp(event.timestampMs)
  })

  watchStores(
    [
      stores.settings,
      stores.connection,
      stores.audio,
      stores.talk,
      stores.controls,
    ],
    areKeysEnabled,
    (isEnabled) => {
      adapters.audioEngine.setHardwareKeysEnabled(isEnabled)
      // Disabled keys may report no key-up.
      if (!isEnabled) handleKeyCancel()
    },
  )
}
