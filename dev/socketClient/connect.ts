import type { ClientOptions } from "ws"
import type { SeededMember } from "../seed/seedProduction"
import { logIn, redeemInvite } from "../testServer/apiClient"
import { SocketClient } from "./socketClient"

export interface SocketCredentials {
  serverUrl: string
  productionId: string
  token: string
}

/** Logs in with the member's account, or redeems its invite. */
export async function signInMember(
  serverUrl: string,
  { productionId, account, invite }: SeededMember,
): Promise<SocketCredentials> {
  const { token } = account
    ? await logIn(serverUrl, account)
    : await redeemInvite(serverUrl, invite.code)
  return { serverUrl, productionId, token }
}

/** Returns before the handshake, which the server may refuse. */
export function openSocket(
  { serverUrl, productionId, token }: SocketCredentials,
  options?: ClientOptions,
): SocketClient {
  const query = new URLSearchParams({ token, production: productionId })
  return new SocketClient(`${serverUrl}/ws?${query.toString()}`, options)
}

/** Resolves once `config` and `roster` have arrived. */
export async function connectSocket(
  credentials: SocketCredentials,
  options?: ClientOptions,
): Promise<SocketClient> {
  const client = openSocket(credentials, options)
  await client.waitUntil(() => client.roster.size > 0)
  return client
}

/**
 * Resolves once every effect of what `clients` have sent has reached all of
 * them, so that a test can assert what did not arrive.
 */
export async function waitForDelivery(
  clients: readonly SocketClient[],
): Promise<void> {
  // The first round ends when the server has processed every client's input.
  await Promise.all(clients.map((client) => client.waitForRoundTrip()))
  await Promise.all(clients.map((client) => client.waitForRoundTrip()))
}
