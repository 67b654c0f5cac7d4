import { MAX_SERVER_MESSAGE_BYTES } from "@oncans/protocol"
import { WebSocket } from "ws"
import type { SocketFactory } from "@/services/device/socket"

/** The audio side of the socket, which is native code on a phone. */
interface FrameSink {
  onFrame: (frame: Uint8Array) => void
  onOpen?: () => void
  /** Called once for each socket, whichever side closed it, before the client is told. */
  onClose?: () => void
}

export interface NodeSocketFactory extends SocketFactory {
  /** Does nothing unless a socket is open. */
  sendFrame: (frame: Uint8Array) => void
  getCurrentSocket: () => WebSocket | null
}

/** A real WebSocket for clients that run in Node. */
export function createNodeSocketFactory(sink: FrameSink): NodeSocketFactory {
  let currentSocket: WebSocket | null = null

  function sendData(socket: WebSocket | null, data: string | Uint8Array): void {
    if (socket?.readyState === WebSocket.OPEN) socket.send(data)
  }

  function closeSocket(socket: WebSocket): void {
    if (socket !== currentSocket) return
    currentSocket = null
    socket.close()
    sink.onClose?.()
  }

  return {
    sendFrame: (frame) => sendData(currentSocket, frame),
    getCurrentSocket: () => currentSocket,
    openSocket({ url, token, onOpen, onText, onClose }) {
      if (currentSocket) closeSocket(currentSocket)
      const socket = new WebSocket(url, {
        headers: { Authorization: `Bearer ${token}` },
        maxPayload: MAX_SERVER_MESSAGE_BYTES,
        perMessageDeflate: false,
      })
      currentSocket = socket

      socket.on("open", () => {
        sink.onOpen?.()
        onOpen()
      })
      socket.on("message", (data: Buffer, isBinary) => {
        if (socket !== currentSocket) return
        if (isBinary) sink.onFrame(data)
        else onText(data.toString())
      })
      // `close` follows every error, with code 1006.
      socket.on("error", () => undefined)
      socket.on("close", (code) => {
        closeSocket(socket)
        onClose(code)
      })

      return {
        sendText: (text) => sendData(socket, text),
        close: () => closeSocket(socket),
      }
    },
  }
}
