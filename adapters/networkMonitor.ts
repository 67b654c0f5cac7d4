import NetInfo from "@react-native-community/netinfo"
import type { AndroidModule } from "@/modules/intercom-audio"
import type { NetworkMonitor } from "@/services/device/deviceAdapters"

export function createNetworkMonitor(
  androidModule: AndroidModule | null,
): NetworkMonitor {
  // The reachability probe would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener({ isConnected })
      }),
    // iOS reaches a local address over Wi-Fi by itself.
    setWifiPreferred: async (isPreferred) => {
      await androidModule?.setWifiPreferred(isPreferred)
    },
  }
}
