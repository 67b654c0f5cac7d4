import * as z from "zod"
import { dateTimeSchema } from "../model"
import { idSchema, nameSchema, productionParamsSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

export const adminApiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: dateTimeSchema,
})
export type AdminApiKey = z.infer<typeof adminApiKeySchema>

export const apiKeyRequestSchema = z.object({ name: nameSchema })

const params = productionParamsSchema.extend({ apiKeyId: idSchema })

export const apiKeyRoutes = {
  listApiKeys: {
    method: "GET",
    url: "/admin/productions/:productionId/api-keys",
    schema: {
      summary: "List API keys, oldest first",
      params: productionParamsSchema,
      response: { 200: z.array(adminApiKeySchema) },
    },
  },
  createApiKey: {
    method: "POST",
    url: "/admin/productions/:productionId/api-keys",
    schema: {
      summary: "Create an API key; only this response contains it",
      params: productionParamsSchema,
      body: apiKeyRequestSchema,
      response: { 201: adminApiKeySchema.extend({ apiKey: z.string() }) },
    },
  },
  getApiKey: {
    method: "GET",
    url: "/admin/productions/:productionId/api-keys/:apiKeyId",
    schema: {
      summary: "Get an API key's name",
      params,
      response: { 200: adminApiKeySchema },
    },
  },
  updateApiKey: {
    method: "PATCH",
    url: "/admin/productions/:productionId/api-keys/:apiKeyId",
    schema: {
      summary: "Rename an API key",
      params,
      body: apiKeyRequestSchema.partial(),
      response: { 200: adminApiKeySchema },
    },
  },
  revokeApiKey: {
    method: "DELETE",
    url: "/admin/productions/:productionId/api-keys/:apiKeyId",
    schema: {
      summary: "Revoke an API key and end its feeds",
      params,
      response: NO_CONTENT,
    },
  },
} satisfies AdminRoutes
