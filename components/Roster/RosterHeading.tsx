import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { CONTENT_COLUMN, SCREEN_PADDING, SPACE } from "@/utils/theme"
import { useClient, useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Sheet } from "../Controls/Sheet"
import { showToast } from "../Controls/Toasts"
import { useCanSendEvent, useIsConnected } from "../selectors"
import { useScreenLayout } from "../useScreenLayout"
import { CountInForm } from "./CountInForm"

const HEADING_HEIGHT = 64

export function RosterHeading(): ReactNode {
  const { t } = useTranslation()
  const { commands } = useClient()
  const { fixedScale } = useScreenLayout()
  const isConnected = useIsConnected()
  const canCountIn = useCanSendEvent("countIn")
  const onlineCount = useClientState("roster", (state) => state.onlineCount)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function startCountIn(seconds: number): void {
    setIsSheetOpen(false)
    if (!commands.startCountIn(null, seconds))
      showToast(t("connection.notSent"))
  }

  return (
    <View style={[styles.heading, { height: HEADING_HEIGHT * fixedScale }]}>
      <View accessible style={styles.text}>
        {onlineCount > 0 ? (
          <>
            <FixedText variant="label">
              {t("roster.onlineCount", { total: onlineCount })}
            </FixedText>
            <FixedText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={2}
            >
              {t("roster.holdHint")}
            </FixedText>
          </>
        ) : (
          <FixedText variant="label" numberOfLines={2}>
            {isConnected ? t("roster.empty") : t("roster.offlineList")}
          </FixedText>
        )}
      </View>
      {canCountIn && isConnected && (
        <CompactButton
          label={t("countIn.everyoneShort")}
          color="onSurface"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title={t("countIn.everyone")}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <CountInForm onStart={startCountIn} />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    paddingStart: SPACE.lg,
    paddingEnd: SCREEN_PADDING,
  },
  text: { flex: 1, paddingEnd: SPACE.sm },
})
