import { CLOSE_CODE } from "@oncans/protocol"
import { execa } from "execa"
import { join } from "node:path"
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import {
  createAdminClient,
  createProduction,
  createSignedInAccount,
  createTemporaryDatabase,
  logIn,
  queryDatabase,
  sendRequest,
  startDatabaseProxy,
} from "@/dev/testServer"

const SERVER_DIRECTORY = join(import.meta.dirname, "..")

let databaseUrl

beforeAll(async () => {
  await execa("npm", ["run", "build"], { cwd: SERVER_DIRECTORY })
})

beforeEach(async () => {
  const database = await createTemporaryDatabase()
  databaseUrl = database.url
  return database.drop
})

function runBuiltScript(args, { env = {}, ...options } = {}) {
  const subprocess = execa(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      USER: undefined,
      ...env,
    },
    input: "",
    reject: false,
    ...options,
  })
  onTestFinished(() => void subprocess.kill("SIGKILL"))
  return subprocess
}

function runCreateAdmin(email, input) {
  return runBuiltScript(["dist/createAdmin.js", "--email", email], { input })
}

async function startServer(env = {}) {
  const subprocess = runBuiltScript(["dist/main.js"], { env })
  let output = ""
  subprocess.stdout.on("data", (chunk) => (output += chunk))
  await expect.poll(() => output).toContain("Server listening at")
  return { subprocess, url: /http:[^"]+/.exec(output)[0] }
}

async function connectAccount(serverUrl) {
  const admin = await createAdminClient(serverUrl, databaseUrl)
  const { email, userId, token } = await createSignedInAccount(admin)
  const production = await createProduction(admin)
  await production.addMember("Comms", { userId })
  const socket = await connectSocket({
    serverUrl,
    productionId: production.id,
    token,
  })
  return { email, socket }
}

describe("the built server", () => {
  it("migrates an empty database and creates no account", async () => {
    await startServer()

    expect(await queryDatabase(databaseUrl, "select * from users")).toEqual([])
  })

  it("closes with 1012 and exits at SIGTERM, although the database link is dead", async () => {
    const proxy = await startDatabaseProxy(databaseUrl)
    onTestFinished(proxy.close)
    const { subprocess, url } = await startServer({ DATABASE_URL: proxy.url })
    const { socket } = await connectAccount(url)
    proxy.discardTraffic()

    subprocess.kill("SIGTERM")

    expect(await socket.waitForClose()).toBe(CLOSE_CODE.serverRestart)
    expect((await subprocess).exitCode).toBe(0)
  })

  it("refuses to run beside another server, and says why", async () => {
    await startServer()

    const { exitCode, stderr } = await runBuiltScript(["dist/main.js"])

    expect(exitCode).toBe(1)
    expect(stderr).toMatch(/^Another OnCans server is already running/)
  })

  it("starts again after SIGKILL with its sessions intact", async () => {
    const killedServer = await startServer()
    const { token } = await createAdminClient(killedServer.url, databaseUrl)

    killedServer.subprocess.kill("SIGKILL")
    const { url } = await startServer()

    expect(await sendRequest(url, "GET", "/admin/me", { token })).toMatchObject(
      { status: 200 },
    )
  })

  it("names DATABASE_URL in one line when it cannot connect", async () => {
    const url = new URL(databaseUrl)
    url.pathname += "_missing"

    const { exitCode, stderr } = await runBuiltScript(["dist/main.js"], {
      env: { DATABASE_URL: url.href },
    })

    expect(exitCode).toBe(1)
    expect(stderr).toMatch(/^DATABASE_URL: cannot connect.*_missing.*$/)
  })

  it("names DATABASE_URL when the database belongs to another program", async () => {
    await queryDatabase(databaseUrl, "create table users (name text)")

    const { exitCode, stderr } = await runBuiltScript(["dist/main.js"])

    expect(exitCode).toBe(1)
    expect(stderr).toMatch(/^DATABASE_URL: cannot create.*users.*$/)
  })
})

describe("create-admin", () => {
  it("creates an administrator on an empty database", async () => {
    await runCreateAdmin("Comms@Example.com", "a password \r\n")

    const { url } = await startServer()
    const { token } = await logIn(url, {
      email: "comms@example.com",
      password: "a password ",
    })
    expect(await sendRequest(url, "GET", "/admin/me", { token })).toMatchObject(
      { body: { isAdmin: true } },
    )
  })

  it("closes the sockets of an account whose password it resets", async () => {
    const { url } = await startServer()
    const { email, socket } = await connectAccount(url)

    await runCreateAdmin(email, "a new password")

    expect(await socket.waitForClose()).toBe(CLOSE_CODE.invalidToken)
  })

  it.each([
    [
      "a short password",
      "comms@example.com",
      "short",
      /^The password must have/,
    ],
    ["an invalid email", "comms", "a password", /^--email: /],
  ])("refuses %s", async (_fault, email, password, message) => {
    const { exitCode, stderr } = await runCreateAdmin(email, password)

    expect(exitCode).toBe(1)
    expect(stderr).toMatch(message)
  })
})
