import type { AxiosAdapter } from "axios"
import type { PermissionStatus } from "@/utils/audioStatus"
import type { Unsubscribe } from "@/utils/subscription"
import type { AudioEngine } from "./audioEngine"
import type { SocketFactory } from "./socket"

export type CancelTimer = () => void

/** Timers that run while the screen is locked. React Native's stop then on Android. */
export interface Timers {
  startTimer(callback: () => void, delayMs: number): CancelTimer
  getMonotonicMs(): number
  getEpochMs(): number
}

/** Encrypted storage for one value: the serialized sign-in, which contains the token. */
export interface TokenStorage {
  readValue(): Promise<string | null>
  writeValue(value: string): Promise<void>
  deleteValue(): Promise<void>
}

/** Synchronous key-value storage for settings and the cached lines and roster. */
export interface SettingsStorage {
  getItem(key: string): string | null
  setItem(key: string, value: string): void
  removeItem(key: string): void
  getAllKeys(): string[]
}

export interface NetworkState {
  /** Whether any network interface is up. Says nothing about the internet. */
  isConnected: boolean
}

export interface NetworkMonitor {
  addListener(listener: (state: NetworkState) => void): Unsubscribe
  /**
   * While `isPreferred`, traffic uses Wi-Fi if the phone has it, even without internet
   * access. Otherwise Android sends requests for a venue's server over mobile data.
   * Resolves when the choice applies, and never rejects.
   */
  setWifiPreferred(isPreferred: boolean): Promise<void>
}

export interface ForegroundMonitor {
  isForeground(): boolean
  addListener(listener: (isForeground: boolean) => void): Unsubscribe
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void
}

export type { PermissionStatus }

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>
}

export interface Links {
  /** The URL that started the app, or null. */
  getInitialUrl(): Promise<string | null>
  addListener(listener: (url: string) => void): Unsubscribe
  openSystemSettings(): Promise<void>
}

export interface Vibration {
  /** `patternMs` alternates vibration and pause durations, starting with a vibration. */
  playPattern(patternMs: readonly number[]): void
}

export interface SystemInfo {
  appVersion: string
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[]
}

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface DeviceAdapters {
  audioEngine: AudioEngine
  socketFactory: SocketFactory
  /** The transport of axios: "xhr" on a phone, "http" in Node. */
  httpAdapter: "xhr" | "http" | AxiosAdapter
  timers: Timers
  tokenStorage: TokenStorage
  settingsStorage: SettingsStorage
  networkMonitor: NetworkMonitor
  foregroundMonitor: ForegroundMonitor
  keepAwake: KeepAwake
  microphonePermission: MicrophonePermission
  links: Links
  vibration: Vibration
  systemInfo: SystemInfo
  /** Returns a UUID from a cryptographically secure source. */
  createUuid: () => string
}
