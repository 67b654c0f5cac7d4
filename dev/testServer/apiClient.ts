import {
  type LoginRequest,
  type LoginResponse,
  loginResponseSchema,
  type Session,
  sessionSchema,
} from "@oncans/protocol"
import {
  type AdminRoute,
  createRoutePath,
  type RouteInput,
  type RouteOutput,
} from "@oncans/protocol/admin"

export interface RequestOptions {
  token?: string
  /** Bytes are sent as text/csv, and anything else as JSON. */
  body?: unknown
  headers?: Record<string, string>
}

export interface ApiResponse {
  status: number
  headers: Headers
  /** Parsed JSON, or text. */
  body: unknown
}

/** Resolves for any status. */
export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  { token, body, headers }: RequestOptions = {},
): Promise<ApiResponse> {
  const isCsv = body instanceof Uint8Array
  const response = await fetch(serverUrl + path, {
    method,
    redirect: "manual",
    headers: {
      "Content-Type": isCsv ? "text/csv" : "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isCsv ? new Uint8Array(body) : JSON.stringify(body),
  })
  const text = await response.text()
  const isJson = response.headers.get("Content-Type")?.includes("json")
  return {
    status: response.status,
    headers: response.headers,
    body: isJson && text !== "" ? JSON.parse(text) : text,
  }
}

async function fetchBody(
  serverUrl: string,
  method: string,
  path: string,
  options: RequestOptions,
): Promise<unknown> {
  const { status, body } = await sendRequest(serverUrl, method, path, options)
  if (status >= 300) {
    const message = `${method} ${path} answered ${status}: ${JSON.stringify(body)}`
    throw Object.assign(new Error(message), { status, body })
  }
  return body
}

export async function logIn(
  serverUrl: string,
  body: LoginRequest,
): Promise<LoginResponse> {
  return loginResponseSchema.parse(
    await fetchBody(serverUrl, "POST", "/auth/login", { body }),
  )
}

export async function redeemInvite(
  serverUrl: string,
  code: string,
): Promise<Session> {
  return sessionSchema.parse(
    await fetchBody(serverUrl, "POST", "/invites/redeem", { body: { code } }),
  )
}

export class AdminClient {
  constructor(
    readonly serverUrl: string,
    readonly token: string,
  ) {}

  /** Rejects with an error that has the `status` and `body` of a refusal. */
  async callRoute<Route extends AdminRoute>(
    route: Route,
    input: RouteInput<Route>,
  ): Promise<RouteOutput<Route>> {
    const { params, body } = input as {
      params?: Record<string, string>
      body?: unknown
    }
    const path = createRoutePath(route, params)
    return (await fetchBody(this.serverUrl, route.method, path, {
      token: this.token,
      body,
    })) as RouteOutput<Route>
  }
}
