export function createTalk(lineId, mode) {
  return { type: "talk", lineId, mode } as const
}

export function createListen(lineId, listenOn) {
  return { type: "listen", lineId, listenOn } as const
}

export function createPrivate(targetId) {
  return { type: "private", targetId } as const
}

export function createEvent(type, targetId = null, value = "") {
  return { type: "event", event: { type, targetId, value } } as const
}

export function createError(code) {
  return { type: "error", code }
}

export function getFrameTargets(client) {
  return client.frames.map((frame) => frame.targets)
}

export function getEventTypes(client) {
  return client.getEvents().map((event) => event.type)
}
