import {
  MAX_LINE_COUNT,
  MAX_MEMBER_COUNT,
  MAX_NAME_LENGTH,
} from "@oncans/protocol"

const MAX_QUOTED_LENGTH = 80

function quoteText(text: string): string {
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? "…" : ""
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${ellipsis}”`
}

/** What the administrator reads beside a row number: the cause, then the remedy. */
export const PROBLEMS = {
  notUtf8:
    "This isn’t UTF-8 text. Save the file as “CSV UTF-8”, or copy the rows and paste them.",
  noHeader:
    "No column is headed Name. Put the headings Name, Role and Lines in a row above the crew.",
  noRows: "There are no crew below the heading row.",
  quote:
    "A quotation mark isn’t closed, or has text after it. Close it or remove it.",
  rowCount: "The file is too long. Delete the empty rows, or split it.",
  noName: "The name is missing.",
  tooManyLines: `This would take the production past its limit of ${MAX_LINE_COUNT} lines.`,
  tooManyMembers: `This would take the production past its limit of ${MAX_MEMBER_COUNT} members.`,
  duplicateColumn: (field: string, heading: string, otherHeading: string) =>
    `${quoteText(heading)} and ${quoteText(otherHeading)} could both hold the ${field}. Change the heading of the one to leave out, to Notes for example.`,
  strayCell: (cell: string) =>
    `${quoteText(cell)} is in a column with no heading. Keep all of a member’s lines in one cell, in quotation marks if you’re typing them.`,
  nameOnly: (name: string) =>
    `${quoteText(name)} has no role or lines. Add a role, or delete the row if it’s a heading or a note.`,
  invalidName: (name: string) =>
    `${quoteText(name)} can’t be a name. Use up to ${MAX_NAME_LENGTH} characters of plain text.`,
  unknownRole: (role: string) =>
    `${quoteText(role)} isn’t a role. Use crew, director or operator.`,
  repeatedName: (name: string, firstRowNumber: number) =>
    `${quoteText(name)} is also in row ${firstRowNumber}. Give each row its own name.`,
  ambiguousMember: (name: string) =>
    `The production has several members called ${quoteText(name)}. Rename them first.`,
  ambiguousLine: (name: string) =>
    `The production has several lines called ${quoteText(name)}. Rename them first.`,
}
