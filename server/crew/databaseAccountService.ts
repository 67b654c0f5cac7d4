import { eq } from "drizzle-orm"
import { logIn, logOut, refreshToken, verifyToken } from "../auth/sessions"
import { commitChanges, type ServerContext } from "../context"
import { members, productions } from "../database/schema"
import { describeInvite, redeemInvite } from "../invites/redeem"
import { erasePersonalData } from "../users/accounts"
import type { AccountService } from "./accountService"

export function createDatabaseAccountService(
  context: ServerContext,
): AccountService {
  const { database } = context
  return {
    isDatabaseUp: () => database.isUp(),
    logIn: (email, password) => logIn(context, email, password),
    refreshToken: (token) => refreshToken(context, token),
    logOut: (token) => logOut(context, token),
    verifyToken: (token) => verifyToken(context, token),
    listProductions: (userId) =>
      database.query((db) =>
        db
          .select({
            id: productions.id,
            name: productions.name,
            role: members.role,
          })
          .from(members)
          .innerJoin(productions, eq(productions.id, members.productionId))
          .where(eq(members.userId, userId))
          .orderBy(productions.name),
      ),
    deleteUser: (userId) =>
      commitChanges(context, (db, changes) =>
        erasePersonalData(db, changes, userId),
      ),
    describeInvite: (code) =>
      database.readSnapshot((db) => describeInvite(db, code)),
    redeemInvite: (code, idempotencyKey) =>
      commitChanges(context, (db, changes) =>
        redeemInvite(db, changes, code, idempotencyKey),
      ),
  }
}
