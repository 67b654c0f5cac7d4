import { MAX_LINE_COUNT } from "@oncans/protocol"
import type { CreateLineRequest } from "@oncans/protocol/admin"
import { and, eq } from "drizzle-orm"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { type LineRow, lines } from "../database/schema"
import { ApiError, requireFound } from "../http/apiError"

export function listLines(
  db: Connection,
  productionId: string,
): Promise<LineRow[]> {
  return db
    .select()
    .from(lines)
    .where(eq(lines.productionId, productionId))
    .orderBy(lines.sortIndex)
}

export async function getLine(
  db: Connection,
  productionId: string,
  lineId: string,
): Promise<LineRow> {
  const [line] = await db
    .select()
    .from(lines)
    .where(and(eq(lines.productionId, productionId), eq(lines.id, lineId)))
  return requireFound(line, "lineId", lineId)
}

export async function appendLine(
  db: Connection,
  productionId: string,
  { name, kind }: CreateLineRequest,
): Promise<LineRow> {
  const existingLines = await listLines(db, productionId)
  if (existingLines.length >= MAX_LINE_COUNT) {
    throw new ApiError(
      "limit_exceeded",
      `A production can have at most ${MAX_LINE_COUNT} lines`,
    )
  }
  const sortIndex = (existingLines.at(-1)?.sortIndex ?? -1) + 1
  const line = { id: createId(), productionId, name, kind, sortIndex }
  await db.insert(lines).values(line)
  return line
}

export async function saveLine(db: Connection, line: LineRow): Promise<void> {
  await db.update(lines).set(line).where(eq(lines.id, line.id))
}
