import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import {
  CONTENT_COLUMN,
  SCREEN_PADDING,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { useClient } from "../clientContext"
import { useScreenLayout } from "../useScreenLayout"
import { OpenMicrophoneStrip } from "./OpenMicrophoneStrip"
import { StatusBanner } from "./StatusBanner"
import { useBanner } from "./useBanner"
import { useOpenMicrophoneText } from "./useOpenMicrophoneText"

/** The banner and the open-microphone strip, over the end of a list so that no row moves. */
export function FloatingDock(): ReactNode {
  const { talk } = useClient()
  const { isLandscape, dockHeight } = useScreenLayout()
  const { colors } = useAppTheme()
  const banner = useBanner()
  const openMicrophoneText = useOpenMicrophoneText()
  const hasBanner = banner !== null && !isLandscape
  if (!hasBanner && openMicrophoneText === null) return null

  return (
    <View style={[styles.dock, { backgroundColor: colors.surface }]}>
      {hasBanner && (
        <View style={{ height: dockHeight }}>
          <StatusBanner banner={banner} />
        </View>
      )}
      {openMicrophoneText !== null && (
        <OpenMicrophoneStrip
          text={openMicrophoneText}
          onStop={talk.endAllTalk}
        />
      )}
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
    bottom: 0,
    gap: SPACE.sm,
    padding: SCREEN_PADDING,
  },
})
