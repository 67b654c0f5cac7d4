import { expect, it, vi } from "vitest"
import { createSocketFactory } from "../socketFactory"
import { createFakeModule } from "./fakeModule"

function createTestFactory() {
  const nativeModule = createFakeModule({
    openSocket: vi.fn(),
    sendText: vi.fn(),
    closeSocket: vi.fn(),
  })
  const factory = createSocketFactory(nativeModule)

  function openSocket() {
    const calls = []
    const socket = factory.openSocket({
      url: "ws://127.0.0.1/ws",
      token: "secret",
      onOpen: () => calls.push("open"),
      onText: (text) => calls.push(text),
      onClose: (code) => calls.push(code),
    })
    const [socketId] = nativeModule.openSocket.mock.lastCall
    return { socket, socketId, calls }
  }

  function emitEveryEvent(socketId) {
    nativeModule.emitEvent("onSocketOpen", { socketId })
    nativeModule.emitEvent("onSocketText", { socketId, text: "roster" })
    nativeModule.emitEvent("onSocketClose", { socketId, code: 4401 })
  }

  return { nativeModule, openSocket, emitEveryEvent }
}

it("forwards the events of the current socket", () => {
  const { openSocket, emitEveryEvent } = createTestFactory()
  const { socketId, calls } = openSocket()

  emitEveryEvent(socketId)

  expect(calls).toEqual(["open", "roster", 4401])
})

it("ignores queued events of a replaced socket", () => {
  const { openSocket, emitEveryEvent } = createTestFactory()
  const replaced = openSocket()
  const current = openSocket()

  emitEveryEvent(replaced.socketId)

  expect([...replaced.calls, ...current.calls]).toEqual([])
})

it("ignores queued events after close", () => {
  const { openSocket, emitEveryEvent } = createTestFactory()
  const { socket, socketId, calls } = openSocket()

  socket.close()
  emitEveryEvent(socketId)

  expect(calls).toEqual([])
})

it("sends the text of the current socket only", () => {
  const { nativeModule, openSocket } = createTestFactory()
  const replaced = openSocket()
  const current = openSocket()

  replaced.socket.sendText("replaced")
  current.socket.sendText("current")

  expect(nativeModule.sendText.mock.calls).toEqual([["current"]])
})

it("keeps the current socket open when a replaced one is closed", () => {
  const { nativeModule, openSocket } = createTestFactory()
  const replaced = openSocket()
  openSocket()

  replaced.socket.close()

  expect(nativeModule.closeSocket).not.toHaveBeenCalled()
})

it("closes the native socket once", () => {
  const { nativeModule, openSocket } = createTestFactory()
  const { socket } = openSocket()

  socket.close()
  socket.close()

  expect(nativeModule.closeSocket).toHaveBeenCalledOnce()
})
