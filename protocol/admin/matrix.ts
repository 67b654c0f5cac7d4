import * as z from "zod"
import { lineParamsSchema } from "./lines"
import { assignmentSchema, memberParamsSchema } from "./members"
import type { AdminRoutes } from "./route"

export const matrixCellSchema = assignmentSchema.extend({
  memberId: z.string(),
})
export type MatrixCell = z.infer<typeof matrixCellSchema>

/**
 * An omitted right keeps its value. `canTalk: true` applies only to the cells
 * whose role and line kind allow it.
 */
export const rightsChangeSchema = assignmentSchema
  .pick({ canTalk: true, canListen: true })
  .partial()
export type RightsChange = z.infer<typeof rightsChangeSchema>

export const matrixRoutes = {
  updateMatrixCell: {
    method: "PATCH",
    url: "/admin/productions/:productionId/members/:memberId/lines/:lineId",
    schema: {
      summary: "Change one member's rights on one line",
      params: memberParamsSchema.extend(lineParamsSchema.shape),
      body: rightsChangeSchema,
      response: { 200: matrixCellSchema },
    },
  },
  updateMatrixRow: {
    method: "PATCH",
    url: "/admin/productions/:productionId/members/:memberId/lines",
    schema: {
      summary: "Change one member's rights on every line",
      params: memberParamsSchema,
      body: rightsChangeSchema,
      response: { 200: z.array(matrixCellSchema) },
    },
  },
  updateMatrixColumn: {
    method: "PATCH",
    url: "/admin/productions/:productionId/lines/:lineId/members",
    schema: {
      summary: "Change every member's rights on one line",
      params: lineParamsSchema,
      body: rightsChangeSchema,
      response: { 200: z.array(matrixCellSchema) },
    },
  },
} satisfies AdminRoutes
