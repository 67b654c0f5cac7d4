import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CORNER, useAppTheme } from "@/utils/theme"
import { useOwnTally } from "../selectors"
import { isTallyLit } from "./isTallyLit"

const FRAME_WIDTH = 5
/** The border extends past the screen by this much, so that it fills corners of any radius. */
const OVERSCAN = 32

export function TallyFrame(): ReactNode {
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()
  const tally = useOwnTally()
  if (!isTallyLit(tally)) return null

  // React Native does not report the display's corner radius. The cutout's inset is close to it.
  const cornerRadius = Math.max(
    CORNER.lg,
    insets.top,
    insets.left,
    insets.right,
  )
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View
        testID="tally-frame"
        style={[
          styles.frame,
          { borderColor: colors[tally], borderRadius: cornerRadius + OVERSCAN },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden", pointerEvents: "none" },
  frame: { flex: 1, margin: -OVERSCAN, borderWidth: OVERSCAN + FRAME_WIDTH },
})
