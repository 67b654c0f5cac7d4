import type { Production } from "@oncans/protocol"
import { selectIsConnected } from "@/stores/connection"
import type { JoinConfirmation, JoinError, JoinState } from "@/stores/join"
import { type Invite, parseInviteLink } from "@/utils/inviteLink"
import type { JoinForm } from "@/utils/joinForm"
import {
  needsPlainHttpWarning,
  parseServerAddress,
} from "@/utils/serverAddress"
import type { ConnectionService, JoinService, SettingsService } from "../client"
import type { ClientContext } from "../context"
import { deleteIdempotencyKey } from "../storage/idempotencyKey"
import type { Api } from "./api"
import { createJoinRequests, type Login } from "./joinRequests"
import { selectNetwork, selectSessionNetwork } from "./networkSelection"
import type { SessionManager } from "./sessionManager"

const TEMPORARY_ERRORS: readonly (JoinError | null)[] = [
  "serverUnreachable",
  "serverUnavailable",
  "notIntercomServer",
  "tooManyAttempts",
]

interface JoinDependencies {
  api: Api
  sessionManager: SessionManager
  connection: ConnectionService
  settings: SettingsService
}

export function createJoinService(
  context: ClientContext,
  { api, sessionManager, connection, settings }: JoinDependencies,
): JoinService {
  const { stores } = context
  const requests = createJoinRequests(context, api)
  let lastAttempt = Promise.resolve()
  let lastInviteLink = ""
  let loginAwaitingChoice: Login | null = null
  let resolveConfirmation: ((isAccepted: boolean) => void) | null = null

  /** Attempts run in sequence, so a link that arrives twice is redeemed once. */
  function runAttempt(
    activity: JoinState["activity"],
    attemptJoin: () => Promise<JoinError | null>,
  ): Promise<void> {
    answerConfirmation(false)
    lastAttempt = lastAttempt.then(async () => {
      cancelProductionChoice()
      stores.join.setState({ activity, error: null, canRetryInvite: false })
      const error = await attemptJoin()
      await selectSessionNetwork(context)
      stores.join.setState((state) => ({
        activity: "idle",
        error: error ?? state.error,
        canRetryInvite:
          activity === "redeemingInvite" && TEMPORARY_ERRORS.includes(error),
      }))
    })
    return lastAttempt
  }

  function requestConfirmation(
    confirmation: JoinConfirmation,
  ): Promise<boolean> {
    return new Promise((resolve) => {
      resolveConfirmation = resolve
      stores.join.setState({ confirmation })
    })
  }

  function answerConfirmation(isAccepted: boolean): void {
    resolveConfirmation?.(isAccepted)
    resolveConfirmation = null
    stores.join.setState({ confirmation: null })
  }

  async function confirmTransport(serverUrl: string): Promise<boolean> {
    if (!needsPlainHttpWarning(serverUrl)) return true
    return requestConfirmation({ type: "plainHttp", serverUrl })
  }

  function cancelProductionChoice(): void {
    loginAwaitingChoice = null
    stores.join.setState({ productionChoices: null })
  }

  async function openProduction(
    login: Login,
    { id, role }: Production,
  ): Promise<null> {
    await selectNetwork(context, login.serverUrl)
    await sessionManager.beginSession({
      ...login,
      productionId: id,
      role,
      inviteCode: null,
    })
    return null
  }

  async function signIn(form: JoinForm): Promise<JoinError | null> {
    const serverUrl = parseServerAddress(form.serverAddress)
    if (!serverUrl) return "serverUnreachable"
    if (!(await confirmTransport(serverUrl))) return null

    const email = form.email.trim()
    const result = await requests.logIn(serverUrl, {
      email,
      password: form.password,
    })
    if ("error" in result) return result.error
    settings.updatePreferences({
      lastServerAddress: form.serverAddress.trim(),
      lastEmail: email,
    })

    const { login, productions } = result
    if (!productions[0]) return "noProductions"
    if (productions.length === 1) return openProduction(login, productions[0])
    loginAwaitingChoice = login
    stores.join.setState({ productionChoices: productions })
    return null
  }

  /** After the server's address has changed, the same code must be redeemed at the new one. */
  function isCurrentInvite({ serverUrl, code }: Invite): boolean {
    const { session } = stores.session.getState()
    if (session?.inviteCode !== code) return false
    return (
      session.serverUrl === serverUrl ||
      selectIsConnected(stores.connection.getState())
    )
  }

  async function redeemInvite(invite: Invite): Promise<JoinError | null> {
    const { serverUrl } = invite
    const { session } = stores.session.getState()
    if (isCurrentInvite(invite)) {
      connection.rejoinComms()
      return null
    }
    if (
      session &&
      !(await requestConfirmation({ type: "replaceSignIn", serverUrl }))
    ) {
      return null
    }
    if (!(await confirmTransport(serverUrl))) return null

    const result = await requests.redeemInvite(invite)
    if ("error" in result) return result.error
    const isSaved = await sessionManager.beginSession(result.session)
    // Until the sign-in is stored, only this key can redeem a single-use invite again.
    if (isSaved) deleteIdempotencyKey(context.adapters.settingsStorage)
    return null
  }

  function openInvite(link: string): Promise<void> {
    lastInviteLink = link
    const invite = parseInviteLink(link)
    return runAttempt("redeemingInvite", async () =>
      invite ? redeemInvite(invite) : "inviteLinkInvalid",
    )
  }

  return {
    signIn: (form) => runAttempt("signingIn", () => signIn(form)),
    async chooseProduction(production) {
      const login = loginAwaitingChoice
      if (login)
        await runAttempt("signingIn", () => openProduction(login, production))
    },
    cancelProductionChoice,
    openInvite,
    retryInvite: () => openInvite(lastInviteLink),
    answerConfirmation,
    dismissError: () =>
      stores.join.setState({ error: null, canRetryInvite: false }),
  }
}
