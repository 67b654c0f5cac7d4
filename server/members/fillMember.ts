import { and, eq } from "drizzle-orm"
import type { LiveChanges } from "../context"
import type { Connection } from "../database/database"
import { members } from "../database/schema"
import { ApiError } from "../http/apiError"
import { deleteUser, findAccount } from "../users/accounts"
import type { StoredMember } from "./members"

/** Gives `member` to `userId`. A guest exists only for their member, so a replaced one is deleted. */
export async function fillMember(
  db: Connection,
  changes: LiveChanges,
  member: StoredMember,
  userId: string | null,
): Promise<void> {
  if (member.isGuest && member.userId !== null) {
    await deleteUser(db, changes, member.userId)
  }
  await db.update(members).set({ userId }).where(eq(members.id, member.id))
}

async function assertAccountAvailable(
  db: Connection,
  productionId: string,
  userId: string,
): Promise<void> {
  if (!(await findAccount(db, userId))) {
    throw new ApiError("invalid_input", `userId "${userId}" is not an account`)
  }
  const [filledMember] = await db
    .select({ displayName: members.displayName })
    .from(members)
    .where(
      and(eq(members.productionId, productionId), eq(members.userId, userId)),
    )
  if (filledMember) {
    throw new ApiError(
      "account_assigned",
      `userId "${userId}" already fills the member "${filledMember.displayName}"`,
    )
  }
}

/** Applies a request's `userId`: an account, null for nobody, or undefined for no change. */
export async function assignAccount(
  db: Connection,
  changes: LiveChanges,
  member: StoredMember,
  userId: string | null | undefined,
): Promise<void> {
  if (userId === undefined || userId === member.userId) return
  if (userId !== null) {
    await assertAccountAvailable(db, member.productionId, userId)
  }
  await fillMember(db, changes, member, userId)
}
