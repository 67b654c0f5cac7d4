import { setImmediate } from "node:timers/promises"
import { createServer } from "node:tls"
import { expect, it, vi } from "vitest"
import { paceTlsHandshakes } from "../tlsPacer"

it("continues one TLS handshake in each event loop iteration", async () => {
  const server = createServer()
  paceTlsHandshakes(server)
  const continueHandshake = vi.fn()
  for (let index = 0; index < 10; index++) {
    server.emit("resumeSession", Buffer.of(index), continueHandshake)
  }
  await setImmediate()
  continueHandshake.mockClear()

  await setImmediate()

  expect(continueHandshake).toHaveBeenCalledOnce()
})
