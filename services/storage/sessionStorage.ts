import { sessionSchema } from "@oncans/protocol"
import * as z from "zod"
import type { ClientSession } from "@/stores/session"
import type { TokenStorage } from "../device/deviceAdapters"
import { deserializeState, serializeState } from "./storedState"

const SESSION_VERSION = 1

// The server restores a corrupt `role` or `expiresAt`, so neither signs the user out.
const storedSessionSchema = sessionSchema.extend({
  serverUrl: z.url({ protocol: /^https?$/ }),
  role: sessionSchema.shape.role.catch("crew"),
  expiresAt: sessionSchema.shape.expiresAt.catch(new Date(0).toISOString()),
  inviteCode: z.string().nullable().catch(null),
})

interface SessionStorage {
  readSession: () => Promise<ClientSession | null>
  /** null deletes the session. Resolves to false if the storage failed. */
  writeSession: (session: ClientSession | null) => Promise<boolean>
}

export function createSessionStorage(storage: TokenStorage): SessionStorage {
  // Writes are sequential, so that a slow one cannot undo a later sign-out.
  let lastWrite = Promise.resolve(true)

  async function writeValue(session: ClientSession | null): Promise<boolean> {
    try {
      if (session) {
        await storage.writeValue(serializeState(SESSION_VERSION, session))
      } else {
        await storage.deleteValue()
      }
      return true
    } catch {
      return false
    }
  }

  return {
    async readSession() {
      // Android cannot decrypt a value that was restored from another phone's backup.
      const text = await storage.readValue().catch(() => null)
      return storedSessionSchema.safeParse(deserializeState(text)).data ?? null
    },
    writeSession(session) {
      lastWrite = lastWrite.then(() => writeValue(session))
      return lastWrite
    },
  }
}
