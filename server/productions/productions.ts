import type { AdminLine, AdminProduction } from "@oncans/protocol/admin"
import { desc, eq, getTableColumns, type SQL } from "drizzle-orm"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { lines, members, productions } from "../database/schema"
import { requireFound } from "../http/apiError"
import { appendLine, listLines } from "../lines/lines"
import { appendMembers, listMembers, type NewMember } from "../members/members"

/** Lines and members to copy. Its line ids only connect the two lists. */
export interface ProductionLayout {
  lines: AdminLine[]
  members: NewMember[]
}

export async function listProductions(
  db: Connection,
  condition?: SQL,
): Promise<AdminProduction[]> {
  const rows = await db
    .select({
      ...getTableColumns(productions),
      lineCount: db.$count(lines, eq(lines.productionId, productions.id)),
      memberCount: db.$count(members, eq(members.productionId, productions.id)),
    })
    .from(productions)
    .where(condition)
    .orderBy(desc(productions.createdAt))
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

export async function getProduction(
  db: Connection,
  productionId: string,
): Promise<AdminProduction> {
  const rows = await listProductions(db, eq(productions.id, productionId))
  return requireFound(rows[0], "productionId", productionId)
}

/** Keeps accounts but not guests, whose invite was to the original production. */
export async function getProductionLayout(
  db: Connection,
  productionId: string,
): Promise<ProductionLayout> {
  const storedMembers = await listMembers(db, productionId)
  return {
    lines: await listLines(db, productionId),
    members: storedMembers.map((member) => ({
      displayName: member.displayName,
      role: member.role,
      lines: member.lines,
      userId: member.isGuest ? null : member.userId,
    })),
  }
}

export async function createProduction(
  db: Connection,
  name: string,
  layout: ProductionLayout = { lines: [], members: [] },
): Promise<AdminProduction> {
  const productionId = createId()
  await db.insert(productions).values({ id: productionId, name })

  const newLineIds = new Map<string, string>()
  for (const line of layout.lines) {
    newLineIds.set(line.id, (await appendLine(db, productionId, line)).id)
  }
  const newMembers = layout.members.map((member) => ({
    ...member,
    lines: member.lines.map(({ lineId, ...rights }) => ({
      lineId: requireFound(newLineIds.get(lineId), "lineId", lineId),
      ...rights,
    })),
  }))
  await appendMembers(db, productionId, newMembers)
  return getProduction(db, productionId)
}
