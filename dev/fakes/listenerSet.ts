import type { Unsubscribe } from "@/utils/subscription"

interface ListenerSet<Event> {
  addListener: (listener: (event: Event) => void) => Unsubscribe
  emitEvent: (event: Event) => void
}

export function createListenerSet<Event>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    addListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emitEvent(event) {
      for (const listener of listeners) listener(event)
    },
  }
}
