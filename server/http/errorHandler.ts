import { type ErrorResponse, MAX_HTTP_BODY_BYTES } from "@oncans/protocol"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { ApiError, RateLimitError } from "./apiError"

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) {
    return new ApiError(
      "body_too_large",
      `The request body must be at most ${MAX_HTTP_BODY_BYTES} bytes`,
    )
  }
  if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY") {
    return new ApiError("invalid_input", "The request body is not valid JSON")
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_input", error.message)
  }
  return new ApiError("internal_error", "Internal server error")
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error)
  if (statusCode >= 500) request.log.error({ err: error }, "request failed")
  if (error instanceof RateLimitError) {
    reply.header("Retry-After", error.retryAfterSeconds)
  }
  // Fastify would close the connection, which fails a client's upload before it reads this.
  if (code === "body_too_large") reply.removeHeader("Connection")
  reply.code(statusCode).send({ code, message } satisfies ErrorResponse)
}
