import type { Server } from "node:net"
import { setImmediate } from "node:timers/promises"

type SessionCallback = (error: null, session: null) => void

/**
 * Runs one TLS handshake per event loop iteration. Each takes over 1 ms, so hundreds
 * in one iteration would interrupt current talk.
 *
 * `resumeSession` is the only asynchronous hook before the key exchange that needs
 * no host name. Every TLS 1.3 client sends a session id, and so triggers it.
 */
export function paceTlsHandshakes(server: Server): void {
  let queue = Promise.resolve()
  server.on("resumeSession", (_sessionId, callback: SessionCallback) => {
    queue = queue.then(async () => {
      await setImmediate()
      callback(null, null)
    })
  })
}
