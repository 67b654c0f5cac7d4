import dotenv from "dotenv"
import { loadTlsFiles, parseEnvironment } from "./config"
import { createServer } from "./createServer"
import { createLogger } from "./http/logger"
import { exitWithError, StartupError } from "./startupError"

/** Bounds shutdown when the database or a client does not answer. */
const SHUTDOWN_TIMEOUT_MS = 1500

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true })
  const environment = parseEnvironment(process.env)
  const { HOST: host, PORT: port } = environment

  const { app } = await createServer({
    databaseUrl: environment.DATABASE_URL,
    host,
    logger: createLogger(environment.LOG_LEVEL),
    publicUrl: environment.PUBLIC_URL,
    tls: loadTlsFiles(environment),
    trustProxy: environment.TRUST_PROXY,
    metricsToken: environment.METRICS_TOKEN,
    onDisplaced: exitWithError,
  })

  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      app.log.info({ signal }, "shutting down")
      setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref()
      void app.close()
    })
  }

  await app.ready()
  await app.listen({ host, port }).catch((cause: unknown) => {
    throw new StartupError(
      `HOST and PORT: cannot listen on ${host}:${port}`,
      cause,
    )
  })
}

await runServer().catch(exitWithError)
