import { mkdtemp, readdir, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { beforeAll, describe, expect, it } from "vitest"
import { exportPhoneBundles } from "../bundlers"

const EXPORT_TIMEOUT_MS = 15 * 60_000

let outputDirectory

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "oncans-bundles-"))
  await exportPhoneBundles(outputDirectory)
  return () => rm(outputDirectory, { recursive: true })
}, EXPORT_TIMEOUT_MS)

async function listBundledFiles(platform) {
  const bundleDirectory = path.join(
    outputDirectory,
    "_expo/static/js",
    platform,
  )
  const sourceMapName = (await readdir(bundleDirectory)).find((name) =>
    name.endsWith(".map"),
  )
  const sourceMap = await readFile(
    path.join(bundleDirectory, String(sourceMapName)),
    "utf8",
  )
  return JSON.parse(sourceMap).sources
}

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  it("contains the phone entry point", async () => {
    expect(await listBundledFiles(platform)).toContain("/index.ts")
  })

  it("contains no development, test or server file", async () => {
    const bundledFiles = await listBundledFiles(platform)

    expect(
      bundledFiles.filter((file) =>
        /^\/(dev|e2e|bench|server|admin)\/|\/__tests__\//.test(file),
      ),
    ).toEqual([])
  })
})
