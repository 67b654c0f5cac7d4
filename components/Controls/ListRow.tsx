import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import { type ColorRole, PRESSED_OPACITY, SPACE } from "@/utils/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

interface ListRowProps {
  icon?: IconName
  title: string
  description?: string
  color?: ColorRole
  /** The control or value at the end of the row. */
  children?: ReactNode
}

export function ListRow({
  icon,
  title,
  description,
  color,
  children,
}: ListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

export function ButtonRow({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow {...rowProps} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
})
