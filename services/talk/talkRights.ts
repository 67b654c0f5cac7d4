import { canSendEvent, PRIORITY_TARGET } from "@oncans/protocol"
import { selectIsCapturing } from "@/stores/audio"
import { selectIsConnected } from "@/stores/connection"
import type { Stores } from "@/stores/createStores"

/** Whether the user's voice can reach the server now. */
export function canTransmit(stores: Stores): boolean {
  return (
    selectIsConnected(stores.connection.getState()) &&
    selectIsCapturing(stores.audio.getState())
  )
}

export function hasTalkRight(stores: Stores, keyId: string): boolean {
  const { role, lines } = stores.production.getState()
  if (keyId === PRIORITY_TARGET) return canSendEvent(role, "priorityStart")
  return lines.some((line) => line.id === keyId && line.canTalk)
}

export function canCallMember(stores: Stores, memberId: string): boolean {
  if (memberId === stores.production.getState().memberId) return false
  return stores.roster.getState().membersById.get(memberId)?.online ?? false
}
