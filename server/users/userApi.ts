import { type AdminUser, userRoutes } from "@oncans/protocol/admin"
import { getAdminSession } from "../auth/adminGuard"
import { hashPassword, verifyPassword } from "../auth/passwords"
import { commitChanges, type RoutePlugin } from "../context"
import { type AccountRow, accounts } from "../database/schema"
import { ApiError } from "../http/apiError"
import {
  createAccount,
  deleteUser,
  getAccount,
  setPasswordHash,
  updateAccount,
} from "./accounts"

function toAdminUser(account: AccountRow): AdminUser {
  const { id, email, displayName, isAdmin, createdAt } = account
  return { id, email, displayName, isAdmin, createdAt: createdAt.toISOString() }
}

export const userApi: RoutePlugin = (app, context, done) => {
  const { database } = context

  app.route({
    ...userRoutes.getCurrentUser,
    handler: (request) => toAdminUser(getAdminSession(request).account),
  })

  app.route({
    ...userRoutes.changePassword,
    handler: async (request, reply) => {
      const { account, sessionId } = getAdminSession(request)
      const { currentPassword, newPassword } = request.body
      if (!(await verifyPassword(account.passwordHash, currentPassword))) {
        throw new ApiError("wrong_password", "currentPassword is wrong")
      }
      const passwordHash = await hashPassword(newPassword)
      await commitChanges(context, async (db, changes) => {
        changes.revokedSessionIds.push(
          ...(await setPasswordHash(db, account.id, passwordHash, sessionId)),
        )
      })
      return reply.code(204).send()
    },
  })

  app.route({
    ...userRoutes.listUsers,
    handler: async () => {
      const rows = await database.query((db) =>
        db.select().from(accounts).orderBy(accounts.email),
      )
      return rows.map(toAdminUser)
    },
  })

  app.route({
    ...userRoutes.createUser,
    handler: async ({ body }, reply) => {
      const { email, password, displayName, isAdmin = false } = body
      const passwordHash = await hashPassword(password)
      const account = await commitChanges(context, (db) =>
        createAccount(db, { email, passwordHash, displayName, isAdmin }),
      )
      return reply.code(201).send(toAdminUser(account))
    },
  })

  app.route({
    ...userRoutes.getUser,
    handler: async ({ params }) =>
      toAdminUser(await database.query((db) => getAccount(db, params.userId))),
  })

  app.route({
    ...userRoutes.updateUser,
    handler: async ({ params: { userId }, body: { password, ...fields } }) => {
      const passwordHash = password ? await hashPassword(password) : null
      return commitChanges(context, async (db, changes) => {
        const account = await updateAccount(db, userId, fields)
        if (passwordHash) {
          changes.revokedSessionIds.push(
            ...(await setPasswordHash(db, userId, passwordHash)),
          )
        }
        return toAdminUser(account)
      })
    },
  })

  app.route({
    ...userRoutes.deleteUser,
    handler: async ({ params: { userId } }, reply) => {
      await commitChanges(context, async (db, changes) => {
        await getAccount(db, userId)
        await deleteUser(db, changes, userId)
      })
      return reply.code(204).send()
    },
  })

  done()
}
