import { TrueSheetProvider } from "@lodev09/react-native-true-sheet"
import { type ReactNode, useEffect, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { ClientContext } from "@/components/clientContext"
import { createClient } from "@/services/createClient"
import type { DeviceAdapters } from "@/services/device/deviceAdapters"
import { LanguageProvider } from "./LanguageProvider"
import { RootScreen } from "./RootScreen"
import { ThemeProvider } from "./ThemeProvider"

export function App({ adapters }: { adapters: DeviceAdapters }): ReactNode {
  const [client] = useState(() => createClient(adapters))
  const { foregroundMonitor, systemInfo } = adapters

  // A parent's effect runs last, so LanguageProvider has set the notification text by now.
  useEffect(() => {
    void client.start()
    return client.stop
  }, [client])

  return (
    <ClientContext value={{ client, foregroundMonitor, systemInfo }}>
      <LanguageProvider>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <TrueSheetProvider>
                <RootScreen />
              </TrueSheetProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </LanguageProvider>
    </ClientContext>
  )
}
