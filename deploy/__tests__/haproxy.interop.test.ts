import { MAX_FAILURES_PER_ACCOUNT } from "@oncans/protocol"
import {
  apiKeyRoutes,
  createFeedUrl,
  getFeedOutputArguments,
} from "@oncans/protocol/admin"
import { execa } from "execa"
import { beforeEach, describe, expect, it, onTestFinished } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import { createProduction } from "@/dev/testServer"
import {
  countStatuses,
  runConcurrently,
  startSharedServer,
} from "@/server/__tests__/serverFixture"
import {
  createSharedCertificate,
  findProgram,
  startHaproxy,
} from "./tlsSupport"

const certificate = await createSharedCertificate()
const server = await startSharedServer({ trustProxy: ["127.0.0.1"] })
const production = await createProduction(server.admin, {
  template: "studioShow",
})
const lines = await production.listLines()
const programmeLine = lines.find(({ kind }) => kind === "programme")
const [director, producer] = await production.listMembers()
let proxy

beforeEach(async () => {
  proxy = await startHaproxy(server.port, certificate)
})

/** Redeems an invite and connects to the address that the session names. */
async function joinThroughProxy(member) {
  const { code } = await production.addInvite(member.id)
  await proxy.client.get(`/join/${code}`)
  const { data: session } = await proxy.client.post("/invites/redeem", { code })
  const socket = await connectSocket(session, { ca: certificate.pem })
  return { code, session, socket }
}

/** Resolves once `socket` has received half a second of an endless FFmpeg feed. */
async function startFeedThroughProxy(socket) {
  const key = await server.admin.callRoute(apiKeyRoutes.createApiKey, {
    params: production.params,
    body: { name: "Sound desk" },
  })
  const feedUrl = createFeedUrl(proxy.url, production.id, programmeLine.id)
  const ffmpeg = execa(
    findProgram("ffmpeg"),
    [
      ...["-re", "-f", "lavfi", "-i", "sine"],
      ...["-tls_verify", "1", "-ca_file", certificate.certificatePath],
      ...getFeedOutputArguments(feedUrl, key.apiKey),
    ],
    { reject: false, stdin: "ignore" },
  )
  onTestFinished(() => void ffmpeg.kill())
  await socket.waitUntil(() => socket.frames.length >= 50)
  return { ffmpeg, apiKeyId: key.id }
}

describe("deploy/haproxy.cfg", () => {
  it("carries talk between two guests who joined over TLS", async () => {
    const talker = await joinThroughProxy(director)
    const listener = await joinThroughProxy(producer)
    const lineId = lines[0].id
    const packet = Uint8Array.of(1, 2, 3)

    talker.socket.sendMessage({ type: "talk", lineId, mode: "holding" })
    talker.socket.sendFrame([lineId], { packet })

    expect(listener.session.serverUrl).toBe(proxy.url)
    await expect
      .poll(() => listener.socket.frames)
      .toMatchObject([{ targets: [lineId], packet }])
  })

  it("plays a feed while its request is still open", async () => {
    const { socket } = await joinThroughProxy(director)

    const { ffmpeg } = await startFeedThroughProxy(socket)

    expect(socket.frames[0].targets).toEqual([programmeLine.id])
    expect(ffmpeg.exitCode).toBeNull()
  })

  it("stops FFmpeg when its API key is revoked", async () => {
    const { socket } = await joinThroughProxy(director)
    const { ffmpeg, apiKeyId } = await startFeedThroughProxy(socket)

    await server.admin.callRoute(apiKeyRoutes.revokeApiKey, {
      params: { ...production.params, apiKeyId },
    })

    expect((await ffmpeg).failed).toBe(true)
  })

  it("gives invites the proxy's address, whatever the client claims", async () => {
    await production.addInvite(director.id)

    const { data: invites } = await proxy.client.get(
      `/admin/productions/${production.id}/invites`,
      {
        headers: {
          Authorization: `Bearer ${server.admin.token}`,
          "X-Forwarded-Host": "other.example.com",
        },
      },
    )

    expect(invites[0].pageUrl).toBe(`${proxy.url}/join/${invites[0].code}`)
  })

  it("limits failed logins by the real client address", async () => {
    const responses = await runConcurrently(
      MAX_FAILURES_PER_ACCOUNT + 1,
      (index) =>
        proxy.client.post(
          "/auth/login",
          { email: "nobody@example.com", password: "wrong" },
          { headers: { "X-Forwarded-For": `192.0.2.${index}` } },
        ),
    )

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 1 })
  })

  it("logs no token or invite code", async () => {
    const { code, session, socket } = await joinThroughProxy(director)

    await socket.close()

    await expect.poll(proxy.getLogText).toContain("GET /join 200")
    await expect.poll(proxy.getLogText).toContain("GET /ws 101")
    expect(proxy.getLogText()).not.toMatch(
      new RegExp(`${code}|${session.token}`),
    )
  })
})
