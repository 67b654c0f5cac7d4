interface SortedRow {
  id: string
  sortIndex: number
}

/**
 * Returns `rows` renumbered in the order of `ids`. Another administrator may
 * have added or deleted rows meanwhile, so unlisted rows follow and unknown
 * ids are ignored.
 */
export function reorderRows<Row extends SortedRow>(
  rows: Row[],
  ids: string[],
): Row[] {
  const indexById = new Map(ids.map((id, index) => [id, index]))
  const getIndex = (row: Row): number => indexById.get(row.id) ?? ids.length
  return rows
    .toSorted((first, second) => getIndex(first) - getIndex(second))
    .map((row, sortIndex) => ({ ...row, sortIndex }))
}
