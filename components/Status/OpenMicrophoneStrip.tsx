import { PRIORITY_TARGET } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"
import { useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Icon } from "../Controls/Icon"
import { formatLineNames } from "../formatLineNames"
import { useLines, useMemberName } from "../selectors"
import { useScreenLayout } from "../useScreenLayout"

/** Reads the keys' modes, not the targets, so that the strip stays while a roster scroll suspends talk. */
function useOpenMicrophoneText(): string | null {
  const { t } = useTranslation()
  const lines = useLines()
  const modes = useClientState("talk", (state) => state.modes)
  const calleeName = useMemberName(
    useClientState("talk", (state) => state.calleeId),
  )

  if (calleeName !== undefined)
    return t("openMicrophone.private", { name: calleeName })
  if (modes.has(PRIORITY_TARGET)) return t("openMicrophone.priority")
  if (modes.size === 0) return null
  return t("openMicrophone.lines", {
    lines: formatLineNames(lines, [...modes.keys()]),
  })
}

export function OpenMicrophoneStrip({
  onStop,
}: {
  onStop?: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { dockHeight } = useScreenLayout()
  const text = useOpenMicrophoneText()
  if (text === null) return null

  return (
    <View
      style={[
        styles.strip,
        { height: dockHeight, backgroundColor: colors.talk },
      ]}
    >
      <Icon name="microphone" color="onTalk" />
      <FixedText
        variant="title"
        color="onTalk"
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </FixedText>
      {onStop && (
        <CompactButton
          label={t("openMicrophone.stop")}
          color="onTalk"
          onPress={onStop}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.sm,
    borderRadius: CORNER.lg,
  },
  text: { flex: 1 },
})
