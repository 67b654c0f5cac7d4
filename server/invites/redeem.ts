import {
  IDEMPOTENCY_WINDOW_MS,
  MAX_NAME_LENGTH,
  type Session,
} from "@oncans/protocol"
import { and, eq, gt } from "drizzle-orm"
import { hashSecret } from "../auth/secrets"
import { issueToken, startSession } from "../auth/tokens"
import type { LiveChanges } from "../context"
import type { InviteRefusal, InviteSummary } from "../crew/accountService"
import type { Connection } from "../database/database"
import { createId } from "../database/ids"
import {
  invites,
  members,
  redemptions,
  sessions,
  users,
} from "../database/schema"
import { fillMember } from "../members/fillMember"
import { appendMember, getMember, type StoredMember } from "../members/members"
import { getProduction } from "../productions/productions"
import { findInviteByCode, getInviteState, type StoredInvite } from "./invites"

type GuestSession = Omit<Session, "serverUrl"> & { sessionId: string }

function createNumberedName(name: string, copyNumber: number): string {
  const suffix = ` ${copyNumber}`
  const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length)
  // The cut can split a surrogate pair.
  return prefix.replace(/\p{Surrogate}$/u, "") + suffix
}

async function appendNumberedCopy(
  db: Connection,
  { productionId, displayName, role, lines }: StoredMember,
): Promise<StoredMember> {
  const rows = await db
    .select({ displayName: members.displayName })
    .from(members)
    .where(eq(members.productionId, productionId))
  const usedNames = new Set(rows.map((row) => row.displayName))
  let copyNumber = 1
  while (usedNames.has(createNumberedName(displayName, copyNumber))) {
    copyNumber += 1
  }
  return appendMember(db, productionId, {
    displayName: createNumberedName(displayName, copyNumber),
    role,
    lines,
  })
}

async function admitGuest(
  db: Connection,
  changes: LiveChanges,
  invite: StoredInvite,
): Promise<GuestSession> {
  const { productionId, role } = invite
  const invitedMember = await getMember(db, productionId, invite.memberId)
  const member = invite.singleUse
    ? invitedMember
    : await appendNumberedCopy(db, invitedMember)

  const userId = createId()
  await db.insert(users).values({ id: userId })
  await fillMember(db, changes, member, userId)
  changes.productionIds.push(productionId)
  await db
    .update(invites)
    .set({ useCount: invite.useCount + 1 })
    .where(eq(invites.id, invite.id))
  return { userId, productionId, role, ...(await startSession(db, userId)) }
}

/** Tokens are stored hashed, so a repeat gets a new token of the same session. */
async function repeatRedemption(
  db: Connection,
  { id: inviteId, productionId }: StoredInvite,
  keyHash: string,
): Promise<GuestSession | null> {
  const [guest] = await db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      role: members.role,
    })
    .from(redemptions)
    .innerJoin(sessions, eq(sessions.id, redemptions.sessionId))
    .innerJoin(members, eq(members.userId, sessions.userId))
    .where(
      and(
        eq(redemptions.inviteId, inviteId),
        eq(redemptions.keyHash, keyHash),
        gt(redemptions.createdAt, new Date(Date.now() - IDEMPOTENCY_WINDOW_MS)),
      ),
    )
  if (!guest) return null
  return { ...guest, productionId, ...(await issueToken(db, guest.sessionId)) }
}

export async function redeemInvite(
  db: Connection,
  changes: LiveChanges,
  code: string,
  idempotencyKey: string | undefined,
): Promise<GuestSession | InviteRefusal> {
  const invite = await findInviteByCode(db, code)
  if (!invite) return "unknown"

  const keyHash = idempotencyKey ? hashSecret(idempotencyKey) : null
  if (keyHash && invite.useCount > 0) {
    const repeatedSession = await repeatRedemption(db, invite, keyHash)
    if (repeatedSession) {
      // The hub may not have learnt of the first redeem yet.
      changes.productionIds.push(invite.productionId)
      return repeatedSession
    }
  }

  const state = getInviteState(invite)
  if (state !== "active") return state

  const session = await admitGuest(db, changes, invite)
  if (keyHash) {
    await db.insert(redemptions).values({
      sessionId: session.sessionId,
      inviteId: invite.id,
      keyHash,
      createdAt: new Date(),
    })
  }
  return session
}

export async function describeInvite(
  db: Connection,
  code: string,
): Promise<InviteSummary | InviteRefusal> {
  const invite = await findInviteByCode(db, code)
  if (!invite) return "unknown"
  const state = getInviteState(invite)
  if (state !== "active") return state

  const production = await getProduction(db, invite.productionId)
  const member = await getMember(db, invite.productionId, invite.memberId)
  return { productionName: production.name, memberName: member.displayName }
}
