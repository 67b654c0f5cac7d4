import { and, eq, ne } from "drizzle-orm"
import { deleteUserSessions } from "../auth/tokens"
import type { LiveChanges } from "../context"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { type AccountRow, accounts, members, users } from "../database/schema"
import { ApiError, requireFound } from "../http/apiError"

type AccountFields = Omit<AccountRow, "id" | "createdAt">

export async function findAccount(
  db: Connection,
  userId: string,
): Promise<AccountRow | undefined> {
  const rows = await db.select().from(accounts).where(eq(accounts.id, userId))
  return rows[0]
}

export async function findAccountByEmail(
  db: Connection,
  email: string,
): Promise<AccountRow | undefined> {
  const rows = await db.select().from(accounts).where(eq(accounts.email, email))
  return rows[0]
}

export async function getAccount(
  db: Connection,
  userId: string,
): Promise<AccountRow> {
  return requireFound(await findAccount(db, userId), "userId", userId)
}

async function assertEmailUnused(db: Connection, email: string): Promise<void> {
  if (await findAccountByEmail(db, email)) {
    throw new ApiError("email_taken", `email "${email}" already has an account`)
  }
}

async function assertOtherAdminExists(
  db: Connection,
  userId: string,
): Promise<void> {
  const otherAdminCount = await db.$count(
    accounts,
    and(accounts.isAdmin, ne(accounts.id, userId)),
  )
  if (otherAdminCount === 0) {
    throw new ApiError(
      "last_administrator",
      `userId "${userId}" is the last administrator; add another one first`,
    )
  }
}

export async function createAccount(
  db: Connection,
  fields: AccountFields,
): Promise<AccountRow> {
  await assertEmailUnused(db, fields.email)
  const account = { ...fields, id: createId(), createdAt: new Date() }
  await db.insert(users).values({ id: account.id })
  await db.insert(accounts).values(account)
  return account
}

export async function updateAccount(
  db: Connection,
  userId: string,
  fields: Partial<Omit<AccountFields, "passwordHash">>,
): Promise<AccountRow> {
  const account = await getAccount(db, userId)
  const updatedAccount = { ...account, ...fields }
  if (updatedAccount.email !== account.email) {
    await assertEmailUnused(db, updatedAccount.email)
  }
  if (account.isAdmin && !updatedAccount.isAdmin) {
    await assertOtherAdminExists(db, userId)
  }
  await db.update(accounts).set(updatedAccount).where(eq(accounts.id, userId))
  return updatedAccount
}

/** Ends every session but `keptSessionId`, and returns the ended sessions' ids. */
export async function setPasswordHash(
  db: Connection,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<string[]> {
  await db.update(accounts).set({ passwordHash }).where(eq(accounts.id, userId))
  return deleteUserSessions(db, userId, keptSessionId)
}

/** Deletes an account or a guest. The members that they filled remain. */
export async function deleteUser(
  db: Connection,
  changes: LiveChanges,
  userId: string,
): Promise<void> {
  const account = await findAccount(db, userId)
  if (account?.isAdmin) await assertOtherAdminExists(db, userId)

  const unassignedMembers = await db
    .update(members)
    .set({ userId: null })
    .where(eq(members.userId, userId))
    .returning({ productionId: members.productionId })
  changes.productionIds.push(
    ...unassignedMembers.map((row) => row.productionId),
  )
  changes.revokedSessionIds.push(...(await deleteUserSessions(db, userId)))
  await db.delete(users).where(eq(users.id, userId))
}

/** A user's own deletion also renames their members, whose names can be personal. */
export async function erasePersonalData(
  db: Connection,
  changes: LiveChanges,
  userId: string,
): Promise<void> {
  await db
    .update(members)
    .set({ displayName: "Unassigned" })
    .where(eq(members.userId, userId))
  await deleteUser(db, changes, userId)
}
