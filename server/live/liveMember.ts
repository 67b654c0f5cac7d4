import {
  canSendEvent,
  canTalkOnLineKind,
  type Line,
  PRIORITY_TARGET,
  type Role,
} from "@oncans/protocol"
import type { Connection } from "./connection"
import type { RosterEntry } from "./control/rosterPublisher"
import type { TallyState } from "./control/tallyState"
import type { LineConfig, MemberConfig } from "./productionConfig"

function getEffectiveLines(
  { role, lines: assignments }: MemberConfig,
  productionLines: readonly LineConfig[],
): Map<string, Line> {
  const assignmentsByLineId = new Map(
    assignments.map((assignment) => [assignment.lineId, assignment]),
  )
  const lines = new Map<string, Line>()
  for (const { id, name, kind } of productionLines) {
    const assignment = assignmentsByLineId.get(id)
    if (!assignment?.canTalk && !assignment?.canListen) continue
    const canTalk = assignment.canTalk && canTalkOnLineKind(role, kind)
    lines.set(id, { id, name, kind, canTalk, canListen: assignment.canListen })
  }
  return lines
}

/** A position in a production, with the state that outlasts its connections. */
export class LiveMember {
  displayName = ""
  role: Role = "crew"
  userId: string | null = null
  /** The assigned lines with their effective rights, in configured order. */
  lines: ReadonlyMap<string, Line> = new Map()
  connection: Connection | null = null
  /** The session of the current user's latest connection. A removal revokes it. */
  lastSessionId: string | null = null

  constructor(
    readonly id: string,
    readonly tally: TallyState,
  ) {}

  /** Ignores `config.tally`, since storage follows the live tally and may lag behind it. */
  applyConfig(
    config: MemberConfig,
    productionLines: readonly LineConfig[],
  ): void {
    if (config.userId !== this.userId) this.lastSessionId = null
    this.displayName = config.displayName
    this.role = config.role
    this.userId = config.userId
    this.lines = getEffectiveLines(config, productionLines)
    this.connection?.enforceRights()
  }

  /** `target` is a line id or `priority`. */
  canTalkOn(target: string): boolean {
    return target === PRIORITY_TARGET
      ? canSendEvent(this.role, "priorityStart")
      : this.lines.get(target)?.canTalk === true
  }

  getRosterEntry(): RosterEntry {
    const { id, displayName, role, connection } = this
    return {
      publicView: {
        id,
        displayName,
        role,
        online: connection !== null,
        talkingOn: connection?.talk.getPublicTargets() ?? [],
        tally: this.tally.getTally(),
      },
      calleeId: connection?.talk.calleeId ?? null,
    }
  }
}
