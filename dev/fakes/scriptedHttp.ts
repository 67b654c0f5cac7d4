import type { ErrorResponse } from "@oncans/protocol"
import type { AxiosAdapter } from "axios"
import { parseJson } from "@/utils/json"

interface ScriptedRequest {
  /** The method and path, such as "POST /auth/login". */
  route: string
  serverUrl: string | undefined
  headers: Record<string, unknown>
  body: unknown
}

/** `noResponse` stays pending until the client aborts the request. */
type ScriptedResponse =
  { status: number; body?: unknown } | "networkError" | "noResponse"

export interface ScriptedHttp {
  adapter: AxiosAdapter
  requests: ScriptedRequest[]
  /** A route without a response is a network error. A promise delays the response. */
  setResponse: (
    route: string,
    response: ScriptedResponse | Promise<ScriptedResponse>,
  ) => void
}

/** The body of an error response that has none in the script. */
const ERROR_BODY: ErrorResponse = {
  code: "scripted",
  message: "Scripted error",
}

export function createScriptedHttp(): ScriptedHttp {
  const requests: ScriptedRequest[] = []
  const responses = new Map<
    string,
    ScriptedResponse | Promise<ScriptedResponse>
  >()

  return {
    requests,
    setResponse: (route, response) => void responses.set(route, response),
    async adapter(config) {
      const route = [config.method?.toUpperCase(), config.url].join(" ")
      requests.push({
        route,
        serverUrl: config.baseURL,
        headers: config.headers.toJSON(),
        body:
          typeof config.data === "string" ? parseJson(config.data) : undefined,
      })

      const response = await (responses.get(route) ?? "networkError")
      if (response === "noResponse") {
        await new Promise((resolve) => {
          config.signal?.addEventListener?.("abort", resolve)
        })
      }
      if (typeof response === "string")
        throw new Error(`${route} failed with ${response}`)
      return {
        status: response.status,
        statusText: "",
        data: response.body ?? (response.status >= 400 ? ERROR_BODY : ""),
        headers: {},
        config,
      }
    },
  }
}
