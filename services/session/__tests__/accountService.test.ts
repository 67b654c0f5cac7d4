import { CLOSE_CODE } from "@oncans/protocol"
import { describe, expect, it } from "vitest"
import {
  OWN_MEMBER_ID,
  PRODUCTION,
  SERVER_URL,
} from "@/dev/fakes/sampleProduction"
import {
  createScriptedClient,
  SAMPLE_JOIN_FORM,
} from "@/dev/fakes/scriptedClient"
import {
  createClientWithSettings,
  deferResponse,
  flushPromises,
  getJoinError,
  getLineNames,
  getRequests,
  getSession,
  restartApp,
} from "../../__tests__/support/actions"

function switchProduction({ client }, id) {
  return client.account.switchProduction({
    id,
    name: id,
    serverUrl: SERVER_URL,
    role: "crew",
  })
}

function getMicGainDb({ client }) {
  return client.stores.settings.getState().audio.micGainDb
}

describe("switching production", () => {
  it("connects with the same sign-in and shows none of the previous lines", async () => {
    const phone = await createScriptedClient()

    await switchProduction(phone, "news")

    expect(phone.server.getSocket().options).toMatchObject({
      url: "wss://comms.example.tv/ws?production=news",
      token: "login-token",
    })
    expect(getLineNames(phone)).toEqual([])
  })

  it("forgets the Reply key's caller", async () => {
    const phone = await createScriptedClient()
    phone.server.updateMember("director", {
      talkingOn: [`private:${OWN_MEMBER_ID}`],
    })

    await switchProduction(phone, "news")

    expect(phone.client.stores.calls.getState().lastPrivateCallerId).toBeNull()
  })

  it("keeps each production's settings", async () => {
    const phone = await createClientWithSettings({ micGainDb: 9 })

    await switchProduction(phone, "news")
    expect(getMicGainDb(phone)).toBe(0)
    await switchProduction(phone, PRODUCTION.id)

    expect(getMicGainDb(phone)).toBe(9)
  })
})

describe("signing out", () => {
  it("works while the server is unreachable", async () => {
    const phone = await createScriptedClient()
    phone.adapters.http.setResponse("POST /auth/logout", "noResponse")

    await phone.client.account.signOut()

    expect(getSession(await restartApp(phone))).toBeNull()
  })

  it.each([
    [SERVER_URL, 9],
    ["https://other.example.tv", 0],
  ])(
    "keeps the settings for the same server only (%s)",
    async (serverAddress, expectedGainDb) => {
      const phone = await createClientWithSettings({ micGainDb: 9 })
      await phone.client.account.signOut()

      await phone.client.join.signIn({ ...SAMPLE_JOIN_FORM, serverAddress })

      expect(getMicGainDb(phone)).toBe(expectedGainDb)
    },
  )
})

describe("data deletion", () => {
  it("wipes all local data once the server accepts", async () => {
    const { client, adapters } = await createClientWithSettings({
      micGainDb: 9,
    })

    await client.account.deleteData()

    expect(adapters.tokenStorage.value).toBeNull()
    expect(adapters.settingsStorage.getAllKeys()).toEqual([])
    expect(client.stores.preferences.getState().lastEmail).toBe("")
  })

  it.each([
    ["serverUnreachable", "networkError"],
    ["serverUnavailable", { status: 503 }],
    ["lastAdministrator", { status: 409 }],
  ] as const)(
    "keeps the data after the failure %s",
    async (expectedError, response) => {
      const phone = await createClientWithSettings({ micGainDb: 9 })
      phone.adapters.http.setResponse("DELETE /me", response)

      const error = await phone.client.account.deleteData()

      expect(error).toBe(expectedError)
      expect(getMicGainDb(await restartApp(phone))).toBe(9)
    },
  )

  it("cancels a pending write of the cache", async () => {
    const { client, adapters, server } = await createScriptedClient()
    server.updateMember("camera1", { displayName: "Jib" })

    await client.account.deleteData()
    adapters.timers.advanceTime(60_000)

    expect(adapters.settingsStorage.getAllKeys()).toEqual([])
  })

  it("is repeated with a new token after a 401", async () => {
    const phone = await createScriptedClient()
    const sendFirstResponse = deferResponse(phone, "DELETE /me")
    const deletion = phone.client.account.deleteData()
    await flushPromises()
    phone.server.resetResponses()

    await sendFirstResponse({ status: 401 })

    expect(await deletion).toBeNull()
    expect(getRequests(phone, "DELETE /me")[1].headers.Authorization).toBe(
      "Bearer refreshed-token",
    )
  })

  it("reports no expired session when the server closes the socket before it responds", async () => {
    const phone = await createScriptedClient()
    const sendDeletionResponse = deferResponse(phone, "DELETE /me")
    phone.adapters.http.setResponse("POST /auth/refresh", { status: 401 })
    void phone.client.account.deleteData()

    phone.server.closeConnection(CLOSE_CODE.invalidToken)
    await flushPromises()
    await sendDeletionResponse({ status: 204 })

    expect(getJoinError(phone)).toBeNull()
    expect(phone.adapters.settingsStorage.getAllKeys()).toEqual([])
  })
})
