import type { Role } from "@oncans/protocol"
import { type ImportProblem, nameSchema } from "@oncans/protocol/admin"
import {
  type Field,
  FIELDS,
  findHeadingField,
  findLayout,
  type Layout,
  listHeadings,
  parseRole,
} from "./layout"
import { PROBLEMS } from "./problems"
import { parseTable, type TableRow } from "./table"

/** Empty rows count too: parsing shares a thread with audio. */
const MAX_ROW_COUNT = 10_000

export interface CrewRow {
  rowNumber: number
  displayName: string
  role: Role | undefined
  /** Not split yet, because a line's own name can contain a separator. */
  linesCell: string
}

export interface CrewList {
  rows: CrewRow[]
  ignoredHeadings: string[]
  problems: ImportProblem[]
}

function refuseList(rowNumber: number, message: string): CrewList {
  return { rows: [], ignoredHeadings: [], problems: [{ rowNumber, message }] }
}

function getCell(
  { columns }: Layout,
  { cells }: TableRow,
  field: Field,
): string {
  const cell = cells[columns.indexOf(field)] ?? ""
  // A line break separates lines; in any other cell it only wraps the text.
  return field === "lines" ? cell : cell.replace(/\s+/g, " ")
}

function findRowProblem(layout: Layout, row: TableRow): string | undefined {
  const name = getCell(layout, row, "name")
  const role = getCell(layout, row, "role")
  const strayCell = row.cells.find(
    (cell, index) => cell && !layout.columns[index],
  )
  const hasNameOnly =
    layout.columns.includes("role") && !role && !getCell(layout, row, "lines")

  if (strayCell) return PROBLEMS.strayCell(strayCell)
  if (!name) return PROBLEMS.noName
  if (hasNameOnly) return PROBLEMS.nameOnly(name)
  if (!nameSchema.safeParse(name).success) return PROBLEMS.invalidName(name)
  if (role && !parseRole(role)) return PROBLEMS.unknownRole(role)
  return undefined
}

function parseRows(layout: Layout, tableRows: TableRow[]): CrewList {
  const crewList: CrewList = {
    rows: [],
    ignoredHeadings: listHeadings(layout, "other"),
    problems: [],
  }
  for (const row of tableRows) {
    const { rowNumber } = row
    const message = findRowProblem(layout, row)
    if (message) {
      crewList.problems.push({ rowNumber, message })
    } else {
      crewList.rows.push({
        rowNumber,
        displayName: getCell(layout, row, "name"),
        role: parseRole(getCell(layout, row, "role")),
        linesCell: getCell(layout, row, "lines"),
      })
    }
  }
  return crewList
}

/** Lists that were printed in pages or joined together repeat their header. */
function isHeader({ columns }: Layout, { cells }: TableRow): boolean {
  return columns.every(
    (column, index) =>
      !column ||
      column === "other" ||
      column === findHeadingField(cells[index] ?? ""),
  )
}

/** Reads a CSV file or pasted spreadsheet rows, without looking at any production. */
export function parseCrewList(bytes: Uint8Array): CrewList {
  const text = new TextDecoder().decode(bytes)
  // Invalid bytes decode to U+FFFD, and UTF-16 text contains NUL.
  const invalidIndex = text.search(/[\ufffd\0]/)
  if (invalidIndex >= 0) {
    const rowNumber = text.slice(0, invalidIndex).split(/\r\n?|\n/).length
    return refuseList(rowNumber, PROBLEMS.notUtf8)
  }

  const layout = findLayout(text)
  if (!layout) return refuseList(1, PROBLEMS.noHeader)
  const { delimiter, headerRowNumber } = layout
  for (const field of FIELDS) {
    const [heading, otherHeading] = listHeadings(layout, field)
    if (heading && otherHeading) {
      return refuseList(
        headerRowNumber,
        PROBLEMS.duplicateColumn(field, heading, otherHeading),
      )
    }
  }

  const { rows, interruption } = parseTable(text, delimiter, MAX_ROW_COUNT)
  if (interruption) {
    return refuseList(interruption.rowNumber, PROBLEMS[interruption.cause])
  }
  const dataRows = rows.filter(
    (row) => row.rowNumber > headerRowNumber && !isHeader(layout, row),
  )
  if (dataRows.length === 0) return refuseList(headerRowNumber, PROBLEMS.noRows)
  return parseRows(layout, dataRows)
}
