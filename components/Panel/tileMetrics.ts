import { SPACE } from "@/utils/theme"
import type { TileFrame } from "./gridLayout"

const MIN_REGULAR_SIZE = 160
const MIN_LARGE_SIZE = 250
/** In a narrower tile, a wrapped name would break inside its words. */
const MIN_WRAP_WIDTH = 140

const TILE_METRICS = {
  compact: {
    nameVariant: "label",
    talkVariant: "key",
    listenVariant: "small",
    iconSize: "md",
    padding: 0,
    gap: 0,
    meterHeight: 5,
  },
  regular: {
    nameVariant: "title",
    talkVariant: "key",
    listenVariant: "small",
    iconSize: "lg",
    padding: 2,
    gap: 3,
    meterHeight: 6,
  },
  large: {
    nameVariant: "headline",
    talkVariant: "headline",
    listenVariant: "title",
    iconSize: "xl",
    padding: SPACE.xs,
    gap: SPACE.xs,
    meterHeight: 8,
  },
} as const

export type TileMetrics = (typeof TILE_METRICS)[keyof typeof TILE_METRICS]

export function getNameLineCount(
  { width, height }: TileFrame,
  textScale: number,
): number {
  const canWrap =
    width / textScale >= MIN_WRAP_WIDTH &&
    height / textScale >= MIN_REGULAR_SIZE
  return canWrap ? 2 : 1
}

/** Returns the largest type and spacing that leave TALK at least 64 pt high. */
export function getTileMetrics(
  { width, height }: TileFrame,
  textScale: number,
): TileMetrics {
  const shortSide = Math.min(width, height) / textScale
  if (shortSide >= MIN_LARGE_SIZE) return TILE_METRICS.large
  return shortSide >= MIN_REGULAR_SIZE
    ? TILE_METRICS.regular
    : TILE_METRICS.compact
}
