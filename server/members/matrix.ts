import { canTalkOnLineKind } from "@oncans/protocol"
import type {
  Assignment,
  MatrixCell,
  RightsChange,
} from "@oncans/protocol/admin"
import type { Connection } from "../database/database"
import type { LineRow, MemberRow } from "../database/schema"
import { saveMembers } from "./members"

export function hasAnyRight({ canTalk, canListen }: Assignment): boolean {
  return canTalk || canListen
}

function getChangedAssignment(
  member: MemberRow,
  line: LineRow,
  change: RightsChange,
): Assignment {
  const current = member.lines.find(({ lineId }) => lineId === line.id)
  const canTalk = change.canTalk && canTalkOnLineKind(member.role, line.kind)
  return {
    lineId: line.id,
    canTalk: canTalk ?? current?.canTalk ?? false,
    canListen: change.canListen ?? current?.canListen ?? false,
  }
}

/** Applies `change` to each cell of `members` × `lines`, and returns those cells. */
export async function changeRights(
  db: Connection,
  members: MemberRow[],
  lines: LineRow[],
  change: RightsChange,
): Promise<MatrixCell[]> {
  const changedLineIds = new Set(lines.map(({ id }) => id))
  const cells: MatrixCell[] = []
  const changedMembers: MemberRow[] = []
  for (const member of members) {
    const kept = member.lines.filter(
      ({ lineId }) => !changedLineIds.has(lineId),
    )
    const changed = lines.map((line) =>
      getChangedAssignment(member, line, change),
    )
    cells.push(...changed.map((cell) => ({ ...cell, memberId: member.id })))
    changedMembers.push({
      ...member,
      lines: [...kept, ...changed.filter(hasAnyRight)],
    })
  }
  await saveMembers(db, changedMembers)
  return cells
}
