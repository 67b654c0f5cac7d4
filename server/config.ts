import { readFileSync } from "node:fs"
import { createSecureContext } from "node:tls"
import { parseIntoClientConfig } from "pg-connection-string"
import * as z from "zod"
import { StartupError } from "./startupError"

const MAX_PORT = 65_535
const MIN_METRICS_TOKEN_LENGTH = 16

const proxyListSchema = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))

/** `URL` would refuse PostgreSQL's form for a Unix socket, postgres://USER@/NAME?host=PATH. */
function isDatabaseUrl(url: string): boolean {
  try {
    parseIntoClientConfig(url)
  } catch {
    return false
  }
  return /^postgres(ql)?:\/\//.test(url)
}

const environmentSchema = z.object({
  DATABASE_URL: z.stringFormat("databaseUrl", isDatabaseUrl, {
    error: "must be a URL such as postgres://oncans:PASSWORD@localhost/oncans",
  }),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce
    .number({ error: `must be an integer from 0 to ${MAX_PORT}` })
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(8080),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be a URL such as https://comms.example.com",
    })
    .transform((url) => new URL(url))
    .refine((url) => url.href === `${url.origin}/`, {
      error: "must have no path, query or credentials",
    })
    .transform((url) => url.origin)
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyListSchema], {
      error: "must be true, false or a comma-separated list of IP addresses",
    })
    .default(false),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(["trace", "debug", "info", "warn", "error", "fatal", "silent"]),
    )
    .default("info"),
  METRICS_TOKEN: z.string().min(MIN_METRICS_TOKEN_LENGTH).optional(),
})

type Environment = z.infer<typeof environmentSchema>

/** An empty variable counts as unset. Errors omit values, which can hold passwords. */
export function parseEnvironment(variables: NodeJS.Dict<string>): Environment {
  const entries = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value)
  const result = environmentSchema.safeParse(Object.fromEntries(entries))
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    )
    throw new StartupError(problems.join("\n"))
  }
  return result.data
}

function readTlsFile(variableName: string, path: string | undefined): Buffer {
  if (path === undefined) {
    throw new StartupError(
      `${variableName}: TLS needs both TLS_CERT_FILE and TLS_KEY_FILE`,
    )
  }
  try {
    return readFileSync(path)
  } catch (cause) {
    throw new StartupError(`${variableName}: cannot read the file`, cause)
  }
}

export function loadTlsFiles({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Environment): { cert: Buffer; key: Buffer } | undefined {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return undefined
  const cert = readTlsFile("TLS_CERT_FILE", TLS_CERT_FILE)
  const key = readTlsFile("TLS_KEY_FILE", TLS_KEY_FILE)
  try {
    createSecureContext({ cert, key })
  } catch (cause) {
    throw new StartupError(
      "TLS_CERT_FILE and TLS_KEY_FILE: must be a matching PEM certificate and key",
      cause,
    )
  }
  return { cert, key }
}
