import { lineRoutes } from "@oncans/protocol/admin"
import { eq } from "drizzle-orm"
import type { RoutePlugin } from "../context"
import { lines } from "../database/schema"
import { changeRights } from "../members/matrix"
import { listMembers } from "../members/members"
import { editProduction, readProduction } from "../productions/productionAccess"
import { reorderRows } from "../productions/sortOrder"
import { appendLine, getLine, listLines, saveLine } from "./lines"

export const lineApi: RoutePlugin = (app, context, done) => {
  app.route({
    ...lineRoutes.listLines,
    handler: ({ params: { productionId } }) =>
      readProduction(context, productionId, (db) =>
        listLines(db, productionId),
      ),
  })

  app.route({
    ...lineRoutes.createLine,
    handler: async ({ params: { productionId }, body }, reply) => {
      const line = await editProduction(context, productionId, (db) =>
        appendLine(db, productionId, body),
      )
      return reply.code(201).send(line)
    },
  })

  app.route({
    ...lineRoutes.getLine,
    handler: ({ params: { productionId, lineId } }) =>
      context.database.query((db) => getLine(db, productionId, lineId)),
  })

  app.route({
    ...lineRoutes.updateLine,
    handler: ({ params: { productionId, lineId }, body }) =>
      editProduction(context, productionId, async (db) => {
        const line = { ...(await getLine(db, productionId, lineId)), ...body }
        await saveLine(db, line)
        return line
      }),
  })

  app.route({
    ...lineRoutes.deleteLine,
    handler: async ({ params: { productionId, lineId } }, reply) => {
      await editProduction(context, productionId, async (db) => {
        const line = await getLine(db, productionId, lineId)
        await changeRights(db, await listMembers(db, productionId), [line], {
          canTalk: false,
          canListen: false,
        })
        await db.delete(lines).where(eq(lines.id, lineId))
      })
      return reply.code(204).send()
    },
  })

  app.route({
    ...lineRoutes.setLineOrder,
    handler: ({ params: { productionId }, body: { lineIds } }) =>
      editProduction(context, productionId, async (db) => {
        const rows = reorderRows(await listLines(db, productionId), lineIds)
        for (const line of rows) await saveLine(db, line)
        return rows
      }),
  })

  done()
}
