import path from "node:path"
import { BUILD_DIRECTORY, CORE_TESTS_DIRECTORY } from "../directories"
import { checkFormatting, runClangTidy } from "./lintCore"
import {
  buildCmakeProject,
  PARALLEL_ARGUMENTS,
  requireTools,
  runTool,
} from "./tools"

const ADDRESS_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, "address")
const THREAD_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, "thread")

async function runCoreTests(
  sanitizers: string,
  buildDirectory: string,
  ctestArguments: string[] = [],
): Promise<void> {
  console.log(`Testing the audio core with -fsanitize=${sanitizers}`)
  await buildCmakeProject(CORE_TESTS_DIRECTORY, buildDirectory, {
    SANITIZERS: sanitizers,
  })
  const output = await runTool("ctest", [
    ...["--test-dir", buildDirectory],
    ...["--output-on-failure", "--no-tests=error"],
    ...PARALLEL_ARGUMENTS,
    ...ctestArguments,
  ])
  console.log(/^.*tests passed.*$/m.exec(output)?.[0])
}

requireTools(["cmake", "make", "c++", "clang-format", "clang-tidy"])
await checkFormatting()
await runCoreTests("address,undefined", ADDRESS_BUILD_DIRECTORY)
// The long simulations have one thread, and take many minutes under the thread sanitizer.
await runCoreTests("thread", THREAD_BUILD_DIRECTORY, [
  "--exclude-regex",
  "Endurance",
])
console.log("Running clang-tidy")
await runClangTidy(ADDRESS_BUILD_DIRECTORY)
