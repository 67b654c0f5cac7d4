import type { Production } from "@oncans/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

export type SignOutReason = "removed" | "notMember" | "sessionExpired"

export type JoinError =
  | "serverUnreachable"
  /** The server answered, but with a fault of its own. */
  | "serverUnavailable"
  /** Something other than an OnCans server answered. */
  | "notIntercomServer"
  | "wrongCredentials"
  | "tooManyAttempts"
  | "noProductions"
  | "inviteExpired"
  | "inviteLinkInvalid"
  | "appOutdated"
  | "serverOutdated"
  /** The user is signed in, but only until the app closes. */
  | "signInNotSaved"
  | SignOutReason

export interface JoinConfirmation {
  type: "plainHttp" | "replaceSignIn"
  serverUrl: string
}

/** An invite can be opened while signed in, so every field can be set on any screen. */
export interface JoinState {
  activity: "idle" | "signingIn" | "redeemingInvite"
  error: JoinError | null
  /** Whether `error` is a temporary failure to redeem an invite. */
  canRetryInvite: boolean
  confirmation: JoinConfirmation | null
  /** Not null while the production picker is open. */
  productionChoices: readonly Production[] | null
}

export function createJoinStore(): StoreApi<JoinState> {
  return createStore<JoinState>(() => ({
    activity: "idle",
    error: null,
    canRetryInvite: false,
    confirmation: null,
    productionChoices: null,
  }))
}
