import { type AdminApiKey, apiKeyRoutes } from "@oncans/protocol/admin"
import { eq } from "drizzle-orm"
import { createSecret, hashSecret } from "../auth/secrets"
import type { RoutePlugin } from "../context"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { apiKeys } from "../database/schema"
import { requireFound } from "../http/apiError"
import { editEquipment, readProduction } from "../productions/productionAccess"

async function listApiKeys(
  db: Connection,
  productionId: string,
): Promise<AdminApiKey[]> {
  const rows = await db
    .select()
    .from(apiKeys)
    .where(eq(apiKeys.productionId, productionId))
    .orderBy(apiKeys.createdAt)
  return rows.map(({ id, name, createdAt }) => ({
    id,
    name,
    createdAt: createdAt.toISOString(),
  }))
}

async function getApiKey(
  db: Connection,
  productionId: string,
  apiKeyId: string,
): Promise<AdminApiKey> {
  const key = (await listApiKeys(db, productionId)).find(
    ({ id }) => id === apiKeyId,
  )
  return requireFound(key, "apiKeyId", apiKeyId)
}

export const apiKeyApi: RoutePlugin = (app, context, done) => {
  app.route({
    ...apiKeyRoutes.listApiKeys,
    handler: ({ params: { productionId } }) =>
      readProduction(context, productionId, (db) =>
        listApiKeys(db, productionId),
      ),
  })

  app.route({
    ...apiKeyRoutes.createApiKey,
    handler: async ({ params: { productionId }, body: { name } }, reply) => {
      const id = createId()
      const apiKey = createSecret()
      const key = await editEquipment(context, productionId, async (db) => {
        await db
          .insert(apiKeys)
          .values({ id, productionId, name, hash: hashSecret(apiKey) })
        return getApiKey(db, productionId, id)
      })
      return reply.code(201).send({ ...key, apiKey })
    },
  })

  app.route({
    ...apiKeyRoutes.getApiKey,
    handler: ({ params: { productionId, apiKeyId } }) =>
      context.database.query((db) => getApiKey(db, productionId, apiKeyId)),
  })

  app.route({
    ...apiKeyRoutes.updateApiKey,
    handler: ({ params: { productionId, apiKeyId }, body }) =>
      editEquipment(context, productionId, async (db) => {
        const key = await getApiKey(db, productionId, apiKeyId)
        const { name = key.name } = body
        await db.update(apiKeys).set({ name }).where(eq(apiKeys.id, key.id))
        return { ...key, name }
      }),
  })

  app.route({
    ...apiKeyRoutes.revokeApiKey,
    handler: async ({ params: { productionId, apiKeyId } }, reply) => {
      await editEquipment(context, productionId, async (db) => {
        const key = await getApiKey(db, productionId, apiKeyId)
        await db.delete(apiKeys).where(eq(apiKeys.id, key.id))
      })
      return reply.code(204).send()
    },
  })

  done()
}
