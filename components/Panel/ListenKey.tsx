import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { getLineSettings } from "@/utils/settings"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"
import { useClient, useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import { TapKey } from "./TapKey"
import type { TileMetrics } from "./tileMetrics"

interface ListenKeyProps {
  line: Line
  metrics: TileMetrics
}

export function ListenKey({ line, metrics }: ListenKeyProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { settings } = useClient()
  const isOn = useClientState(
    "settings",
    (state) => getLineSettings(state, line.id).listenOn,
  )
  const foreground = isOn ? "listen" : "onSurfaceVariant"

  return (
    <TapKey
      testID={`listen-${line.id}`}
      role="switch"
      label={t("panel.listenKey", { line: line.name })}
      aria-checked={isOn}
      onTap={() => settings.updateLine(line.id, { listenOn: !isOn })}
      style={[
        styles.key,
        isOn
          ? {
              backgroundColor: colors.listenContainer,
              borderColor: colors.listenContainer,
            }
          : { borderColor: colors.outlineVariant },
      ]}
    >
      <Icon
        name={isOn ? "headphones" : "headphones-off"}
        size={metrics.iconSize}
        color={foreground}
      />
      <FixedText
        variant={metrics.listenVariant}
        color={foreground}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {isOn ? t("panel.listenOn") : t("panel.listenOff")}
      </FixedText>
    </TapKey>
  )
}

const styles = StyleSheet.create({
  key: { flex: 1, gap: SPACE.xs, borderWidth: 1, borderRadius: CORNER.md },
  label: { marginVertical: 2 },
})
