import { type ReactNode, useEffect } from "react"
import { StyleSheet } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import { CORNER, OUTLINE_WIDTH, useAppTheme } from "@/utils/theme"
import { useAnnouncement } from "../Controls/useAnnouncement"

/** Two flashes a second stay under WCAG's limit of three. */
const HALF_PERIOD_MS = 250
const PEAK_OPACITY = 0.35

/** Fills its tile, behind the content. */
export function CallSignalFlash({
  announcement,
}: {
  announcement: string
}): ReactNode {
  const { colors } = useAppTheme()
  const opacity = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useAnnouncement(announcement)

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PEAK_OPACITY, { duration: HALF_PERIOD_MS }),
        -1,
        true,
      ),
    )
  }, [opacity])

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.flash,
        { backgroundColor: colors.onSurface },
        animatedStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  flash: { borderRadius: CORNER.lg - OUTLINE_WIDTH, pointerEvents: "none" },
})
