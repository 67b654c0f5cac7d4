import type {
  Socket,
  SocketFactory,
  SocketOptions,
} from "@/services/device/socket"

/** The audio side of the socket, which the native module keeps out of JavaScript. */
export interface AudioFrameSink {
  receiveFrame(bytes: Uint8Array): void
  handleSocketClose(): void
}

export class BrowserSocketFactory implements SocketFactory {
  private webSocket: WebSocket | null = null

  constructor(private readonly audioSink: AudioFrameSink) {}

  openSocket({ url, token, onOpen, onText, onClose }: SocketOptions): Socket {
    if (this.webSocket) this.closeSocket(this.webSocket)

    // A browser cannot set the bearer header on a WebSocket handshake.
    const authenticatedUrl = new URL(url)
    authenticatedUrl.searchParams.set("token", token)
    const webSocket = new WebSocket(authenticatedUrl)
    webSocket.binaryType = "arraybuffer"
    webSocket.onopen = onOpen
    webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data === "string") onText(data)
      else this.audioSink.receiveFrame(new Uint8Array(data))
    }
    webSocket.onclose = ({ code }) => {
      this.closeSocket(webSocket)
      onClose(code)
    }
    this.webSocket = webSocket

    return {
      sendText: (text) => {
        if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text)
      },
      close: () => this.closeSocket(webSocket),
    }
  }

  sendFrame(bytes: Uint8Array<ArrayBuffer>): void {
    if (this.webSocket?.readyState === WebSocket.OPEN)
      this.webSocket.send(bytes)
  }

  private closeSocket(webSocket: WebSocket): void {
    if (webSocket !== this.webSocket) return
    this.webSocket = null
    webSocket.close()
    this.audioSink.handleSocketClose()
  }
}
