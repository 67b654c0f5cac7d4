import {
  errorResponseSchema,
  type HealthResponse,
  healthResponseSchema,
  type LoginRequest,
  type LoginResponse,
  loginResponseSchema,
  type Production,
  productionSchema,
  type Session,
  sessionSchema,
  type TokenResponse,
  tokenResponseSchema,
} from "@oncans/protocol"
import axios, { type AxiosRequestConfig } from "axios"
import * as z from "zod"
import type { DeviceAdapters } from "../device/deviceAdapters"

export const REQUEST_TIMEOUT_MS = 10_000

/** An HTTP error status, no response in time, or a body that is not the server's. */
export type ApiFailure = number | "noResponse" | "invalidBody"

export type ApiResult<Body> =
  { isOk: true; body: Body } | { isOk: false; failure: ApiFailure }

export type Credentials = Pick<Session, "serverUrl" | "token">

/** No method rejects. */
export interface Api {
  fetchHealth: (serverUrl: string) => Promise<ApiResult<HealthResponse>>
  logIn: (
    serverUrl: string,
    request: LoginRequest,
  ) => Promise<ApiResult<LoginResponse>>
  redeemInvite: (
    serverUrl: string,
    code: string,
    idempotencyKey: string,
  ) => Promise<ApiResult<Session>>
  refreshToken: (credentials: Credentials) => Promise<ApiResult<TokenResponse>>
  fetchProductions: (
    credentials: Credentials,
  ) => Promise<ApiResult<Production[]>>
  logOut: (credentials: Credentials) => Promise<ApiResult<unknown>>
  deleteUser: (credentials: Credentials) => Promise<ApiResult<unknown>>
}

function createAuthorizedConfig({
  serverUrl,
  token,
}: Credentials): AxiosRequestConfig {
  return { baseURL: serverUrl, headers: { Authorization: `Bearer ${token}` } }
}

export function createApi({ httpAdapter, timers }: DeviceAdapters): Api {
  const httpClient = axios.create({
    adapter: httpAdapter,
    validateStatus: () => true,
  })

  async function sendRequest<Body>(
    bodySchema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<ApiResult<Body>> {
    const controller = new AbortController()
    const cancelTimeout = timers.startTimer(
      () => controller.abort(),
      REQUEST_TIMEOUT_MS,
    )
    const response = await httpClient
      .request<unknown>({ ...config, signal: controller.signal })
      .catch(() => null)
    cancelTimeout()

    if (!response) return { isOk: false, failure: "noResponse" }
    // A 401 signs the user out, and on another network any device may have the server's address.
    if (
      response.status === 401 &&
      !errorResponseSchema.safeParse(response.data).success
    ) {
      return { isOk: false, failure: "invalidBody" }
    }
    if (response.status >= 300) return { isOk: false, failure: response.status }
    const body = bodySchema.safeParse(response.data)
    if (!body.success) return { isOk: false, failure: "invalidBody" }
    return { isOk: true, body: body.data }
  }

  // Every POST has a JSON body: axios labels an empty one as a form, which the server refuses.
  return {
    fetchHealth: (serverUrl) =>
      sendRequest(healthResponseSchema, { baseURL: serverUrl, url: "/health" }),
    logIn: (serverUrl, request) =>
      sendRequest(loginResponseSchema, {
        baseURL: serverUrl,
        method: "POST",
        url: "/auth/login",
        data: request,
      }),
    redeemInvite: (serverUrl, code, idempotencyKey) =>
      sendRequest(sessionSchema, {
        baseURL: serverUrl,
        method: "POST",
        url: "/invites/redeem",
        headers: { "Idempotency-Key": idempotencyKey },
        data: { code },
      }),
    refreshToken: (credentials) =>
      sendRequest(tokenResponseSchema, {
        ...createAuthorizedConfig(credentials),
        method: "POST",
        url: "/auth/refresh",
        data: {},
      }),
    fetchProductions: (credentials) =>
      sendRequest(z.array(productionSchema), {
        ...createAuthorizedConfig(credentials),
        url: "/productions",
      }),
    logOut: (credentials) =>
      sendRequest(z.unknown(), {
        ...createAuthorizedConfig(credentials),
        method: "POST",
        url: "/auth/logout",
        data: {},
      }),
    deleteUser: (credentials) =>
      sendRequest(z.unknown(), {
        ...createAuthorizedConfig(credentials),
        method: "DELETE",
        url: "/me",
      }),
  }
}
