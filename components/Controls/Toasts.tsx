import type { ReactNode } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { CORNER, MAX_CONTENT_WIDTH, SPACE, useAppTheme } from "@/utils/theme"
import { useScreenLayout } from "../useScreenLayout"
import { AppText } from "./AppText"

const TOAST_DURATION_MS = 4000
/** Clears the tab bar and the dock. */
const BOTTOM_OFFSET = 140

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastBody message={text1} />,
}

export function showToast(message: string): void {
  Toast.show({ type: "info", text1: message })
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  const { fixedScale } = useScreenLayout()
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET * fixedScale}
        visibilityTime={TOAST_DURATION_MS}
      />
    </View>
  )
}

function ToastBody({ message }: { message?: string }): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={[styles.toast, { backgroundColor: colors.primary }]}>
      <AppText variant="label" color="onPrimary">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  // A toast must not block the key under it.
  host: { overflow: "hidden", pointerEvents: "none" },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.md,
  },
})
