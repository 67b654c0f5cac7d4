import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import type { KeepAwake } from "@/services/device/deviceAdapters"

const TAG = "comms"

/**
 * Android rejects both calls while it has no activity. A tag that stays active in this way would
 * make the next activation do nothing, so every change starts with a deactivation.
 */
export const keepAwake: KeepAwake = {
  setEnabled: (isEnabled) => {
    deactivateKeepAwake(TAG).catch(() => undefined)
    if (isEnabled) activateKeepAwakeAsync(TAG).catch(() => undefined)
  },
}
