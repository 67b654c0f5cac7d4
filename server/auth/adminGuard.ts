import type { FastifyInstance, FastifyRequest } from "fastify"
import type { ServerContext } from "../context"
import type { AccountRow } from "../database/schema"
import { ApiError } from "../http/apiError"
import { resolveBearerToken } from "../http/bearerToken"
import { findAccount } from "../users/accounts"
import { verifyToken } from "./sessions"

interface AdminSession {
  account: AccountRow
  sessionId: string
}

const DECORATOR_NAME = "adminSession"

export async function authenticateAdmin(
  context: ServerContext,
  request: FastifyRequest,
): Promise<AdminSession> {
  const { userId, sessionId } = await resolveBearerToken(request, (token) =>
    verifyToken(context, token),
  )
  const account = await context.database.query((db) => findAccount(db, userId))
  if (!account?.isAdmin) {
    throw new ApiError("forbidden", "The route requires an administrator")
  }
  return { account, sessionId }
}

/** Guards every route under /admin/, whichever plugin adds it. */
export function addAdminGuard(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.decorateRequest(DECORATOR_NAME, null)
  app.addHook("onRequest", async (request) => {
    if (!request.routeOptions.url?.startsWith("/admin/")) return
    const adminSession = await authenticateAdmin(context, request)
    request.setDecorator(DECORATOR_NAME, adminSession)
  })
}

export function getAdminSession(request: FastifyRequest): AdminSession {
  return request.getDecorator<AdminSession>(DECORATOR_NAME)
}
