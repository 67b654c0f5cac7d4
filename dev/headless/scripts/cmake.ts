import { availableParallelism } from "node:os"
import path from "node:path"
import { runTool } from "./tools"

export const BUILD_DIRECTORY = path.resolve(import.meta.dirname, "../build")
export const BINDING_DIRECTORY = path.resolve(import.meta.dirname, "../binding")
export const BINDING_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, "binding")

/** Configures and builds incrementally. */
export async function buildCmakeProject(
  sourceDirectory: string,
  buildDirectory: string,
  variables: Record<string, string> = {},
): Promise<void> {
  await runTool("cmake", [
    ...["-S", sourceDirectory, "-B", buildDirectory],
    "-DCMAKE_EXPORT_COMPILE_COMMANDS=ON",
    ...Object.entries(variables).map(([name, value]) => `-D${name}=${value}`),
  ])
  await runTool("cmake", [
    ...["--build", buildDirectory],
    ...["--parallel", String(availableParallelism())],
  ])
}
