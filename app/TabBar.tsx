import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"
import { FixedText } from "@/components/Controls/AppText"
import { Icon, type IconName } from "@/components/Controls/Icon"
import {
  type PanelAlert,
  usePanelAlert,
} from "@/components/Status/usePanelAlert"
import { useScreenLayout } from "@/components/useScreenLayout"
import { CORNER, PRESSED_OPACITY, SPACE, useAppTheme } from "@/utils/theme"

const TABS = [
  { name: "panel", icon: "view-grid" },
  { name: "roster", icon: "account-group" },
  { name: "settings", icon: "tune" },
] as const

export type TabParams = Record<(typeof TABS)[number]["name"], undefined>

interface TabProps {
  label: string
  icon: IconName
  /** Replaces `icon`. */
  alert: PanelAlert | null
  isSelected: boolean
  onPress: () => void
}

function Tab({ label, icon, alert, isSelected, onPress }: TabProps): ReactNode {
  const { colors } = useAppTheme()
  const color = isSelected ? "onSurface" : "onSurfaceVariant"
  const indicator: Omit<PanelAlert, "text"> = alert ?? {
    icon,
    background: isSelected ? "surfaceContainerHigh" : "surfaceContainer",
    foreground: color,
  }
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-valuetext={alert?.text}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: colors[indicator.background] },
        ]}
      >
        <Icon name={indicator.icon} color={indicator.foreground} />
      </View>
      <FixedText variant="small" color={color}>
        {label}
      </FixedText>
    </Pressable>
  )
}

/** React Navigation's own bar does not grow with the text size, and its rail is too wide for a phone. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { isLandscape } = useScreenLayout()
  const panelAlert = usePanelAlert()

  return (
    <View
      role="tablist"
      style={{
        flexDirection: isLandscape ? "column" : "row",
        paddingLeft: insets.left,
        paddingBottom: insets.bottom,
        backgroundColor: colors.surfaceContainer,
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tab
          key={name}
          label={t(`tabs.${name}`)}
          icon={icon}
          alert={name === "panel" ? panelAlert : null}
          isSelected={state.routes[state.index]?.name === name}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 7,
    paddingHorizontal: SPACE.sm,
  },
  indicator: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: CORNER.lg,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
