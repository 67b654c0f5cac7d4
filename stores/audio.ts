import { createStore, type StoreApi } from "zustand/vanilla"
import type { AudioRoute, HeadsetRoute } from "@/utils/audioRoute"
import type { AudioFailure, PermissionStatus } from "@/utils/audioStatus"

export interface AudioState {
  status: "stopped" | "starting" | "running" | "interrupted" | "failed"
  /** Set while `failed`, and while `running` without the microphone (`microphoneUnavailable`). */
  failure: AudioFailure | null
  permission: PermissionStatus
  isPermissionSheetOpen: boolean
  /** The route that the system has confirmed. null while audio is stopped. */
  activeRoute: AudioRoute | null
  availableRoutes: readonly AudioRoute[]
  /** The most recently connected headset. */
  headset: HeadsetRoute | null
  /** The system moved audio from a connected headset to the loudspeaker, so playback is muted. */
  isHeadsetDropped: boolean
  /** A device without an earpiece has lost its headset, so playback is muted until `allowSpeaker`. */
  isSpeakerBlocked: boolean
}

export function createAudioStore(): StoreApi<AudioState> {
  return createStore<AudioState>(() => ({
    status: "stopped",
    failure: null,
    permission: "undetermined",
    isPermissionSheetOpen: false,
    activeRoute: null,
    availableRoutes: [],
    headset: null,
    isHeadsetDropped: false,
    isSpeakerBlocked: false,
  }))
}

export function selectIsCapturing(state: AudioState): boolean {
  return (
    state.status === "running" &&
    state.failure === null &&
    state.permission === "granted"
  )
}
