import { equipmentEventSchema, memberSchema } from "@oncans/protocol"
import { NO_CONTENT, productionParamsSchema } from "@oncans/protocol/admin"
import * as z from "zod"
import type { RoutePlugin } from "../context"
import { POLLED_ROUTE_LOG_LEVEL } from "../http/logger"
import { applyGalleryEvent } from "../live/control/events"
import { getLiveProduction } from "../productions/productionAccess"
import { authenticateApiKey } from "./apiKeyGuard"

export const controlApi: RoutePlugin = (app, context, done) => {
  // Refuses a wrong key before the body is read and validated.
  app.addHook("onRequest", (request, _reply, next) => {
    authenticateApiKey(context, request)
    next()
  })

  app.route({
    method: "POST",
    url: "/productions/:productionId/events",
    schema: {
      summary: "Send a tally, count-in or Clear talk, with an API key",
      params: productionParamsSchema,
      body: equipmentEventSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      const production = await getLiveProduction(
        context,
        request.params.productionId,
      )
      applyGalleryEvent(
        production,
        authenticateApiKey(context, request),
        request.body,
      )
      return reply.code(204).send()
    },
  })

  app.route({
    method: "GET",
    url: "/productions/:productionId/roster",
    logLevel: POLLED_ROUTE_LOG_LEVEL,
    schema: {
      summary: "Get the roster without private calls, with an API key",
      params: productionParamsSchema,
      response: { 200: z.array(memberSchema) },
    },
    handler: async ({ params: { productionId } }) =>
      (await getLiveProduction(context, productionId)).getRoster(),
  })

  done()
}
