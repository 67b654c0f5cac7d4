import type {
  LoginResponse,
  Production,
  Session,
  TokenResponse,
} from "@oncans/protocol"
import type { InviteState } from "@oncans/protocol/admin"

export type InviteRefusal = Exclude<InviteState, "active"> | "unknown"

export interface InviteSummary {
  productionName: string
  memberName: string
}

/** What the crew's HTTP routes need from storage. null means refused credentials. */
export interface AccountService {
  isDatabaseUp(): Promise<boolean>
  /** `email` is already trimmed and in lower case. */
  logIn(email: string, password: string): Promise<LoginResponse | null>
  refreshToken(token: string): Promise<TokenResponse | null>
  /** Revokes the token and closes its sockets. An unknown token is no error. */
  logOut(token: string): Promise<void>
  verifyToken(token: string): Promise<{ userId: string } | null>
  listProductions(userId: string): Promise<Omit<Production, "serverUrl">[]>
  /** Erases the user and closes their sockets. */
  deleteUser(userId: string): Promise<void>
  /** Never redeems. */
  describeInvite(code: string): Promise<InviteSummary | InviteRefusal>
  redeemInvite(
    code: string,
    idempotencyKey: string | undefined,
  ): Promise<Omit<Session, "serverUrl"> | InviteRefusal>
}
