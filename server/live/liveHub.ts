import type { Writable } from "node:stream"
import { CLOSE_CODE } from "@oncans/protocol"
import type { FastifyBaseLogger } from "fastify"
import type { WebSocket } from "ws"
import { type Clock, systemClock } from "./clock"
import type { Connection } from "./connection"
import { type Credentials, Handshakes } from "./handshakes"
import type { LiveProduction } from "./liveProduction"
import type { LiveStorage, VerifiedToken } from "./liveStorage"
import type { FrameCounters } from "./media/audioRouter"
import { ProductionRegistry } from "./productionRegistry"
import { RetryQueue } from "./retryQueue"
import { SessionRegistry } from "./sessionRegistry"
import { ClientSocket, type SocketServices } from "./socket/clientSocket"
import { FlushScheduler } from "./socket/flushScheduler"

export interface LiveHubOptions {
  storage: LiveStorage
  logger: FastifyBaseLogger
  clock?: Clock
}

export interface LiveCounters extends FrameCounters {
  connectionCount: number
}

/** The live state of every production, as the rest of the server sees it. */
export class LiveHub {
  private readonly storage: LiveStorage
  private readonly retryQueue: RetryQueue
  private readonly sessions: SessionRegistry
  private readonly productions: ProductionRegistry
  private readonly handshakes: Handshakes
  private readonly socketServices: SocketServices
  private readonly frameCounters: FrameCounters = {
    relayedFrameCount: 0,
    discardedFrameCount: 0,
  }

  constructor({ storage, logger, clock = systemClock }: LiveHubOptions) {
    this.storage = storage
    this.retryQueue = new RetryQueue(clock, logger)
    this.sessions = new SessionRegistry(storage, clock)
    this.productions = new ProductionRegistry(storage, this.retryQueue, {
      clock,
      logger,
      frameCounters: this.frameCounters,
      removeSession: (sessionId) => this.removeSession(sessionId),
      saveTally: (memberId, tally) =>
        void this.retryQueue.runTask(`tally:${memberId}`, () =>
          storage.saveTally(memberId, tally),
        ),
    })
    this.handshakes = new Handshakes(this.sessions, this.productions, logger)
    this.socketServices = { clock, logger, scheduler: new FlushScheduler() }
  }

  /** Takes ownership of `webSocket`. `transport` is the TCP or TLS socket under it. */
  acceptSocket(
    webSocket: WebSocket,
    transport: Writable,
    credentials: Credentials,
  ): Promise<void> {
    const socket = new ClientSocket(webSocket, transport, this.socketServices)
    return this.handshakes.runHandshake(socket, credentials)
  }

  /** Needs the database only if the production is not live yet. */
  async getProduction(productionId: string): Promise<LiveProduction | null> {
    await this.productions.loadProduction(productionId)
    return this.productions.findProduction(productionId)
  }

  /**
   * Applies a committed change to a production, its deletion included.
   * Never rejects: a failed read is retried in the background.
   */
  reloadProduction(productionId: string): Promise<void> {
    return this.productions.reloadProduction(productionId)
  }

  /** Closes the sockets of the sessions and refuses their tokens from now on. */
  revokeSessions(sessionIds: readonly string[]): void {
    for (const sessionId of sessionIds) this.sessions.markRevoked(sessionId)
    for (const { sessionId, socket } of this.listConnections()) {
      if (this.sessions.isRevoked(sessionId)) {
        socket.close(CLOSE_CODE.invalidToken)
      }
    }
  }

  /** True from the moment of a removal, which the database may not have yet. */
  isSessionRevoked(sessionId: string): boolean {
    return this.sessions.isRevoked(sessionId)
  }

  /** Lets a token that an HTTP request used connect while the database is down. */
  rememberVerifiedToken(token: string, verified: VerifiedToken): void {
    this.sessions.rememberVerifiedToken(token, verified)
  }

  /** Likewise for the result of a refresh, which leaves the previous token valid. */
  rememberRefreshedToken(token: string, verified: VerifiedToken): void {
    this.sessions.rememberToken(token, verified)
  }

  getCounters(): LiveCounters {
    return {
      ...this.frameCounters,
      connectionCount: this.listConnections().length,
    }
  }

  /** Closes every socket with 1012 at once; resolves after the pending storage writes. */
  async close(): Promise<void> {
    this.handshakes.close()
    for (const production of this.productions.listProductions()) {
      production.close(CLOSE_CODE.serverRestart)
    }
    this.sessions.close()
    await this.retryQueue.close()
  }

  private listConnections(): Connection[] {
    return this.productions
      .listProductions()
      .flatMap((production) => production.listConnections())
  }

  private removeSession(sessionId: string): void {
    this.revokeSessions([sessionId])
    void this.retryQueue.runTask(`revoke:${sessionId}`, () => {
      // Renews the in-memory revocation for as long as the database is down.
      this.sessions.markRevoked(sessionId)
      return this.storage.revokeSession(sessionId)
    })
  }
}
