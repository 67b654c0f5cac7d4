import {
  createTallySourceRequestSchema,
  tallySourceRoutes,
} from "@oncans/protocol/admin"
import * as z from "zod"
import type { RoutePlugin } from "../context"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import { ApiError } from "../http/apiError"
import { POLLED_ROUTE_LOG_LEVEL } from "../http/logger"
import {
  editEquipment,
  getLiveProduction,
  readProduction,
} from "../productions/productionAccess"
import {
  deleteTallySource,
  getTallySource,
  listTallySources,
  saveTallySource,
  type StoredTallySource,
} from "./storedSources"
import { assertMappedMembersExist, assertPortAvailable } from "./validateSource"

export const tallySourceApi: RoutePlugin<{ host: string }> = (
  app,
  context,
  done,
) => {
  async function saveValidSource(
    db: Connection,
    source: StoredTallySource,
  ): Promise<StoredTallySource> {
    await assertMappedMembersExist(db, source)
    await assertPortAvailable(db, source, context.host)
    await saveTallySource(db, source)
    return getTallySource(db, source.productionId, source.id)
  }

  app.route({
    ...tallySourceRoutes.listTallySources,
    handler: ({ params: { productionId } }) =>
      readProduction(context, productionId, (db) =>
        listTallySources(db, productionId),
      ),
  })

  app.route({
    ...tallySourceRoutes.createTallySource,
    handler: async ({ params: { productionId }, body }, reply) => {
      const source = await editEquipment(context, productionId, (db) =>
        saveValidSource(db, { ...body, id: createId(), productionId }),
      )
      return reply.code(201).send(source)
    },
  })

  app.route({
    ...tallySourceRoutes.getTallySource,
    handler: ({ params: { productionId, tallySourceId } }) =>
      context.database.query((db) =>
        getTallySource(db, productionId, tallySourceId),
      ),
  })

  app.route({
    ...tallySourceRoutes.updateTallySource,
    handler: ({ params: { productionId, tallySourceId }, body }) =>
      editEquipment(context, productionId, async (db) => {
        const stored = await getTallySource(db, productionId, tallySourceId)
        const { data, error } = createTallySourceRequestSchema.safeParse({
          ...stored,
          ...body,
        })
        if (error) throw new ApiError("invalid_input", z.prettifyError(error))
        return saveValidSource(db, { ...data, id: tallySourceId, productionId })
      }),
  })

  app.route({
    ...tallySourceRoutes.deleteTallySource,
    handler: async ({ params: { productionId, tallySourceId } }, reply) => {
      await editEquipment(context, productionId, async (db) => {
        const { id } = await getTallySource(db, productionId, tallySourceId)
        await deleteTallySource(db, id)
      })
      return reply.code(204).send()
    },
  })

  app.route({
    ...tallySourceRoutes.listTallyStatuses,
    logLevel: POLLED_ROUTE_LOG_LEVEL,
    handler: async ({ params: { productionId } }) =>
      context.equipment.tallySources.listStatuses(
        await getLiveProduction(context, productionId),
      ),
  })

  done()
}
