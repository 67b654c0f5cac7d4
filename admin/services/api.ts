import {
  type AdminRoute,
  createRoutePath,
  type RouteInput,
  type RouteOutput,
} from "@oncans/protocol/admin"
import type { AxiosRequestConfig } from "axios"
import { getToken } from "../stores/session"
import { refreshToken, signOut } from "./auth"
import { getErrorResponse, getErrorStatus } from "./errors"
import { createAuthHeaders, httpClient } from "./http"

interface RequestParts {
  params?: Record<string, string>
  body?: unknown
}

/** Calls an administrator route, and once more with a new token if the token has expired. */
export async function callRoute<Route extends AdminRoute>(
  route: Route,
  input: RouteInput<Route>,
  config: Pick<AxiosRequestConfig, "signal" | "timeout"> = {},
): Promise<RouteOutput<Route>> {
  const { params, body } = input as RequestParts

  async function sendRequest(): Promise<RouteOutput<Route>> {
    const response = await httpClient.request<RouteOutput<Route>>({
      ...config,
      method: route.method,
      url: createRoutePath(route, params),
      data: body,
      headers: {
        ...createAuthHeaders(getToken()),
        "Content-Type": route.schema.consumes?.[0],
      },
    })
    return response.data
  }

  const sentToken = getToken()
  try {
    return await sendRequest()
  } catch (error) {
    // The account is no longer an administrator.
    if (getErrorResponse(error)?.code === "forbidden") await signOut()
    if (getErrorStatus(error) !== 401) throw error
    if (getToken() === sentToken) await refreshToken()
    return sendRequest()
  }
}
