import { emailSchema } from "@oncans/protocol"
import {
  inviteRoutes,
  lineRoutes,
  memberRoutes,
  productionRoutes,
  userRoutes,
} from "@oncans/protocol/admin"
import type { AdminClient } from "../testServer/apiClient"
import type { ProductionAdmin } from "./productionAdmin"

function getId({ id }: { id: string }): string {
  return id
}

/** Configures the real server through its administrator API. */
export function createRemoteAdmin(client: AdminClient): ProductionAdmin {
  return {
    async ensureUser(body) {
      const email = emailSchema.parse(body.email)
      const users = await client.callRoute(userRoutes.listUsers, {})
      return getId(
        users.find((user) => user.email === email) ??
          (await client.callRoute(userRoutes.createUser, { body })),
      )
    },

    createProduction: (name) =>
      client
        .callRoute(productionRoutes.createProduction, { body: { name } })
        .then(getId),

    deleteProduction: (productionId) =>
      client.callRoute(productionRoutes.deleteProduction, {
        params: { productionId },
      }),

    createLine: (productionId, body) =>
      client
        .callRoute(lineRoutes.createLine, { params: { productionId }, body })
        .then(getId),

    async updateLine(productionId, lineId, body) {
      await client.callRoute(lineRoutes.updateLine, {
        params: { productionId, lineId },
        body,
      })
    },

    deleteLine: (productionId, lineId) =>
      client.callRoute(lineRoutes.deleteLine, {
        params: { productionId, lineId },
      }),

    createMember: (productionId, body) =>
      client
        .callRoute(memberRoutes.createMember, {
          params: { productionId },
          body,
        })
        .then(getId),

    async updateMember(productionId, memberId, body) {
      await client.callRoute(memberRoutes.updateMember, {
        params: { productionId, memberId },
        body,
      })
    },

    deleteMember: (productionId, memberId) =>
      client.callRoute(memberRoutes.deleteMember, {
        params: { productionId, memberId },
      }),

    createInvite: (productionId, body) =>
      client.callRoute(inviteRoutes.createInvite, {
        params: { productionId },
        body,
      }),
  }
}
