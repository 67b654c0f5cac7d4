import type { Line, Role } from "@oncans/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

/** The server's configuration for this member. While offline it is the cached one. */
export interface ProductionState {
  /** null until a configuration has been received or read from the cache. */
  memberId: string | null
  name: string
  role: Role
  lines: readonly Line[]
  /** The programme lines whose feed is live. */
  liveFeedLineIds: readonly string[]
}

export function createProductionStore(): StoreApi<ProductionState> {
  return createStore<ProductionState>(() => ({
    memberId: null,
    name: "",
    role: "crew",
    lines: [],
    liveFeedLineIds: [],
  }))
}
