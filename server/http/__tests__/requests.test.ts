import { MAX_HTTP_BODY_BYTES } from "@oncans/protocol"
import { once } from "node:events"
import http from "node:http"
import { describe, expect, it, onTestFinished } from "vitest"
import { startSharedServer } from "../../__tests__/serverFixture"

const server = await startSharedServer()

async function postText(path, body, contentType = "application/json") {
  const response = await fetch(server.url + path, {
    method: "POST",
    headers: {
      "Content-Type": contentType,
      Authorization: `bearer ${server.admin.token}`,
    },
    body,
  })
  return { status: response.status, ...(await response.json()) }
}

function createRequest(path, headers = {}) {
  const request = http.request(server.url + path, { method: "POST", headers })
  onTestFinished(() => void request.destroy())
  return request
}

describe("a JSON body", () => {
  it.each(["text/plain", "application/x-www-form-urlencoded"])(
    "is read under the Content-Type %s",
    async (contentType) => {
      expect(
        await postText("/admin/productions", '{"name":"News"}', contentType),
      ).toMatchObject({ status: 201, name: "News" })
    },
  )
})

describe("bad input", () => {
  it.each([
    ["truncated JSON", '{"code":'],
    ["an empty body", ""],
    ["null", "null"],
    ["a wrong type", '{"code":7}'],
    ["a NUL character", '{"code":"a\\u0000"}'],
    ["a prototype key", '{"code":"a","__proto__":{}}'],
  ])("is 400 for %s", async (_fault, body) => {
    expect(await postText("/invites/redeem", body)).toEqual({
      status: 400,
      code: "invalid_input",
      message: expect.any(String),
    })
  })

  it("is named in the message", async () => {
    const { message } = await postText(
      "/auth/login",
      '{"email":"a@example.com"}',
    )

    expect(message).toContain("password")
  })

  it("is 413 past 1 MiB", async () => {
    const body = '{"code":"a"}'.padEnd(MAX_HTTP_BODY_BYTES + 1)

    expect(await postText("/invites/redeem", body)).toMatchObject({
      status: 413,
      code: "body_too_large",
    })
  })

  it("lets a client finish a body that is too large, and then read the 413", async () => {
    const request = createRequest("/invites/redeem")

    request.end(Buffer.alloc(32 * MAX_HTTP_BODY_BYTES))

    const [[response]] = await Promise.all([
      once(request, "response"),
      once(request, "finish"),
    ])
    expect(response.statusCode).toBe(413)
    expect(response.headers.connection).not.toBe("close")
  })

  it.each([
    ["/unknown", 404, "not_found"],
    ["/console/assets/missing.js", 404, "not_found"],
    ["/join/%E0", 400, "invalid_input"],
  ])("in the path %s is %i", async (path, status, code) => {
    expect(await server.sendRequest("GET", path)).toMatchObject({
      status,
      body: { code },
    })
  })
})

describe("a route that takes no body", () => {
  it.each(["application/json", "application/x-www-form-urlencoded"])(
    "ignores the Content-Type %s",
    async (contentType) => {
      expect(await postText("/auth/refresh", "", contentType)).toMatchObject({
        status: 200,
      })
    },
  )

  it("accepts an empty chunked body", async () => {
    const request = createRequest("/auth/refresh", {
      Authorization: `Bearer ${server.admin.token}`,
      "Transfer-Encoding": "chunked",
    })

    const [response] = await once(request.end(), "response")

    expect(response.statusCode).toBe(200)
  })
})

describe("the console", () => {
  it.each(["/", "/console"])("is where %s redirects", async (path) => {
    const { headers } = await server.sendRequest("GET", path)

    expect(headers.get("Location")).toBe("/console/")
  })

  it("is not upgraded to https by the content security policy", async () => {
    const { headers } = await server.sendRequest("GET", "/console/")

    expect(headers.get("Content-Security-Policy")).not.toContain(
      "upgrade-insecure-requests",
    )
  })
})

describe("GET /openapi.json", () => {
  it("describes a route from its zod schema", async () => {
    const { body } = await server.sendRequest("GET", "/openapi.json")

    const { requestBody, responses } = body.paths["/admin/users"].post
    expect(requestBody.content["application/json"].schema.required).toEqual([
      "email",
      "password",
      "displayName",
    ])
    expect(Object.keys(responses)).toEqual(["201", "default"])
  })
})
