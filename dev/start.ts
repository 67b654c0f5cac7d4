import { exitWithError, StartupError } from "@oncans/server/startupError"
import getPort from "get-port"
import { networkInterfaces } from "node:os"
import { parseArgs } from "node:util"
import { compilePreview, runPhoneMetro, runPreviewMetro } from "./bundlers"
import { startFakeDemoServer, startRealDemoServer } from "./demo/demoServer"
import { formatInstructions, formatInviteQrCode } from "./demo/instructions"
import { runSimulatedShow } from "./demo/simulatedShow"
import { getEnvironmentValue } from "./environment"

// A port that is in use is replaced by a free one.
const DEFAULT_SERVER_PORT = 8080
const PHONE_METRO_PORT = 8081
const PREVIEW_PORT = 8082

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)
  if (!lanInterface)
    throw new StartupError(
      "--lan needs a network interface with an IPv4 address",
    )
  return lanInterface.address
}

async function runDevelopmentServers(): Promise<void> {
  const { lan: isLanEnabled } = parseArgs({
    options: { lan: { type: "boolean", default: false } },
  }).values

  const lanAddress = isLanEnabled ? getLanAddress() : null
  const serverPort = await getPort({
    port: Number(getEnvironmentValue("PORT")) || DEFAULT_SERVER_PORT,
  })
  const metroPort = await getPort({ port: PHONE_METRO_PORT })
  const previewPort = await getPort({ port: PREVIEW_PORT })
  const urls = {
    serverUrl: `http://${lanAddress ?? "127.0.0.1"}:${serverPort}`,
    metroUrl: `http://${lanAddress ?? "localhost"}:${metroPort}`,
    previewUrl: `http://localhost:${previewPort}`,
  }

  const startDemoServer = getEnvironmentValue("DATABASE_URL")
    ? startRealDemoServer
    : startFakeDemoServer
  const server = await startDemoServer({
    host: isLanEnabled ? "0.0.0.0" : "127.0.0.1",
    port: serverPort,
    publicUrl: urls.serverUrl,
  })

  const shutdown = new AbortController()
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => shutdown.abort())
  const metroExits = [
    runPhoneMetro({
      port: metroPort,
      cancelSignal: shutdown.signal,
      isLanEnabled,
    }),
    runPreviewMetro({ port: previewPort, cancelSignal: shutdown.signal }),
  ]

  try {
    console.log("Compiling the browser preview. The first run takes a minute.")
    await Promise.race([
      compilePreview(urls.previewUrl, shutdown.signal),
      ...metroExits,
    ])
    console.log(formatInstructions(server, urls))
    if (isLanEnabled) console.log(await formatInviteQrCode(server))
    await Promise.race([
      runSimulatedShow(server, shutdown.signal),
      ...metroExits,
    ])
  } catch (error) {
    if (!shutdown.signal.aborted) throw error
  } finally {
    shutdown.abort()
    await server.close()
  }
}

await runDevelopmentServers().catch(exitWithError)
