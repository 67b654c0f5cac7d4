import { canTalkOnLineKind } from "@oncans/protocol"
import type {
  AdminLine,
  AdminMember,
  Assignment,
  RightsChange,
} from "@oncans/protocol/admin"

export type Rights = Required<RightsChange>

export type MatrixRange =
  | { scope: "cell"; memberId: string; lineId: string }
  | { scope: "row"; memberId: string }
  | { scope: "column"; lineId: string }

export interface MatrixEdit {
  range: MatrixRange
  change: RightsChange
}

/** Returns the rights in effect: a stored talk right counts only where the role allows it. */
export function getRights(member: AdminMember, line: AdminLine): Rights {
  const assignment = member.lines.find(({ lineId }) => lineId === line.id)
  if (!assignment) return { canTalk: false, canListen: false }
  return {
    canTalk: assignment.canTalk && canTalkOnLineKind(member.role, line.kind),
    canListen: assignment.canListen,
  }
}

function includesMember(range: MatrixRange, member: AdminMember): boolean {
  return range.scope === "column" || range.memberId === member.id
}

function includesLine(range: MatrixRange, line: AdminLine): boolean {
  return range.scope === "row" || range.lineId === line.id
}

/** Members outside the edit's range keep their identity, so their rows do not re-render. */
export function applyEdit(
  members: AdminMember[],
  lines: AdminLine[],
  { range, change }: MatrixEdit,
): AdminMember[] {
  return members.map((member) => {
    if (!includesMember(range, member)) return member
    const assignments = lines.map((line): Assignment => ({
      lineId: line.id,
      ...getRights(member, line),
      ...(includesLine(range, line) && change),
    }))
    return { ...member, lines: assignments }
  })
}

/** Returns the number of cells that would lose talk, listen or both. */
export function countReducedCells(
  members: AdminMember[],
  lines: AdminLine[],
  { range, change }: MatrixEdit,
): number {
  const editedLines = lines.filter((line) => includesLine(range, line))
  return members
    .filter((member) => includesMember(range, member))
    .flatMap((member) => editedLines.map((line) => getRights(member, line)))
    .filter(
      ({ canTalk, canListen }) =>
        (canTalk && change.canTalk === false) ||
        (canListen && change.canListen === false),
    ).length
}
