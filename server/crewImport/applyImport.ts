import { canTalkOnLineKind } from "@oncans/protocol"
import type { Assignment, ImportPlan } from "@oncans/protocol/admin"
import type { Connection } from "../database/database"
import type { LineRow, MemberRow } from "../database/schema"
import { ApiError } from "../http/apiError"
import { appendLine, listLines } from "../lines/lines"
import {
  appendMembers,
  listMembers,
  type NewMember,
  saveMembers,
} from "../members/members"

/** A line that the member already has keeps its rights, so listen-only stays so. */
function createAssignments(
  { role, lineNames }: ImportPlan["rows"][number],
  lines: LineRow[],
  currentAssignments: Assignment[] = [],
): Assignment[] {
  return lines
    .filter(({ name }) => lineNames.includes(name))
    .map(
      ({ id, kind }) =>
        currentAssignments.find(({ lineId }) => lineId === id) ?? {
          lineId: id,
          canTalk: canTalkOnLineKind(role, kind),
          canListen: true,
        },
    )
}

/** `plan` must have been made in the same transaction. */
export async function applyImport(
  db: Connection,
  productionId: string,
  plan: ImportPlan,
): Promise<void> {
  const [problem] = plan.problems
  if (problem) {
    throw new ApiError(
      "import_refused",
      `Row ${problem.rowNumber}: ${problem.message}`,
    )
  }

  for (const name of plan.newLineNames) {
    await appendLine(db, productionId, { name, kind: "party" })
  }
  const lines = await listLines(db, productionId)
  const members = await listMembers(db, productionId)
  const membersByName = new Map(members.map((row) => [row.displayName, row]))

  const updatedMembers: MemberRow[] = []
  const newMembers: NewMember[] = []
  for (const row of plan.rows) {
    const member = membersByName.get(row.displayName)
    const fields = {
      displayName: row.displayName,
      role: row.role,
      lines: createAssignments(row, lines, member?.lines),
    }
    if (member) updatedMembers.push({ ...member, ...fields })
    else newMembers.push(fields)
  }
  await saveMembers(db, updatedMembers)
  await appendMembers(db, productionId, newMembers)
}
