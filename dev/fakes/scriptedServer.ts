import {
  type EventRequest,
  HEARTBEAT_INTERVAL_MS,
  type Line,
  type Member,
  PROTOCOL_VERSION,
  type Role,
  type ServerMessage,
  TOKEN_LIFETIME_MS,
} from "@oncans/protocol"
import type { FakeAdapters } from "./fakeAdapters"
import {
  OWN_MEMBER_ID,
  PRODUCTION,
  SAMPLE_LINES,
  SAMPLE_MEMBERS,
  SERVER_URL,
} from "./sampleProduction"
import type { ScriptedSocket } from "./scriptedSocket"

export interface ScriptedProduction {
  role: Role
  lines: readonly Line[]
  /** Includes the member whose id is `OWN_MEMBER_ID`. */
  members: readonly Member[]
}

/**
 * The server side of one client's fake adapters. Every request succeeds until a test
 * replaces its response, and the socket receives only what the test sends.
 */
export class ScriptedServer {
  private readonly adapters: FakeAdapters
  private production: ScriptedProduction

  constructor(
    adapters: FakeAdapters,
    {
      role = "crew",
      lines = SAMPLE_LINES,
      members = SAMPLE_MEMBERS,
    }: Partial<ScriptedProduction> = {},
  ) {
    this.adapters = adapters
    this.production = { role, lines, members }
    this.resetResponses()
  }

  getSocket(): ScriptedSocket {
    return this.adapters.socketFactory.getLatestSocket()
  }

  /** Completes the latest connection attempt with the configuration and the roster. */
  acceptConnection(): void {
    this.getSocket().options.onOpen()
    this.updateConfig({})
    this.sendMessage({ type: "roster", members: [...this.production.members] })
  }

  closeConnection(code?: number): void {
    this.getSocket().receiveClose(code)
  }

  sendMessage(message: ServerMessage): void {
    this.getSocket().receiveMessage(message)
  }

  sendEvent(event: EventRequest, fromId = "director"): void {
    const sentAt = new Date(this.adapters.timers.getEpochMs()).toISOString()
    this.sendMessage({ type: "event", event: { ...event, fromId, sentAt } })
  }

  updateConfig(
    changes: Partial<Pick<ScriptedProduction, "role" | "lines">>,
  ): void {
    this.production = { ...this.production, ...changes }
    this.sendMessage({
      type: "config",
      protocolVersion: PROTOCOL_VERSION,
      memberId: OWN_MEMBER_ID,
      role: this.production.role,
      production: PRODUCTION,
      lines: [...this.production.lines],
    })
  }

  updateMember(memberId: string, changes: Partial<Member>): void {
    const { members } = this.production
    const previous = members.find(({ id }) => id === memberId)
    if (!previous)
      throw new RangeError(
        `memberId must be in the roster, received ${memberId}`,
      )

    const member = { ...previous, ...changes }
    this.production.members = members.map((other) =>
      other === previous ? member : other,
    )
    this.sendMessage({ type: "memberUpdated", member })
  }

  /** Advances the client's clock, with the heartbeats that keep it connected. */
  advanceTime(durationMs: number): void {
    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += HEARTBEAT_INTERVAL_MS
    ) {
      this.adapters.timers.advanceTime(
        Math.min(HEARTBEAT_INTERVAL_MS, durationMs - elapsedMs),
      )
      this.sendMessage({ type: "heartbeat", roundTripMs: 18 })
    }
  }

  /** Makes every request succeed. */
  resetResponses(): void {
    const { http, timers } = this.adapters
    const expiresAt = new Date(
      timers.getEpochMs() + TOKEN_LIFETIME_MS,
    ).toISOString()
    const membership = { serverUrl: SERVER_URL, role: this.production.role }
    const bodiesByRoute = {
      "GET /health": { protocolVersion: PROTOCOL_VERSION, database: "up" },
      "POST /auth/login": { userId: "user", token: "login-token", expiresAt },
      "POST /auth/refresh": { token: "refreshed-token", expiresAt },
      "GET /productions": [{ ...PRODUCTION, ...membership }],
      "POST /invites/redeem": {
        userId: "guest",
        token: "invite-token",
        expiresAt,
        productionId: PRODUCTION.id,
        ...membership,
      },
    }
    for (const [route, body] of Object.entries(bodiesByRoute)) {
      http.setResponse(route, { status: 200, body })
    }
    http.setResponse("POST /auth/logout", { status: 204 })
    http.setResponse("DELETE /me", { status: 204 })
  }
}
