import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo"
import type { AndroidModule } from "@/modules/intercom-audio"
import type { NetworkMonitor } from "@/services/device/deviceAdapters"

export function createNetworkMonitor(
  androidModule: AndroidModule | null,
): NetworkMonitor {
  // The reachability probe would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  let isWifiPreferred = false

  return {
    addListener: (listener) => {
      let isDefaultCellular = false
      return NetInfo.addEventListener(({ isConnected, type }) => {
        if (isConnected === null) return
        if (isConnected) isDefaultCellular = type === NetInfoStateType.cellular
        // NetInfo follows the default network, which is cellular if Wi-Fi has no internet access.
        // Its loss does not affect a socket on Wi-Fi.
        if (!isConnected && isDefaultCellular && isWifiPreferred) return
        listener({ isConnected })
      })
    },
    // iOS reaches a local address over Wi-Fi by itself.
    setWifiPreferred: async (isPreferred) => {
      isWifiPreferred = isPreferred
      await androidModule?.setWifiPreferred(isPreferred)
    },
  }
}
