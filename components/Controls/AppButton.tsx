import type { ReactNode } from "react"
import { ActivityIndicator, Pressable, StyleSheet } from "react-native"
import {
  type ColorRole,
  CORNER,
  PRESSED_OPACITY,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { AppText } from "./AppText"

const VARIANT_COLORS = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "surfaceContainerHigh", foreground: "onSurface" },
  danger: { background: "error", foreground: "onError" },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>

export type ButtonVariant = keyof typeof VARIANT_COLORS

interface AppButtonProps {
  label: string
  variant?: ButtonVariant
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  onPress: () => void
}

export function AppButton({
  label,
  variant = "filled",
  isBusy = false,
  onPress,
}: AppButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const { background, foreground } = VARIANT_COLORS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      <AppText variant="title" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  label: { flexShrink: 1, textAlign: "center" },
  pressed: { opacity: PRESSED_OPACITY },
})
