import * as Linking from "expo-linking"
import type { Links } from "@/services/device/deviceAdapters"

/** Reports each link once, so that an app that mounts again does not redeem an old invite. */
export const links: Links = {
  // `Linking.getInitialURL` misses a link that restores an Android task whose process has ended.
  getInitialUrl: () => {
    const url = Linking.getLinkingURL()
    Linking.clearInitialURL()
    return Promise.resolve(url)
  },
  addListener: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      Linking.clearInitialURL()
      listener(url)
    })
    return () => subscription.remove()
  },
  openSystemSettings: Linking.openSettings,
}
