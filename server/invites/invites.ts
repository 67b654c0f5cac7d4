import type { Role } from "@oncans/protocol"
import type { CreateInviteRequest, InviteState } from "@oncans/protocol/admin"
import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm"
import { splitIntoBatches } from "../database/batches"
import type { Connection } from "../database/database"
import { createId, createRandomString } from "../database/ids"
import { type InviteRow, invites, members } from "../database/schema"
import { ApiError, requireFound } from "../http/apiError"
import { assertProductionExists } from "../productions/productionAccess"

/** 22 letters and digits carry 130 bits, and keep the QR code easy to scan. */
const CODE_LENGTH = 22

export type StoredInvite = InviteRow & { productionId: string; role: Role }

export function getInviteState(invite: StoredInvite): InviteState {
  // A shared link must not start to hand out a role that its member gained later.
  const isForPromotedMember = !invite.singleUse && invite.role !== "crew"
  if (invite.isRevoked || isForPromotedMember) return "revoked"
  if (invite.singleUse && invite.useCount > 0) return "used"
  return invite.expiresAt > new Date() ? "active" : "expired"
}

function selectInvites(
  db: Connection,
  ...conditions: SQL[]
): Promise<StoredInvite[]> {
  return db
    .select({
      ...getTableColumns(invites),
      productionId: members.productionId,
      role: members.role,
    })
    .from(invites)
    .innerJoin(members, eq(members.id, invites.memberId))
    .where(and(...conditions))
    .orderBy(desc(invites.createdAt), members.sortIndex)
}

export function listInvites(
  db: Connection,
  productionId: string,
): Promise<StoredInvite[]> {
  return selectInvites(db, eq(members.productionId, productionId))
}

export async function findInviteByCode(
  db: Connection,
  code: string,
): Promise<StoredInvite | undefined> {
  const [invite] = await selectInvites(db, eq(invites.code, code))
  return invite
}

export async function getInvite(
  db: Connection,
  productionId: string,
  inviteId: string,
): Promise<StoredInvite> {
  const [invite] = await selectInvites(
    db,
    eq(members.productionId, productionId),
    eq(invites.id, inviteId),
  )
  return requireFound(invite, "inviteId", inviteId)
}

async function getRolesByMemberId(
  db: Connection,
  productionId: string,
): Promise<Map<string, Role>> {
  const rows = await db
    .select({ id: members.id, role: members.role })
    .from(members)
    .where(eq(members.productionId, productionId))
  return new Map(rows.map(({ id, role }) => [id, role]))
}

function getInvitedRole(
  rolesByMemberId: Map<string, Role>,
  { memberId, singleUse }: Pick<InviteRow, "memberId" | "singleUse">,
): Role {
  const role = rolesByMemberId.get(memberId)
  if (!role) {
    throw new ApiError(
      "invalid_input",
      `memberId "${memberId}" is not a member of this production`,
    )
  }
  if (!singleUse && role !== "crew") {
    throw new ApiError(
      "reusable_invite_role",
      `singleUse must be true for a member whose role is "${role}"`,
    )
  }
  return role
}

export async function createInvites(
  db: Connection,
  productionId: string,
  requests: CreateInviteRequest[],
): Promise<StoredInvite[]> {
  await assertProductionExists(db, productionId)
  const rolesByMemberId = await getRolesByMemberId(db, productionId)
  const createdAt = new Date()
  const newInvites = requests.map((request) => ({
    ...request,
    id: createId(),
    code: createRandomString(CODE_LENGTH),
    productionId,
    role: getInvitedRole(rolesByMemberId, request),
    useCount: 0,
    isRevoked: false,
    expiresAt: new Date(request.expiresAt),
    createdAt,
  }))
  for (const batch of splitIntoBatches(newInvites)) {
    await db.insert(invites).values(batch)
  }
  return newInvites
}

export async function updateInvite(
  db: Connection,
  invite: StoredInvite,
  request: Partial<CreateInviteRequest>,
): Promise<StoredInvite> {
  const fields = {
    memberId: request.memberId ?? invite.memberId,
    singleUse: request.singleUse ?? invite.singleUse,
    expiresAt: new Date(request.expiresAt ?? invite.expiresAt),
  }
  const rolesByMemberId = await getRolesByMemberId(db, invite.productionId)
  const role = getInvitedRole(rolesByMemberId, fields)
  await db.update(invites).set(fields).where(eq(invites.id, invite.id))
  return { ...invite, ...fields, role }
}

export async function revokeInvite(
  db: Connection,
  { id }: StoredInvite,
): Promise<void> {
  await db.update(invites).set({ isRevoked: true }).where(eq(invites.id, id))
}
