import type { KnownTally, Production } from "@oncans/protocol"
import type { AudioState } from "@/stores/audio"
import type { ConnectionStatus } from "@/stores/connection"
import type { Stores } from "@/stores/createStores"
import type { Preferences } from "@/stores/preferences"
import type { JoinForm } from "@/utils/joinForm"
import type { AudioSettings, LineSettings } from "@/utils/settings"
import type {
  AudioCapabilities,
  AudioLevels,
  StatusNotification,
} from "./device/audioEngine"

/** Outcomes appear in the join store. No method rejects. */
export interface JoinService {
  signIn: (form: JoinForm) => Promise<void>
  chooseProduction: (production: Production) => Promise<void>
  cancelProductionChoice: () => void
  /** Accepts an `intercom://join` link or the address of an invite page. */
  openInvite: (link: string) => Promise<void>
  retryInvite: () => Promise<void>
  answerConfirmation: (isAccepted: boolean) => void
  dismissError: () => void
}

export type AccountError =
  "serverUnreachable" | "serverUnavailable" | "lastAdministrator"

export interface AccountService {
  /** Resolves to null if the request fails. */
  fetchProductions: () => Promise<Production[] | null>
  switchProduction: (production: Production) => Promise<void>
  signOut: () => Promise<void>
  /** Resolves to null on success. After a failure, all local data is intact. */
  deleteData: () => Promise<AccountError | null>
}

export interface ConnectionService {
  /** Disconnects and keeps the sign-in. */
  leaveComms: () => void
  /** Connects now, unless already connected. */
  rejoinComms: () => void
}

/**
 * The on-screen keys. `keyId` is a line id or `PRIORITY_TARGET`.
 * Releasing or cancelling something that is not pressed does nothing.
 */
export interface TalkService {
  /**
   * `timestampMs` defaults to now. A touch passes the UI thread's time to both methods:
   * a blocked JavaScript thread receives separate presses as quickly as a double-tap.
   */
  pressKey: (keyId: string, timestampMs?: number) => void
  releaseKey: (keyId: string, timestampMs?: number) => void
  cancelKey: (keyId: string) => void
  toggleLatch: (keyId: string) => void

  /** Touch-down on a roster row. Suspends every other target. */
  pressMember: (memberId: string) => void
  /** The touch on the row has become a hold. Opens the private call. */
  holdMember: (memberId: string) => void
  releaseMember: (memberId: string) => void
  /** Before `holdMember` this is a scroll. After it, all talk ends. */
  cancelMember: (memberId: string) => void

  pressReply: () => void
  releaseReply: () => void
  cancelReply: () => void
  /** Opens or ends a private call without a hold, for screen readers. */
  togglePrivateLatch: (memberId: string) => void

  endAllTalk: () => void
}

/** Each method returns false if nothing was sent because the client is offline. */
export interface CommandService {
  sendCallSignal: (lineId: string) => boolean
  setTally: (memberId: string, tally: KnownTally) => boolean
  /** A null `memberId` counts everyone in. Throws unless `seconds` is an integer from 3 to 30. */
  startCountIn: (memberId: string | null, seconds: number) => boolean
  clearTalk: (memberId: string) => boolean
  removeMember: (memberId: string) => boolean
}

export interface SettingsService {
  updateAudio: (changes: Partial<AudioSettings>) => void
  updateLine: (lineId: string, changes: Partial<LineSettings>) => void
  updatePreferences: (changes: Partial<Preferences>) => void
}

export interface AudioService {
  capabilities: AudioCapabilities
  /** Reads the engine directly, so a meter causes no store update. */
  getLevels: () => AudioLevels
  getSystemVolume: () => number
  setSystemVolume: (volume: number) => void
  /** Starts audio again after an interruption or a failure. */
  resumeAudio: () => void
  /** Clears `isSpeakerBlocked`, so that comms play on the loudspeaker. */
  allowSpeaker: () => void
}

export interface PermissionService {
  /** Closes the permission sheet and shows the system prompt. */
  requestMicrophone: () => Promise<void>
  dismissSheet: () => void
  openSystemSettings: () => Promise<void>
}

export interface ControlsService {
  setTouchLocked: (isTouchLocked: boolean) => void
  /** Ends all talk. The check stops when talk starts or the app leaves the foreground. */
  startMicrophoneCheck: () => void
  stopMicrophoneCheck: () => void
  /** Ends all talk. For at most a minute, hardware keys are counted and open no talk. */
  startKeyTest: () => void
  stopKeyTest: () => void
}

export interface NotificationState {
  productionName: string
  connectionStatus: ConnectionStatus
  audioStatus: AudioState["status"]
  /** While true, the Talk action ends all talk. */
  isMicrophoneOpen: boolean
  /** The line that the Talk action latches. null while the user cannot talk. */
  talkLineName: string | null
}

export type NotificationFormatter = (
  state: NotificationState,
) => StatusNotification

export interface NotificationService {
  /** Call this before `Client.start`, and again when the language changes. */
  setFormatter: (formatNotification: NotificationFormatter) => void
}

/** All of the app's logic. Screens read the stores and call the services. */
export interface Client {
  stores: Stores
  join: JoinService
  account: AccountService
  connection: ConnectionService
  talk: TalkService
  commands: CommandService
  settings: SettingsService
  audio: AudioService
  permission: PermissionService
  controls: ControlsService
  notification: NotificationService
  /** Subscribes to the device, restores the sign-in and begins to open the initial link. */
  start: () => Promise<void>
  /** Disconnects and releases the device. Stored data stays, and `start` may follow. */
  stop: () => void
}
