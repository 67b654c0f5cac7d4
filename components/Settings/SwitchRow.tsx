import type { ReactNode } from "react"
import { Pressable, StyleSheet, Switch, View } from "react-native"
import { useAppTheme } from "@/utils/theme"
import { ListRow } from "../Controls/ListRow"

interface SwitchRowProps {
  title: string
  description: string
  isOn: boolean
  isDisabled?: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the touch target, since a switch alone is under 44 pt high. */
export function SwitchRow({
  title,
  description,
  isOn,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={title} description={description}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            disabled={isDisabled}
            trackColor={{
              false: colors.outlineVariant,
              true: colors.onSurfaceVariant,
            }}
            ios_backgroundColor={colors.outlineVariant}
            thumbColor={isOn ? colors.primary : colors.outline}
          />
        </View>
      </ListRow>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
})
