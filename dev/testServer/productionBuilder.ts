import type { LineKind, LoginResponse, Session } from "@oncans/protocol"
import {
  type AdminInvite,
  type AdminLine,
  type AdminMember,
  type CreateInviteRequest,
  type CreateMemberRequest,
  type CreateProductionRequest,
  type CreateUserRequest,
  inviteRoutes,
  lineRoutes,
  memberRoutes,
  productionRoutes,
  userRoutes,
} from "@oncans/protocol/admin"
import { randomUUID } from "node:crypto"
import { type AdminClient, logIn, redeemInvite } from "./apiClient"

const DAY_MS = 86_400_000

/** Fills one production through the administrator API. */
export class ProductionBuilder {
  readonly params: { productionId: string }

  constructor(
    private readonly admin: AdminClient,
    readonly id: string,
  ) {
    this.params = { productionId: id }
  }

  addLine(name: string, kind: LineKind = "party"): Promise<AdminLine> {
    return this.admin.callRoute(lineRoutes.createLine, {
      params: this.params,
      body: { name, kind },
    })
  }

  addMember(
    displayName: string,
    fields: Partial<CreateMemberRequest> = {},
  ): Promise<AdminMember> {
    return this.admin.callRoute(memberRoutes.createMember, {
      params: this.params,
      body: { displayName, role: "crew", lines: [], ...fields },
    })
  }

  /** By default the invite is single-use and expires in a day. */
  addInvite(
    memberId: string,
    fields: Partial<CreateInviteRequest> = {},
  ): Promise<AdminInvite> {
    const expiresAt = new Date(Date.now() + DAY_MS).toISOString()
    return this.admin.callRoute(inviteRoutes.createInvite, {
      params: this.params,
      body: { memberId, singleUse: true, expiresAt, ...fields },
    })
  }

  /** Fills the member with a guest, by a new invite. */
  async addGuest(memberId: string): Promise<Session> {
    const { code } = await this.addInvite(memberId)
    return redeemInvite(this.admin.serverUrl, code)
  }

  listLines(): Promise<AdminLine[]> {
    return this.admin.callRoute(lineRoutes.listLines, { params: this.params })
  }

  listMembers(): Promise<AdminMember[]> {
    return this.admin.callRoute(memberRoutes.listMembers, {
      params: this.params,
    })
  }
}

export async function createProduction(
  admin: AdminClient,
  fields: Partial<CreateProductionRequest> = {},
): Promise<ProductionBuilder> {
  const { id } = await admin.callRoute(productionRoutes.createProduction, {
    body: { name: "Evening News", ...fields },
  })
  return new ProductionBuilder(admin, id)
}

/** Creates an account, by default with a unique email, and logs it in. */
export async function createSignedInAccount(
  admin: AdminClient,
  fields: Partial<CreateUserRequest> = {},
): Promise<CreateUserRequest & LoginResponse> {
  const body = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
    displayName: "Camera operator",
    ...fields,
  }
  await admin.callRoute(userRoutes.createUser, { body })
  return { ...body, ...(await logIn(admin.serverUrl, body)) }
}
