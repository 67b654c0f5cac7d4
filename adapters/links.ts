import * as Linking from "expo-linking"
import type { Links } from "@/services/device/deviceAdapters"

export const links: Links = {
  getInitialUrl: Linking.getInitialURL,
  addListener: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    )
    return () => subscription.remove()
  },
  openSystemSettings: Linking.openSettings,
}
