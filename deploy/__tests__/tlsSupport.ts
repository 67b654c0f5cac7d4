import axios from "axios"
import { execa } from "execa"
import getPort from "get-port"
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { Agent } from "node:https"
import { tmpdir, userInfo } from "node:os"
import { join } from "node:path"
import { afterAll, expect, onTestFinished } from "vitest"
import which from "which"
import { createCertificate } from "@/dev/testServer/certificate"

const HAPROXY_CONFIG_PATH = join(import.meta.dirname, "../haproxy.cfg")

export function findProgram(name) {
  // Debian installs HAProxy outside an ordinary user's PATH.
  const path = which.sync(name, {
    path: `${process.env.PATH}:/usr/sbin`,
    nothrow: true,
  })
  if (!path) throw new Error(`${name} was not found. Install it on PATH.`)
  return path
}

/** Creates one certificate for the calling test file. */
export async function createSharedCertificate() {
  findProgram("openssl")
  const directory = await mkdtemp(join(tmpdir(), "oncans-"))
  afterAll(() => rm(directory, { recursive: true }))
  return createCertificate(directory)
}

export function createHttpsClient(baseURL, { pem }) {
  return axios.create({
    baseURL,
    httpsAgent: new Agent({ ca: pem }),
    proxy: false,
    validateStatus: null,
  })
}

/** Runs the shipped configuration in front of `serverPort`, for the current test. */
export async function startHaproxy(serverPort, certificate) {
  const pemPath = `${certificate.certificatePath}.combined`
  await writeFile(pemPath, [
    certificate.pem,
    await readFile(certificate.keyPath),
  ])
  const address = `127.0.0.1:${await getPort({ host: "127.0.0.1" })}`

  const subprocess = execa(
    findProgram("haproxy"),
    ["-f", HAPROXY_CONFIG_PATH],
    {
      env: {
        ONCANS_LISTEN_ADDRESS: address,
        ONCANS_SERVER_ADDRESS: `127.0.0.1:${serverPort}`,
        ONCANS_PEM_FILE: pemPath,
        ONCANS_PROXY_USER: userInfo().username,
        ONCANS_PROXY_GROUP: (await execa`id -gn`).stdout,
      },
      stderr: "inherit",
      reject: false,
    },
  )
  onTestFinished(() => void subprocess.kill())
  let logText = ""
  subprocess.stdout.on("data", (chunk) => (logText += chunk))

  const url = `https://${address}`
  const client = createHttpsClient(url, certificate)
  await expect.poll(async () => (await client.get("/health")).status).toBe(200)
  return { url, client, getLogText: () => logText }
}
