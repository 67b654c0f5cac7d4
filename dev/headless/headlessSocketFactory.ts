import { once } from "node:events"
import { MAX_SERVER_MESSAGE_BYTES } from "@oncans/protocol"
import { WebSocket } from "ws"
import type {
  Socket,
  SocketFactory,
  SocketOptions,
} from "@/services/device/socket"
import type { NativeCore } from "./nativeBinding"

/** Passes text messages to the client and binary messages to the core. */
export class HeadlessSocketFactory implements SocketFactory {
  private socket: WebSocket | null = null

  constructor(private readonly core: NativeCore) {}

  openSocket(options: SocketOptions): Socket {
    this.closeSocket()
    const socket = new WebSocket(options.url, {
      headers: { Authorization: `Bearer ${options.token}` },
      maxPayload: MAX_SERVER_MESSAGE_BYTES,
      perMessageDeflate: false,
    })
    this.socket = socket
    const closeIfCurrent = (): void => {
      if (this.socket === socket) this.closeSocket()
    }

    socket.on("open", () => {
      this.core.setSocketOpen(true)
      options.onOpen()
    })
    socket.on("message", (data: Buffer, isBinary) => {
      if (this.socket !== socket) return
      if (isBinary) this.core.receiveFrame(data)
      else options.onText(data.toString())
    })
    socket.on("error", closeIfCurrent)
    socket.on("close", (code) => {
      closeIfCurrent()
      options.onClose(code)
    })

    return {
      sendText: (text) => sendIfOpen(socket, text),
      close: closeIfCurrent,
    }
  }

  sendFrame(frame: Uint8Array): void {
    sendIfOpen(this.socket, frame)
  }

  getQueuedByteCount(): number {
    return this.socket?.bufferedAmount ?? 0
  }

  /** Resolves once each side has received what the other had written. */
  async waitForRoundTrip(): Promise<void> {
    if (this.socket?.readyState !== WebSocket.OPEN) return
    this.socket.ping()
    await once(this.socket, "pong")
  }

  closeSocket(): void {
    this.core.setSocketOpen(false)
    this.socket?.close()
    this.socket = null
  }
}

function sendIfOpen(socket: WebSocket | null, data: string | Uint8Array): void {
  if (socket?.readyState === WebSocket.OPEN) socket.send(data)
}
