import * as z from "zod"
import { MAX_LINE_COUNT, MAX_MEMBER_COUNT } from "../limits"
import { roleSchema } from "../model"
import { idSchema, nameSchema, productionParamsSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

/**
 * `canTalk` is stored as given. It takes effect only where `canTalkOnLineKind`
 * allows it for the member's role.
 */
export const assignmentSchema = z.object({
  lineId: idSchema,
  canTalk: z.boolean(),
  canListen: z.boolean(),
})
export type Assignment = z.infer<typeof assignmentSchema>

export const adminMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  /** The account or guest that fills the member. */
  userId: z.string().nullable(),
  /** Whether `userId` is a guest, who joined by invite and has no account. */
  isGuest: z.boolean(),
  /** Only lines with at least one right. */
  lines: z.array(assignmentSchema),
})
export type AdminMember = z.infer<typeof adminMemberSchema>

function hasUniqueLineIds(assignments: Assignment[]): boolean {
  const lineIds = new Set(assignments.map(({ lineId }) => lineId))
  return lineIds.size === assignments.length
}

export const createMemberRequestSchema = z.object({
  displayName: nameSchema,
  role: roleSchema,
  userId: idSchema.nullish(),
  lines: z
    .array(assignmentSchema)
    .max(MAX_LINE_COUNT)
    .refine(hasUniqueLineIds, "Each lineId must appear at most once"),
})
export type CreateMemberRequest = z.infer<typeof createMemberRequestSchema>

export const memberParamsSchema = productionParamsSchema.extend({
  memberId: idSchema,
})

export const memberRoutes = {
  listMembers: {
    method: "GET",
    url: "/admin/productions/:productionId/members",
    schema: {
      summary: "List members in roster order",
      params: productionParamsSchema,
      response: { 200: z.array(adminMemberSchema) },
    },
  },
  createMember: {
    method: "POST",
    url: "/admin/productions/:productionId/members",
    schema: {
      summary: "Create a member",
      params: productionParamsSchema,
      body: createMemberRequestSchema,
      response: { 201: adminMemberSchema },
    },
  },
  getMember: {
    method: "GET",
    url: "/admin/productions/:productionId/members/:memberId",
    schema: {
      summary: "Get a member",
      params: memberParamsSchema,
      response: { 200: adminMemberSchema },
    },
  },
  updateMember: {
    method: "PATCH",
    url: "/admin/productions/:productionId/members/:memberId",
    schema: {
      summary: "Change a member; `lines` replaces all assignments",
      params: memberParamsSchema,
      body: createMemberRequestSchema.partial(),
      response: { 200: adminMemberSchema },
    },
  },
  deleteMember: {
    method: "DELETE",
    url: "/admin/productions/:productionId/members/:memberId",
    schema: {
      summary: "Delete a member and its invites",
      params: memberParamsSchema,
      response: NO_CONTENT,
    },
  },
  setMemberOrder: {
    method: "PUT",
    url: "/admin/productions/:productionId/member-order",
    schema: {
      summary:
        "Reorder members; those not listed follow in their current order",
      params: productionParamsSchema,
      body: z.object({ memberIds: z.array(idSchema).max(MAX_MEMBER_COUNT) }),
      response: NO_CONTENT,
    },
  },
} satisfies AdminRoutes
