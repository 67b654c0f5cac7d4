import type { Line } from "@oncans/protocol"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet } from "react-native"
import { DISABLED_OPACITY, SPACE } from "@/utils/theme"
import { useClient } from "../clientContext"
import { Icon } from "../Controls/Icon"
import { useIsConnected } from "../selectors"
import { TapKey } from "./TapKey"

const SENT_FEEDBACK_MS = 1500

/** The bell itself confirms the signal, because a toast would cover keys. */
export function CallSignalKey({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation()
  const { commands } = useClient()
  const isConnected = useIsConnected()
  const [isSent, setIsSent] = useState(false)

  useEffect(() => {
    if (!isSent) return
    const timeout = setTimeout(() => setIsSent(false), SENT_FEEDBACK_MS)
    return () => clearTimeout(timeout)
  }, [isSent])

  function sendSignal(): void {
    if (!commands.sendCallSignal(line.id)) return
    setIsSent(true)
    AccessibilityInfo.announceForAccessibility(t("panel.callSignalSent"))
  }

  return (
    <TapKey
      testID={`call-signal-${line.id}`}
      label={t("panel.callSignalKey", { line: line.name })}
      aria-disabled={!isConnected}
      onTap={sendSignal}
      style={[styles.key, !isConnected && styles.disabled]}
    >
      <Icon
        name={isSent ? "bell-ring" : "bell-outline"}
        color={isSent ? "onSurface" : "onSurfaceVariant"}
      />
    </TapKey>
  )
}

const styles = StyleSheet.create({
  // The name may run under the empty margin of the touch target.
  key: { alignSelf: "flex-start", marginStart: -SPACE.sm },
  disabled: { opacity: DISABLED_OPACITY },
})
