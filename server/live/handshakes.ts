import { CLOSE_CODE } from "@oncans/protocol"
import type { FastifyBaseLogger } from "fastify"
import type { VerifiedToken } from "./liveStorage"
import type { ProductionRegistry } from "./productionRegistry"
import type { SessionRegistry } from "./sessionRegistry"
import type { ClientSocket } from "./socket/clientSocket"

export interface Credentials {
  /** Empty if the request had none. */
  token: string
  productionId: string
}

/** Owns each upgraded socket until it is refused or belongs to a production. */
export class Handshakes {
  private readonly pendingSockets = new Set<ClientSocket>()
  private nextSequenceNumber = 0
  private isClosed = false

  constructor(
    private readonly sessions: SessionRegistry,
    private readonly productions: ProductionRegistry,
    private readonly logger: FastifyBaseLogger,
  ) {}

  async runHandshake(
    socket: ClientSocket,
    { token, productionId }: Credentials,
  ): Promise<void> {
    if (this.isClosed) {
      socket.close(CLOSE_CODE.serverRestart)
      return
    }

    const sequenceNumber = this.nextSequenceNumber++
    let verified: VerifiedToken | null = null
    this.pendingSockets.add(socket)
    try {
      if (token) verified = await this.sessions.verifyToken(token)
      if (verified) await this.productions.loadProduction(productionId)
    } catch (error) {
      this.logger.warn({ err: error }, "Socket refused: storage is unavailable")
      socket.close(CLOSE_CODE.databaseDown)
    }
    this.pendingSockets.delete(socket)

    if (socket.isOpen()) {
      this.admitSocket(socket, sequenceNumber, verified, productionId)
    }
  }

  close(): void {
    this.isClosed = true
    for (const socket of this.pendingSockets) {
      socket.close(CLOSE_CODE.serverRestart)
    }
  }

  /** Synchronous, so that nothing can change between these checks and the connection. */
  private admitSocket(
    socket: ClientSocket,
    sequenceNumber: number,
    verified: VerifiedToken | null,
    productionId: string,
  ): void {
    if (!verified || this.sessions.isRevoked(verified.sessionId)) {
      socket.close(CLOSE_CODE.invalidToken)
      return
    }

    const production = this.productions.findProduction(productionId)
    const member = production?.findMemberByUserId(verified.userId)
    if (!production || !member) {
      // 4403 signs the user out, so it needs an up-to-date configuration.
      const isStale = this.productions.isStale(productionId)
      socket.close(isStale ? CLOSE_CODE.databaseDown : CLOSE_CODE.notMember)
      return
    }

    // Queries finish in any order, so a newer socket may have been admitted first.
    if (
      member.connection &&
      member.connection.sequenceNumber > sequenceNumber
    ) {
      socket.close(CLOSE_CODE.replaced)
      return
    }
    const { sessionId } = verified
    production.addConnection({ member, socket, sessionId, sequenceNumber })
  }
}
