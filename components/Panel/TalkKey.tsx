import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { selectTalkMode } from "@/stores/talk"
import { OUTLINE_WIDTH, SPACE, useAppTheme } from "@/utils/theme"
import { useClient, useClientState } from "../clientContext"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import { useCanTalk } from "../selectors"
import { HoldKey } from "./HoldKey"
import type { TileMetrics } from "./tileMetrics"

const STATE_ICONS = {
  idle: "microphone",
  holding: "microphone",
  latched: "lock",
  suspended: "pause",
} as const

interface TalkKeyProps {
  line: Line
  metrics: TileMetrics
  /** False for an open key while a private call suspends it. */
  isTransmitting: boolean
}

export function TalkKey({
  line,
  metrics,
  isTransmitting,
}: TalkKeyProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { talk } = useClient()
  const canTalk = useCanTalk()
  const mode = useClientState("talk", (state) => selectTalkMode(state, line.id))

  const isOpen = mode !== "idle"
  const keyState = isOpen && !isTransmitting ? "suspended" : mode
  const stateText = t(`panel.talkModes.${keyState}`)
  const foreground = isTransmitting ? "onTalk" : "onSurface"

  return (
    <HoldKey
      testID={`talk-${line.id}`}
      label={t("panel.talkKey", { line: line.name })}
      valueText={stateText}
      isOpen={isOpen}
      isDisabled={!canTalk}
      onPress={(timestampMs) => talk.pressKey(line.id, timestampMs)}
      onRelease={(timestampMs) => talk.releaseKey(line.id, timestampMs)}
      onCancel={() => talk.cancelKey(line.id)}
      onToggleLatch={() => talk.toggleLatch(line.id)}
      style={[
        styles.key,
        {
          backgroundColor: isTransmitting
            ? colors.talk
            : colors.surfaceContainerHigh,
        },
        keyState === "suspended" && {
          borderWidth: OUTLINE_WIDTH,
          borderColor: colors.talk,
        },
      ]}
    >
      <Icon
        name={canTalk ? STATE_ICONS[keyState] : "microphone-off"}
        size={metrics.iconSize}
        color={foreground}
      />
      <FixedText
        variant={metrics.talkVariant}
        color={foreground}
        adjustsFontSizeToFit
      >
        {stateText}
      </FixedText>
    </HoldKey>
  )
}

const styles = StyleSheet.create({
  key: { flex: 1.8, gap: SPACE.xs },
})
