import dotenv from "dotenv"

/** Reads `name` from the environment, then from `.env`, without passing the file's other values to child processes. */
export function getEnvironmentValue(name: string): string | undefined {
  const { parsed } = dotenv.config({ quiet: true, processEnv: {} })
  return process.env[name] ?? parsed?.[name]
}
