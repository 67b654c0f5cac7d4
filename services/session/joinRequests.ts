import type { LoginRequest, LoginResponse, Production } from "@oncans/protocol"
import type { JoinError } from "@/stores/join"
import type { ClientSession } from "@/stores/session"
import type { Invite } from "@/utils/inviteLink"
import { getVersionMismatch } from "@/utils/protocolVersion"
import { isLocalServer } from "@/utils/serverAddress"
import type { ClientContext } from "../context"
import { getIdempotencyKey } from "../storage/idempotencyKey"
import type { Api, ApiFailure } from "./api"
import { selectNetwork } from "./networkSelection"

const POLL_INTERVAL_MS = 1000
const PROMPT_DISPLAY_TIMEOUT_MS = 3000
const PROMPT_ANSWER_TIMEOUT_MS = 60_000

export interface Login extends LoginResponse {
  serverUrl: string
}

type JoinResult<Success> = Success | { error: JoinError }

/** The request sequences that obtain a token. Neither changes the current session. */
interface JoinRequests {
  logIn: (
    serverUrl: string,
    request: LoginRequest,
  ) => Promise<JoinResult<{ login: Login; productions: Production[] }>>
  redeemInvite: (
    invite: Invite,
  ) => Promise<JoinResult<{ session: ClientSession }>>
}

function getJoinError(
  failure: ApiFailure,
  errorsByStatus: Record<number, JoinError> = {},
): JoinError {
  if (failure === "noResponse") return "serverUnreachable"
  if (failure === "invalidBody") return "notIntercomServer"
  if (failure === 429) return "tooManyAttempts"
  if (failure >= 500) return "serverUnavailable"
  return errorsByStatus[failure] ?? "notIntercomServer"
}

const LOGIN_ERRORS = {
  400: "wrongCredentials",
  401: "wrongCredentials",
} as const
const REDEEM_ERRORS = {
  400: "inviteLinkInvalid",
  404: "inviteExpired",
  410: "inviteExpired",
} as const

export function createJoinRequests(
  context: ClientContext,
  api: Api,
): JoinRequests {
  const { timers, foregroundMonitor } = context.adapters

  async function checkHealth(serverUrl: string): Promise<JoinError | null> {
    const health = await api.fetchHealth(serverUrl)
    return health.isOk
      ? getVersionMismatch(health.body.protocolVersion)
      : getJoinError(health.failure)
  }

  /** On iOS, requests fail while the local network prompt keeps the app from the foreground. */
  async function pollLocalHealth(serverUrl: string): Promise<JoinError | null> {
    const startMs = timers.getMonotonicMs()
    for (;;) {
      const timeoutMs = foregroundMonitor.isForeground()
        ? PROMPT_DISPLAY_TIMEOUT_MS
        : PROMPT_ANSWER_TIMEOUT_MS
      const error = await checkHealth(serverUrl)
      const elapsedMs = timers.getMonotonicMs() - startMs
      if (error !== "serverUnreachable" || elapsedMs >= timeoutMs) return error
      await new Promise<void>((resolve) =>
        timers.startTimer(resolve, POLL_INTERVAL_MS),
      )
    }
  }

  /** No secret is sent, and no invite is used up, until a compatible server has answered. */
  async function probeServer(serverUrl: string): Promise<JoinError | null> {
    await selectNetwork(context, serverUrl)
    return isLocalServer(serverUrl)
      ? pollLocalHealth(serverUrl)
      : checkHealth(serverUrl)
  }

  return {
    async logIn(serverUrl, request) {
      const error = await probeServer(serverUrl)
      if (error) return { error }

      const result = await api.logIn(serverUrl, request)
      if (!result.isOk)
        return { error: getJoinError(result.failure, LOGIN_ERRORS) }

      const login = { ...result.body, serverUrl }
      const productions = await api.fetchProductions(login)
      if (!productions.isOk) return { error: getJoinError(productions.failure) }
      return { login, productions: productions.body }
    },

    async redeemInvite({ serverUrl, code }) {
      const error = await probeServer(serverUrl)
      if (error) return { error }

      const result = await api.redeemInvite(
        serverUrl,
        code,
        getIdempotencyKey(context.adapters),
      )
      if (!result.isOk)
        return { error: getJoinError(result.failure, REDEEM_ERRORS) }

      // The server's own idea of its address may be unreachable from this network.
      return { session: { ...result.body, serverUrl, inviteCode: code } }
    },
  }
}
