import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
// React Native's Pressable receives no touch on Android while a TALK key is held.
import { Pressable } from "react-native-gesture-handler"
import { getLineSettings } from "@/utils/settings"
import {
  CORNER,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { useClient, useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"

export function ListenKey({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { settings } = useClient()
  const isOn = useClientState(
    "settings",
    (state) => getLineSettings(state, line.id).listenOn,
  )
  const foreground = isOn ? "listen" : "onSurfaceVariant"

  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={t("panel.listenKey", { line: line.name })}
      accessibilityState={{ checked: isOn }}
      onPress={() => settings.updateLine(line.id, { listenOn: !isOn })}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: isOn ? colors.listenContainer : colors.surface },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={isOn ? "headphones" : "headphones-off"} color={foreground} />
      <FixedText
        variant="small"
        color={foreground}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {isOn ? t("panel.listenOn") : t("panel.listenOff")}
      </FixedText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    borderRadius: CORNER.md,
  },
  label: { marginVertical: 2 },
  pressed: { opacity: PRESSED_OPACITY },
})
