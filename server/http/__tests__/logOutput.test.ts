import { spawn } from "node:child_process"
import { once } from "node:events"
import { closeSync, openSync } from "node:fs"
import { describe, expect, it, onTestFinished } from "vitest"

/** Logs 20 MB, reports how much of it is still in memory, and exits. */
const SCRIPT = `
  import { createLogger } from "../logger"
  const logger = createLogger("info")
  for (let index = 0; index < 2000; index++) logger.info("x".repeat(10_000))
  setImmediate(() => process.send(process.stdout.writableLength, () => process.exit()))
`

async function runScript(stdout) {
  const subprocess = spawn(
    process.execPath,
    ["--import", "tsx", "--input-type", "module", "--eval", SCRIPT],
    { cwd: import.meta.dirname, stdio: ["ignore", stdout, "inherit", "ipc"] },
  )
  onTestFinished(() => void subprocess.kill("SIGKILL"))
  const [[bufferedByteCount], [exitCode]] = await Promise.all([
    once(subprocess, "message"),
    once(subprocess, "exit"),
  ])
  return { bufferedByteCount, exitCode }
}

describe("the log on standard output", () => {
  it("is bounded when nobody reads it", async () => {
    const { bufferedByteCount } = await runScript("pipe")

    expect(bufferedByteCount).toBeLessThan(5_000_000)
  })

  it("lets the process exit when nobody reads it", async () => {
    expect(await runScript("pipe")).toMatchObject({ exitCode: 0 })
  })

  it("does not end the process when every write fails", async () => {
    const readOnlyDescriptor = openSync(import.meta.filename, "r")
    onTestFinished(() => closeSync(readOnlyDescriptor))

    expect(await runScript(readOnlyDescriptor)).toMatchObject({ exitCode: 0 })
  })
})
