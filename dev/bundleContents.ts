import { readdir, readFile } from "node:fs/promises"
import path from "node:path"
import * as z from "zod"

/** Matches up to the innermost package, as in `node_modules/a/node_modules/@scope/b`. */
const PACKAGE_PATH_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

/** `outputDirectory` holds the output of `exportPhoneBundles`. */
export async function listBundledFiles(
  outputDirectory: string,
  platform: string,
): Promise<string[]> {
  const directory = path.join(outputDirectory, "_expo/static/js", platform)
  const sourceMapName = (await readdir(directory)).find((name) =>
    name.endsWith(".map"),
  )
  if (!sourceMapName) throw new Error(`${directory} has no source map`)
  const sourceMap = await readFile(path.join(directory, sourceMapName), "utf8")
  return sourceMapSchema.parse(JSON.parse(sourceMap)).sources
}

/** Returns the directories of the packages that contain `filePaths`, relative to the repository. */
export function listPackagePaths(filePaths: readonly string[]): string[] {
  const packagePaths = filePaths.flatMap(
    (filePath) => PACKAGE_PATH_PATTERN.exec(filePath)?.[0] ?? [],
  )
  return [...new Set(packagePaths)]
}
