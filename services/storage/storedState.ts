import * as z from "zod"
import { parseJson } from "@/utils/json"

const envelopeSchema = z
  .object({ state: z.record(z.string(), z.unknown()) })
  .catch({ state: {} })

/** `version` identifies the shape of `state`, for a later release that migrates it. */
export function serializeState(version: number, state: object): string {
  return JSON.stringify({ version, state })
}

/** Returns the unvalidated state, or an empty object if `text` is absent or corrupt. */
export function deserializeState(text: string | null): Record<string, unknown> {
  return envelopeSchema.parse(parseJson(text)).state
}
