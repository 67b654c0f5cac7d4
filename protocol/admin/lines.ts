import * as z from "zod"
import { MAX_LINE_COUNT } from "../limits"
import { lineKindSchema, lineSchema } from "../model"
import { idSchema, nameSchema, productionParamsSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

export const adminLineSchema = lineSchema.pick({
  id: true,
  name: true,
  kind: true,
})
export type AdminLine = z.infer<typeof adminLineSchema>

export const createLineRequestSchema = z.object({
  name: nameSchema,
  kind: lineKindSchema,
})
export type CreateLineRequest = z.infer<typeof createLineRequestSchema>

export const lineParamsSchema = productionParamsSchema.extend({
  lineId: idSchema,
})

export const lineRoutes = {
  listLines: {
    method: "GET",
    url: "/admin/productions/:productionId/lines",
    schema: {
      summary: "List lines in panel order",
      params: productionParamsSchema,
      response: { 200: z.array(adminLineSchema) },
    },
  },
  createLine: {
    method: "POST",
    url: "/admin/productions/:productionId/lines",
    schema: {
      summary: "Create a line",
      params: productionParamsSchema,
      body: createLineRequestSchema,
      response: { 201: adminLineSchema },
    },
  },
  getLine: {
    method: "GET",
    url: "/admin/productions/:productionId/lines/:lineId",
    schema: {
      summary: "Get a line",
      params: lineParamsSchema,
      response: { 200: adminLineSchema },
    },
  },
  updateLine: {
    method: "PATCH",
    url: "/admin/productions/:productionId/lines/:lineId",
    schema: {
      summary: "Change a line",
      params: lineParamsSchema,
      body: createLineRequestSchema.partial(),
      response: { 200: adminLineSchema },
    },
  },
  deleteLine: {
    method: "DELETE",
    url: "/admin/productions/:productionId/lines/:lineId",
    schema: {
      summary: "Delete a line",
      params: lineParamsSchema,
      response: NO_CONTENT,
    },
  },
  setLineOrder: {
    method: "PUT",
    url: "/admin/productions/:productionId/line-order",
    schema: {
      summary: "Reorder lines; those not listed follow in their current order",
      params: productionParamsSchema,
      body: z.object({ lineIds: z.array(idSchema).max(MAX_LINE_COUNT) }),
      response: { 200: z.array(adminLineSchema) },
    },
  },
} satisfies AdminRoutes
