import type { KnownTally, LineKind, Role } from "@oncans/protocol"

export interface LineConfig {
  id: string
  name: string
  kind: LineKind
}

export interface LineAssignment {
  lineId: string
  canTalk: boolean
  canListen: boolean
}

export interface MemberConfig {
  id: string
  displayName: string
  role: Role
  /** The account or guest that fills this member. */
  userId: string | null
  lines: readonly LineAssignment[]
  /** The last value given to `LiveStorage.saveTally`, or "off". */
  tally: KnownTally
}

/** Everything stored about a production. Lines and members are in configured order. */
export interface ProductionConfig {
  id: string
  name: string
  lines: readonly LineConfig[]
  members: readonly MemberConfig[]
}
