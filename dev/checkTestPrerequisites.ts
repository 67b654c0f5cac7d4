import { exitWithError, StartupError } from "@oncans/server/startupError"
import { getChromiumLaunchOptions } from "./chromium"
import { createTemporaryDatabase } from "./testServer/databases"

async function checkPrerequisites(): Promise<void> {
  getChromiumLaunchOptions()
  const database = await createTemporaryDatabase().catch((cause: unknown) => {
    throw new StartupError(
      "The tests need PostgreSQL at DATABASE_URL (default postgres://localhost/postgres), and a role with CREATEDB",
      cause,
    )
  })
  await database.drop()
}

await checkPrerequisites().catch(exitWithError)
