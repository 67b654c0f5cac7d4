import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Range } from "@/utils/settings"
import { MIN_TARGET_SIZE, SPACE, useAppTheme } from "@/utils/theme"
import { AppText } from "../Controls/AppText"

interface SliderRowProps {
  title: string
  description?: string
  range: Range
  value: number
  valueText?: string
  onChange: (value: number) => void
}

export function SliderRow({
  title,
  description,
  range,
  value,
  valueText,
  onChange,
}: SliderRowProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={styles.row}>
      <View accessible style={styles.labels}>
        <View style={styles.text}>
          <AppText>{title}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {description}
            </AppText>
          )}
        </View>
        <AppText color="onSurfaceVariant" isTabular>
          {valueText ?? value}
        </AppText>
      </View>
      {/* It runs from 0, because on iOS it ignores a maximum of 0 and applies the value before a negative minimum. */}
      <Slider
        accessibilityLabel={title}
        maximumValue={range.max - range.min}
        step={1}
        value={value - range.min}
        onValueChange={(offset) => onChange(range.min + offset)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm },
  labels: { flexDirection: "row", gap: SPACE.md },
  text: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
})
