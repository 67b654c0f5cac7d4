import { seedProduction } from "@/dev/seed/seedProduction"
import { TEST_PRODUCTION } from "@/dev/seed/testProduction"
import {
  connectSocket,
  signInMember,
  waitForDelivery,
} from "@/dev/socketClient/connect"

/** Seeds a production and signs every member in. Each record is by member key. */
export async function seedShow(server, description = TEST_PRODUCTION) {
  const { id, lineIds, members } = await seedProduction(
    server.admin,
    description,
  )
  const memberIds = {}
  const credentials = {}
  for (const [key, member] of Object.entries(members)) {
    memberIds[key] = member.id
    credentials[key] = await signInMember(server.url, member)
  }
  const clients = {}
  const allClients = new Set()

  const show = {
    productionId: id,
    lineIds,
    memberIds,
    credentials,
    /** Each member's newest client. */
    clients,

    async connectMember(key, options = {}) {
      clients[key] = await connectSocket(credentials[key], options)
      allClients.add(clients[key])
      return clients[key]
    },

    createInvite: (key, { singleUse = true } = {}) =>
      server.admin.createInvite(id, {
        memberId: memberIds[key],
        singleUse,
        expiresAt: "2100-01-01T00:00:00Z",
      }),

    /** Covers the clients that are open and reading. */
    waitForDelivery: () =>
      waitForDelivery(
        [...allClients].filter(
          ({ webSocket }) =>
            webSocket.readyState === webSocket.OPEN && !webSocket.isPaused,
        ),
      ),

    /** Discards what the arrangement has caused, so that records hold only what follows. */
    async resetRecords() {
      await show.waitForDelivery()
      for (const client of allClients) client.clearRecords()
    },

    close() {
      for (const client of allClients) client.webSocket.terminate()
    },
  }
  return show
}

/** Like `seedShow`, with every member connected. */
export async function startShow(server, description = TEST_PRODUCTION) {
  const show = await seedShow(server, description)
  await Promise.all(
    Object.keys(show.memberIds).map((key) => show.connectMember(key)),
  )
  await show.resetRecords()
  return show
}
