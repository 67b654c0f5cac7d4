import type { Stores } from "@/stores/createStores"
import { selectIsMicrophoneOpen } from "@/stores/talk"
import { chooseRoute } from "@/utils/audioRoute"
import { getLineGain } from "@/utils/playbackGain"
import type { ClientContext } from "../context"
import type { CaptureSettings } from "../device/audioEngine"
import { canTransmit } from "../talk/talkRights"
import { watchStores } from "../watchStores"

function getCaptureSettings(stores: Stores): CaptureSettings {
  const { micGainDb, noiseGateDb, sidetone, micAlwaysOn } =
    stores.settings.getState().audio
  const { activeRoute } = stores.audio.getState()
  const { isMicrophoneCheckActive, keyTest } = stores.controls.getState()
  // Sidetone on the loudspeaker causes feedback, and an unconfirmed route may be that.
  const isSidetoneSafe = activeRoute !== null && activeRoute !== "speaker"
  const isTesting = isMicrophoneCheckActive || keyTest !== null
  return {
    micGainDb,
    noiseGateDb,
    sidetoneGain: isSidetoneSafe ? sidetone / 100 : 0,
    transmitContinuously: micAlwaysOn && canTransmit(stores) && !isTesting,
  }
}

function getLineGains(stores: Stores): Record<string, number> {
  const settings = stores.settings.getState()
  const { incomingCalls } = stores.calls.getState()
  const { lines } = stores.production.getState()
  return Object.fromEntries(
    lines.map((line) => [line.id, getLineGain(line, settings, incomingCalls)]),
  )
}

/** Comms must never play aloud on set because the system changed the route. */
function isSpeakerUnintended(stores: Stores): boolean {
  const { activeRoute, availableRoutes, isHeadsetDropped, isSpeakerBlocked } =
    stores.audio.getState()
  if (activeRoute !== "speaker") return false
  if (isHeadsetDropped || isSpeakerBlocked) return true
  const { route } = stores.settings.getState().audio
  return chooseRoute(null, route, availableRoutes) !== "speaker"
}

function isPlaybackMuted(stores: Stores): boolean {
  if (isSpeakerUnintended(stores)) return true
  return (
    stores.settings.getState().audio.muteHeadsetWhileTalking &&
    selectIsMicrophoneOpen(stores.talk.getState())
  )
}

function applyPlaybackMix({ adapters, stores }: ClientContext): void {
  adapters.audioEngine.setPlaybackMix({
    lineGains: getLineGains(stores),
    isMuted: isPlaybackMuted(stores),
  })
}

export function applyEngineSettings(context: ClientContext): void {
  context.adapters.audioEngine.setCaptureSettings(
    getCaptureSettings(context.stores),
  )
  applyPlaybackMix(context)
}

/** Passes each change of a level, a ducking or a capture setting to the engine. */
export function followEngineSettings(context: ClientContext): void {
  const { adapters, stores } = context
  watchStores(
    [stores.settings, stores.audio, stores.controls, stores.connection],
    () => getCaptureSettings(stores),
    (settings) => adapters.audioEngine.setCaptureSettings(settings),
  )
  watchStores(
    [stores.settings, stores.calls, stores.production],
    () => getLineGains(stores),
    () => applyPlaybackMix(context),
  )
  watchStores(
    [stores.settings, stores.audio, stores.talk],
    () => isPlaybackMuted(stores),
    () => applyPlaybackMix(context),
  )
}
