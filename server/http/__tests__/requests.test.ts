import { MAX_HTTP_BODY_BYTES } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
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
    const response = await server.app.inject({
      method: "POST",
      url: "/invites/redeem",
      body: { code: "x".repeat(MAX_HTTP_BODY_BYTES) },
    })

    expect([response.statusCode, response.json().code]).toEqual([
      413,
      "body_too_large",
    ])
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
