import { crewImportRoutes, type ImportPlan } from "@oncans/protocol/admin"
import type { RoutePlugin } from "../context"
import type { Connection } from "../database/database"
import { listLines } from "../lines/lines"
import { listMembers } from "../members/members"
import { editProduction, readProduction } from "../productions/productionAccess"
import { applyImport } from "./applyImport"
import { parseCrewList } from "./parseCrewList"
import { planImport } from "./planImport"

async function createPlan(
  db: Connection,
  productionId: string,
  bytes: Uint8Array,
): Promise<ImportPlan> {
  return planImport(
    parseCrewList(bytes),
    await listLines(db, productionId),
    await listMembers(db, productionId),
  )
}

export const crewImportApi: RoutePlugin = (app, context, done) => {
  app.addContentTypeParser(
    "text/csv",
    { parseAs: "buffer" },
    (_request, body, onParsed) => onParsed(null, body),
  )

  app.route({
    ...crewImportRoutes.previewCrewImport,
    handler: ({ params: { productionId }, body }) =>
      readProduction(context, productionId, (db) =>
        createPlan(db, productionId, body),
      ),
  })

  app.route({
    ...crewImportRoutes.applyCrewImport,
    handler: ({ params: { productionId }, body }) =>
      editProduction(context, productionId, async (db) => {
        const plan = await createPlan(db, productionId, body)
        await applyImport(db, productionId, plan)
        return plan
      }),
  })

  done()
}
