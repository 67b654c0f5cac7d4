import {
  type ClientMessage,
  configMessageSchema,
  CONNECTION_TIMEOUT_MS,
  type ServerMessage,
  serverMessageSchema,
  type Session,
} from "@oncans/protocol"
import { parseJson } from "@/utils/json"
import {
  getVersionMismatch,
  type VersionMismatch,
} from "@/utils/protocolVersion"
import { createSocketUrl } from "@/utils/serverAddress"
import type { DeviceAdapters } from "../device/deviceAdapters"
import { REQUEST_TIMEOUT_MS } from "../session/api"
import { createTimer } from "../timer"

/** A WebSocket close code, or the reason for which the client closed the socket. */
export type CloseReason = number | "timeout" | VersionMismatch

interface ServerSocketHandlers {
  onMessage: (message: ServerMessage) => void
  onClose: (reason: CloseReason) => void
}

export interface ServerSocket {
  sendMessage: (message: ClientMessage) => void
  /** No handler is called afterwards. */
  close: () => void
}

/** The only part of `config` that every protocol version shares. */
const versionSchema = configMessageSchema.pick({
  type: true,
  protocolVersion: true,
})

/** A congested link is never silent, but every tally on it arrives seconds late. */
function isLinkDelayed(message: ServerMessage): boolean {
  return (
    message.type === "heartbeat" &&
    (message.roundTripMs ?? 0) >= CONNECTION_TIMEOUT_MS
  )
}

/** Opens one connection, validates its messages and closes it when they stop or are late. */
export function openServerSocket(
  { socketFactory, timers }: DeviceAdapters,
  session: Session,
  { onMessage, onClose }: ServerSocketHandlers,
): ServerSocket {
  const timeoutTimer = createTimer(timers)
  let lastMessageMs = 0
  let isClosed = false

  const socket = socketFactory.openSocket({
    url: createSocketUrl(session.serverUrl, session.productionId),
    token: session.token,
    onOpen: handleOpen,
    onText: handleText,
    onClose: reportClose,
  })
  timeoutTimer.start(() => reportClose("timeout"), REQUEST_TIMEOUT_MS)

  function closeSocket(): void {
    isClosed = true
    timeoutTimer.cancel()
    socket.close()
  }

  function reportClose(reason: CloseReason): void {
    if (isClosed) return
    closeSocket()
    onClose(reason)
  }

  // Restarting the timer for each message would cost two native calls per message.
  function checkTimeout(): void {
    const remainingMs =
      lastMessageMs + CONNECTION_TIMEOUT_MS - timers.getMonotonicMs()
    if (remainingMs > 0) timeoutTimer.start(checkTimeout, remainingMs)
    else reportClose("timeout")
  }

  function handleOpen(): void {
    if (isClosed) return
    lastMessageMs = timers.getMonotonicMs()
    checkTimeout()
  }

  function handleText(text: string): void {
    if (isClosed) return
    lastMessageMs = timers.getMonotonicMs()

    const json = parseJson(text)
    const config = versionSchema.safeParse(json).data
    const mismatch = config && getVersionMismatch(config.protocolVersion)
    if (mismatch) {
      reportClose(mismatch)
      return
    }
    const message = serverMessageSchema.safeParse(json).data
    if (!message) return
    if (isLinkDelayed(message)) reportClose("timeout")
    else onMessage(message)
  }

  return {
    sendMessage: (message) => socket.sendText(JSON.stringify(message)),
    close: closeSocket,
  }
}
