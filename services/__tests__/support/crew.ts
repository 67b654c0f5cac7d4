import { decodeAudioFrame, encodeAudioFrame } from "@oncans/protocol"
import axios from "axios"
import { expect, onTestFinished } from "vitest"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { createNodeSocketFactory } from "@/dev/fakes/nodeSocket"
import { startFakeServer } from "@/dev/fakeServer/startFakeServer"
import { seedProduction } from "@/dev/seed/seedProduction"
import { TEST_PRODUCTION } from "@/dev/seed/testProduction"
import { createManualClock } from "@/server/live/__tests__/support/manualClock"
import { createClient } from "@/services/createClient"
import { flushPromises, getMember, getStatus, holdRow } from "./actions"

const MARKER_SPEECH = "marker"

/** Starts the fake server until the test ends. Its clock stands still, so no socket times out. */
export async function startProduction() {
  const server = await startFakeServer({ clock: createManualClock() })
  onTestFinished(() => server.close())
  return { server, ...(await seedProduction(server.admin, TEST_PRODUCTION)) }
}

/** Real HTTP that loses the next response for each path in `lostResponsePaths`. */
function createLossyHttpAdapter(lostResponsePaths) {
  return async (config) => {
    const response = await axios.getAdapter("http")(config)
    if (lostResponsePaths.delete(config.url)) {
      throw new Error(`The response from ${config.url} was lost`)
    }
    return response
  }
}

/**
 * Starts a complete client on real HTTP and a real socket, with a manual clock.
 * Its audio frames carry text in place of Opus, which the server does not inspect.
 */
export async function startPhone(initialUrl = "") {
  const heardSpeech: string[] = []
  const lostResponsePaths = new Set<string>()
  const socketFactory = createNodeSocketFactory({
    onFrame: (bytes) =>
      heardSpeech.push(
        new TextDecoder().decode(decodeAudioFrame(bytes)?.packet),
      ),
  })
  const adapters = {
    ...createFakeAdapters(),
    httpAdapter: createLossyHttpAdapter(lostResponsePaths),
    socketFactory,
  }
  adapters.links.initialUrl = initialUrl

  const client = createClient(adapters)
  onTestFinished(client.stop)
  await client.start()
  return { client, adapters, heardSpeech, lostResponsePaths }
}

export async function waitForStatus(phone, status) {
  await expect.poll(() => getStatus(phone)).toBe(status)
}

/** Waits for the connection to drop, then advances the clock to the next attempt. */
export async function finishBackoff(phone, delayMs) {
  await waitForStatus(phone, "reconnecting")
  phone.adapters.timers.advanceTime(delayMs)
}

/** Joins each member by invite, and waits until all of them see each other online. */
export async function joinPhones(...members) {
  const phones = await Promise.all(
    members.map(async ({ id, invite }) => ({
      id,
      ...(await startPhone(invite.appUrl)),
    })),
  )
  for (const phone of phones) {
    await expect
      .poll(() => phones.every(({ id }) => getMember(phone, id)?.online))
      .toBe(true)
  }
  return phones
}

/** Sends `speech` as the engine would send a frame captured now. */
export function captureSpeech({ adapters }, speech) {
  if (!adapters.audioEngine.isTransmitting()) return
  adapters.socketFactory.sendFrame(
    encodeAudioFrame({
      isLast: false,
      sourceId: 0,
      timestamp: 0,
      targets: adapters.audioEngine.talkTargets,
      packet: new TextEncoder().encode(speech),
    }),
  )
}

/**
 * Returns all that `listener` has heard, once everything from `talker` has arrived.
 * The proof is a marker sent in a private call, which leaves the talker's keys as they are.
 */
export async function collectSpeech(listener, talker) {
  await flushPromises()
  holdRow(talker, listener.id)
  captureSpeech(talker, MARKER_SPEECH)
  talker.client.talk.releaseMember(listener.id)
  await expect.poll(() => listener.heardSpeech).toContain(MARKER_SPEECH)
  return listener.heardSpeech
    .splice(0)
    .filter((speech) => speech !== MARKER_SPEECH)
}
