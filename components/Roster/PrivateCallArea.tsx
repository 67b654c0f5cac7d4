import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { PRESSED_OPACITY, SPACE } from "@/utils/theme"
import { useClient, useClientState } from "../clientContext"
import { useLatchAction } from "../Controls/useLatchAction"
import { useBlurEffect } from "../useBlurEffect"
import { useFocusGuard } from "../useFocusGuard"

const HOLD_DURATION_MS = 250
/** Larger than any screen. By default Android also activates a pan that moves by exactly the touch slop. */
const ACTIVATION_DISTANCE = 10_000

interface PrivateCallAreaProps {
  memberId: string
  label: string
  /** The member's role and state, for screen readers. */
  valueText: string
  isDisabled: boolean
  children: ReactNode
}

/** Opens a private call for as long as it is held. */
export function PrivateCallArea({
  memberId,
  label,
  valueText,
  isDisabled,
  children,
}: PrivateCallAreaProps): ReactNode {
  const { talk } = useClient()
  const isOpen = useClientState("talk", (state) => state.calleeId === memberId)
  const [isPressed, setIsPressed] = useState(false)
  const latchProps = useLatchAction(isOpen, () =>
    talk.togglePrivateLatch(memberId),
  )

  const beginTouch = useFocusGuard(() => {
    talk.pressMember(memberId)
    setIsPressed(true)
  })

  function endTouch(isReleased: boolean): void {
    if (isReleased) talk.releaseMember(memberId)
    else talk.cancelMember(memberId)
    setIsPressed(false)
  }

  useBlurEffect(() => endTouch(false))

  // Unlike LongPress, Pan gives way to a scroll before the hold and ignores movement after it.
  const gesture = Gesture.Pan()
    .withTestId(`member-${memberId}`)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(() => beginTouch())
    .onStart(() => talk.holdMember(memberId))
    .onFinalize((_event, isReleased) => endTouch(isReleased))

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...latchProps}
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        style={[
          styles.area,
          isPressed && !isOpen && !isDisabled && styles.pressed,
        ]}
      >
        {children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
