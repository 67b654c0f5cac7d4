import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { beforeAll, describe, expect, it } from "vitest"
import notices from "@/assets/notices.json"
import { listBundledFiles, listPackagePaths } from "../bundleContents"
import { exportPhoneBundles } from "../bundlers"

const EXPORT_TIMEOUT_MS = 15 * 60_000

let outputDirectory

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "oncans-bundles-"))
  await exportPhoneBundles(outputDirectory)
  return () => rm(outputDirectory, { recursive: true })
}, EXPORT_TIMEOUT_MS)

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  it("contains the phone entry point", async () => {
    expect(await listBundledFiles(outputDirectory, platform)).toContain(
      "/index.ts",
    )
  })

  it("contains no development, test or server file", async () => {
    const bundledFiles = await listBundledFiles(outputDirectory, platform)

    expect(
      bundledFiles.filter((file) =>
        /^\/(dev|e2e|bench|server|admin)\/|\/__tests__\//.test(file),
      ),
    ).toEqual([])
  })

  it("has a notice for each package, as `npm run notices` writes them", async () => {
    const bundledFiles = await listBundledFiles(outputDirectory, platform)
    const noticeNames = notices.libraries.map((library) => library.name)

    const packageNames = listPackagePaths(bundledFiles).map((packagePath) =>
      packagePath.replace(/.*node_modules\//, ""),
    )

    expect(packageNames).toContain("react-native")
    expect(packageNames.filter((name) => !noticeNames.includes(name))).toEqual(
      [],
    )
  })
})
