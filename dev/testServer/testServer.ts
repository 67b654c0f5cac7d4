import cors from "@fastify/cors"
import type { LoginRequest } from "@oncans/protocol"
import {
  createServer,
  type Server,
  type ServerOptions,
} from "@oncans/server/createServer"
import { saveAdministrator } from "@oncans/server/users/saveAdministrator"
import type { AddressInfo } from "node:net"
import {
  AdminClient,
  type ApiResponse,
  logIn,
  type RequestOptions,
  sendRequest,
} from "./apiClient"
import { createTemporaryDatabase } from "./databases"

export const TEST_ADMINISTRATOR: LoginRequest = {
  email: "admin@example.com",
  password: "test-admin-password",
}

export interface RealServerOptions extends Omit<ServerOptions, "host"> {
  host?: string
  port?: number
}

export interface RealServer extends Server {
  url: string
  port: number
  sendRequest: (
    method: string,
    path: string,
    options?: RequestOptions,
  ) => Promise<ApiResponse>
  close: () => Promise<void>
}

export interface TestServer extends RealServer {
  databaseUrl: string
  admin: AdminClient
}

/** Starts the real server in this process, by default on a free loopback port. */
export async function startRealServer({
  host = "127.0.0.1",
  port: requestedPort = 0,
  ...options
}: RealServerOptions): Promise<RealServer> {
  const server = await createServer({ ...options, host })
  const { app } = server
  // The browser preview runs on another origin.
  await app.register(cors, {
    origin: true,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  })
  try {
    await app.listen({ host, port: requestedPort })
  } catch (error) {
    await app.close()
    throw error
  }
  const { port } = app.server.address() as AddressInfo
  const url = `${options.tls ? "https" : "http"}://127.0.0.1:${port}`
  return {
    ...server,
    url,
    port,
    sendRequest: (...request) => sendRequest(url, ...request),
    close: () => app.close(),
  }
}

/** Creates an administrator as `create-admin` does, and logs in at `serverUrl`. */
export async function createAdminClient(
  serverUrl: string,
  databaseUrl: string,
  credentials = TEST_ADMINISTRATOR,
): Promise<AdminClient> {
  await saveAdministrator(databaseUrl, credentials)
  const { token } = await logIn(serverUrl, credentials)
  return new AdminClient(serverUrl, token)
}

/** Starts the real server on a temporary database, which `close` drops. */
export async function startTestServer(
  options: Omit<RealServerOptions, "databaseUrl"> = {},
): Promise<TestServer> {
  const { url: databaseUrl, drop } = await createTemporaryDatabase()
  const server = await startRealServer({ ...options, databaseUrl }).catch(
    async (error: unknown) => {
      await drop()
      throw error
    },
  )
  return {
    ...server,
    databaseUrl,
    admin: await createAdminClient(server.url, databaseUrl),
    close: async () => {
      await server.close()
      await drop()
    },
  }
}
