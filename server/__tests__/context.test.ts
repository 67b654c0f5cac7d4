import { describe, expect, it, onTestFinished, vi } from "vitest"
import { connectSocket } from "@/dev/socketClient/connect"
import { createProduction } from "@/dev/testServer"
import { DatabaseUnavailableError } from "../database/errors"
import { startSharedServer } from "./serverFixture"

const { admin, database } = await startSharedServer()

async function createLiveProduction() {
  const production = await createProduction(admin)
  const { id } = await production.addMember("Director")
  const socket = await connectSocket(await production.addGuest(id))
  return { production, socket }
}

/** Keeps a write queued at all times until the test ends. */
function startWriteBurst() {
  let isRunning = true
  const writers = [1, 2].map(async () => {
    while (isRunning) await database.write(() => Promise.resolve())
  })
  onTestFinished(async () => {
    isRunning = false
    await Promise.all(writers)
  })
}

describe("commitChanges", () => {
  it("updates phones when the commit's response was lost", async () => {
    const { production, socket } = await createLiveProduction()
    vi.spyOn(database, "write").mockImplementationOnce(async (work) => {
      await database.write(work)
      throw new DatabaseUnavailableError()
    })

    await expect(production.addMember("Jib")).rejects.toMatchObject({
      status: 503,
    })

    await expect.poll(() => socket.roster.size).toBe(2)
  })

  it("updates phones during a burst of writes that does not end", async () => {
    const { production, socket } = await createLiveProduction()
    startWriteBurst()

    await production.addMember("Jib")

    await expect.poll(() => socket.roster.size).toBe(2)
  })
})
