import { defineConfig } from "@playwright/test"
import path from "node:path"
import { getChromiumLaunchOptions } from "./dev/chromium"

const MICROPHONE_CLIP_PATH = path.join(
  import.meta.dirname,
  "dev/demo/clips/microphone.wav",
)

export default defineConfig({
  testDir: "e2e",
  tsconfig: "./tsconfig.json",
  globalSetup: "./e2e/support/globalSetup.ts",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: "en-GB",
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions([
      "--autoplay-policy=no-user-gesture-required",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${MICROPHONE_CLIP_PATH}`,
    ]),
  },
})
