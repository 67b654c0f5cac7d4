import type { AdminTallySource, TallyInput } from "@oncans/protocol/admin"
import type { Clock } from "../../live/clock"

export type LinkSettings = Omit<AdminTallySource, "id" | "inputMappings">

/** An input with this index addresses every input. */
export const BROADCAST_INDEX = 0xffff

export interface TallyLinkContext {
  /** The local address on which a link listens. */
  host: string
  clock: Clock
  /** Closes the link's sockets and timers. */
  signal: AbortSignal
  /** Inputs that are absent from `inputs` keep their state. */
  updateInputs: (inputs: TallyInput[]) => void
  /** Inputs that are absent from `inputs` become unknown. */
  replaceInputs: (inputs: TallyInput[]) => void
  /** The link listens, or has connected. */
  reportOpen: () => void
  reportRefusedSender: (address: string) => void
  /** The link cannot continue. Its owner aborts `signal` and opens a new link later. */
  reportFailure: (errorCode: string) => void
}

/** One protocol's adapter. Resolves once the link listens, or has started to connect. */
export type OpenTallyLink = (
  settings: LinkSettings,
  context: TallyLinkContext,
) => Promise<void> | void

export function getErrorCode(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? String(error)
}
