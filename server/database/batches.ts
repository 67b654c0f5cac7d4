/** Drizzle builds a statement of this many rows without delaying audio. */
const BATCH_ROW_COUNT = 100

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches = []
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    batches.push(rows.slice(index, index + BATCH_ROW_COUNT))
  }
  return batches
}
