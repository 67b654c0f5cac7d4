import { type Assignment, memberRoutes } from "@oncans/protocol/admin"
import { eq } from "drizzle-orm"
import type { RoutePlugin } from "../context"
import type { Connection } from "../database/database"
import { members } from "../database/schema"
import { ApiError } from "../http/apiError"
import { listLines } from "../lines/lines"
import { editProduction, readProduction } from "../productions/productionAccess"
import { reorderRows } from "../productions/sortOrder"
import { assignAccount } from "./fillMember"
import { hasAnyRight } from "./matrix"
import { appendMember, getMember, listMembers, saveMembers } from "./members"

/** Refuses another production's lines, and drops assignments that grant nothing. */
async function resolveAssignments(
  db: Connection,
  productionId: string,
  assignments: Assignment[],
): Promise<Assignment[]> {
  const lines = await listLines(db, productionId)
  for (const { lineId } of assignments) {
    if (!lines.some(({ id }) => id === lineId)) {
      throw new ApiError(
        "invalid_input",
        `lineId "${lineId}" is not a line of this production`,
      )
    }
  }
  return assignments.filter(hasAnyRight)
}

export const memberApi: RoutePlugin = (app, context, done) => {
  app.route({
    ...memberRoutes.listMembers,
    handler: ({ params: { productionId } }) =>
      readProduction(context, productionId, (db) =>
        listMembers(db, productionId),
      ),
  })

  app.route({
    ...memberRoutes.createMember,
    handler: ({ params: { productionId }, body }, reply) => {
      reply.code(201)
      return editProduction(context, productionId, async (db, changes) => {
        const member = await appendMember(db, productionId, {
          displayName: body.displayName,
          role: body.role,
          lines: await resolveAssignments(db, productionId, body.lines),
        })
        await assignAccount(db, changes, member, body.userId)
        return getMember(db, productionId, member.id)
      })
    },
  })

  app.route({
    ...memberRoutes.getMember,
    handler: ({ params: { productionId, memberId } }) =>
      context.database.query((db) => getMember(db, productionId, memberId)),
  })

  app.route({
    ...memberRoutes.updateMember,
    handler: ({ params: { productionId, memberId }, body }) =>
      editProduction(context, productionId, async (db, changes) => {
        const { userId, ...fields } = body
        const member = {
          ...(await getMember(db, productionId, memberId)),
          ...fields,
        }
        member.lines = await resolveAssignments(db, productionId, member.lines)
        await saveMembers(db, [member])
        await assignAccount(db, changes, member, userId)
        return getMember(db, productionId, memberId)
      }),
  })

  app.route({
    ...memberRoutes.deleteMember,
    handler: async ({ params: { productionId, memberId } }, reply) => {
      await editProduction(context, productionId, async (db) => {
        await getMember(db, productionId, memberId)
        await db.delete(members).where(eq(members.id, memberId))
      })
      return reply.code(204).send()
    },
  })

  app.route({
    ...memberRoutes.setMemberOrder,
    handler: async ({ params: { productionId }, body }, reply) => {
      await editProduction(context, productionId, async (db) => {
        const rows = await listMembers(db, productionId)
        await saveMembers(db, reorderRows(rows, body.memberIds))
      })
      return reply.code(204).send()
    },
  })

  done()
}
