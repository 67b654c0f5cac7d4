import * as z from "zod"
import { dateTimeSchema, memberSchema } from "../model"
import { nameSchema, productionParamsSchema as params } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

export const templateIdSchema = z.enum([
  "studioShow",
  "outsideBroadcast",
  "worshipStream",
])
export type TemplateId = z.infer<typeof templateIdSchema>

export const adminProductionSchema = z.object({
  id: z.string(),
  name: z.string(),
  lineCount: z.int(),
  memberCount: z.int(),
  createdAt: dateTimeSchema,
})
export type AdminProduction = z.infer<typeof adminProductionSchema>

export const productionNameRequestSchema = z.object({ name: nameSchema })

export const createProductionRequestSchema = productionNameRequestSchema.extend(
  { template: templateIdSchema.optional() },
)
export type CreateProductionRequest = z.infer<
  typeof createProductionRequestSchema
>

/** `talkingOn` never contains a private call. */
export const liveMemberSchema = memberSchema.extend({
  roundTripMs: z.number().nullable(),
})
export type LiveMember = z.infer<typeof liveMemberSchema>

export const productionRoutes = {
  getRevision: {
    method: "GET",
    url: "/admin/revision",
    schema: {
      summary: "Get a value that changes whenever stored set-up changes",
      response: { 200: z.object({ revision: z.string() }) },
    },
  },
  listProductions: {
    method: "GET",
    url: "/admin/productions",
    schema: {
      summary: "List productions, newest first",
      response: { 200: z.array(adminProductionSchema) },
    },
  },
  createProduction: {
    method: "POST",
    url: "/admin/productions",
    schema: {
      summary: "Create a production, blank or from a template",
      body: createProductionRequestSchema,
      response: { 201: adminProductionSchema },
    },
  },
  getProduction: {
    method: "GET",
    url: "/admin/productions/:productionId",
    schema: {
      summary: "Get a production",
      params,
      response: { 200: adminProductionSchema },
    },
  },
  updateProduction: {
    method: "PATCH",
    url: "/admin/productions/:productionId",
    schema: {
      summary: "Rename a production",
      params,
      body: productionNameRequestSchema.partial(),
      response: { 200: adminProductionSchema },
    },
  },
  deleteProduction: {
    method: "DELETE",
    url: "/admin/productions/:productionId",
    schema: { summary: "Delete a production", params, response: NO_CONTENT },
  },
  duplicateProduction: {
    method: "POST",
    url: "/admin/productions/:productionId/duplicate",
    schema: {
      summary: "Copy a production's lines, members and their accounts",
      params,
      body: productionNameRequestSchema,
      response: { 201: adminProductionSchema },
    },
  },
  listLiveMembers: {
    method: "GET",
    url: "/admin/productions/:productionId/live",
    schema: {
      summary: "List members with presence, talk, tally and round-trip time",
      params,
      response: { 200: z.array(liveMemberSchema) },
    },
  },
} satisfies AdminRoutes
