import type { AndroidModule, CommonModule } from "@/modules/intercom-audio"
import type { AudioEngine, AudioFailure } from "@/services/device/audioEngine"

export function createAudioEngine(
  commonModule: CommonModule,
  androidModule: AndroidModule | null,
): AudioEngine {
  const startResolvers: ((failure: AudioFailure | null) => void)[] = []
  const flushResolversByRevision = new Map<number, () => void>()
  let lineIds: string[] = []

  commonModule.addListener("onAudioStartResult", ({ failure }) => {
    startResolvers.shift()?.(failure)
  })

  commonModule.addListener("onTalkFlushed", (event) => {
    for (const [revision, resolve] of flushResolversByRevision) {
      if (revision > event.revision) break
      flushResolversByRevision.delete(revision)
      resolve()
    }
  })

  return {
    capabilities: {
      hasVolumeKeyTalk: androidModule !== null,
      hasHeadsetButtonTalk: true,
      canSetSystemVolume: androidModule !== null,
    },

    startAudio: ({ captureEnabled }) =>
      new Promise((resolve) => {
        commonModule.startAudio(captureEnabled)
        startResolvers.push(resolve)
      }),
    stopAudio: () => commonModule.stopAudio(),

    setTalkTargets: (targets) =>
      new Promise((resolve) => {
        const revision = commonModule.setTalkTargets(targets)
        flushResolversByRevision.set(revision, resolve)
      }),
    setCaptureSettings: (settings) =>
      commonModule.setCaptureSettings(
        settings.micGainDb,
        settings.noiseGateDb,
        settings.sidetoneGain,
        settings.transmitContinuously,
      ),
    setPlaybackMix: ({ lineGains, isMuted }) => {
      lineIds = Object.keys(lineGains)
      commonModule.setPlaybackMix(lineIds, Object.values(lineGains), isMuted)
    },
    playTones: (tones) =>
      commonModule.playTones(
        tones.map((tone) => tone.frequencyHz),
        tones.map((tone) => tone.durationMs),
      ),
    getLevels: () => ({
      microphoneDb: commonModule.getMicrophoneLevelDb(),
      lineDb: Object.fromEntries(
        lineIds.map((lineId) => [lineId, commonModule.getLineLevelDb(lineId)]),
      ),
    }),

    selectRoute: (route) => commonModule.selectRoute(route),
    setHardwareKeysEnabled: (isEnabled) =>
      commonModule.setHardwareKeysEnabled(isEnabled),
    getSystemVolume: () => commonModule.getSystemVolume(),
    setSystemVolume: (volume) => androidModule?.setSystemVolume(volume),
    setNotification: (notification) =>
      commonModule.setNotification(notification),

    addListener: (listener) => {
      const subscription = commonModule.addListener("onAudioEvent", listener)
      return () => subscription.remove()
    },
  }
}
