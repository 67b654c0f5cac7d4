import type { Line } from "@oncans/protocol"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet } from "react-native"
import { Pressable } from "react-native-gesture-handler"
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
} from "@/utils/theme"
import { useClient } from "../clientContext"
import { Icon } from "../Controls/Icon"
import { useIsConnected } from "../selectors"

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
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={t("panel.callSignalKey", { line: line.name })}
      accessibilityState={{ disabled: !isConnected }}
      onPress={sendSignal}
      style={({ pressed }) => [
        styles.key,
        pressed && styles.pressed,
        !isConnected && styles.disabled,
      ]}
    >
      <Icon
        name={isSent ? "bell-ring" : "bell-outline"}
        color={isSent ? "onSurface" : "onSurfaceVariant"}
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  key: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
