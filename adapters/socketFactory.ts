import type { CommonModule } from "@/modules/intercom-audio"
import type { SocketFactory, SocketOptions } from "@/services/device/socket"

export function createSocketFactory(commonModule: CommonModule): SocketFactory {
  let lastSocketId = 0
  let currentOptions: SocketOptions | null = null

  /** Returns null for a socket that is closed or replaced: its events may still be queued. */
  function getOptions(socketId: number): SocketOptions | null {
    return socketId === lastSocketId ? currentOptions : null
  }

  commonModule.addListener("onSocketOpen", ({ socketId }) => {
    getOptions(socketId)?.onOpen()
  })
  commonModule.addListener("onSocketText", ({ socketId, text }) => {
    getOptions(socketId)?.onText(text)
  })
  commonModule.addListener("onSocketClose", ({ socketId, code }) => {
    const options = getOptions(socketId)
    if (!options) return
    currentOptions = null
    options.onClose(code)
  })

  return {
    openSocket: (options) => {
      const socketId = ++lastSocketId
      currentOptions = options
      commonModule.openSocket(socketId, options.url, options.token)

      return {
        sendText: (text) => {
          if (getOptions(socketId)) commonModule.sendText(text)
        },
        close: () => {
          if (!getOptions(socketId)) return
          currentOptions = null
          commonModule.closeSocket()
        },
      }
    },
  }
}
