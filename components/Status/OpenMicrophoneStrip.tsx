import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Icon } from "../Controls/Icon"
import { useScreenLayout } from "../useScreenLayout"

interface OpenMicrophoneStripProps {
  text: string
  onStop?: () => void
}

export function OpenMicrophoneStrip({
  text,
  onStop,
}: OpenMicrophoneStripProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { dockHeight } = useScreenLayout()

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
