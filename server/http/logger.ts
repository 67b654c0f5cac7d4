import type { FastifyRequest } from "fastify"
import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
  stdSerializers,
} from "pino"

/** Keeps successful requests out of the log, for routes that clients poll. */
export const POLLED_ROUTE_LOG_LEVEL = "warn"

/** Logs the route pattern, because a URL can contain a token or an invite code. */
function serializeRequest(request: FastifyRequest): object {
  return {
    method: request.method,
    route: request.routeOptions.url ?? null,
    remoteAddress: request.ip,
  }
}

/** Omits other properties, where libraries attach raw packets and row values. */
function serializeError(error: NodeJS.ErrnoException): object {
  const { type, message, stack } = stdSerializers.err(error)
  return { type, code: error.code, message, stack }
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { req: serializeRequest, err: serializeError },
      // @fastify/websocket logs the URL of a misdirected upgrade as `path`.
      redact: ["path"],
    },
    destination,
  )
}
