import type {
  ForegroundMonitor,
  KeepAwake,
  Links,
  MicrophonePermission,
  NetworkMonitor,
  NetworkState,
  PermissionStatus,
  Vibration,
} from "@/services/device/deviceAdapters"
import { createListenerSet } from "./listenerSet"

export class FakeNetworkMonitor implements NetworkMonitor {
  isWifiPreferred = false
  private readonly listeners = createListenerSet<NetworkState>()
  readonly addListener = this.listeners.addListener

  setWifiPreferred(isPreferred: boolean): Promise<void> {
    this.isWifiPreferred = isPreferred
    return Promise.resolve()
  }

  setConnected(isConnected: boolean): void {
    this.listeners.emitEvent({ isConnected })
  }
}

export class FakeForegroundMonitor implements ForegroundMonitor {
  private isAppForeground = true
  private readonly listeners = createListenerSet<boolean>()
  readonly addListener = this.listeners.addListener

  isForeground(): boolean {
    return this.isAppForeground
  }

  setForeground(isForeground: boolean): void {
    this.isAppForeground = isForeground
    this.listeners.emitEvent(isForeground)
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled
  }
}

export class FakeMicrophonePermission implements MicrophonePermission {
  status: PermissionStatus = "granted"
  /** What the user chooses in the system prompt. */
  promptAnswer: PermissionStatus = "granted"

  getStatus(): Promise<PermissionStatus> {
    return Promise.resolve(this.status)
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.status === "undetermined") this.status = this.promptAnswer
    return this.getStatus()
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null
  systemSettingsOpenCount = 0
  private readonly listeners = createListenerSet<string>()
  readonly addListener = this.listeners.addListener
  /** Opens a link while the app is running. */
  readonly openUrl = this.listeners.emitEvent

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl)
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1
    return Promise.resolve()
  }
}

export class FakeVibration implements Vibration {
  readonly playedPatterns: (readonly number[])[] = []

  playPattern(patternMs: readonly number[]): void {
    this.playedPatterns.push(patternMs)
  }
}
