import {
  healthResponseSchema,
  loginRequestSchema,
  loginResponseSchema,
  productionSchema,
  PROTOCOL_VERSION,
  redeemRequestSchema,
  sessionSchema,
  tokenResponseSchema,
} from "@oncans/protocol"
import { NO_CONTENT } from "@oncans/protocol/admin"
import type { FastifyRequest } from "fastify"
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import * as z from "zod"
import { ApiError } from "../http/apiError"
import { findBearerToken, resolveBearerToken } from "../http/bearerToken"
import { POLLED_ROUTE_LOG_LEVEL } from "../http/logger"
import { getServerUrl } from "../http/serverAddresses"
import type { AccountService, InviteRefusal } from "./accountService"
import { FailureLimiter } from "./failureLimiter"
import { renderJoinPage, renderRefusalPage } from "./joinPage"

function createInviteError(refusal: InviteRefusal): ApiError {
  return refusal === "unknown"
    ? new ApiError("not_found", "The invite code does not exist")
    : new ApiError(`invite_${refusal}`, `The invite is ${refusal}`)
}

/** Every HTTP route that the phone app and invite links use. */
export const crewRoutes: FastifyPluginCallbackZod<{
  accounts: AccountService
}> = (app, { accounts }, done) => {
  const failureLimiter = new FailureLimiter()

  async function getUserId(request: FastifyRequest): Promise<string> {
    const { userId } = await resolveBearerToken(request, (token) =>
      accounts.verifyToken(token),
    )
    return userId
  }

  app.get("/health", {
    logLevel: POLLED_ROUTE_LOG_LEVEL,
    schema: {
      summary: "Get the protocol version and the database's state",
      security: [],
      response: { 200: healthResponseSchema },
    },
    handler: async () =>
      ({
        protocolVersion: PROTOCOL_VERSION,
        database: (await accounts.isDatabaseUp()) ? "up" : "down",
      }) as const,
  })

  app.post("/auth/login", {
    schema: {
      summary: "Exchange an email and password for a token",
      security: [],
      body: loginRequestSchema,
      response: { 200: loginResponseSchema },
    },
    handler: ({ ip, body: { email, password } }) =>
      failureLimiter.runAttempt(
        { address: ip, email },
        async () =>
          (await accounts.logIn(email, password)) ??
          new ApiError("invalid_credentials", "Wrong email or password"),
      ),
  })

  app.post("/auth/refresh", {
    schema: {
      summary: "Exchange a token, even an expired one, for a new one",
      response: { 200: tokenResponseSchema },
    },
    handler: (request) =>
      resolveBearerToken(request, (token) => accounts.refreshToken(token)),
  })

  app.post("/auth/logout", {
    schema: { summary: "Revoke the token", response: NO_CONTENT },
    handler: async (request, reply) => {
      const token = findBearerToken(request)
      if (token !== undefined) await accounts.logOut(token)
      return reply.code(204).send()
    },
  })

  app.get("/productions", {
    schema: {
      summary: "List the user's productions",
      response: { 200: z.array(productionSchema) },
    },
    handler: async (request) => {
      const userId = await getUserId(request)
      const serverUrl = getServerUrl(request)
      const productions = await accounts.listProductions(userId)
      return productions.map((production) => ({ ...production, serverUrl }))
    },
  })

  app.delete("/me", {
    schema: { summary: "Erase the user", response: NO_CONTENT },
    handler: async (request, reply) => {
      await accounts.deleteUser(await getUserId(request))
      return reply.code(204).send()
    },
  })

  app.post("/invites/redeem", {
    schema: {
      summary: "Exchange an invite code for a session",
      security: [],
      headers: z.looseObject({
        "idempotency-key": z.string().min(1).optional(),
      }),
      body: redeemRequestSchema,
      response: { 200: sessionSchema },
    },
    handler: (request) =>
      failureLimiter.runAttempt({ address: request.ip }, async () => {
        const serverUrl = getServerUrl(request)
        const result = await accounts.redeemInvite(
          request.body.code,
          request.headers["idempotency-key"],
        )
        return typeof result === "string"
          ? createInviteError(result)
          : { ...result, serverUrl }
      }),
  })

  app.get("/join/:code", {
    schema: {
      summary: "Get the HTML page that opens an invite in the app",
      security: [],
      params: z.object({ code: z.string() }),
    },
    handler: async (request, reply) => {
      const { code } = request.params
      const invite = await accounts.describeInvite(code)
      const [statusCode, page] =
        typeof invite === "string"
          ? [createInviteError(invite).statusCode, renderRefusalPage(invite)]
          : [200, renderJoinPage(invite, getServerUrl(request), code)]
      return reply.code(statusCode).type("text/html; charset=utf-8").send(page)
    },
  })

  done()
}
