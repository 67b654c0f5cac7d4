import type { Client } from "@/services/client"
import { createClient } from "@/services/createClient"
import type { JoinForm } from "@/utils/joinForm"
import { createFakeAdapters, type FakeAdapters } from "./fakeAdapters"
import { SERVER_URL } from "./sampleProduction"
import { type ScriptedProduction, ScriptedServer } from "./scriptedServer"

export const SAMPLE_JOIN_FORM: JoinForm = {
  serverAddress: SERVER_URL,
  email: "camera2@example.tv",
  password: "correct horse",
}

export interface ScriptedClientOptions extends Partial<ScriptedProduction> {
  adapters?: FakeAdapters
}

interface ScriptedClient {
  client: Client
  adapters: FakeAdapters
  server: ScriptedServer
}

/** Returns a started client. It is signed out unless `adapters` holds a sign-in. */
export async function startScriptedClient({
  adapters = createFakeAdapters(),
  ...production
}: ScriptedClientOptions = {}): Promise<ScriptedClient> {
  const server = new ScriptedServer(adapters, production)
  const client = createClient(adapters)
  await client.start()
  return { client, adapters, server }
}

/** Returns a client that is signed in and connected, with audio running. */
export async function createScriptedClient(
  options: ScriptedClientOptions = {},
): Promise<ScriptedClient> {
  const scriptedClient = await startScriptedClient(options)
  await scriptedClient.client.join.signIn(SAMPLE_JOIN_FORM)
  scriptedClient.server.acceptConnection()
  return scriptedClient
}
