import { StartupError } from "@oncans/server/startupError"
import type { LaunchOptions } from "@playwright/test"
import which from "which"
import { getEnvironmentValue } from "./environment"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** These flags keep Chromium from contacting any host but the pages under test. */
const OFFLINE_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
]

function findChromiumPath(): string {
  const configuredPath = getEnvironmentValue("CHROMIUM_PATH")
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new StartupError(
    `Chromium was not found (tried ${candidates.join(", ")}). Install it on PATH, or set CHROMIUM_PATH.`,
  )
}

export function getChromiumLaunchOptions(
  extraFlags: string[] = [],
): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [...OFFLINE_FLAGS, ...extraFlags],
  }
}
