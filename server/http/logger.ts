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

const MAX_UNREAD_LOG_BYTES = 4 * 1024 * 1024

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

/**
 * Discards the lines that standard output cannot take. pino's default hangs the
 * process on a full disk; with a stalled reader it grows without limit and never exits.
 */
function createStdoutDestination(): DestinationStream {
  const { stdout } = process
  stdout.on("error", () => {})
  return {
    write(line) {
      if (stdout.writableLength < MAX_UNREAD_LOG_BYTES) stdout.write(line)
    },
  }
}

/** Writes JSON lines to `destination`. */
export function createLogger(
  level: LevelWithSilent,
  destination = createStdoutDestination(),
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
