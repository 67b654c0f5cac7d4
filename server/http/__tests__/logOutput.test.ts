import { spawn } from "node:child_process"
import { once } from "node:events"
import { closeSync, openSync } from "node:fs"
import { describe, expect, it, onTestFinished } from "vitest"

/** Logs 20 MB, then reports how much of it is still in memory. */
const SCRIPT = `
  import { createLogger } from "../logger"
  const logger = createLogger("info")
  for (let index = 0; index < 2000; index++) logger.info("x".repeat(10_000))
  setImmediate(() => process.send(process.stdout.writableLength))
`

async function getBufferedByteCount(stdout) {
  const subprocess = spawn(
    process.execPath,
    ["--import", "tsx", "--input-type", "module", "--eval", SCRIPT],
    { cwd: import.meta.dirname, stdio: ["ignore", stdout, "inherit", "ipc"] },
  )
  onTestFinished(() => void subprocess.kill("SIGKILL"))
  const [byteCount] = await once(subprocess, "message")
  return byteCount
}

describe("the log on standard output", () => {
  it("neither blocks nor grows without limit when nobody reads it", async () => {
    expect(await getBufferedByteCount("pipe")).toBeLessThan(5_000_000)
  })

  it("does not end the process when every write fails", async () => {
    const readOnlyDescriptor = openSync(import.meta.filename, "r")
    onTestFinished(() => closeSync(readOnlyDescriptor))

    expect(await getBufferedByteCount(readOnlyDescriptor)).toBe(0)
  })
})
