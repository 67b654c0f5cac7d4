import { EventEmitter } from "node:events"

/** Adds the event methods of a native module to `functions`. */
export function createFakeModule(functions) {
  const emitter = new EventEmitter()
  return {
    ...functions,
    addListener(name, listener) {
      emitter.on(name, listener)
      return { remove: () => emitter.off(name, listener) }
    },
    emitEvent: (name, event) => emitter.emit(name, event),
  }
}
