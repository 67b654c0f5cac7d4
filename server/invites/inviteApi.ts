import { createInviteLink } from "@oncans/protocol"
import {
  type AdminInvite,
  createInvitePageUrl,
  inviteRoutes,
} from "@oncans/protocol/admin"
import { commitChanges, type RoutePlugin } from "../context"
import { requireFound } from "../http/apiError"
import { getServerUrl, listServerAddresses } from "../http/serverAddresses"
import { readProduction } from "../productions/productionAccess"
import {
  createInvites,
  getInvite,
  getInviteState,
  listInvites,
  revokeInvite,
  type StoredInvite,
  updateInvite,
} from "./invites"

function toAdminInvite(invite: StoredInvite, serverUrl: string): AdminInvite {
  return {
    ...invite,
    state: getInviteState(invite),
    expiresAt: invite.expiresAt.toISOString(),
    createdAt: invite.createdAt.toISOString(),
    serverUrl,
    pageUrl: createInvitePageUrl(serverUrl, invite.code),
    appUrl: createInviteLink(serverUrl, invite.code),
  }
}

export const inviteApi: RoutePlugin = (app, context, done) => {
  const { database } = context

  app.route({
    ...inviteRoutes.listServerAddresses,
    handler: (request) => listServerAddresses(request),
  })

  app.route({
    ...inviteRoutes.listInvites,
    handler: async (request) => {
      const { productionId } = request.params
      const serverUrl = getServerUrl(request)
      const invites = await readProduction(context, productionId, (db) =>
        listInvites(db, productionId),
      )
      return invites.map((invite) => toAdminInvite(invite, serverUrl))
    },
  })

  app.route({
    ...inviteRoutes.createInvite,
    handler: async (request, reply) => {
      const { params, body } = request
      const serverUrl = getServerUrl(request)
      const invites = await commitChanges(context, (db) =>
        createInvites(db, params.productionId, [body]),
      )
      const invite = requireFound(invites[0], "memberId", body.memberId)
      return reply.code(201).send(toAdminInvite(invite, serverUrl))
    },
  })

  app.route({
    ...inviteRoutes.createInviteBatch,
    handler: async (request, reply) => {
      const { memberIds, expiresAt } = request.body
      const serverUrl = getServerUrl(request)
      const inviteRequests = [...new Set(memberIds)].map((memberId) => ({
        memberId,
        singleUse: true,
        expiresAt,
      }))
      const invites = await commitChanges(context, (db) =>
        createInvites(db, request.params.productionId, inviteRequests),
      )
      reply.code(201)
      return invites.map((invite) => toAdminInvite(invite, serverUrl))
    },
  })

  app.route({
    ...inviteRoutes.getInvite,
    handler: async (request) => {
      const { productionId, inviteId } = request.params
      const invite = await database.query((db) =>
        getInvite(db, productionId, inviteId),
      )
      return toAdminInvite(invite, getServerUrl(request))
    },
  })

  app.route({
    ...inviteRoutes.updateInvite,
    handler: async (request) => {
      const { productionId, inviteId } = request.params
      const updatedInvite = await commitChanges(context, async (db) => {
        const invite = await getInvite(db, productionId, inviteId)
        return updateInvite(db, invite, request.body)
      })
      return toAdminInvite(updatedInvite, getServerUrl(request))
    },
  })

  app.route({
    ...inviteRoutes.revokeInvite,
    handler: async ({ params: { productionId, inviteId } }, reply) => {
      await commitChanges(context, async (db) =>
        revokeInvite(db, await getInvite(db, productionId, inviteId)),
      )
      return reply.code(204).send()
    },
  })

  done()
}
