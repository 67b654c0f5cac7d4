import { StatusBar } from "expo-status-bar"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { SCREEN_PADDING, SPACE, useAppTheme } from "@/utils/theme"
import { useScreenLayout } from "../useScreenLayout"
import { ConnectionSummary } from "./ConnectionSummary"
import { CueDisplay } from "./CueDisplay"
import { RouteIndicator } from "./RouteIndicator"
import { StatusBanner } from "./StatusBanner"
import { TallyLamp } from "./TallyLamp"
import { useBanner } from "./useBanner"
import { useCue } from "./useCue"

const SAFE_EDGES = ["top", "left", "right"] as const

/** Has one height in every state, so that nothing below it moves. */
export function TopBar(): ReactNode {
  const { colors, isDark } = useAppTheme()
  const { isLandscape, topBarHeight } = useScreenLayout()
  const cue = useCue()
  const banner = useBanner()

  return (
    <SafeAreaView
      edges={SAFE_EDGES}
      style={{ backgroundColor: colors[cue?.background ?? "surfaceContainer"] }}
    >
      {cue && <StatusBar style={isDark ? "dark" : "light"} />}
      <View style={[styles.bar, { height: topBarHeight }]}>
        <TallyLamp />
        {cue ? <CueDisplay cue={cue} /> : <ConnectionSummary />}
        {banner && isLandscape && (
          <View style={styles.banner}>
            <StatusBanner banner={banner} />
          </View>
        )}
        {!cue && <RouteIndicator />}
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SCREEN_PADDING,
    paddingStart: SCREEN_PADDING,
    paddingEnd: SPACE.md,
  },
  banner: { flex: 2.2, alignSelf: "stretch", paddingVertical: SPACE.xs },
})
