import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SPACE } from "@/utils/theme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { useAnnouncement } from "./useAnnouncement"

interface ErrorMessageProps {
  message: string
  /** What the user can do about it. */
  hint?: string
}

export function ErrorMessage({ message, hint }: ErrorMessageProps): ReactNode {
  useAnnouncement(message)
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle-outline" size="sm" color="error" />
      <View style={styles.text}>
        <AppText variant="label" color="error">
          {message}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  text: { flex: 1, gap: SPACE.xs },
})
