import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CONTENT_COLUMN, SCREEN_PADDING, SPACE } from "@/utils/theme"
import { useClient } from "../clientContext"
import { useScreenLayout } from "../useScreenLayout"
import { OpenMicrophoneStrip } from "./OpenMicrophoneStrip"
import { StatusBanner } from "./StatusBanner"
import { useBanner } from "./useBanner"

/** The banner and the open-microphone strip, over the end of a list so that no row moves. */
export function FloatingDock(): ReactNode {
  const { talk } = useClient()
  const { isLandscape, dockHeight } = useScreenLayout()
  const banner = useBanner()
  return (
    <View style={styles.dock}>
      {banner && !isLandscape && (
        <View style={{ height: dockHeight }}>
          <StatusBanner banner={banner} />
        </View>
      )}
      <OpenMicrophoneStrip onStop={talk.endAllTalk} />
    </View>
  )
}

/** Ends a list, so that its last row can scroll clear of the dock. */
export function DockSpacer(): ReactNode {
  const { dockHeight } = useScreenLayout()
  return <View style={{ height: dockHeight + 2 * SCREEN_PADDING }} />
}

const styles = StyleSheet.create({
  dock: {
    ...CONTENT_COLUMN,
    position: "absolute",
    bottom: SCREEN_PADDING,
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
})
