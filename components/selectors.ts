import {
  canSendEvent,
  type EventType,
  type Line,
  type Member,
  type Tally,
} from "@oncans/protocol"
import { selectIsCapturing } from "@/stores/audio"
import { selectIsConnected } from "@/stores/connection"
import type { AudioSettings } from "@/utils/settings"
import { useClientState } from "./clientContext"

export function useIsConnected(): boolean {
  return useClientState("connection", selectIsConnected)
}

/** Whether a press on a talk key would open the microphone. */
export function useCanTalk(): boolean {
  const isConnected = useIsConnected()
  const isCapturing = useClientState("audio", selectIsCapturing)
  return isConnected && isCapturing
}

export function useCanSendEvent(eventType: EventType): boolean {
  return useClientState("production", ({ role }) =>
    canSendEvent(role, eventType),
  )
}

export function useLines(): readonly Line[] {
  return useClientState("production", (state) => state.lines)
}

/** null until the first configuration has arrived. */
export function useOwnMemberId(): string | null {
  return useClientState("production", (state) => state.memberId)
}

export function useOwnTally(): Tally {
  return useClientState("roster", (state) => state.ownTally)
}

export function useMember(memberId: string | null): Member | undefined {
  return useClientState("roster", (state) =>
    memberId ? state.membersById.get(memberId) : undefined,
  )
}

export function useMemberName(
  memberId: string | null | undefined,
): string | undefined {
  return useClientState("roster", (state) =>
    memberId ? state.membersById.get(memberId)?.displayName : undefined,
  )
}

export function useAudioSetting<Key extends keyof AudioSettings>(
  key: Key,
): AudioSettings[Key] {
  return useClientState("settings", (state) => state.audio[key])
}

export function useIsTouchLocked(): boolean {
  return useClientState("controls", (state) => state.isTouchLocked)
}
