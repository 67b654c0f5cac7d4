import { createContext, useContext, useSyncExternalStore } from "react"
import { type ExtractState, type StoreApi, useStore } from "zustand"
import type { Client } from "@/services/client"
import type {
  ForegroundMonitor,
  SystemInfo,
} from "@/services/device/deviceAdapters"
import type { Stores } from "@/stores/createStores"

interface ClientContextValue {
  client: Client
  foregroundMonitor: ForegroundMonitor
  systemInfo: SystemInfo
}

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> }

export const ClientContext = createContext<ClientContextValue | null>(null)

function useClientContext(): ClientContextValue {
  const value = useContext(ClientContext)
  if (!value)
    throw new Error("ClientContext has no provider above this component")
  return value
}

export function useClient(): Client {
  return useClientContext().client
}

/** Re-renders only when the selected value changes. */
export function useClientState<Name extends keyof States, Value>(
  storeName: Name,
  selectValue: (state: States[Name]) => Value,
): Value {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } =
    useClient().stores
  return useStore<StoreApi<States[Name]>, Value>(stores[storeName], selectValue)
}

export function useSystemInfo(): SystemInfo {
  return useClientContext().systemInfo
}

export function useIsForeground(): boolean {
  const { foregroundMonitor } = useClientContext()
  return useSyncExternalStore(
    (listener) => foregroundMonitor.addListener(listener),
    () => foregroundMonitor.isForeground(),
  )
}
