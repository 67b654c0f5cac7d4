import type { Connection } from "../database/database"
import { ApiError } from "../http/apiError"
import { listMembers } from "../members/members"
import { listenOnTcp, listenOnUdp } from "./links/listeners"
import { getErrorCode } from "./links/tallyLink"
import { listTallySources, type StoredTallySource } from "./storedSources"

export async function assertMappedMembersExist(
  db: Connection,
  source: StoredTallySource,
): Promise<void> {
  const members = await listMembers(db, source.productionId)
  const memberIds = new Set(members.map(({ id }) => id))
  for (const { memberId } of source.inputMappings) {
    if (!memberIds.has(memberId)) {
      throw new ApiError(
        "invalid_input",
        `memberId "${memberId}" is not in the production`,
      )
    }
  }
}

export async function assertPortAvailable(
  db: Connection,
  source: StoredTallySource,
  host: string,
): Promise<void> {
  const { protocol, transport, listenPort } = source
  if (protocol === "vmix" || listenPort === null) return
  const description = `listenPort ${listenPort} (${transport})`

  const portOwner = (await listTallySources(db)).find(
    (other) =>
      other.protocol !== "vmix" &&
      other.transport === transport &&
      other.listenPort === listenPort,
  )
  if (portOwner?.id === source.id) return
  if (portOwner)
    throw new ApiError(
      "port_unavailable",
      `${description} belongs to another tally source`,
    )

  const probe = new AbortController()
  const openListener = transport === "udp" ? listenOnUdp : listenOnTcp
  try {
    await openListener({ host, port: listenPort, signal: probe.signal })
  } catch (error) {
    throw new ApiError(
      "port_unavailable",
      `${description} cannot be opened: ${getErrorCode(error)}`,
    )
  } finally {
    probe.abort()
  }
}
