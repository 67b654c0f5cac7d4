import {
  type ClientMessage,
  clientMessageSchema,
  type TalkMode,
} from "@oncans/protocol"
import * as z from "zod"
import { ApiError } from "../../http/apiError"
import type { Connection } from "../connection"
import type { LiveMember } from "../liveMember"
import type { LiveProduction } from "../liveProduction"
import { encodeMessage } from "../socket/sendBuffer"
import { applyMemberEvent } from "./events"

/** Applies one text message. A refused one changes nothing and is answered with `error`. */
export function handleClientText(
  production: LiveProduction,
  connection: Connection,
  text: string,
): void {
  try {
    const message = clientMessageSchema.parse(JSON.parse(text))
    applyMessage(production, connection, message)
  } catch (error) {
    connection.output.sendMessage({ type: "error", ...describeRefusal(error) })
  }
}

/** Rethrows an `error` that is not the client's fault. */
function describeRefusal(error: unknown): { code: string; message: string } {
  if (error instanceof SyntaxError) {
    return { code: "invalid_message", message: "The message is not JSON" }
  }
  if (error instanceof z.ZodError) {
    return { code: "invalid_message", message: z.prettifyError(error) }
  }
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message }
  }
  throw error
}

function applyMessage(
  production: LiveProduction,
  connection: Connection,
  message: ClientMessage,
): void {
  switch (message.type) {
    case "talk":
      setTalkMode(production, connection, message.lineId, message.mode)
      break
    case "private":
      setCallee(production, connection, message.targetId)
      break
    case "listen":
      requireLineRight(
        production,
        connection.member,
        message.lineId,
        "canListen",
      )
      connection.setListening(message.lineId, message.listenOn)
      production.updateRouting(connection)
      break
    case "callSignal":
      sendCallSignal(production, connection.member, message.lineId)
      break
    case "event":
      applyMemberEvent(production, connection, message.event)
      break
  }
}

function requireLineRight(
  production: LiveProduction,
  member: LiveMember,
  lineId: string,
  right: "canTalk" | "canListen",
): void {
  const line = production.getLine(lineId)
  if (!member.lines.get(line.id)?.[right]) {
    throw new ApiError("forbidden", `${right} is false for lineId "${lineId}"`)
  }
}

function setTalkMode(
  production: LiveProduction,
  { member, talk }: Connection,
  lineId: string,
  mode: TalkMode,
): void {
  const isOpen = mode !== "idle"
  if (isOpen) requireLineRight(production, member, lineId, "canTalk")
  // A release may cross the configuration change that took the line away.
  if (!member.lines.has(lineId)) return
  talk.setTargetOpen(lineId, isOpen)
  production.publishMember(member)
}

/** The call outlasts its callee's connection, so that lines never resume during private speech. */
function setCallee(
  production: LiveProduction,
  { member, talk }: Connection,
  targetId: string | null,
): void {
  if (targetId !== null && production.getMember(targetId) === member) {
    throw new ApiError("forbidden", `targetId "${targetId}" is the sender`)
  }
  talk.calleeId = targetId
  production.publishMember(member)
}

function sendCallSignal(
  production: LiveProduction,
  sender: LiveMember,
  lineId: string,
): void {
  requireLineRight(production, sender, lineId, "canTalk")
  const bytes = encodeMessage({ type: "callSignal", lineId, fromId: sender.id })
  for (const { member, output } of production.listConnections()) {
    if (member !== sender && member.lines.has(lineId)) {
      output.sendEncodedMessage(bytes)
    }
  }
}
