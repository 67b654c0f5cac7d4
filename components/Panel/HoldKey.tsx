import type { ReactNode } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import {
  Gesture,
  GestureDetector,
  type LongPressGesture,
} from "react-native-gesture-handler"
import { scheduleOnRN } from "react-native-worklets"
import { CORNER, DISABLED_OPACITY } from "@/utils/theme"
import { useLatchAction } from "../Controls/useLatchAction"
import { useBlurEffect } from "../useBlurEffect"
import { useFocusGuard } from "../useFocusGuard"

/** Larger than any screen: a finger that drifts off a key keeps talking. */
const MAX_DRIFT_DISTANCE = 10_000

export interface HoldKeyProps {
  testID: string
  label: string
  /** The key's state or addressee, for screen readers. */
  valueText: string
  isOpen: boolean
  /** Dims the key. The gesture stays attached, so that a finger already down reports its release. */
  isDisabled: boolean
  onPress: (timestampMs: number) => void
  onRelease: (timestampMs: number) => void
  onCancel: () => void
  onToggleLatch: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** The worklets run on the UI thread, so a blocked JavaScript thread cannot distort a timestamp. */
function createHoldGesture({
  testID,
  onPress,
  onRelease,
  onCancel,
}: Pick<
  HoldKeyProps,
  "testID" | "onPress" | "onRelease" | "onCancel"
>): LongPressGesture {
  return (
    Gesture.LongPress()
      .withTestId(testID)
      .minDuration(0)
      .maxDistance(MAX_DRIFT_DISTANCE)
      .shouldCancelWhenOutside(false)
      // Not onBegin: iOS can skip the BEGAN state, and also maps a reset recognizer to it.
      .onStart(() => {
        "worklet"
        scheduleOnRN(onPress, performance.now())
      })
      .onFinalize((_event, isReleased) => {
        "worklet"
        if (isReleased) scheduleOnRN(onRelease, performance.now())
        else scheduleOnRN(onCancel)
      })
  )
}

/** Reports touch-down at once, and then a release or a cancel. Several can be held together. */
export function HoldKey({
  testID,
  label,
  valueText,
  isOpen,
  isDisabled,
  onPress,
  onRelease,
  onCancel,
  onToggleLatch,
  style,
  children,
}: HoldKeyProps): ReactNode {
  const latchProps = useLatchAction(isOpen, onToggleLatch)
  // Gesture Handler reports nothing for a view that is hidden or unmounted under a finger.
  useBlurEffect(onCancel)
  const handlePress = useFocusGuard(onPress)

  const gesture = createHoldGesture({
    testID,
    onPress: handlePress,
    onRelease,
    onCancel,
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...latchProps}
        testID={testID}
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        style={[styles.key, style, isDisabled && styles.disabled]}
      >
        {children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
})
