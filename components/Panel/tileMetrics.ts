import { SPACE } from "@/utils/theme"
import type { TileFrame } from "./gridLayout"

const TILE_METRICS = {
  compact: {
    nameVariant: "label",
    nameLineCount: 1,
    talkVariant: "key",
    listenVariant: "small",
    iconSize: "md",
    padding: 0,
    gap: 0,
    meterHeight: 5,
  },
  regular: {
    nameVariant: "title",
    nameLineCount: 2,
    talkVariant: "key",
    listenVariant: "small",
    iconSize: "lg",
    padding: 2,
    gap: 3,
    meterHeight: 6,
  },
  large: {
    nameVariant: "headline",
    nameLineCount: 2,
    talkVariant: "headline",
    listenVariant: "title",
    iconSize: "xl",
    padding: SPACE.xs,
    gap: SPACE.xs,
    meterHeight: 8,
  },
} as const

export type TileMetrics = (typeof TILE_METRICS)[keyof typeof TILE_METRICS]

/** Returns the largest type and spacing that leave TALK at least 64 pt high. */
export function getTileMetrics(
  { width, height }: TileFrame,
  textScale: number,
): TileMetrics {
  const shortSide = Math.min(width, height) / textScale
  if (shortSide >= 250) return TILE_METRICS.large
  return shortSide >= 160 ? TILE_METRICS.regular : TILE_METRICS.compact
}
