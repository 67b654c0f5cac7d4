// The package's index would bundle all eighteen fonts.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { type ReactNode, useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { useClientState } from "@/components/clientContext"
import { ICON_FONT } from "@/components/Controls/Icon"
import { ToastHost } from "@/components/Controls/Toasts"
import { useAppTheme } from "@/utils/theme"
import { ClientSheet } from "./ClientSheet"
import { CommsScreen } from "./CommsScreen"
import { JoinScreen } from "./JoinScreen"

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONT,
}

void SplashScreen.preventAutoHideAsync()

export function RootScreen(): ReactNode {
  const { colors } = useAppTheme()
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isRestored = useClientState("session", (state) => state.isRestored)
  const productionId = useClientState(
    "session",
    (state) => state.session?.productionId,
  )
  // Comms in the system font are better than no comms.
  const isReady = isRestored && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      {/* The key opens another production on the first page of its Panel. */}
      {productionId === undefined ? (
        <JoinScreen />
      ) : (
        <CommsScreen key={productionId} />
      )}
      <ClientSheet />
      <ToastHost />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
