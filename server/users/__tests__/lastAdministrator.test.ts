import { userRoutes } from "@oncans/protocol/admin"
import { describe, expect, it, onTestFinished } from "vitest"
import { createSignedInAccount, startTestServer } from "@/dev/testServer"
import {
  countStatuses,
  runConcurrently,
  startSharedServer,
} from "../../__tests__/serverFixture"

const { admin, sendRequest } = await startSharedServer()

describe("the last administrator", () => {
  it.each([
    ["DELETE", "/me", undefined],
    ["DELETE", "/admin/users/:userId", undefined],
    ["PATCH", "/admin/users/:userId", { isAdmin: false }],
  ])("is not lost by %s %s", async (method, url, body) => {
    const { id } = await admin.callRoute(userRoutes.getCurrentUser, {})

    const response = await sendRequest(method, url.replace(":userId", id), {
      token: admin.token,
      body,
    })

    expect(response).toMatchObject({
      status: 409,
      body: { code: "last_administrator" },
    })
  })

  it("remains when all administrators delete themselves at once", async () => {
    const server = await startTestServer()
    onTestFinished(server.close)
    const otherAdmins = await runConcurrently(4, () =>
      createSignedInAccount(server.admin, { isAdmin: true }),
    )

    const responses = await Promise.all(
      [server.admin, ...otherAdmins].map(({ token }) =>
        server.sendRequest("DELETE", "/me", { token }),
      ),
    )

    expect(countStatuses(responses)).toEqual({ 204: 4, 409: 1 })
  })
})
