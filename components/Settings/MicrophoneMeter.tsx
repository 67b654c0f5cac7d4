import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SPACE, useAppTheme } from "@/utils/theme"
import { AppText } from "../Controls/AppText"
import { Card } from "../Controls/Card"
import { LevelMeter } from "../Controls/LevelMeter"
import { useAudioSetting } from "../selectors"
import { useAudioLevels } from "../useAudioLevels"

/** Below the lowest gate threshold, so that the mark is always on the scale. */
const FLOOR_DB = -90
const SEGMENT_COUNT = 30

/** The live microphone level, with a mark at the noise gate's threshold. */
export function MicrophoneMeter(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const levels = useAudioLevels()
  const gatePercent = (1 - useAudioSetting("noiseGateDb") / FLOOR_DB) * 100

  return (
    <Card>
      <View style={styles.scale}>
        <LevelMeter
          levels={levels}
          lineId={null}
          floorDb={FLOOR_DB}
          segmentCount={SEGMENT_COUNT}
          color="listen"
          height={16}
        />
        <View
          testID="gate-mark"
          style={[
            styles.gateMark,
            { left: `${gatePercent}%`, backgroundColor: colors.onSurface },
          ]}
        />
      </View>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t("settings.microphone.gateHint")}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  scale: { marginTop: SPACE.sm, paddingVertical: SPACE.sm },
  gateMark: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 1.5,
  },
  hint: { marginVertical: SPACE.sm },
})
