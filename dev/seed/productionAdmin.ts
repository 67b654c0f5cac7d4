import type {
  AdminInvite,
  CreateInviteRequest,
  CreateLineRequest,
  CreateMemberRequest,
  CreateUserRequest,
} from "@oncans/protocol/admin"

export type InviteLinks = Pick<AdminInvite, "code" | "pageUrl" | "appUrl">

/**
 * The configuration changes that the real and the fake server both offer. A
 * change has reached the live state by the time its promise resolves.
 */
export interface ProductionAdmin {
  /** Resolves to the id of the account with that email, created if there is none. */
  ensureUser(user: CreateUserRequest): Promise<string>
  createProduction(name: string): Promise<string>
  deleteProduction(productionId: string): Promise<void>
  createLine(productionId: string, line: CreateLineRequest): Promise<string>
  updateLine(
    productionId: string,
    lineId: string,
    changes: Partial<CreateLineRequest>,
  ): Promise<void>
  deleteLine(productionId: string, lineId: string): Promise<void>
  createMember(
    productionId: string,
    member: CreateMemberRequest,
  ): Promise<string>
  updateMember(
    productionId: string,
    memberId: string,
    changes: Partial<CreateMemberRequest>,
  ): Promise<void>
  deleteMember(productionId: string, memberId: string): Promise<void>
  createInvite(
    productionId: string,
    invite: CreateInviteRequest,
  ): Promise<InviteLinks>
}
