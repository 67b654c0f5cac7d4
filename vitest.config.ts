import { defaultExclude, defineConfig } from "vitest/config"

const HEADLESS_TESTS = "**/__tests__/**/*.headless.test.ts"
const INTEROP_TESTS = "**/__tests__/**/*.interop.test.ts"
const PLATFORM_TESTS = "**/__tests__/**/*.platform.test.ts"

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/__tests__/**/*.test.ts"],
          exclude: [
            ...defaultExclude,
            HEADLESS_TESTS,
            INTEROP_TESTS,
            PLATFORM_TESTS,
          ],
        },
      },
      { extends: true, test: { name: "headless", include: [HEADLESS_TESTS] } },
      { extends: true, test: { name: "interop", include: [INTEROP_TESTS] } },
      { extends: true, test: { name: "platform", include: [PLATFORM_TESTS] } },
    ],
  },
})
