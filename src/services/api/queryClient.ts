import { type Query, QueryClient } from "@tanstack/react-query"
import { ApiError, NetworkError, TimeoutError } from "./errors"
import { recordFetchStart } from "./fetchTimes"
import { hasSeveralPages, trimClosedList } from "./loadedPages"
import { deserializeQueryData, serializeQueryData } from "./pageValidators"
import { getQueryPath } from "./queryKeys"
import { STALE_PATHS_BY_CHANGE } from "./stalePaths"
import { isQueryVisible } from "./visibility"

const STALE_TIME_MS = 30_000

export function isTransientError(error: Error): boolean {
  if (error instanceof ApiError) return error.status >= 500
  return error instanceof NetworkError && !(error instanceof TimeoutError)
}

/** Returns whether to refetch now. Leaves a hidden query or long list to the refresher. */
function allowOrDeferRefetch(query: Query): boolean {
  if (isQueryVisible(query) && !hasSeveralPages(query.state.data)) return true
  if (query.isStale() && query.state.fetchStatus === "idle") query.invalidate()
  return false
}

/** Whether the socket's resync, which the server paces after a restart, covers `query`. */
export function isResynced({ queryKey }: Query): boolean {
  return STALE_PATHS_BY_CHANGE.resync.includes(getQueryPath(queryKey))
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The persister's size budget bounds the cache, not age: a phone can be
        // offline for any length of time.
        gcTime: Infinity,
        refetchOnReconnect: (query) =>
          !isResynced(query) && allowOrDeferRefetch(query),
        refetchOnWindowFocus: allowOrDeferRefetch,
        retry: (failureCount, error) =>
          failureCount === 0 && isTransientError(error),
      },
      // The default mode pauses a mutation offline and resumes it automatically.
      mutations: { networkMode: "always", gcTime: 0 },
      dehydrate: { serializeData: serializeQueryData },
      hydrate: { deserializeData: deserializeQueryData },
    },
  })
  queryClient.getQueryCache().subscribe(trimClosedList)
  queryClient.getQueryCache().subscribe(recordFetchStart)
  return queryClient
}
