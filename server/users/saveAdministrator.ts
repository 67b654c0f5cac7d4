import { hashPassword } from "../auth/passwords"
import { announceRevokedSessions } from "../auth/revocationChannel"
import { Database } from "../database/database"
import { migrateDatabase } from "../database/migrate"
import {
  createAccount,
  findAccountByEmail,
  setPasswordHash,
  updateAccount,
} from "./accounts"

/**
 * Creates an administrator, or promotes the account with that `email` and
 * resets its password. It needs no running server, and migrates the database.
 */
export async function saveAdministrator(
  databaseUrl: string,
  { email, password }: { email: string; password: string },
): Promise<"created" | "updated"> {
  await migrateDatabase(databaseUrl)
  const passwordHash = await hashPassword(password)
  const database = new Database(databaseUrl)
  try {
    return await database.write(async (db) => {
      const account = await findAccountByEmail(db, email)
      if (account) {
        await updateAccount(db, account.id, { isAdmin: true })
        const sessionIds = await setPasswordHash(db, account.id, passwordHash)
        await announceRevokedSessions(db, sessionIds)
        return "updated"
      }
      await createAccount(db, {
        email,
        passwordHash,
        displayName: "Administrator",
        isAdmin: true,
      })
      return "created"
    })
  } finally {
    await database.close()
  }
}
