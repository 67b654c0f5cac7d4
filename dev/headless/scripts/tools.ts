import { execa } from "execa"

/** Runs `command` silently. If it is missing or fails, prints why and ends the process. */
export async function runTool(
  command: string,
  commandArguments: string[],
): Promise<string> {
  const result = await execa(command, commandArguments, {
    all: true,
    reject: false,
  })
  if (!result.failed) return result.all

  console.error(
    result.code === "ENOENT"
      ? `${command} is required but was not found on PATH.`
      : `${result.all}\n${result.shortMessage ?? ""}`,
  )
  process.exit(1)
}
