export type IncomingCall =
  | { kind: "priority" | "private"; fromId: string }
  | { kind: "ifb"; fromId: string; lineId: string }
