import swagger from "@fastify/swagger"
import { errorResponseSchema, PROTOCOL_VERSION } from "@oncans/protocol"
import type { FastifyInstance } from "fastify"
import { jsonSchemaTransform } from "fastify-type-provider-zod"

/** Serves /openapi.json, generated from the zod schemas of the routes added afterwards. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "OnCans", version: String(PROTOCOL_VERSION) },
      components: {
        securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } },
      },
      security: [{ bearerToken: [] }],
    },
    transform: (input) => {
      const { schema } = input.route
      const response = {
        ...(schema?.response as object | undefined),
        default: errorResponseSchema,
      }
      return jsonSchemaTransform({ ...input, schema: { ...schema, response } })
    },
  })
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger())
}
