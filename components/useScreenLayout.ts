import { useWindowDimensions } from "react-native"
import { MAX_FIXED_FONT_SCALE } from "@/utils/theme"

const BASE_TOP_BAR_HEIGHT = 62
const BASE_DOCK_HEIGHT = 60
const MIN_REGULAR_WIDTH = 310
const MIN_REGULAR_HEIGHT = 380

interface ScreenLayout {
  isLandscape: boolean
  /** Relative to the text size, as is `isShort`. */
  isNarrow: boolean
  isShort: boolean
  /** The factor by which `FixedText` grows, for the heights of its containers. */
  fixedScale: number
  topBarHeight: number
  /** The height of the area above the tab bar that holds Reply and Priority, or a banner. */
  dockHeight: number
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions()
  const fixedScale = Math.min(Math.max(fontScale, 1), MAX_FIXED_FONT_SCALE)
  return {
    isLandscape: width > height,
    isNarrow: width < MIN_REGULAR_WIDTH * fixedScale,
    isShort: height < MIN_REGULAR_HEIGHT * fixedScale,
    fixedScale,
    topBarHeight: BASE_TOP_BAR_HEIGHT * fixedScale,
    dockHeight: BASE_DOCK_HEIGHT * fixedScale,
  }
}
