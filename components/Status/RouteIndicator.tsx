import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { AudioRoute } from "@/utils/audioRoute"
import { useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { Icon, type IconName } from "../Controls/Icon"
import { useScreenLayout } from "../useScreenLayout"

export const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  earpiece: "phone-in-talk",
  speaker: "volume-high",
  wired: "headset",
  bluetooth: "bluetooth",
}

export function RouteIndicator(): ReactNode {
  const { t } = useTranslation()
  const { isNarrow } = useScreenLayout()
  const route = useClientState("audio", (state) => state.activeRoute)
  if (route === null) return null

  const routeName = t(`routes.${route}`)
  return (
    <View
      accessible
      role="img"
      aria-label={t("routes.label", { route: routeName })}
      style={styles.indicator}
    >
      <Icon name={ROUTE_ICONS[route]} color="onSurfaceVariant" />
      {!isNarrow && (
        <FixedText variant="small" color="onSurfaceVariant">
          {routeName}
        </FixedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: { alignItems: "center" },
})
