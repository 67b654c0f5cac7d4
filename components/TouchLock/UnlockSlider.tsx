import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { SPACE, useAppTheme } from "@/utils/theme"
import { createActivationProps } from "../Controls/activationProps"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"

const TRACK_WIDTH = 272
const THUMB_SIZE = 56
const TRAVEL_DISTANCE = TRACK_WIDTH - THUMB_SIZE - 2 * SPACE.xs
const UNLOCK_DISTANCE = 0.85 * TRAVEL_DISTANCE

/** A full slide unlocks, because cloth in a pocket can tap and hold. */
export function UnlockSlider({
  onUnlock,
}: {
  onUnlock: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const offset = useSharedValue(0)
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }))

  const gesture = Gesture.Pan()
    .withTestId("unlock")
    .runOnJS(true)
    .onUpdate(({ translationX }) =>
      offset.set(clamp(translationX, 0, TRAVEL_DISTANCE)),
    )
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= UNLOCK_DISTANCE) onUnlock()
      else offset.set(withTiming(0))
    })

  return (
    <View
      {...createActivationProps(t("touchLock.unlock"), onUnlock)}
      aria-label={t("touchLock.unlock")}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      <FixedText
        variant="label"
        color="onSurfaceVariant"
        numberOfLines={2}
        style={styles.label}
      >
        {t("touchLock.slide")}
      </FixedText>
      <GestureDetector gesture={gesture}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.surfaceContainerHigh },
            thumbStyle,
          ]}
        >
          <Icon name="chevron-double-right" />
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: THUMB_SIZE + 2 * SPACE.xs,
    alignSelf: "center",
    justifyContent: "center",
    borderRadius: THUMB_SIZE,
  },
  label: { marginLeft: THUMB_SIZE, textAlign: "center" },
  thumb: {
    position: "absolute",
    left: SPACE.xs,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: THUMB_SIZE / 2,
  },
})
