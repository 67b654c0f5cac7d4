import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Animated from "react-native-reanimated"
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { ListRow } from "../Controls/ListRow"

const THUMB_SIZE = 22
const THUMB_TRAVEL = 20
const THUMB_TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: 120,
} as const

interface SwitchRowProps {
  title: string
  description: string
  isOn: boolean
  isDisabled?: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the control, since a switch alone is under 44 pt high. */
export function SwitchRow({
  title,
  description,
  isOn,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme()
  const trackStyle = {
    backgroundColor: isOn ? colors.primary : colors.surfaceContainerHigh,
  }
  const thumbStyle = {
    backgroundColor: isOn ? colors.onPrimary : colors.outline,
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
  }

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow title={title} description={description}>
        <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, THUMB_TRANSITION, thumbStyle]} />
        </View>
      </ListRow>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  track: {
    padding: SPACE.xs,
    paddingRight: SPACE.xs + THUMB_TRAVEL,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
