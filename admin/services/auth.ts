import type { LoginRequest, TokenResponse } from "@oncans/protocol"
import { userRoutes } from "@oncans/protocol/admin"
import { getToken, setToken } from "../stores/session"
import { getErrorStatus } from "./errors"
import { createAuthHeaders, httpClient } from "./http"

let pendingRefresh: Promise<void> | null = null

async function revokeToken(token: string | null): Promise<void> {
  await httpClient.post("/auth/logout", undefined, {
    headers: createAuthHeaders(token),
  })
}

/** Rejects with status 403 for an account that is not an administrator. */
export async function signIn(credentials: LoginRequest): Promise<void> {
  const response = await httpClient.post<TokenResponse>(
    "/auth/login",
    credentials,
  )
  const { token } = response.data
  try {
    await httpClient.get(userRoutes.getCurrentUser.url, {
      headers: createAuthHeaders(token),
    })
  } catch (error) {
    await revokeToken(token)
    throw error
  }
  setToken(token)
}

/** Deletes the stored token first, so that it is gone even if the server is unreachable. */
export async function signOut(): Promise<void> {
  const token = getToken()
  setToken(null)
  await Promise.allSettled([revokeToken(token)])
}

async function requestNewToken(): Promise<void> {
  try {
    const response = await httpClient.post<TokenResponse>(
      "/auth/refresh",
      undefined,
      {
        headers: createAuthHeaders(getToken()),
      },
    )
    setToken(response.data.token)
  } catch (error) {
    if (getErrorStatus(error) === 401) setToken(null)
    throw error
  }
}

/** Concurrent callers share one request. Only a 401 ends the session. */
export function refreshToken(): Promise<void> {
  pendingRefresh ??= requestNewToken().finally(() => {
    pendingRefresh = null
  })
  return pendingRefresh
}
