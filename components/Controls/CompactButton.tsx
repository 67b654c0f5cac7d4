import type { ReactNode } from "react"
import { Pressable, StyleSheet } from "react-native"
import {
  type ColorRole,
  CORNER,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { FixedText } from "./AppText"

interface CompactButtonProps {
  label: string
  color: ColorRole
  onPress: () => void
}

/** An outlined button for a bar of fixed height. */
export function CompactButton({
  label,
  color,
  onPress,
}: CompactButtonProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { borderColor: colors[color] },
        pressed && styles.pressed,
      ]}
    >
      <FixedText variant="label" color={color}>
        {label}
      </FixedText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
