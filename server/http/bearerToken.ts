import type { FastifyRequest } from "fastify"
import { ApiError } from "./apiError"

export function findBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1]
}

/**
 * Returns what `resolveToken` finds for the request's bearer token. Throws a
 * 401 if there is no token or `resolveToken` returns null.
 */
export async function resolveBearerToken<Result>(
  request: FastifyRequest,
  resolveToken: (token: string) => Promise<Result | null>,
): Promise<Result> {
  const token = findBearerToken(request)
  const result = token === undefined ? null : await resolveToken(token)
  if (result === null) {
    throw new ApiError(
      "invalid_token",
      "The bearer token is missing, invalid, expired or revoked",
    )
  }
  return result
}
