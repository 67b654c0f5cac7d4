import { availableParallelism } from "node:os"
import { execa } from "execa"
import which from "which"

export const PARALLEL_ARGUMENTS = ["--parallel", String(availableParallelism())]

export function requireTools(commands: string[]): void {
  const missingCommands = commands.filter(
    (command) => !which.sync(command, { nothrow: true }),
  )
  if (missingCommands.length > 0) {
    exitWithMessage(
      `Required but not found on PATH: ${missingCommands.join(", ")}`,
    )
  }
}

/** Returns the output of `command`. If it fails, prints the output and ends the process. */
export async function runTool(
  command: string,
  commandArguments: string[],
): Promise<string> {
  const result = await execa(command, commandArguments, {
    all: true,
    reject: false,
  })
  if (result.failed) exitWithMessage(`${result.all}\n${command} failed`)
  return result.all
}

/** Configures and builds incrementally. */
export async function buildCmakeProject(
  sourceDirectory: string,
  buildDirectory: string,
  variables: Record<string, string> = {},
): Promise<void> {
  const definitions = Object.entries(variables).map(
    ([name, value]) => `-D${name}=${value}`,
  )
  await runTool("cmake", [
    `-S${sourceDirectory}`,
    `-B${buildDirectory}`,
    ...definitions,
  ])
  await runTool("cmake", ["--build", buildDirectory, ...PARALLEL_ARGUMENTS])
}

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}
