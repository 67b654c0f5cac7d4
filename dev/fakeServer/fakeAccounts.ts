import { randomUUID } from "node:crypto"
import type {
  AccountService,
  InviteRefusal,
} from "@oncans/server/crew/accountService"
import type { LiveHub } from "@oncans/server/live/liveHub"
import type { MemberConfig } from "@oncans/server/live/productionConfig"
import type { FakeDatabase, FakeInvite, FakeProduction } from "./fakeDatabase"

interface InviteRecord {
  invite: FakeInvite
  production: FakeProduction
  member: MemberConfig
}

function findInvite(database: FakeDatabase, code: string): InviteRecord | null {
  const invite = database.invitesByCode.get(code)
  if (!invite) return null
  const production = database.productions.get(invite.productionId)
  const member = production?.members.find(({ id }) => id === invite.memberId)
  return production && member ? { invite, production, member } : null
}

function getRefusal(invite: FakeInvite): InviteRefusal | null {
  if (invite.singleUse && invite.redeems.size > 0) return "used"
  return new Date(invite.expiresAt) <= new Date() ? "expired" : null
}

export function createFakeAccounts(
  database: FakeDatabase,
  hub: LiveHub,
): AccountService {
  async function revokeSession(sessionId: string): Promise<void> {
    await database.revokeSession(sessionId)
    hub.revokeSessions([sessionId])
  }

  async function revokeUser(userId: string | null): Promise<void> {
    for (const verified of database.tokens.values()) {
      if (verified.userId === userId) await revokeSession(verified.sessionId)
    }
  }

  async function fillMember(
    { invite, production, member }: InviteRecord,
    userId: string,
  ): Promise<void> {
    if (invite.singleUse) {
      const previousUserId = member.userId
      member.userId = userId
      const hasAccount = database.accounts.some(
        (account) => account.userId === previousUserId,
      )
      if (!hasAccount) await revokeUser(previousUserId)
    } else {
      production.members.push({
        ...member,
        id: database.createId("member"),
        displayName: `${member.displayName} ${invite.redeems.size}`,
        userId,
        tally: "off",
      })
    }
    await hub.reloadProduction(production.id)
  }

  return {
    isDatabaseUp: () => Promise.resolve(true),

    logIn(email, password) {
      const account = database.accounts.find(
        (candidate) =>
          candidate.email === email && candidate.password === password,
      )
      return Promise.resolve(
        account ? database.createSession(account.userId) : null,
      )
    },

    refreshToken(token) {
      const verified = database.tokens.get(token)
      return Promise.resolve(
        verified
          ? database.issueToken(verified.sessionId, verified.userId)
          : null,
      )
    },

    async logOut(token) {
      const verified = database.tokens.get(token)
      if (verified) await revokeSession(verified.sessionId)
    },

    verifyToken: (token) => database.verifyToken(token),

    listProductions: (userId) =>
      Promise.resolve(
        [...database.productions.values()].flatMap(({ id, name, members }) =>
          members
            .filter((member) => member.userId === userId)
            .map(({ role }) => ({ id, name, role })),
        ),
      ),

    async deleteUser(userId) {
      database.accounts = database.accounts.filter(
        (account) => account.userId !== userId,
      )
      await revokeUser(userId)
      for (const { id, members } of database.productions.values()) {
        const member = members.find((candidate) => candidate.userId === userId)
        if (member)
          Object.assign(member, { userId: null, displayName: "Unassigned" })
        await hub.reloadProduction(id)
      }
    },

    describeInvite(code) {
      const record = findInvite(database, code)
      if (!record) return Promise.resolve("unknown")
      return Promise.resolve(
        getRefusal(record.invite) ?? {
          productionName: record.production.name,
          memberName: record.member.displayName,
        },
      )
    },

    async redeemInvite(code, idempotencyKey = randomUUID()) {
      const record = findInvite(database, code)
      if (!record) return "unknown"
      const { invite, production, member } = record

      let userId = invite.redeems.get(idempotencyKey)
      if (userId === undefined) {
        const refusal = getRefusal(invite)
        if (refusal) return refusal
        userId = database.createId("user")
        invite.redeems.set(idempotencyKey, userId)
        await fillMember(record, userId)
      }
      return {
        ...database.createSession(userId),
        productionId: production.id,
        role: member.role,
      }
    },
  }
}
