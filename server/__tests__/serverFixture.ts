import { afterAll, afterEach, vi } from "vitest"
import { startTestServer } from "@/dev/testServer"

/** Starts one server for the calling test file, and restores the date after each test. */
export async function startSharedServer(options = {}) {
  const server = await startTestServer(options)
  afterEach(() => vi.useRealTimers())
  afterAll(server.close)
  return server
}

/** Moves `Date` forward for the test and the in-process server. Timers stay real. */
export function advanceDate(durationMs) {
  vi.setSystemTime(Date.now() + durationMs)
}

/** Returns the HTTP status that an authenticated request with `token` gets. */
export async function getTokenStatus(server, token) {
  const { status } = await server.sendRequest("GET", "/productions", { token })
  return status
}

export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)))
}

export function countStatuses(responses) {
  const counts = {}
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1
  return counts
}
