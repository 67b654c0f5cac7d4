import * as z from "zod"

/**
 * One administrator route, in the shape of Fastify's route options. The server
 * adds a handler to it, and clients derive their request types from it.
 */
export interface AdminRoute {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  url: `/admin/${string}`
  schema: {
    summary: string
    /** The body's media type, where it is not JSON. */
    consumes?: [string]
    params?: z.ZodType
    body?: z.ZodType
    response: { 200: z.ZodType } | { 201: z.ZodType } | { 204: z.ZodType }
  }
}

export type AdminRoutes = Record<string, AdminRoute>

/** The OpenAPI generator reads the type "null" as an empty body. */
export const NO_CONTENT = { 204: z.void().meta({ type: "null" }) }

/** The `params` and `body` that a route takes. */
export type RouteInput<Route extends AdminRoute> = {
  [Part in keyof Route["schema"] & ("params" | "body")]: z.input<
    Route["schema"][Part]
  >
}

/** The body of a route's success response. */
export type RouteOutput<Route extends AdminRoute> = z.output<
  Route["schema"]["response"][keyof Route["schema"]["response"]]
>

/** Returns the route's URL with each `:name` replaced by `params[name]`. */
export function createRoutePath(
  route: AdminRoute,
  params: Record<string, string> = {},
): string {
  return Object.entries(params).reduce<string>(
    (path, [name, value]) =>
      path.replace(`:${name}`, encodeURIComponent(value)),
    route.url,
  )
}
