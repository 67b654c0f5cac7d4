import { setTimeout } from "node:timers/promises"
import type { Client } from "@/services/client"
import { createClient } from "@/services/createClient"
import { canTransmit } from "@/services/talk/talkRights"
import { createFakeAdapters } from "../fakes/fakeAdapters"
import { SYSTEM_TIMERS } from "../fakes/timers"
import type { HeadlessAudio } from "./headlessAudio"

const CONNECT_TIMEOUT_MS = 30_000
const POLL_INTERVAL_MS = 1

/**
 * Starts the app's services and stores on `audio` and real HTTP, and opens `inviteUrl`.
 * Resolves once the client can talk. The caller stops the client.
 */
export async function joinHeadlessClient(
  inviteUrl: string,
  { audioEngine, socketFactory }: HeadlessAudio,
  timers = SYSTEM_TIMERS,
): Promise<Client> {
  const client = createClient({
    ...createFakeAdapters(),
    httpAdapter: "http",
    audioEngine,
    socketFactory,
    timers,
  })
  await client.start()
  await client.join.openInvite(inviteUrl)

  const timeout = AbortSignal.timeout(CONNECT_TIMEOUT_MS)
  while (!canTransmit(client.stores)) {
    const { error } = client.stores.join.getState()
    if (error !== null || timeout.aborted) {
      client.stop()
      throw new Error(
        `Joining by inviteUrl failed: ${error ?? `no connection within ${CONNECT_TIMEOUT_MS} ms`}`,
      )
    }
    await setTimeout(POLL_INTERVAL_MS)
  }
  return client
}
