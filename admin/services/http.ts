import axios from "axios"

const REQUEST_TIMEOUT_MS = 10_000

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS })

export function createAuthHeaders(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` }
}
