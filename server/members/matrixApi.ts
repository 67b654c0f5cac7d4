import { matrixRoutes } from "@oncans/protocol/admin"
import type { RoutePlugin } from "../context"
import { requireFound } from "../http/apiError"
import { getLine, listLines } from "../lines/lines"
import { editProduction } from "../productions/productionAccess"
import { changeRights } from "./matrix"
import { getMember, listMembers } from "./members"

export const matrixApi: RoutePlugin = (app, context, done) => {
  app.route({
    ...matrixRoutes.updateMatrixCell,
    handler: ({ params: { productionId, memberId, lineId }, body }) =>
      editProduction(context, productionId, async (db) => {
        const member = await getMember(db, productionId, memberId)
        const line = await getLine(db, productionId, lineId)
        const [cell] = await changeRights(db, [member], [line], body)
        return requireFound(cell, "lineId", lineId)
      }),
  })

  app.route({
    ...matrixRoutes.updateMatrixRow,
    handler: ({ params: { productionId, memberId }, body }) =>
      editProduction(context, productionId, async (db) => {
        const member = await getMember(db, productionId, memberId)
        const lines = await listLines(db, productionId)
        return changeRights(db, [member], lines, body)
      }),
  })

  app.route({
    ...matrixRoutes.updateMatrixColumn,
    handler: ({ params: { productionId, lineId }, body }) =>
      editProduction(context, productionId, async (db) => {
        const line = await getLine(db, productionId, lineId)
        const members = await listMembers(db, productionId)
        return changeRights(db, members, [line], body)
      }),
  })

  done()
}
