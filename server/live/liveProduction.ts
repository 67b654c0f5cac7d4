import {
  CLOSE_CODE,
  type EventRequest,
  type KnownTally,
  type Member,
} from "@oncans/protocol"
import type { FastifyBaseLogger } from "fastify"
import { ApiError, requireFound } from "../http/apiError"
import { getChangedMembers } from "./changedMembers"
import type { Clock } from "./clock"
import { type Admission, Connection } from "./connection"
import { CallPublisher } from "./control/callPublisher"
import { handleClientText } from "./control/clientMessages"
import { RosterPublisher } from "./control/rosterPublisher"
import { sendEvent } from "./control/sendEvent"
import { TallyState } from "./control/tallyState"
import { LiveMember } from "./liveMember"
import { AudioRouter, type FrameCounters } from "./media/audioRouter"
import { type Feed, type FeedEndReason, Feeds } from "./media/feeds"
import { RoutingTable } from "./media/routingTable"
import { SourceIdPool } from "./media/sourceIdPool"
import type { LineConfig, ProductionConfig } from "./productionConfig"

export interface ProductionServices {
  clock: Clock
  logger: FastifyBaseLogger
  frameCounters: FrameCounters
  /** Neither of these waits for the database. */
  removeSession(sessionId: string): void
  saveTally(memberId: string, tally: KnownTally): void
}

export interface ProductionStatus {
  members: (Member & { roundTripMs: number | null })[]
  liveFeedLineIds: string[]
}

function getConnections(members: readonly LiveMember[]): Connection[] {
  return members.flatMap(({ connection }) => connection ?? [])
}

/** One production's members, connections and feeds. Every method is synchronous. */
export class LiveProduction {
  private config: ProductionConfig
  private members = new Map<string, LiveMember>()
  /** By member id: the connections that have received `config` and `roster`. */
  private readonly connections = new Map<string, Connection>()
  private readonly roster = new RosterPublisher(this.connections)
  private readonly calls: CallPublisher
  private readonly routingTable = new RoutingTable()
  private readonly sourceIds = new SourceIdPool()
  private readonly router: AudioRouter
  private readonly feeds: Feeds

  constructor(
    config: ProductionConfig,
    readonly services: ProductionServices,
  ) {
    this.calls = new CallPublisher(this.connections, services.clock)
    this.router = new AudioRouter(this.routingTable, services.frameCounters)
    this.feeds = new Feeds(this.router, this.sourceIds, () =>
      this.publishFeeds(),
    )
    this.config = { ...config, members: [] }
    this.applyConfig(config)
  }

  listMembers(): LiveMember[] {
    return [...this.members.values()]
  }

  listConnections(): Connection[] {
    return [...this.connections.values()]
  }

  findMemberByUserId(userId: string): LiveMember | undefined {
    return this.listMembers().find((member) => member.userId === userId)
  }

  getMember(targetId: string): LiveMember {
    return requireFound(this.members.get(targetId), "targetId", targetId)
  }

  getLine(lineId: string): LineConfig {
    const line = this.config.lines.find(({ id }) => id === lineId)
    return requireFound(line, "lineId", lineId)
  }

  /** Never shows a private call. */
  getRoster(): Member[] {
    return this.listMembers().map(
      (member) => member.getRosterEntry().publicView,
    )
  }

  getStatus(): ProductionStatus {
    const members = this.getRoster().map((member) => ({
      ...member,
      roundTripMs:
        this.connections.get(member.id)?.socket.getRoundTripMs() ?? null,
    }))
    return { members, liveFeedLineIds: this.feeds.getLiveLineIds() }
  }

  assertProgrammeLine(lineId: string): void {
    const { kind } = this.getLine(lineId)
    if (kind !== "programme") {
      throw new ApiError(
        "invalid_input",
        `lineId "${lineId}" must have kind "programme", but has "${kind}"`,
      )
    }
  }

  /** Replaces the line's current feed. The caller owns the result until `onEnd` is called. */
  openFeed(lineId: string, onEnd: (reason: FeedEndReason) => void): Feed {
    this.assertProgrammeLine(lineId)
    return this.feeds.openFeed(lineId, onEnd)
  }

  /** Sends what has changed about `member`: its calls' events and its roster entry. */
  publishMember(member: LiveMember): void {
    this.calls.updateTalker(member)
    this.roster.publishEntry(member.getRosterEntry())
  }

  /** Sends `event` to its target, or to everyone if `targetId` is null. */
  deliverEvent(event: EventRequest, fromId: string): void {
    const targets =
      event.targetId === null
        ? this.listMembers()
        : [this.getMember(event.targetId)]
    sendEvent(getConnections(targets), event, fromId, this.services.clock)
  }

  updateRouting(connection: Connection): void {
    this.routingTable.setListener(
      connection.output,
      connection.getAudibleTargets(),
    )
  }

  addConnection(admission: Admission): void {
    const { member, socket, sessionId } = admission
    const connection = new Connection(admission, this.sourceIds.allocateId())
    const replacedConnection = member.connection
    member.connection = connection
    member.lastSessionId = sessionId
    replacedConnection?.socket.close(CLOSE_CODE.replaced)
    this.publishMember(member)

    connection.publishConfig(this.config)
    this.roster.sendRoster(connection, this.listMembers())
    this.connections.set(member.id, connection)
    this.updateReceiver(connection)

    socket.startReceiving({
      onText: (text) => handleClientText(this, connection, text),
      onAudioFrame: (bytes) => this.router.routeClientFrame(connection, bytes),
      onAudioRateExceeded: () => this.router.countDiscardedFrame(),
      onClose: (code) => this.deleteConnection(connection, code),
    })
    this.services.logger.info({ memberId: member.id }, "Member connected")
  }

  /** Ends only what `config` no longer permits, and sends only what has changed. */
  applyConfig(config: ProductionConfig): void {
    const changedConfigs = getChangedMembers(this.config, config)
    this.disconnectFormerMembers(config)
    this.config = config
    this.members = new Map(
      config.members.map(({ id, tally }) => [
        id,
        this.members.get(id) ?? this.createMember(id, tally),
      ]),
    )
    for (const memberConfig of changedConfigs) {
      this.getMember(memberConfig.id).applyConfig(memberConfig, config.lines)
    }
    this.feeds.endFeedsWithoutLine(config.lines)

    const changedMembers = changedConfigs.map(({ id }) => this.getMember(id))
    const connections = getConnections(changedMembers)
    for (const connection of connections) connection.publishConfig(config)
    for (const member of changedMembers) this.publishMember(member)
    for (const connection of connections) this.updateReceiver(connection)
  }

  close(code: number): void {
    const connections = this.listConnections()
    // Nobody remains to be told that the others have left.
    this.connections.clear()
    for (const { socket } of connections) socket.close(code)
    this.feeds.close()
  }

  private updateReceiver(connection: Connection): void {
    connection.publishFeeds(this.feeds.getLiveLineIds())
    this.calls.updateReceiver(connection)
    this.updateRouting(connection)
  }

  private createMember(id: string, tally: KnownTally): LiveMember {
    const tallyState = new TallyState(tally, (value) =>
      this.services.saveTally(id, value),
    )
    return new LiveMember(id, tallyState)
  }

  private disconnectFormerMembers(config: ProductionConfig): void {
    const userIds = new Map(
      config.members.map(({ id, userId }) => [id, userId]),
    )
    for (const { id, userId, connection } of this.members.values()) {
      if (userIds.get(id) !== userId) {
        connection?.socket.close(CLOSE_CODE.notMember)
      }
      if (!userIds.has(id)) this.roster.publishDeletion(id)
    }
  }

  private deleteConnection(connection: Connection, code: number): void {
    const { member } = connection
    this.connections.delete(member.id)
    this.calls.deleteReceiver(connection)
    this.routingTable.deleteListener(connection.output)
    this.sourceIds.releaseId(connection.sourceId)
    // A member whose connection is being replaced stays online.
    if (member.connection === connection) member.connection = null
    this.publishMember(member)
    this.services.logger.info(
      { memberId: member.id, code },
      "Member disconnected",
    )
  }

  private publishFeeds(): void {
    const liveLineIds = this.feeds.getLiveLineIds()
    for (const connection of this.connections.values()) {
      connection.publishFeeds(liveLineIds)
    }
  }
}
