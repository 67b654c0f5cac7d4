import type { ReactNode } from "react"
import { Pressable, StyleSheet } from "react-native"
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
} from "@/utils/theme"
import { Icon, type IconName } from "./Icon"

interface IconButtonProps {
  icon: IconName
  label: string
  isDisabled?: boolean
  onPress: () => void
}

export function IconButton({
  icon,
  label,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
