import path from "node:path"

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..")
export const MODULE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  "modules/intercom-audio",
)
export const CORE_DIRECTORY = path.join(MODULE_DIRECTORY, "cpp")
export const CORE_TESTS_DIRECTORY = path.join(CORE_DIRECTORY, "__tests__")
export const BINDING_DIRECTORY = path.join(import.meta.dirname, "binding")
export const BUILD_DIRECTORY = path.join(import.meta.dirname, "build")
export const BINDING_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, "binding")
