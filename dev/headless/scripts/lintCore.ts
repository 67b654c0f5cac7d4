import { mkdirSync, readdirSync, writeFileSync } from "node:fs"
import path from "node:path"
import {
  BINDING_DIRECTORY,
  BUILD_DIRECTORY,
  CORE_DIRECTORY,
  CORE_TESTS_DIRECTORY,
  MODULE_DIRECTORY,
  ROOT_DIRECTORY,
} from "../directories"
import { runTool } from "./tools"

const COMPILER_ARGUMENTS = [
  "-std=c++20",
  "-Wall",
  "-DNAPI_CPP_EXCEPTIONS",
  `-I${CORE_DIRECTORY}/include`,
  `-I${CORE_DIRECTORY}/src`,
  `-I${CORE_TESTS_DIRECTORY}`,
  ...[
    "@discordjs/opus/deps/opus/include",
    "node-addon-api",
    "node-api-headers/include",
  ].map((directory) => `-isystem${ROOT_DIRECTORY}/node_modules/${directory}`),
]

export async function checkFormatting(): Promise<void> {
  const files = findFiles(
    [MODULE_DIRECTORY, BINDING_DIRECTORY],
    /\.(h|cpp|mm)$/,
  )
  await runTool("clang-format", ["--dry-run", "--Werror", ...files])
}

/** `testBuildDirectory` holds the generated frame vectors. */
export async function runClangTidy(testBuildDirectory: string): Promise<void> {
  const directories = [
    path.join(CORE_DIRECTORY, "src"),
    CORE_TESTS_DIRECTORY,
    BINDING_DIRECTORY,
  ]
  await Promise.all(
    directories.map((directory) =>
      runTool("clang-tidy", [
        writeUnifiedSource(directory),
        "--quiet",
        "--",
        ...COMPILER_ARGUMENTS,
        `-I${testBuildDirectory}`,
      ]),
    ),
  )
}

/**
 * clang-tidy spends ten seconds on the standard headers of each translation unit, so one file
 * includes all sources. The analyzer follows them only from a file named UnifiedSource*.
 */
function writeUnifiedSource(directory: string): string {
  const file = path.join(
    BUILD_DIRECTORY,
    `UnifiedSource-${path.basename(directory)}.cpp`,
  )
  const lines = findFiles([directory], /\.cpp$/).map(
    (source) => `#include "${source}"\n`,
  )
  mkdirSync(BUILD_DIRECTORY, { recursive: true })
  writeFileSync(file, lines.join(""))
  return file
}

function findFiles(directories: string[], pattern: RegExp): string[] {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((file) => pattern.test(file))
      .map((file) => path.join(directory, file)),
  )
}
