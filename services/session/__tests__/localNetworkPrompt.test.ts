import { createInviteLink } from "@oncans/protocol"
import { expect, it } from "vitest"
import {
  SAMPLE_JOIN_FORM,
  startScriptedClient,
} from "@/dev/fakes/scriptedClient"
import {
  flushPromises,
  getJoinError,
  getSession,
} from "../../__tests__/support/actions"

const LOCAL_SERVER_URL = "http://10.0.0.5"

function signIn({ client }) {
  void client.join.signIn({
    ...SAMPLE_JOIN_FORM,
    serverAddress: LOCAL_SERVER_URL,
  })
}

function openInvite({ client }) {
  void client.join.openInvite(createInviteLink(LOCAL_SERVER_URL, "code"))
}

async function startBlockedClient() {
  const phone = await startScriptedClient()
  phone.adapters.http.setResponse("GET /health", "networkError")
  return phone
}

async function advanceSeconds({ adapters }, secondCount) {
  await flushPromises()
  for (let index = 0; index < secondCount; index++) {
    adapters.timers.advanceTime(1000)
    await flushPromises()
  }
}

it.each([
  ["a password", signIn],
  ["an invite", openInvite],
])(
  "joins with %s when the prompt is answered after 30 s",
  async (_name, beginJoin) => {
    const phone = await startBlockedClient()
    beginJoin(phone)
    await advanceSeconds(phone, 1)
    phone.adapters.foregroundMonitor.setForeground(false)
    await advanceSeconds(phone, 30)

    phone.server.resetResponses()
    phone.adapters.foregroundMonitor.setForeground(true)
    await advanceSeconds(phone, 1)

    expect(getSession(phone)?.serverUrl).toBe(LOCAL_SERVER_URL)
  },
)

it.each([
  { isForeground: true, secondCount: 3 },
  { isForeground: false, secondCount: 60 },
])(
  "reports an unreachable server after $secondCount s when isForeground is $isForeground",
  async ({ isForeground, secondCount }) => {
    const phone = await startBlockedClient()
    phone.adapters.foregroundMonitor.setForeground(isForeground)

    signIn(phone)
    await advanceSeconds(phone, secondCount)

    expect(getJoinError(phone)).toBe("serverUnreachable")
  },
)
