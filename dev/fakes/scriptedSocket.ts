import {
  type ClientMessage,
  clientMessageSchema,
  type ServerMessage,
} from "@oncans/protocol"
import type {
  Socket,
  SocketFactory,
  SocketOptions,
} from "@/services/device/socket"

/** An in-memory socket whose server side is driven by a test. */
export class ScriptedSocket implements Socket {
  readonly sentMessages: ClientMessage[] = []
  readonly options: SocketOptions
  isClosed = false

  constructor(options: SocketOptions) {
    this.options = options
  }

  sendText(text: string): void {
    if (!this.isClosed)
      this.sentMessages.push(clientMessageSchema.parse(JSON.parse(text)))
  }

  close(): void {
    this.isClosed = true
  }

  /** Delivers after `close` too, as events that the native side had already queued do. */
  receiveMessage(message: ServerMessage): void {
    this.options.onText(JSON.stringify(message))
  }

  /** The default `code` is that of a connection that failed without a close frame. */
  receiveClose(code = 1006): void {
    this.isClosed = true
    this.options.onClose(code)
  }
}

export class ScriptedSocketFactory implements SocketFactory {
  readonly sockets: ScriptedSocket[] = []

  openSocket(options: SocketOptions): ScriptedSocket {
    this.sockets.at(-1)?.close()
    const socket = new ScriptedSocket(options)
    this.sockets.push(socket)
    return socket
  }

  getLatestSocket(): ScriptedSocket {
    const socket = this.sockets.at(-1)
    if (!socket) throw new Error("The client has not opened a socket")
    return socket
  }
}
