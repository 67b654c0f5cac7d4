import Constants from "expo-constants"
import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import { androidModule, commonModule } from "@/modules/intercom-audio"
import type { DeviceAdapters } from "@/services/device/deviceAdapters"
import { createAudioEngine } from "./audioEngine"
import { replaceDefaultBackAction } from "./backButton"
import { foregroundMonitor } from "./foregroundMonitor"
import { keepAwake } from "./keepAwake"
import { links } from "./links"
import { microphonePermission } from "./microphonePermission"
import { createNetworkMonitor } from "./networkMonitor"
import { createSocketFactory } from "./socketFactory"
import { createSettingsStorage, tokenStorage } from "./storage"
import { createAndroidTimers, iosTimers } from "./timers"
import { createAndroidVibration, createIosVibration } from "./vibration"

/** Call it once: the adapters listen to the native module for the life of the runtime. */
export function createNativeAdapters(): DeviceAdapters {
  if (androidModule) replaceDefaultBackAction(androidModule)
  const timers = androidModule ? createAndroidTimers(androidModule) : iosTimers

  return {
    audioEngine: createAudioEngine(commonModule, androidModule),
    socketFactory: createSocketFactory(commonModule),
    httpAdapter: "xhr",
    timers,
    tokenStorage,
    settingsStorage: createSettingsStorage(),
    networkMonitor: createNetworkMonitor(androidModule),
    foregroundMonitor,
    keepAwake,
    microphonePermission,
    links,
    vibration: androidModule
      ? createAndroidVibration(androidModule)
      : createIosVibration(timers),
    systemInfo: {
      appVersion: Constants.expoConfig?.version ?? "",
      getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    },
    createUuid: randomUUID,
  }
}
