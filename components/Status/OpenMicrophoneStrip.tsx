import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useAppTheme } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Icon } from "../Controls/Icon"
import { useScreenLayout } from "../useScreenLayout"
import { dockStyles } from "./dockStyles"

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
        dockStyles.bar,
        { height: dockHeight, backgroundColor: colors.talk },
      ]}
    >
      <Icon name="microphone" color="onTalk" />
      <FixedText
        variant="title"
        color="onTalk"
        numberOfLines={2}
        style={dockStyles.fill}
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
