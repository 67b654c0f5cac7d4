import type { ReactNode } from "react"
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated"
import Svg, { Line } from "react-native-svg"
import { type AudioLevels, SILENCE_DB } from "@/services/device/audioEngine"
import { type ColorRole, useAppTheme } from "@/utils/theme"

const SEGMENT_GAP = 0.2
/** One dash of a line is one segment of the meter. */
const SEGMENT_PROPS = {
  x1: 0,
  y1: 0.5,
  y2: 0.5,
  strokeWidth: 1,
  strokeDasharray: [1 - SEGMENT_GAP, SEGMENT_GAP],
}

const AnimatedLine = Animated.createAnimatedComponent(Line)

interface LevelMeterProps {
  levels: SharedValue<AudioLevels>
  /** The line to show, or null for the microphone. */
  lineId: string | null
  /** The level at the left end. The right end is 0 dBFS. */
  floorDb: number
  segmentCount: number
  color: ColorRole
  height: number
}

/** Follows `levels` on the UI thread, without a React render. */
export function LevelMeter({
  levels,
  lineId,
  floorDb,
  segmentCount,
  color,
  height,
}: LevelMeterProps): ReactNode {
  const { colors } = useAppTheme()
  const litSegmentCount = useDerivedValue(() => {
    const { microphoneDb, lineDb } = levels.get()
    const levelDb =
      lineId === null ? microphoneDb : (lineDb[lineId] ?? SILENCE_DB)
    return Math.max(0, Math.round((1 - levelDb / floorDb) * segmentCount))
  })
  const animatedProps = useAnimatedProps(() => ({ x2: litSegmentCount.get() }))

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${segmentCount - SEGMENT_GAP} 1`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Line
        {...SEGMENT_PROPS}
        x2={segmentCount}
        stroke={colors.surfaceContainerHigh}
      />
      <AnimatedLine
        {...SEGMENT_PROPS}
        testID={`meter-${lineId ?? "microphone"}`}
        animatedProps={animatedProps}
        stroke={colors[color]}
      />
    </Svg>
  )
}
