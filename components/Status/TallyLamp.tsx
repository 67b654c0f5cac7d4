import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Rect } from "react-native-svg"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { useOwnTally } from "../selectors"
import { useScreenLayout } from "../useScreenLayout"
import { isTallyLit } from "./isTallyLit"

const LAMP_WIDTH = 92
const LAMP_HEIGHT = 44

export function TallyLamp(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { fixedScale } = useScreenLayout()
  const tally = useOwnTally()
  const isLit = isTallyLit(tally)
  const width = LAMP_WIDTH * fixedScale
  const height = LAMP_HEIGHT * fixedScale

  return (
    <View
      testID="tally-lamp"
      accessible
      style={[styles.lamp, { width, height }]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          transform="translate(1 1)"
          width={width - 2}
          height={height - 2}
          rx={CORNER.md}
          fill={isLit ? colors[tally] : colors.surfaceContainer}
          stroke={isLit ? colors[tally] : colors.outline}
          strokeDasharray={tally === "unknown" ? [4, 3] : undefined}
        />
      </Svg>
      <FixedText
        variant={isLit ? "key" : "captionStrong"}
        color={isLit ? "onTally" : "onSurfaceVariant"}
        numberOfLines={2}
        style={styles.label}
      >
        {t(`tally.${tally}`)}
      </FixedText>
    </View>
  )
}

const styles = StyleSheet.create({
  lamp: { justifyContent: "center" },
  label: { marginHorizontal: SPACE.xs, textAlign: "center" },
})
