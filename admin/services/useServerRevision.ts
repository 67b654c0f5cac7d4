import { productionRoutes } from "@oncans/protocol/admin"
import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"
import { callRoute } from "./api"
import { refetchStoredData } from "./queries"

const POLL_INTERVAL_MS = 2000

/**
 * Refetches stored data after any change on the server and after an outage.
 * Polling the lists themselves would load the process that relays audio.
 * Returns the error of the last poll, or null.
 */
export function useServerRevision(): Error | null {
  const { data, error } = useQuery({
    queryKey: ["revision"],
    queryFn: () => callRoute(productionRoutes.getRevision, {}),
    refetchInterval: POLL_INTERVAL_MS,
    // Without data, each poll would reset `error` while it is in flight.
    initialData: { revision: "" },
  })
  const revision = error ? "" : data.revision

  useEffect(() => {
    if (revision) void refetchStoredData()
  }, [revision])

  return error
}
