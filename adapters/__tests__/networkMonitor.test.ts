import NetInfo from "@react-native-community/netinfo"
import { expect, it, vi } from "vitest"
import { createNetworkMonitor } from "../networkMonitor"

vi.mock("@react-native-community/netinfo", () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
  NetInfoStateType: { cellular: "cellular" },
}))

async function startMonitor({ defaultNetworkType, isWifiPreferred }) {
  const monitor = createNetworkMonitor({ setWifiPreferred: vi.fn() })
  const listener = vi.fn()
  monitor.addListener(listener)
  const [emitState] = NetInfo.addEventListener.mock.lastCall
  emitState({ type: defaultNetworkType, isConnected: true })
  await monitor.setWifiPreferred(isWifiPreferred)
  return { listener, emitState }
}

it("ignores the loss of a cellular network while Wi-Fi is preferred", async () => {
  const { listener, emitState } = await startMonitor({
    defaultNetworkType: "cellular",
    isWifiPreferred: true,
  })

  emitState({ type: "none", isConnected: false })

  expect(listener).toHaveBeenLastCalledWith({ isConnected: true })
})

it.each([
  { defaultNetworkType: "wifi", isWifiPreferred: true },
  { defaultNetworkType: "cellular", isWifiPreferred: false },
])(
  "reports the loss of the $defaultNetworkType network that the socket uses",
  async (options) => {
    const { listener, emitState } = await startMonitor(options)

    emitState({ type: "none", isConnected: false })

    expect(listener).toHaveBeenLastCalledWith({ isConnected: false })
  },
)
