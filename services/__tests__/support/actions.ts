import { setImmediate } from "node:timers/promises"
import { createInviteLink } from "@oncans/protocol"
import { createFakeAdapters } from "@/dev/fakes/fakeAdapters"
import { SERVER_URL } from "@/dev/fakes/sampleProduction"
import {
  createScriptedClient,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import { selectTalkMode } from "@/stores/talk"

export const INVITE_LINK = createInviteLink(SERVER_URL, "invite-code")

/** Resolves after every promise that waits on nothing but the fakes. */
export function flushPromises() {
  return setImmediate()
}

/** Returns a connected scripted client with `audioSettings` applied. */
export async function createClientWithSettings(audioSettings, options = {}) {
  const phone = await createScriptedClient(options)
  phone.client.settings.updateAudio(audioSettings)
  await flushPromises()
  return phone
}

export async function createGuestClient() {
  const phone = await startScriptedClient()
  await phone.client.join.openInvite(INVITE_LINK)
  phone.server.acceptConnection()
  return phone
}

/** Starts a new client on the same storage. Its connection has not been accepted yet. */
export function restartApp({ client, adapters }, { initialUrl = "" } = {}) {
  client.stop()
  const { tokenStorage, settingsStorage } = adapters
  const newAdapters = { ...createFakeAdapters(), tokenStorage, settingsStorage }
  newAdapters.links.initialUrl = initialUrl
  return startScriptedClient({ adapters: newAdapters })
}

/** Keeps requests to `route` pending until the returned function is given their response. */
export function deferResponse({ adapters }, route) {
  let resolveResponse
  adapters.http.setResponse(
    route,
    new Promise((resolve) => (resolveResponse = resolve)),
  )
  return async (response) => {
    resolveResponse(response)
    await flushPromises()
  }
}

export function getRequests({ adapters }, route) {
  return adapters.http.requests.filter((request) => request.route === route)
}

export function getMode({ client }, keyId) {
  return selectTalkMode(client.stores.talk.getState(), keyId)
}

export function getTargets({ adapters }) {
  return adapters.audioEngine.talkTargets
}

export function getGain({ adapters }, lineId) {
  return adapters.audioEngine.playbackMix.lineGains[lineId]
}

export function getStatus({ client }) {
  return client.stores.connection.getState().status
}

export function getSession({ client }) {
  return client.stores.session.getState().session
}

export function getJoinError({ client }) {
  return client.stores.join.getState().error
}

export function getMember({ client }, memberId) {
  return client.stores.roster.getState().membersById.get(memberId)
}

export function getLineNames({ client }) {
  return client.stores.production.getState().lines.map((line) => line.name)
}

export function getSentMessages({ server }) {
  return server.getSocket().sentMessages
}

export function tapKey({ client, adapters }, keyId, durationMs = 50) {
  client.talk.pressKey(keyId)
  adapters.timers.advanceTime(durationMs)
  client.talk.releaseKey(keyId)
}

export function doubleTapKey(phone, keyId, gapMs = 100) {
  tapKey(phone, keyId)
  phone.adapters.timers.advanceTime(gapMs)
  tapKey(phone, keyId)
}

export function holdRow({ client }, memberId) {
  client.talk.pressMember(memberId)
  client.talk.holdMember(memberId)
}

function emitVolumeKey({ adapters }, isDown) {
  const timestampMs = adapters.timers.getMonotonicMs()
  adapters.audioEngine.emitEvent({ type: "volumeKey", isDown, timestampMs })
}

export function pressVolumeKey(phone) {
  emitVolumeKey(phone, true)
}

export function releaseVolumeKey(phone) {
  emitVolumeKey(phone, false)
}

export function clickHeadsetButton({ adapters }) {
  adapters.audioEngine.emitEvent({ type: "headsetButton" })
}

export async function connectHeadset({ adapters }, headset) {
  adapters.audioEngine.connectHeadset(headset)
  await flushPromises()
}

/** Drops the scripted connection and accepts the first retry. */
export function reconnectClient({ adapters, server }) {
  server.closeConnection()
  adapters.timers.advanceTime(1000)
  server.acceptConnection()
}
