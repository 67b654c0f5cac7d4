import {
  countInSecondsSchema,
  type EventRequest,
  MAX_COUNT_IN_SECONDS,
  MIN_COUNT_IN_SECONDS,
} from "@oncans/protocol"
import type { CommandService } from "../client"
import type { SendMessage } from "./connection"

/** The server checks the rights. Nothing is queued offline, since a late cue is a wrong cue. */
export function createCommandService(sendMessage: SendMessage): CommandService {
  function sendEvent(event: EventRequest): boolean {
    return sendMessage({ type: "event", event })
  }

  return {
    sendCallSignal: (lineId) => sendMessage({ type: "callSignal", lineId }),
    setTally: (targetId, value) =>
      sendEvent({ type: "tally", targetId, value }),
    startCountIn(targetId, seconds) {
      if (!countInSecondsSchema.safeParse(seconds).success) {
        throw new RangeError(
          `seconds must be an integer from ${MIN_COUNT_IN_SECONDS} to ${MAX_COUNT_IN_SECONDS}, received ${seconds}`,
        )
      }
      return sendEvent({ type: "countIn", targetId, value: seconds })
    },
    clearTalk: (targetId) =>
      sendEvent({ type: "clearTalk", targetId, value: "" }),
    removeMember: (targetId) =>
      sendEvent({ type: "remove", targetId, value: "" }),
  }
}
