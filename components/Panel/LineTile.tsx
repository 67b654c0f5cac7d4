import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { SharedValue } from "react-native-reanimated"
import type { AudioLevels } from "@/services/device/audioEngine"
import {
  type ColorRole,
  CORNER,
  MIN_TARGET_SIZE,
  OUTLINE_WIDTH,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { LevelMeter } from "../Controls/LevelMeter"
import { useScreenLayout } from "../useScreenLayout"
import { CallSignalFlash } from "./CallSignalFlash"
import { CallSignalKey } from "./CallSignalKey"
import type { TileFrame } from "./gridLayout"
import { ListenKey } from "./ListenKey"
import { TalkKey } from "./TalkKey"
import { getNameLineCount, getTileMetrics } from "./tileMetrics"
import { type LineActivity, useLineActivity } from "./useLineActivity"

const METER_PROPS = { floorDb: -60, segmentCount: 16 }
const TILE_PADDING = 6

const ACTIVITY_COLORS: Record<
  LineActivity["kind"],
  { outline: ColorRole; caption: ColorRole }
> = {
  called: { outline: "onSurface", caption: "onSurface" },
  talking: { outline: "talk", caption: "talkAccent" },
  live: { outline: "listen", caption: "listen" },
  quiet: { outline: "outlineVariant", caption: "onSurfaceVariant" },
}

interface LineTileProps {
  line: Line
  levels: SharedValue<AudioLevels>
  frame: TileFrame
}

export function LineTile({ line, levels, frame }: LineTileProps): ReactNode {
  const { colors } = useAppTheme()
  const { kind, caption, isTransmitting } = useLineActivity(line)
  const { fixedScale } = useScreenLayout()
  const metrics = getTileMetrics(frame, fixedScale)
  const nameLineCount = getNameLineCount(frame, fixedScale)
  const activityColors = ACTIVITY_COLORS[kind]

  return (
    <View
      testID={`tile-${line.id}`}
      style={[
        styles.tile,
        frame,
        {
          gap: metrics.gap,
          padding: metrics.padding,
          backgroundColor: colors.surfaceContainer,
          borderColor: colors[activityColors.outline],
        },
      ]}
    >
      {kind === "called" && (
        <CallSignalFlash announcement={`${line.name}, ${caption}`} />
      )}
      <View style={styles.heading}>
        <View accessible style={styles.names}>
          <FixedText
            variant={metrics.nameVariant}
            numberOfLines={nameLineCount}
            // Names often differ in their last word only. Android supports "middle" on one line only.
            ellipsizeMode={nameLineCount === 1 ? "middle" : "tail"}
          >
            {line.name}
          </FixedText>
          <FixedText
            variant={kind === "quiet" ? "caption" : "captionStrong"}
            color={activityColors.caption}
          >
            {caption}
          </FixedText>
        </View>
        {line.canTalk && <CallSignalKey line={line} />}
      </View>
      <View style={styles.meter}>
        <LevelMeter
          {...METER_PROPS}
          height={metrics.meterHeight}
          levels={levels}
          lineId={isTransmitting ? null : line.id}
          color={isTransmitting ? "talk" : "listen"}
        />
      </View>
      <View style={styles.keys}>
        {line.canTalk && (
          <TalkKey
            line={line}
            metrics={metrics}
            isTransmitting={isTransmitting}
          />
        )}
        {line.canListen && <ListenKey line={line} metrics={metrics} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    position: "absolute",
    borderWidth: OUTLINE_WIDTH,
    borderRadius: CORNER.lg,
  },
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    paddingStart: SPACE.sm,
  },
  names: { flex: 1, paddingTop: 5, paddingBottom: 2 },
  meter: { paddingHorizontal: SPACE.sm },
  keys: {
    flex: 1,
    flexDirection: "row",
    gap: SPACE.xs,
    padding: TILE_PADDING,
    paddingTop: 5,
  },
})
