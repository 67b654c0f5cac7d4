import { describe, expect, it } from "vitest"
import { connectSocket, waitForDelivery } from "@/dev/socketClient/connect"
import { createProduction, createSignedInAccount } from "@/dev/testServer"
import { startSharedServer } from "../../__tests__/serverFixture"

const METRICS_TOKEN = "metrics-token-for-tests"

const server = await startSharedServer({ metricsToken: METRICS_TOKEN })
const account = await createSignedInAccount(server.admin)

function fetchMetrics(token) {
  return server.sendRequest("GET", "/metrics", { token })
}

describe("GET /metrics", () => {
  it.each([
    [401, "no token", undefined],
    [401, "a wrong token", "wrong"],
    [403, "a crew account", account.token],
    [200, "an administrator", server.admin.token],
    [200, "METRICS_TOKEN", METRICS_TOKEN],
  ])("answers %i to %s", async (status, _credential, token) => {
    expect(await fetchMetrics(token)).toMatchObject({ status })
  })

  it("reports the event loop delay", async () => {
    const { body } = await fetchMetrics(METRICS_TOKEN)

    expect(body).toMatch(/^nodejs_eventloop_lag_p99_seconds \d/m)
  })

  it("counts connections and frames", async () => {
    const production = await createProduction(server.admin, {
      template: "studioShow",
    })
    const [{ id: lineId }] = await production.listLines()
    const [director, producer] = await production.listMembers()
    const talker = await connectSocket(await production.addGuest(director.id))
    const listener = await connectSocket(await production.addGuest(producer.id))

    talker.sendMessage({ type: "talk", lineId, mode: "holding" })
    talker.sendFrame([lineId])
    talker.webSocket.send(Buffer.from("not a frame"))
    await waitForDelivery([talker, listener])

    const { body } = await fetchMetrics(METRICS_TOKEN)
    expect(body.split("\n")).toEqual(
      expect.arrayContaining([
        "oncans_connections 2",
        "oncans_frames_relayed_total 1",
        "oncans_frames_discarded_total 1",
      ]),
    )
  })
})
