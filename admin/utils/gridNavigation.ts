import { clamp } from "@mantine/hooks"

/** Index 0 is the header row or the header column. */
export interface GridPosition {
  rowIndex: number
  columnIndex: number
}

const ROWS_PER_PAGE = 10

const KEY_OFFSETS: Partial<Record<string, [rows: number, columns: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-ROWS_PER_PAGE, 0],
  PageDown: [ROWS_PER_PAGE, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
  "Control+Home": [-Infinity, -Infinity],
  "Control+End": [Infinity, Infinity],
}

export function clampPosition(
  position: GridPosition,
  lastPosition: GridPosition,
): GridPosition {
  return {
    rowIndex: clamp(position.rowIndex, 0, lastPosition.rowIndex),
    columnIndex: clamp(position.columnIndex, 0, lastPosition.columnIndex),
  }
}

/** Returns null if the key does not move the focus. */
export function getNextPosition(
  { rowIndex, columnIndex }: GridPosition,
  lastPosition: GridPosition,
  { key, ctrlKey }: { key: string; ctrlKey: boolean },
): GridPosition | null {
  const offsets = KEY_OFFSETS[ctrlKey ? `Control+${key}` : key]
  if (!offsets) return null
  const [rowOffset, columnOffset] = offsets
  return clampPosition(
    { rowIndex: rowIndex + rowOffset, columnIndex: columnIndex + columnOffset },
    lastPosition,
  )
}
