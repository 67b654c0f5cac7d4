import expoConfig from "eslint-config-expo/flat.js"
import prettierConfig from "eslint-config-prettier/flat"
import i18next from "eslint-plugin-i18next"
import { defineConfig, globalIgnores } from "eslint/config"
import typescriptEslint from "typescript-eslint"

const TEST_FILES = ["**/__tests__/**/*.{ts,tsx}", "e2e/**/*.ts"]

/** For each top-level directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  "index.ts": ["app", "adapters"],
  app: ["components", "services", "stores", "utils", "protocol"],
  components: ["services", "stores", "utils", "protocol"],
  services: ["stores", "utils", "protocol"],
  stores: ["utils", "protocol"],
  utils: ["protocol"],
  adapters: ["modules", "services", "utils", "protocol"],
  modules: ["services", "utils", "protocol"],
  protocol: [],
  server: ["protocol"],
  admin: ["protocol"],
  dev: ["app", "services", "stores", "utils", "protocol", "server"],
  bench: ["dev", "services", "stores", "utils", "protocol", "server"],
}

const importZones = Object.entries(ALLOWED_IMPORTS).map(
  ([target, allowed]) => ({
    target,
    from: [...Object.keys(ALLOWED_IMPORTS), "e2e"].filter(
      (directory) => directory !== target && !allowed.includes(directory),
    ),
    message: "See the import boundaries in docs/architecture.md.",
  }),
)

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/build",
    "**/.expo",
    "android",
    "ios",
    "test-results",
  ]),
  expoConfig,
  {
    settings: { react: { version: "19" } },
    // The type checker reports these faults.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["{services,stores}/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)",
              message:
                "services/ and stores/ also run in Node. Use DeviceAdapters.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{app,components,admin}/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "accessibilityHint",
              "accessibilityLabel",
              "alt",
              "aria-label",
              "confirmLabel",
              "description",
              "label",
              "message",
              "placeholder",
              "title",
            ],
          },
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "*.config.ts"],
    languageOptions: {
      parserOptions: {
        projectService: false,
        project: "./tsconfig.tests.json",
      },
    },
    // Tests have no type annotations, so their parameters are implicitly `any`.
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-unsafe-argument": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
      "@typescript-eslint/no-unsafe-call": "off",
      "@typescript-eslint/no-unsafe-member-access": "off",
      "@typescript-eslint/no-unsafe-return": "off",
      "@typescript-eslint/restrict-plus-operands": "off",
      "@typescript-eslint/restrict-template-expressions": "off",
    },
  },
  {
    files: ["e2e/**/*.ts"],
    // Playwright requires the object pattern in a fixture that uses no other fixture.
    rules: {
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  prettierConfig,
])
