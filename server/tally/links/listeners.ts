import { createSocket, type Socket } from "node:dgram"
import { once } from "node:events"
import { createServer, isIPv6, type Server } from "node:net"

/** TCP keep-alive finds a link that died without a close about 10 s after this delay. */
const KEEP_ALIVE_DELAY_MS = 1000

export interface ListenOptions {
  host: string
  port: number
  /** Closes the listener. */
  signal: AbortSignal
}

export async function listenOnUdp({
  host,
  port,
  signal,
}: ListenOptions): Promise<Socket> {
  const socket = createSocket({ type: isIPv6(host) ? "udp6" : "udp4", signal })
  await once(socket.bind(port, host), "listening", { signal })
  return socket
}

export async function listenOnTcp(options: ListenOptions): Promise<Server> {
  const server = createServer({
    keepAlive: true,
    keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS,
  })
  await once(server.listen(options), "listening", { signal: options.signal })
  return server
}
