import { type Role, roleSchema } from "@oncans/protocol"
import { getMatchKey, parseTable, type TableRow } from "./table"

const DELIMITERS = ["\t", ";", ","]
/** How far down a header is looked for. */
const MAX_HEADER_ROW_NUMBER = 100

export const FIELDS = ["name", "role", "lines"] as const
export type Field = (typeof FIELDS)[number]

/** "other" has a heading of no use here, such as Phone. undefined has none. */
type Column = Field | "other" | undefined

export interface Layout {
  delimiter: string
  columns: Column[]
  /** As typed, by column index. */
  headings: string[]
  /** 0 for pasted rows that have no header. */
  headerRowNumber: number
}

const FIELDS_BY_HEADING = new Map<string, Field>([
  ["name", "name"],
  ["names", "name"],
  ["displayname", "name"],
  ["fullname", "name"],
  ["member", "name"],
  ["position", "name"],
  ["role", "role"],
  ["roles", "role"],
  ["line", "lines"],
  ["lines", "lines"],
  ["channel", "lines"],
  ["channels", "lines"],
])

function getKeyword(cell: string): string {
  return getMatchKey(cell).replace(/[\s\p{P}]/gu, "")
}

export function findHeadingField(heading: string): Field | undefined {
  return FIELDS_BY_HEADING.get(getKeyword(heading))
}

export function parseRole(cell: string): Role | undefined {
  return roleSchema.options.find((role) => role === getKeyword(cell))
}

export function listHeadings(
  { columns, headings }: Layout,
  column: Column,
): string[] {
  return headings.filter((_heading, index) => columns[index] === column)
}

function createHeaderLayout(delimiter: string, row: TableRow): Layout {
  const columns = row.cells.map((cell) =>
    cell === "" ? undefined : (findHeadingField(cell) ?? "other"),
  )
  return {
    delimiter,
    columns,
    headings: row.cells,
    headerRowNumber: row.rowNumber,
  }
}

function countFields({ columns }: Layout): number {
  return new Set(columns.filter((column) => column && column !== "other")).size
}

/** Finds the delimiter and the columns. Returns undefined if they are unclear. */
export function findLayout(text: string): Layout | undefined {
  const tables = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseTable(text, delimiter, MAX_HEADER_ROW_NUMBER).rows,
  }))

  const [headerLayout] = tables
    .flatMap(({ delimiter, rows }) =>
      rows.map((row) => createHeaderLayout(delimiter, row)),
    )
    .filter(({ columns }) => columns.includes("name"))
    .sort((first, second) => countFields(second) - countFields(first))
  if (headerLayout) return headerLayout

  // Without a header, only a role in the second cell shows the column order.
  const pastedTable = tables.find(({ rows }) =>
    parseRole(rows.map(({ cells }) => cells[1]).find(Boolean) ?? ""),
  )
  if (!pastedTable) return undefined
  return {
    delimiter: pastedTable.delimiter,
    columns: [...FIELDS],
    headings: [],
    headerRowNumber: 0,
  }
}
