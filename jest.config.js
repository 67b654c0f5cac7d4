/** Packages that publish JSX, Flow or ES modules only, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@lodev09",
  "@react-native",
  "@react-navigation",
  "expo",
  "react-native",
  "standard-navigation",
]

function createBabelTransform(callerOptions) {
  const caller = { name: "metro", bundler: "jest", ...callerOptions }
  return ["babel-jest", { presets: ["babel-preset-expo"], caller }]
}

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{app,components}/**/__tests__/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/app/__tests__/support/setup.ts"],
    transform: {
      "/node_modules/.*\\.[jt]sx?$": createBabelTransform({
        platform,
        isNodeModule: true,
      }),
      // With React Compiler, as in the release, so that render counts are the same.
      "\\.[jt]sx?$": createBabelTransform({
        platform,
        supportsReactCompiler: true,
      }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

export default {
  testTimeout: 120_000,
  projects: [createProject("ios"), createProject("android")],
}
