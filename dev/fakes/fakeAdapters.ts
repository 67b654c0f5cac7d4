import { randomUUID } from "node:crypto"
import type { DeviceAdapters } from "@/services/device/deviceAdapters"
import { FakeAudioEngine } from "./fakeAudioEngine"
import { createScriptedHttp, type ScriptedHttp } from "./scriptedHttp"
import { ScriptedSocketFactory } from "./scriptedSocket"
import { createFakeSettingsStorage, FakeTokenStorage } from "./storage"
import {
  FakeForegroundMonitor,
  FakeKeepAwake,
  FakeLinks,
  FakeMicrophonePermission,
  FakeNetworkMonitor,
  FakeVibration,
} from "./systemAdapters"
import { ManualTimers } from "./timers"

export interface FakeAdapters extends DeviceAdapters {
  audioEngine: FakeAudioEngine
  socketFactory: ScriptedSocketFactory
  /** The script behind `httpAdapter`. */
  http: ScriptedHttp
  timers: ManualTimers
  tokenStorage: FakeTokenStorage
  networkMonitor: FakeNetworkMonitor
  foregroundMonitor: FakeForegroundMonitor
  keepAwake: FakeKeepAwake
  microphonePermission: FakeMicrophonePermission
  links: FakeLinks
  vibration: FakeVibration
}

/** A fresh install with the microphone granted. Nothing in it uses the network or real time. */
export function createFakeAdapters(): FakeAdapters {
  const http = createScriptedHttp()
  return {
    audioEngine: new FakeAudioEngine(),
    socketFactory: new ScriptedSocketFactory(),
    http,
    httpAdapter: http.adapter,
    timers: new ManualTimers(),
    tokenStorage: new FakeTokenStorage(),
    settingsStorage: createFakeSettingsStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    foregroundMonitor: new FakeForegroundMonitor(),
    keepAwake: new FakeKeepAwake(),
    microphonePermission: new FakeMicrophonePermission(),
    links: new FakeLinks(),
    vibration: new FakeVibration(),
    systemInfo: { appVersion: "1.0.0", getLanguageTags: () => ["en-GB"] },
    createUuid: randomUUID,
  }
}
