import { type ReactNode, useState } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from "@/utils/theme"
import { createActivationProps } from "../Controls/activationProps"

/** A slow press counts too. */
const MAX_TAP_DURATION_MS = 5000

interface TapKeyProps extends ViewProps {
  testID: string
  label: string
  onTap: () => void
}

/** A key that works while TALK is held, when a Pressable receives no touch on Android. */
export function TapKey({
  label,
  onTap,
  style,
  ...viewProps
}: TapKeyProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false)
  const gesture = Gesture.Tap()
    .withTestId(viewProps.testID)
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onTap())
    .onFinalize(() => setIsPressed(false))

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createActivationProps(label, onTap)}
        {...viewProps}
        aria-label={label}
        style={[styles.key, isPressed && styles.pressed, style]}
      />
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  key: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
})
