import type { LoginRequest, Role } from "@oncans/protocol"
import type { Assignment, CreateLineRequest } from "@oncans/protocol/admin"
import { requireFound } from "@oncans/server/http/apiError"
import type { InviteLinks, ProductionAdmin } from "./productionAdmin"

const INVITE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000

type LineRights = "talkAndListen" | "listen" | "talk"

export interface MemberDescription {
  displayName: string
  role: Role
  /** By line key. */
  lines: Record<string, LineRights>
  /** A member without an account gets an invite. */
  account?: LoginRequest
  isInviteReusable?: boolean
}

/** Lines and members are in configured order, under keys of the caller's choice. */
export interface ProductionDescription<
  LineKey extends string = string,
  MemberKey extends string = string,
> {
  name: string
  lines: Record<LineKey, CreateLineRequest>
  members: Record<MemberKey, MemberDescription>
}

export type SeededMember = { id: string; productionId: string } & (
  | { account: LoginRequest; invite: null }
  | { account: null; invite: InviteLinks }
)

export interface SeededProduction<
  LineKey extends string = string,
  MemberKey extends string = string,
> {
  id: string
  lineIds: Record<LineKey, string>
  members: Record<MemberKey, SeededMember>
}

/** Maps one value at a time, since the order of creation is the configured order. */
async function mapValuesInOrder<Key extends string, Input, Output>(
  inputs: Record<Key, Input>,
  mapValue: (input: Input) => Promise<Output>,
): Promise<Record<Key, Output>> {
  const outputs: Record<string, Output> = {}
  for (const [key, input] of Object.entries<Input>(inputs)) {
    outputs[key] = await mapValue(input)
  }
  return outputs
}

export function createAssignment(
  lineId: string,
  rights: LineRights,
): Assignment {
  return { lineId, canTalk: rights !== "listen", canListen: rights !== "talk" }
}

async function seedMember(
  admin: ProductionAdmin,
  productionId: string,
  lineIds: Record<string, string>,
  member: MemberDescription,
): Promise<SeededMember> {
  const { displayName, role, account } = member
  const lines = Object.entries(member.lines).map(([lineKey, rights]) =>
    createAssignment(
      requireFound(lineIds[lineKey], "lineKey", lineKey),
      rights,
    ),
  )
  const userId =
    account && (await admin.ensureUser({ ...account, displayName }))
  const id = await admin.createMember(productionId, {
    displayName,
    role,
    userId,
    lines,
  })
  if (account) return { id, productionId, account, invite: null }

  const invite = await admin.createInvite(productionId, {
    memberId: id,
    singleUse: !member.isInviteReusable,
    expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
  })
  return { id, productionId, account: null, invite }
}

export async function seedProduction<
  LineKey extends string,
  MemberKey extends string,
>(
  admin: ProductionAdmin,
  description: ProductionDescription<LineKey, MemberKey>,
): Promise<SeededProduction<LineKey, MemberKey>> {
  const id = await admin.createProduction(description.name)
  const lineIds = await mapValuesInOrder(description.lines, (line) =>
    admin.createLine(id, line),
  )
  const members = await mapValuesInOrder(description.members, (member) =>
    seedMember(admin, id, lineIds, member),
  )
  return { id, lineIds, members }
}
