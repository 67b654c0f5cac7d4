import { AppState } from "react-native"
import type { ForegroundMonitor } from "@/services/device/deviceAdapters"

export const foregroundMonitor: ForegroundMonitor = {
  isForeground: () => AppState.currentState === "active",
  addListener: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    )
    return () => subscription.remove()
  },
}
