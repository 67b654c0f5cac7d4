export interface SocketOptions {
  /** A `ws:` or `wss:` URL. */
  url: string
  /** Sent as the bearer header of the handshake. */
  token: string
  onOpen: () => void
  /** Receives text messages only. Binary messages go to the `AudioEngine`. */
  onText: (text: string) => void
  /** Called at most once. `code` is 1006 if the connection failed without a close frame. */
  onClose: (code: number) => void
}

export interface Socket {
  /**
   * Queues `text` ahead of every audio frame captured after this call.
   * Does nothing unless the socket is open.
   */
  sendText(text: string): void
  /** Stops audio transmission at once. Idempotent. */
  close(): void
}

export interface SocketFactory {
  /** Closes the previous socket, since one is open at a time. Never calls back synchronously. */
  openSocket(options: SocketOptions): Socket
}
