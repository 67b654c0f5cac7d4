import { preferencesSchema } from "@/stores/preferences"
import type { AccountError, AccountService } from "../client"
import type { ClientContext } from "../context"
import type { Api, ApiFailure, ApiResult, Credentials } from "./api"
import type { SessionManager } from "./sessionManager"

function getAccountError(failure: ApiFailure): AccountError {
  if (failure === 409) return "lastAdministrator"
  return failure === "noResponse" ? "serverUnreachable" : "serverUnavailable"
}

export function createAccountService(
  { adapters, stores }: ClientContext,
  api: Api,
  sessionManager: SessionManager,
): AccountService {
  async function sendAuthorized<Body>(
    sendRequest: (credentials: Credentials) => Promise<ApiResult<Body>>,
  ): Promise<ApiResult<Body>> {
    const { session } = stores.session.getState()
    return session ? sendRequest(session) : { isOk: false, failure: 401 }
  }

  async function sendWithRefresh<Body>(
    sendRequest: (credentials: Credentials) => Promise<ApiResult<Body>>,
  ): Promise<ApiResult<Body>> {
    const result = await sendAuthorized(sendRequest)
    if (result.isOk || result.failure !== 401) return result
    const isRefreshed = await sessionManager.refreshToken()
    return isRefreshed ? sendAuthorized(sendRequest) : result
  }

  async function deleteLocalData(): Promise<void> {
    // This precedes the sign-out, because the Join form reads the last email address.
    stores.preferences.setState(preferencesSchema.parse({}))
    await sessionManager.endSession(null)
    // The server revokes the token, which can end the session before its response arrives.
    stores.join.setState({ error: null })
    const { settingsStorage } = adapters
    for (const key of settingsStorage.getAllKeys())
      settingsStorage.removeItem(key)
  }

  return {
    async fetchProductions() {
      const result = await sendWithRefresh(api.fetchProductions)
      return result.isOk ? result.body : null
    },
    async switchProduction({ id, role }) {
      const { session } = stores.session.getState()
      if (!session || session.productionId === id) return
      await sessionManager.beginSession({ ...session, productionId: id, role })
    },
    signOut: () => sessionManager.endSession(null),
    async deleteData() {
      const result = await sendWithRefresh(api.deleteUser)
      if (!result.isOk) return getAccountError(result.failure)
      await deleteLocalData()
      return null
    },
  }
}
