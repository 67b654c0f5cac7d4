import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import type { KeepAwake } from "@/services/device/deviceAdapters"

const TAG = "comms"

export const keepAwake: KeepAwake = {
  setEnabled: (isEnabled) => {
    const request = isEnabled
      ? activateKeepAwakeAsync(TAG)
      : deactivateKeepAwake(TAG)
    // Android rejects while it has no activity, and so no screen to keep awake.
    request.catch(() => undefined)
  },
}
