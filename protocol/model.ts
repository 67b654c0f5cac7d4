import * as z from "zod"
import { MAX_ID_LENGTH } from "./limits"

/** A line or member id. It is short because it travels in every audio frame. */
export const shortIdSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[A-Za-z0-9]+$/)

/** An id that a client names. One that matches nothing is `not_found`, not invalid. */
export const idReferenceSchema = z.string().min(1)

export const dateTimeSchema = z.iso.datetime({ offset: true })

export const roleSchema = z.enum(["crew", "director", "operator"])
export type Role = z.infer<typeof roleSchema>

export const lineKindSchema = z.enum(["party", "programme", "ifb"])
export type LineKind = z.infer<typeof lineKindSchema>

export const talkModeSchema = z.enum(["idle", "holding", "latched"])
export type TalkMode = z.infer<typeof talkModeSchema>

/** A tally state that a person or a vision mixer can set. */
export const knownTallySchema = z.enum(["off", "preview", "program"])
export type KnownTally = z.infer<typeof knownTallySchema>

/** `unknown` applies while the link to the member's vision mixer is down. */
export const tallySchema = z.enum([...knownTallySchema.options, "unknown"])
export type Tally = z.infer<typeof tallySchema>

export const lineSchema = z.object({
  id: shortIdSchema,
  name: z.string(),
  kind: lineKindSchema,
  canTalk: z.boolean(),
  canListen: z.boolean(),
})
export type Line = z.infer<typeof lineSchema>

export const memberSchema = z.object({
  id: shortIdSchema,
  displayName: z.string(),
  role: roleSchema,
  online: z.boolean(),
  /** Targets: line ids, `priority` or `private:<calleeId>`. */
  talkingOn: z.array(z.string()),
  tally: tallySchema,
})
export type Member = z.infer<typeof memberSchema>
