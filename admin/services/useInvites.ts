import { type AdminInvite, inviteRoutes } from "@oncans/protocol/admin"
import type { UseQueryResult } from "@tanstack/react-query"
import { useRouteQuery } from "./queries"

/** An invite expires without a change to the server's revision. */
const EXPIRY_POLL_INTERVAL_MS = 60_000

export function useInvites(
  productionId: string,
): UseQueryResult<AdminInvite[]> {
  return useRouteQuery(
    inviteRoutes.listInvites,
    { params: { productionId } },
    { refetchInterval: EXPIRY_POLL_INTERVAL_MS },
  )
}
