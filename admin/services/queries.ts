import type {
  AdminRoute,
  RouteInput,
  RouteOutput,
} from "@oncans/protocol/admin"
import { useDebouncedValue } from "@mantine/hooks"
import {
  notifyManager,
  QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { callRoute } from "./api"

const STORED_DATA_KEY = "stored"
const LIVE_DATA_KEY = "live"

const LIVE_POLL_INTERVAL_MS = 300
const MAX_LIVE_AGE_MS = 2000

// With the default timeout, a second click on a matrix key can arrive before the first is rendered.
notifyManager.setScheduler(queueMicrotask)

// `networkMode`: a browser can report "offline" while a local server is reachable.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
})

export function getQueryKey<Route extends AdminRoute>(
  route: Route,
  input: RouteInput<Route>,
): QueryKey {
  return [STORED_DATA_KEY, route.url, input]
}

/** Reads stored data, which changes only when the server's revision does. */
export function useRouteQuery<Route extends AdminRoute>(
  route: Route,
  input: RouteInput<Route>,
  options: { refetchInterval?: number } = {},
): UseQueryResult<RouteOutput<Route>> {
  return useQuery({
    ...options,
    queryKey: getQueryKey(route, input),
    queryFn: ({ signal }) => callRoute(route, input, { signal }),
  })
}

export function refetchStoredData(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] })
}

interface LiveQuery<Data> {
  query: UseQueryResult<Data>
  /** false if the last request failed or the data is older than MAX_LIVE_AGE_MS. */
  isCurrent: boolean
}

/** Polls state that the server holds in memory: presence, talk, tally and feeds. */
export function useLiveQuery<Route extends AdminRoute>(
  route: Route,
  input: RouteInput<Route>,
): LiveQuery<RouteOutput<Route>> {
  const query = useQuery({
    queryKey: [LIVE_DATA_KEY, route.url, input],
    // The timeout discards a response that is out of date on arrival.
    queryFn: ({ signal }) =>
      callRoute(route, input, { signal, timeout: MAX_LIVE_AGE_MS }),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    gcTime: 0,
  })
  // This equals `dataUpdatedAt` only after MAX_LIVE_AGE_MS without a response.
  const [expiredUpdatedAt] = useDebouncedValue(
    query.dataUpdatedAt,
    MAX_LIVE_AGE_MS,
  )
  const isCurrent = query.isSuccess && query.dataUpdatedAt !== expiredUpdatedAt
  return { query, isCurrent }
}
