import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import {
  CORNER,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { AppText } from "./AppText"

export interface SegmentedControlProps<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  /** No option is selected if this matches none. */
  selectedValue: unknown
  minOptionWidth?: number
  onSelect: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  minOptionWidth = MIN_TARGET_SIZE,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [
              styles.option,
              {
                minWidth: minOptionWidth,
                backgroundColor: isSelected
                  ? colors.primary
                  : colors.surfaceContainerHigh,
              },
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? "onPrimary" : "onSurface"}
            >
              {option.label}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  option: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
