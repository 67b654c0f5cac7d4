import { CsvError, parse } from "csv-parse/sync"

export interface TableRow {
  rowNumber: number
  cells: string[]
}

interface Table {
  /** Without empty rows. */
  rows: TableRow[]
  /** Where and why reading stopped before the end of the text. */
  interruption?: { rowNumber: number; cause: "quote" | "rowCount" }
}

/** Returns the form in which typed names are compared. */
export function getMatchKey(text: string): string {
  return text.normalize("NFKC").replace(/\s+/g, " ").toLowerCase()
}

/** Keeps line breaks, which can separate the names in a cell. */
function cleanCell(cell: string): string {
  return cell
    .normalize()
    .replaceAll("\u200b", "")
    .replace(/[^\S\r\n]+/g, " ")
    .trim()
}

export function parseTable(
  text: string,
  delimiter: string,
  maxRowCount: number,
): Table {
  const rows: TableRow[] = []
  let rowNumber = 0
  try {
    parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: maxRowCount + 1,
      on_record: (record: string[]) => {
        rowNumber += 1
        const cells = record.map(cleanCell)
        if (cells.some((cell) => cell !== "")) rows.push({ rowNumber, cells })
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    return { rows, interruption: { rowNumber: rowNumber + 1, cause: "quote" } }
  }
  return rowNumber > maxRowCount
    ? { rows, interruption: { rowNumber, cause: "rowCount" } }
    : { rows }
}
