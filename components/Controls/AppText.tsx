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
}

export function AppText({
  variant = "body",
  color = "onSurface",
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
  text: { fontVariant: ["tabular-nums"] },
})
