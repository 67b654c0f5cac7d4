import { loadTlsFiles } from "@oncans/server/config"
import { describe, expect, it, onTestFinished } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  createProduction,
  startRealServer,
  startTestServer,
} from "@/dev/testServer"
import { createHttpsClient, createSharedCertificate } from "./tlsSupport"

const certificate = await createSharedCertificate()

describe("a server with TLS_CERT_FILE and TLS_KEY_FILE", () => {
  it("serves the API and the socket over TLS on one port", async () => {
    const plainServer = await startTestServer()
    onTestFinished(plainServer.close)
    const production = await createProduction(plainServer.admin)
    const member = await production.addMember("Jib")
    const { code } = await production.addInvite(member.id)
    await plainServer.app.close()
    const server = await startRealServer({
      databaseUrl: plainServer.databaseUrl,
      tls: loadTlsFiles({
        TLS_CERT_FILE: certificate.certificatePath,
        TLS_KEY_FILE: certificate.keyPath,
      }),
    })
    onTestFinished(server.close)

    const client = createHttpsClient(server.url, certificate)
    const { data: session } = await client.post("/invites/redeem", { code })
    const socket = await connectSocket(session, { ca: certificate.pem })

    expect(session.serverUrl).toBe(`https://127.0.0.1:${server.port}`)
    expect(socket.config.memberId).toBe(member.id)
  })
})
