import { emailSchema, MAX_PASSWORD_LENGTH } from "@oncans/protocol"
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "@oncans/protocol/admin"
import dotenv from "dotenv"
import { createInterface } from "node:readline"
import { parseArgs } from "node:util"
import { parseEnvironment } from "./config"
import { exitWithError, StartupError } from "./startupError"
import { saveAdministrator } from "./users/saveAdministrator"

const USAGE = "Usage: npm run create-admin -- --email ADDRESS"

function parseEmailArgument(): string {
  const { values } = parseArgs({
    options: { email: { type: "string" } },
    strict: false,
  })
  if (typeof values.email !== "string" || Object.keys(values).length > 1) {
    throw new StartupError(USAGE)
  }
  const result = emailSchema.safeParse(values.email)
  if (!result.success) {
    throw new StartupError(`--email: "${values.email}" is not an email address`)
  }
  return result.data
}

/** Reads one line. With no output stream, a terminal does not echo it. */
async function readPassword(): Promise<string> {
  const { stdin, stderr } = process
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY })
  if (stdin.isTTY) stderr.write("Password: ")
  try {
    for await (const line of lines) return line
    return ""
  } finally {
    lines.close()
    if (stdin.isTTY) stderr.write("\n")
  }
}

async function createAdmin(): Promise<void> {
  dotenv.config({ quiet: true })
  const email = parseEmailArgument()
  const { DATABASE_URL } = parseEnvironment(process.env)
  const password = await readPassword()
  if (!newPasswordSchema.safeParse(password).success) {
    throw new StartupError(
      `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
    )
  }

  const outcome = await saveAdministrator(DATABASE_URL, { email, password })
  console.log(
    outcome === "created"
      ? `Created the administrator ${email}`
      : `Reset the password of the administrator ${email}`,
  )
}

await createAdmin().catch(exitWithError)
