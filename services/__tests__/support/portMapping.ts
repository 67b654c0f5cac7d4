import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"
import { onTestFinished } from "vitest"

/** Forwards a free loopback port to `targetPort`, until the test ends. */
export async function startPortMapping(targetPort) {
  const sockets: Socket[] = []
  const server = createServer((incoming) => {
    const outgoing = connect(targetPort, "127.0.0.1")
    for (const socket of [incoming, outgoing]) {
      sockets.push(socket.on("error", () => socket.destroy()))
    }
    incoming.pipe(outgoing).pipe(incoming)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy()
    server.close()
  })

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setTargetPort(port) {
      targetPort = port
    },
    /** Leaves the current connections open, and forwards nothing more on them. */
    stopForwarding() {
      for (const socket of sockets) socket.unpipe()
    },
  }
}
