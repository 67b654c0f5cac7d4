import {
  feedRoutes,
  lineParamsSchema,
  NO_CONTENT,
} from "@oncans/protocol/admin"
import type { onResponseHookHandler } from "fastify"
import type { RoutePlugin } from "../context"
import { POLLED_ROUTE_LOG_LEVEL } from "../http/logger"
import { getLiveProduction } from "../productions/productionAccess"
import { authenticateApiKey } from "./apiKeyGuard"

const KEEP_ALIVE_DELAY_MS = 60_000
const LINGER_TIMEOUT_MS = 1000

/**
 * FFmpeg reads no response while it sends, so only a closed connection stops it.
 * The delay lets other clients read the response first.
 */
const closeUnfinishedRequest: onResponseHookHandler = (
  { raw },
  _reply,
  done,
) => {
  const { socket } = raw
  raw.unpipe().resume()
  setTimeout(() => {
    if (!raw.complete) socket.destroy()
  }, LINGER_TIMEOUT_MS).unref()
  done()
}

export const feedApi: RoutePlugin = (app, context, done) => {
  const { feeds } = context.equipment
  // The handler reads the body as a stream, which has no size limit.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser("*", (_request, _body, next) => next(null))

  app.route({
    method: "PUT",
    url: "/productions/:productionId/lines/:lineId/feed",
    schema: {
      summary: "Stream Ogg Opus to a programme line, with an API key",
      consumes: ["audio/ogg"],
      params: lineParamsSchema,
      response: NO_CONTENT,
    },
    onResponse: closeUnfinishedRequest,
    handler: async (request, reply) => {
      const { productionId, lineId } = request.params
      authenticateApiKey(context, request)
      const production = await getLiveProduction(context, productionId)
      // The key may have been revoked while the production was loading.
      const apiKeyId = authenticateApiKey(context, request)
      request.socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS)
      await feeds.playFeed({ production, lineId, apiKeyId }, request.raw)
      return reply.code(204).send()
    },
  })

  app.route({
    ...feedRoutes.listFeeds,
    logLevel: POLLED_ROUTE_LOG_LEVEL,
    handler: async ({ params: { productionId } }) =>
      feeds.listStatuses(await getLiveProduction(context, productionId)),
  })

  done()
}
