import { randomBytes } from "node:crypto"
import { createInviteLink, loginRequestSchema } from "@oncans/protocol"
import { createInvitePageUrl } from "@oncans/protocol/admin"
import { requireFound } from "@oncans/server/http/apiError"
import type { LiveHub } from "@oncans/server/live/liveHub"
import type { ProductionAdmin } from "../seed/productionAdmin"
import type { FakeDatabase, FakeProduction } from "./fakeDatabase"

function updateRow<Row extends { id: string }>(
  rows: Row[],
  id: string,
  changes: Partial<NoInfer<Row>>,
): void {
  const row = rows.find((candidate) => candidate.id === id)
  Object.assign(requireFound(row, "id", id), changes)
}

export function createFakeAdmin(
  database: FakeDatabase,
  hub: LiveHub,
  serverUrl: string,
): ProductionAdmin {
  function changeProduction(
    productionId: string,
    applyChange: (production: FakeProduction) => void,
  ): Promise<void> {
    applyChange(database.getProduction(productionId))
    return hub.reloadProduction(productionId)
  }

  return {
    ensureUser(user) {
      const login = loginRequestSchema.parse(user)
      let account = database.accounts.find(({ email }) => email === login.email)
      if (!account) {
        account = { ...login, userId: database.createId("user") }
        database.accounts.push(account)
      }
      return Promise.resolve(account.userId)
    },

    createProduction(name) {
      const id = database.createId("production")
      database.productions.set(id, { id, name, lines: [], members: [] })
      return Promise.resolve(id)
    },

    deleteProduction(productionId) {
      database.productions.delete(productionId)
      return hub.reloadProduction(productionId)
    },

    async createLine(productionId, line) {
      const id = database.createId("line")
      await changeProduction(productionId, ({ lines }) =>
        lines.push({ ...line, id }),
      )
      return id
    },

    updateLine: (productionId, lineId, changes) =>
      changeProduction(productionId, ({ lines }) =>
        updateRow(lines, lineId, changes),
      ),

    deleteLine: (productionId, lineId) =>
      changeProduction(productionId, (production) => {
        production.lines = production.lines.filter(({ id }) => id !== lineId)
      }),

    async createMember(productionId, member) {
      const id = database.createId("member")
      await changeProduction(productionId, ({ members }) =>
        members.push({
          ...member,
          id,
          userId: member.userId ?? null,
          tally: "off",
        }),
      )
      return id
    },

    updateMember: (productionId, memberId, changes) =>
      changeProduction(productionId, ({ members }) =>
        updateRow(members, memberId, changes),
      ),

    deleteMember: (productionId, memberId) =>
      changeProduction(productionId, (production) => {
        production.members = production.members.filter(
          ({ id }) => id !== memberId,
        )
      }),

    createInvite(productionId, invite) {
      const code = randomBytes(12).toString("hex")
      database.invitesByCode.set(code, {
        ...invite,
        productionId,
        redeems: new Map(),
      })
      return Promise.resolve({
        code,
        pageUrl: createInvitePageUrl(serverUrl, code),
        appUrl: createInviteLink(serverUrl, code),
      })
    },
  }
}
