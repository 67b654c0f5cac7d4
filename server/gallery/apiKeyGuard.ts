import type { FastifyRequest } from "fastify"
import type { ServerContext } from "../context"
import { ApiError } from "../http/apiError"
import { findBearerToken } from "../http/bearerToken"

/** Returns the id of the request's API key. Throws unless it is a key of the production in the path. */
export function authenticateApiKey(
  { equipment }: ServerContext,
  request: FastifyRequest,
): string {
  const { productionId } = request.params as { productionId: string }
  const key = equipment.findApiKey(findBearerToken(request) ?? "")
  if (!key)
    throw new ApiError(
      "invalid_token",
      "The API key is missing, invalid or revoked",
    )
  if (key.productionId !== productionId) {
    throw new ApiError(
      "forbidden",
      `The API key is not for productionId "${productionId}"`,
    )
  }
  return key.id
}
