import type { ReactNode } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"
import {
  type ColorRole,
  MAX_FIXED_FONT_SCALE,
  TYPE_SCALE,
  useAppTheme,
} from "@/utils/theme"

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE
  color?: ColorRole
  /** For figures that change. Not the default, because it also widens Inter's hyphen. */
  isTabular?: boolean
}

export function AppText({
  variant = "body",
  color = "onSurface",
  isTabular = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <Text
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...props}
    />
  )
}

/** Text in a bar, row or key of fixed size: one line, with a limited font scale. */
export function FixedText(props: AppTextProps): ReactNode {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  // A right-to-left name stays aligned with the caption below it.
  text: { textAlign: "left" },
  tabular: { fontVariant: ["tabular-nums"] },
  // A line height would not shrink with the font.
  shrinkable: { lineHeight: undefined },
})
