import type { EventRequest } from "@oncans/protocol"
import type { Clock } from "../clock"
import type { Connection } from "../connection"
import { encodeMessage } from "../socket/sendBuffer"

/** Adds the fields that only the server may set, and serializes the event once. */
export function sendEvent(
  receivers: Iterable<Connection>,
  event: EventRequest,
  fromId: string,
  clock: Clock,
): void {
  const sentAt = clock.getDate().toISOString()
  const bytes = encodeMessage({
    type: "event",
    event: { ...event, sentAt, fromId },
  })
  for (const { output } of receivers) output.sendEncodedMessage(bytes)
}
