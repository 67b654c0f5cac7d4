import { MIN_TARGET_SIZE, SPACE } from "@/utils/theme"

export const GRID_GAP = SPACE.sm

/** The smallest tile holds a heading, a meter, and TALK at 64 pt beside LISTEN. */
const MIN_TILE_WIDTH = 132
const HEADING_HEIGHT = MIN_TARGET_SIZE
const MIN_BODY_HEIGHT = 84

const MAX_COLUMN_COUNT = 5
/** How much a gap in the last row counts against a grid, beside the tiles' shape. */
const EMPTY_CELL_COST = 0.4

interface GridArea {
  width: number
  height: number
  /** The factor by which the system text size enlarges a tile's heading. */
  textScale: number
  /** Whether page buttons, if there are any, take their height from this area. */
  containsPager: boolean
}

export interface TileFrame {
  start: number
  top: number
  width: number
  height: number
}

export type GridPage<Item> = { item: Item; frame: TileFrame }[]

function getMinTileHeight({ textScale }: GridArea): number {
  return HEADING_HEIGHT * textScale + MIN_BODY_HEIGHT
}

function countFittingTiles(length: number, tileLength: number): number {
  return Math.max(1, Math.floor((length + GRID_GAP) / (tileLength + GRID_GAP)))
}

function getTileLength(length: number, tileCount: number): number {
  return (length + GRID_GAP) / tileCount - GRID_GAP
}

function getMaxColumnCount(area: GridArea): number {
  return Math.min(
    countFittingTiles(area.width, MIN_TILE_WIDTH),
    MAX_COLUMN_COUNT,
  )
}

function getMaxRowCount(area: GridArea): number {
  // A phone in portrait shows six tiles at most, so that each is easy to hit without looking.
  const rowLimit = getMaxColumnCount(area) <= 2 ? 3 : 4
  return Math.min(
    countFittingTiles(area.height, getMinTileHeight(area)),
    rowLimit,
  )
}

function getPageCapacity(area: GridArea): number {
  return getMaxColumnCount(area) * getMaxRowCount(area)
}

function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}

/** Returns the column count that makes the tiles closest to square. */
function chooseColumnCount(tileCount: number, area: GridArea): number {
  const minColumnCount = Math.ceil(tileCount / getMaxRowCount(area))
  let best = { columnCount: minColumnCount, cost: Infinity }
  for (
    let columnCount = minColumnCount;
    columnCount <= getMaxColumnCount(area);
    columnCount++
  ) {
    const rowCount = Math.ceil(tileCount / columnCount)
    const aspectRatio =
      getTileLength(area.width, columnCount) /
      getTileLength(area.height, rowCount)
    const emptyCellCount = columnCount * rowCount - tileCount
    const cost =
      Math.abs(Math.log(aspectRatio)) + emptyCellCount * EMPTY_CELL_COST
    if (cost < best.cost) best = { columnCount, cost }
  }
  return best.columnCount
}

function arrangePage<Item>(
  items: readonly Item[],
  area: GridArea,
): GridPage<Item> {
  const rows = splitIntoChunks(items, chooseColumnCount(items.length, area))
  const height = getTileLength(area.height, rows.length)
  return rows.flatMap((row, rowIndex) => {
    const top = rowIndex * (height + GRID_GAP)
    const width = getTileLength(area.width, row.length)
    return row.map((item, columnIndex) => ({
      item,
      frame: { start: columnIndex * (width + GRID_GAP), top, width, height },
    }))
  })
}

/** Splits `items` into pages whose tiles fill `area`. */
export function arrangePages<Item>(
  items: readonly Item[],
  area: GridArea,
): GridPage<Item>[] {
  const needsPagerSpace =
    area.containsPager && items.length > getPageCapacity(area)
  const tileArea = needsPagerSpace
    ? { ...area, height: area.height - MIN_TARGET_SIZE - GRID_GAP }
    : area
  return splitIntoChunks(items, getPageCapacity(tileArea)).map((pageItems) =>
    arrangePage(pageItems, tileArea),
  )
}
