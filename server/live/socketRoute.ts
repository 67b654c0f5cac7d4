import { setImmediate, setTimeout } from "node:timers/promises"
import fastifyWebsocket from "@fastify/websocket"
import { MAX_CLIENT_MESSAGE_BYTES } from "@oncans/protocol"
import type { FastifyPluginAsync } from "fastify"
import { fastifyPlugin } from "fastify-plugin"
import type { WebSocket } from "ws"
import * as z from "zod"
import { findBearerToken } from "../http/bearerToken"
import type { LiveHub } from "./liveHub"
import { paceTlsHandshakes } from "./socket/tlsPacer"
import { UpgradePacer } from "./socket/upgradePacer"

/** How long shutdown waits for close handshakes and pending storage writes. */
const SHUTDOWN_TIMEOUT_MS = 700

/** Never fails, since a refusal must be a close code and not an HTTP status. */
const querySchema = z.object({
  token: z.string().catch(""),
  production: z.string().catch(""),
})

function waitForClose(webSocket: WebSocket): Promise<unknown> {
  return new Promise((resolve) => webSocket.once("close", resolve))
}

const registerSocketRoute: FastifyPluginAsync<{ hub: LiveHub }> = async (
  app,
  { hub },
) => {
  const pacer = new UpgradePacer()
  paceTlsHandshakes(app.server)

  async function closeSockets(): Promise<void> {
    const hubClosed = hub.close()
    await pacer.close()
    // Lets the upgrades that the pacer has just released complete.
    await setImmediate()

    const { clients } = app.websocketServer
    await Promise.race([
      Promise.all([hubClosed, ...[...clients].map(waitForClose)]),
      setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
    ])
    for (const webSocket of clients) webSocket.terminate()
  }

  await app.register(fastifyWebsocket, {
    options: {
      maxPayload: MAX_CLIENT_MESSAGE_BYTES,
      perMessageDeflate: false,
      // SendBuffer answers pings, so that its bound covers pongs too.
      autoPong: false,
    },
    preClose: closeSockets,
    // The default handler destroys the socket before its close code is written.
    errorHandler: (error, webSocket, request) => {
      request.log.info({ err: error }, "Socket error")
      webSocket.close()
    },
  })

  app.get(
    "/ws",
    {
      websocket: true,
      onRequest: async (request) => {
        if (request.ws) await pacer.waitForTurn(request.socket)
      },
    },
    (webSocket: WebSocket, request) => {
      const query = querySchema.parse(request.query)
      return hub.acceptSocket(webSocket, request.socket, {
        token: findBearerToken(request) ?? query.token,
        productionId: query.production,
      })
    },
  )
}

/**
 * Serves `/ws`, and closes `hub` when the server closes. Not encapsulated: the
 * hooks of `@fastify/websocket` must also end an upgrade to any other path.
 */
export const socketRoute = fastifyPlugin(registerSocketRoute)
