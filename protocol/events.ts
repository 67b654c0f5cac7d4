import * as z from "zod"
import { MAX_COUNT_IN_SECONDS, MIN_COUNT_IN_SECONDS } from "./limits"
import { dateTimeSchema, idReferenceSchema, knownTallySchema } from "./model"

export const countInSecondsSchema = z
  .int()
  .min(MIN_COUNT_IN_SECONDS)
  .max(MAX_COUNT_IN_SECONDS)

const emptyValueSchema = z.literal("").default("")

const tallyEventSchema = z.object({
  type: z.literal("tally"),
  targetId: idReferenceSchema,
  value: knownTallySchema,
})

const countInEventSchema = z.object({
  type: z.literal("countIn"),
  /** null addresses every member. */
  targetId: idReferenceSchema.nullable(),
  value: countInSecondsSchema,
})

const clearTalkEventSchema = z.object({
  type: z.literal("clearTalk"),
  targetId: idReferenceSchema,
  value: emptyValueSchema,
})

const removeEventSchema = clearTalkEventSchema.extend({
  type: z.literal("remove"),
})

const priorityEventSchema = z.object({
  type: z.enum(["priorityStart", "priorityEnd"]),
  targetId: z.null().default(null),
  value: emptyValueSchema,
})

const ifbEventSchema = z.object({
  type: z.enum(["ifbStart", "ifbEnd"]),
  targetId: idReferenceSchema,
  /** The id of the IFB line. */
  value: idReferenceSchema,
})

/** An event as its sender states it. `canSendEvent` decides who may send it. */
export const eventRequestSchema = z.discriminatedUnion("type", [
  tallyEventSchema,
  countInEventSchema,
  clearTalkEventSchema,
  removeEventSchema,
  priorityEventSchema,
  ifbEventSchema,
])
export type EventRequest = z.infer<typeof eventRequestSchema>
export type EventType = EventRequest["type"]

/** The events that gallery equipment may send with an API key. */
export const equipmentEventSchema = z.discriminatedUnion("type", [
  tallyEventSchema,
  countInEventSchema,
  clearTalkEventSchema,
])
export type EquipmentEvent = z.infer<typeof equipmentEventSchema>

/** An event as the server delivers it. */
export const controlEventSchema = eventRequestSchema.and(
  z.object({
    sentAt: dateTimeSchema,
    /** The id of a member, an API key or a tally source. */
    fromId: z.string(),
  }),
)
export type ControlEvent = z.infer<typeof controlEventSchema>
