import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"

export function ConnectionSummary(): ReactNode {
  const { t } = useTranslation()
  const productionName = useClientState("production", (state) => state.name)
  const status = useClientState("connection", (state) => state.status)
  const roundTripMs = useClientState("connection", (state) => state.roundTripMs)

  return (
    <View accessible style={styles.summary}>
      <FixedText variant="title">{productionName || t("appName")}</FixedText>
      <FixedText
        variant="caption"
        isTabular
        color="onSurfaceVariant"
        adjustsFontSizeToFit
      >
        {status === "connected" && roundTripMs !== null
          ? t("connection.connectedWithDelay", {
              milliseconds: Math.max(1, Math.ceil(roundTripMs)),
            })
          : t(`connection.${status}`)}
      </FixedText>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
})
