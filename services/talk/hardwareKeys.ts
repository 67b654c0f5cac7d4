import { selectIsOnComms } from "@/stores/connection"
import { selectTalkMode } from "@/stores/talk"
import { applyRelease, cancelPresses } from "@/utils/talk/talkKeys"
import { playAlerts } from "../audio/alerts"
import type { ClientContext } from "../context"
import { createTimer } from "../timer"
import { watchStores } from "../watchStores"
import type { TalkController } from "./talkController"

/** Android can lose a key-up, which would leave the microphone open. */
const MAX_VOLUME_KEY_HOLD_MS = 60_000

/**
 * Turns the volume keys and the headset button into key state. Their user may not
 * see the screen, so an alert reports each latch.
 */
export function followHardwareKeys(
  context: ClientContext,
  controller: TalkController,
): void {
  const { adapters, stores, events } = context
  const holdTimer = createTimer(adapters.timers)
  let isVolumeKeyDown = false
  // Each key closes the line that it opened, although the last-used line can change meanwhile.
  let heldLineId: string | null = null
  let headsetLineId: string | null = null

  function getTalkLineId(): string | null {
    const { hardwarePtt } = stores.settings.getState().audio
    if (!hardwarePtt || stores.controls.getState().keyTest) return null
    return stores.talk.getState().hardwareLineId
  }

  function isLatched(lineId: string): boolean {
    return selectTalkMode(stores.talk.getState(), lineId) === "latched"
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

    heldLineId = getTalkLineId()
    if (heldLineId === null) return
    controller.pressKey({ keyId: heldLineId, source: "volumeKey", timestampMs })
    holdTimer.start(handleHoldTimeout, MAX_VOLUME_KEY_HOLD_MS)
  }

  function handleKeyUp(timestampMs: number): void {
    isVolumeKeyDown = false
    const keyId = heldLineId
    if (keyId === null) return
    holdTimer.cancel()
    heldLineId = null
    controller.updateKeys((state) =>
      applyRelease(state, { keyId, source: "volumeKey", timestampMs }),
    )
    if (isLatched(keyId)) playAlerts(context, ["talkLatched"])
  }

  function handleKeyCancel(): void {
    isVolumeKeyDown = false
    cancelHold()
  }

  function handleHeadsetButton(): void {
    const lineId =
      headsetLineId && isLatched(headsetLineId)
        ? headsetLineId
        : getTalkLineId()
    if (lineId === null) return

    controller.toggleLatch(lineId)
    headsetLineId = isLatched(lineId) ? lineId : null
    playAlerts(context, [headsetLineId ? "talkLatched" : "talkEnded"])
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
