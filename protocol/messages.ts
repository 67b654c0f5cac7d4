import * as z from "zod"
import { controlEventSchema, eventRequestSchema } from "./events"
import {
  idReferenceSchema,
  lineSchema,
  memberSchema,
  roleSchema,
  shortIdSchema,
  talkModeSchema,
} from "./model"

export const CLOSE_CODE = {
  messageTooLarge: 1009,
  serverRestart: 1012,
  databaseDown: 1013,
  invalidToken: 4401,
  notMember: 4403,
  replaced: 4409,
  rateLimited: 4429,
} as const

export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("talk"),
    lineId: idReferenceSchema,
    mode: talkModeSchema,
  }),
  z.object({
    type: z.literal("private"),
    targetId: idReferenceSchema.nullable(),
  }),
  z.object({
    type: z.literal("listen"),
    lineId: idReferenceSchema,
    listenOn: z.boolean(),
  }),
  z.object({ type: z.literal("event"), event: eventRequestSchema }),
  z.object({ type: z.literal("callSignal"), lineId: idReferenceSchema }),
])
export type ClientMessage = z.infer<typeof clientMessageSchema>

export const configMessageSchema = z.object({
  type: z.literal("config"),
  protocolVersion: z.int(),
  memberId: shortIdSchema,
  role: roleSchema,
  production: z.object({ id: z.string(), name: z.string() }),
  lines: z.array(lineSchema),
})
export type ConfigMessage = z.infer<typeof configMessageSchema>

export const serverMessageSchema = z.discriminatedUnion("type", [
  configMessageSchema,
  z.object({ type: z.literal("roster"), members: z.array(memberSchema) }),
  z.object({ type: z.literal("memberUpdated"), member: memberSchema }),
  z.object({ type: z.literal("memberDeleted"), memberId: shortIdSchema }),
  z.object({ type: z.literal("event"), event: controlEventSchema }),
  z.object({
    type: z.literal("callSignal"),
    lineId: shortIdSchema,
    fromId: shortIdSchema,
  }),
  // On a new connection, no programme line is live until this message says so.
  z.object({
    type: z.literal("feedStatus"),
    lineId: shortIdSchema,
    live: z.boolean(),
  }),
  // `roundTripMs` is null until the server has received the first pong.
  z.object({
    type: z.literal("heartbeat"),
    roundTripMs: z.number().nullable(),
  }),
  z.object({ type: z.literal("error"), code: z.string(), message: z.string() }),
  z.object({ type: z.literal("removed") }),
])
export type ServerMessage = z.infer<typeof serverMessageSchema>
