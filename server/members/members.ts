import { MAX_MEMBER_COUNT } from "@oncans/protocol"
import {
  and,
  count,
  eq,
  getTableColumns,
  max,
  type SQL,
  sql,
} from "drizzle-orm"
import { splitIntoBatches } from "../database/batches"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { accounts, type MemberRow, members } from "../database/schema"
import { ApiError, requireFound } from "../http/apiError"

export type StoredMember = MemberRow & { isGuest: boolean }

export type NewMember = Pick<MemberRow, "displayName" | "role" | "lines"> &
  Partial<Pick<MemberRow, "id" | "userId">>

function selectMembers(
  db: Connection,
  ...conditions: SQL[]
): Promise<StoredMember[]> {
  return db
    .select({
      ...getTableColumns(members),
      isGuest: sql<boolean>`${members.userId} is not null and ${accounts.id} is null`,
    })
    .from(members)
    .leftJoin(accounts, eq(accounts.id, members.userId))
    .where(and(...conditions))
    .orderBy(members.sortIndex)
}

export function listMembers(
  db: Connection,
  productionId: string,
): Promise<StoredMember[]> {
  return selectMembers(db, eq(members.productionId, productionId))
}

export async function getMember(
  db: Connection,
  productionId: string,
  memberId: string,
): Promise<StoredMember> {
  const [member] = await selectMembers(
    db,
    eq(members.productionId, productionId),
    eq(members.id, memberId),
  )
  return requireFound(member, "memberId", memberId)
}

/**
 * Inserts or updates `rows`. An update leaves `tally`, which the hub writes,
 * and `userId`, which `fillMember` writes.
 */
export async function saveMembers(
  db: Connection,
  rows: MemberRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await db
      .insert(members)
      .values(batch)
      .onConflictDoUpdate({
        target: members.id,
        set: {
          displayName: sql`excluded.display_name`,
          role: sql`excluded.role`,
          lines: sql`excluded.lines`,
          sortIndex: sql`excluded.sort_index`,
        },
      })
  }
}

/** Adds members at the end of the roster. */
export async function appendMembers(
  db: Connection,
  productionId: string,
  newMembers: NewMember[],
): Promise<void> {
  const [roster] = await db
    .select({ memberCount: count(), lastIndex: max(members.sortIndex) })
    .from(members)
    .where(eq(members.productionId, productionId))
  if ((roster?.memberCount ?? 0) + newMembers.length > MAX_MEMBER_COUNT) {
    throw new ApiError(
      "limit_exceeded",
      `A production can have at most ${MAX_MEMBER_COUNT} members`,
    )
  }
  const firstIndex = (roster?.lastIndex ?? -1) + 1
  await saveMembers(
    db,
    newMembers.map((newMember, index) => ({
      id: createId(),
      userId: null,
      ...newMember,
      productionId,
      tally: "off",
      sortIndex: firstIndex + index,
    })),
  )
}

export async function appendMember(
  db: Connection,
  productionId: string,
  newMember: NewMember,
): Promise<StoredMember> {
  const id = createId()
  await appendMembers(db, productionId, [{ ...newMember, id }])
  return getMember(db, productionId, id)
}
