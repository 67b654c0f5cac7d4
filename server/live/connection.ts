import {
  createPrivateTarget,
  PRIORITY_TARGET,
  PROTOCOL_VERSION,
} from "@oncans/protocol"
import { TalkState } from "./control/talkState"
import type { LiveMember } from "./liveMember"
import type { AudioSender } from "./media/audioRouter"
import type { ProductionConfig } from "./productionConfig"
import type { ClientSocket } from "./socket/clientSocket"
import { encodeMessage, type SendBuffer } from "./socket/sendBuffer"

/** A socket that has passed the handshake. */
export interface Admission {
  member: LiveMember
  socket: ClientSocket
  sessionId: string
  /** Higher for a socket that was upgraded later. */
  sequenceNumber: number
}

/** A member on comms, with the state that ends with the socket: talk and LISTEN. */
export class Connection implements AudioSender {
  readonly member: LiveMember
  readonly socket: ClientSocket
  readonly output: SendBuffer
  readonly sessionId: string
  readonly sequenceNumber: number
  readonly talk = new TalkState()
  private readonly mutedLineIds = new Set<string>()
  private sentConfig: Buffer | null = null
  private sentFeedLineIds: readonly string[] = []

  constructor(
    admission: Admission,
    readonly sourceId: number,
  ) {
    this.member = admission.member
    this.socket = admission.socket
    this.output = admission.socket.output
    this.sessionId = admission.sessionId
    this.sequenceNumber = admission.sequenceNumber
  }

  isTargetActive(target: string): boolean {
    return this.talk.isTargetActive(target)
  }

  setListening(lineId: string, isListening: boolean): void {
    if (isListening) this.mutedLineIds.delete(lineId)
    else this.mutedLineIds.add(lineId)
  }

  getAudibleTargets(): string[] {
    const lineIds = [...this.member.lines.values()]
      .filter(({ id, canListen }) => canListen && !this.mutedLineIds.has(id))
      .map(({ id }) => id)
    return [...lineIds, PRIORITY_TARGET, createPrivateTarget(this.member.id)]
  }

  /** Ends talk, suspended talk included, and resets LISTEN where the member has lost the right. */
  enforceRights(): void {
    const { member, talk } = this
    for (const target of talk.openTargets) {
      if (!member.canTalkOn(target)) talk.setTargetOpen(target, false)
    }
    for (const lineId of this.mutedLineIds) {
      if (!member.lines.get(lineId)?.canListen) this.mutedLineIds.delete(lineId)
    }
  }

  /** Sends `config` unless the client already has the same one. */
  publishConfig({ id, name }: ProductionConfig): void {
    const bytes = encodeMessage({
      type: "config",
      protocolVersion: PROTOCOL_VERSION,
      memberId: this.member.id,
      role: this.member.role,
      production: { id, name },
      lines: [...this.member.lines.values()],
    })
    if (this.sentConfig?.equals(bytes)) return
    this.sentConfig = bytes
    this.output.sendEncodedMessage(bytes)
  }

  /** Sends `feedStatus` for each of the member's lines whose status has changed. */
  publishFeeds(liveLineIds: readonly string[]): void {
    const lineIds = liveLineIds.filter((id) => this.member.lines.has(id))
    for (const lineId of new Set([...this.sentFeedLineIds, ...lineIds])) {
      const live = lineIds.includes(lineId)
      if (live !== this.sentFeedLineIds.includes(lineId)) {
        this.output.sendMessage({ type: "feedStatus", lineId, live })
      }
    }
    this.sentFeedLineIds = lineIds
  }
}
