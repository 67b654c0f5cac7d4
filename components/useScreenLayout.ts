import { useWindowDimensions } from "react-native"
import { MAX_FIXED_FONT_SCALE } from "@/utils/theme"

const BASE_DOCK_HEIGHT = 60

interface ScreenLayout {
  isLandscape: boolean
  /** The factor by which `FixedText` grows, for the heights of its containers. */
  fixedScale: number
  /** The height of the area above the tab bar that holds Reply and Priority, or a banner. */
  dockHeight: number
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions()
  const fixedScale = Math.min(Math.max(fontScale, 1), MAX_FIXED_FONT_SCALE)
  return {
    isLandscape: width > height,
    fixedScale,
    dockHeight: BASE_DOCK_HEIGHT * fixedScale,
  }
}
