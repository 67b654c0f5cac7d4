import { getClientConfig } from "@oncans/server/database/connection"
import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"

const DEFAULT_POSTGRES_PORT = 5432

export interface DatabaseProxy {
  /** The same database, through the proxy. */
  url: string
  /** Resets current and new connections, as a stopped PostgreSQL does. */
  refuseConnections: () => void
  /** Leaves connections open and forwards nothing, as a dead link does. */
  discardTraffic: () => void
  /** Forwards new connections. Those from the outage stay dead. */
  restoreTraffic: () => void
  close: () => void
}

function connectToDatabase(databaseUrl: string): Socket {
  const { host, port = DEFAULT_POSTGRES_PORT } = getClientConfig(databaseUrl)
  return host?.startsWith("/")
    ? connect(`${host}/.s.PGSQL.${port}`)
    : connect(port, host)
}

/** Starts a TCP proxy on loopback that simulates outages of `databaseUrl`. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const sockets = new Set<Socket>()
  let mode: "forward" | "refuse" | "discard" = "forward"

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket)
    return socket
      .setNoDelay()
      .on("error", () => socket.destroy())
      .on("close", () => sockets.delete(socket))
  }

  function refuseConnections(): void {
    mode = "refuse"
    for (const socket of sockets) socket.destroy()
  }

  const server = createServer((client) => {
    trackSocket(client)
    if (mode === "refuse") client.resetAndDestroy()
    if (mode === "forward") {
      client.pipe(trackSocket(connectToDatabase(databaseUrl))).pipe(client)
    }
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  url.searchParams.delete("host")
  return {
    url: url.href,
    refuseConnections,
    discardTraffic: () => {
      mode = "discard"
      for (const socket of sockets) socket.unpipe()
    },
    restoreTraffic: () => {
      mode = "forward"
    },
    close: () => {
      refuseConnections()
      server.close()
    },
  }
}
