import { execa } from "execa"
import path from "node:path"
import waitFor from "p-wait-for"

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "..")
const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "preview")
export const PREVIEW_OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist")

const runCommand = execa({
  cwd: REPOSITORY_DIRECTORY,
  preferLocal: true,
  stdin: "ignore",
  // Keeps Expo from contacting its hosted services and advertising over Bonjour.
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  },
})

interface MetroOptions {
  port: number
  cancelSignal: AbortSignal
}

/** Resolves when `cancelSignal` has stopped Metro, and rejects if Metro fails. */
async function runMetro(
  expoArguments: string[],
  { port, cancelSignal }: MetroOptions,
): Promise<void> {
  try {
    await runCommand(
      "expo",
      ["start", "--port", String(port), ...expoArguments],
      {
        cancelSignal,
        stdout: "inherit",
        stderr: "inherit",
      },
    )
  } catch (error) {
    if (!cancelSignal.aborted) throw error
  }
}

/** Serves the development build's bundle. */
export function runPhoneMetro(
  options: MetroOptions & { isLanEnabled: boolean },
): Promise<void> {
  return runMetro(
    ["--dev-client", options.isLanEnabled ? "--lan" : "--localhost"],
    options,
  )
}

/** Serves the preview on loopback, where a browser allows the microphone without TLS. */
export function runPreviewMetro(options: MetroOptions): Promise<void> {
  return runMetro(["--localhost", PREVIEW_DIRECTORY], options)
}

/** Waits for Metro and requests the preview's bundle, so that the first link opens without a blank page. */
export async function compilePreview(
  previewUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const isMetroListening = (): Promise<boolean> =>
    fetch(`${previewUrl}/status`).then(
      (response) => response.ok,
      () => false,
    )
  await waitFor(async () => signal.aborted || isMetroListening(), {
    interval: 100,
  })

  const page = await (await fetch(previewUrl, { signal })).text()
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1]
  if (!bundlePath) throw new Error(`The page at ${previewUrl} has no script`)
  await (await fetch(previewUrl + bundlePath, { signal })).arrayBuffer()
}

export async function exportPreview(): Promise<void> {
  await runCommand("expo", ["export", "--platform", "web", PREVIEW_DIRECTORY])
}

export async function exportPhoneBundles(
  outputDirectory: string,
): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const isArmLinux = process.platform === "linux" && process.arch === "arm64"
  const bytecodeArguments = isArmLinux ? ["--no-bytecode"] : []
  await runCommand`expo export --platform android --platform ios --source-maps ${bytecodeArguments} --output-dir ${outputDirectory}`
}

export async function buildConsole(): Promise<void> {
  await runCommand`npm run build --workspace admin`
}
