import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import type { ChangeScope } from "./changeScope"
import type { ApiClient } from "./client"
import { refreshHome } from "./homeCache"
import { syncJobList } from "./jobCache"
import { refetchLoadedRows } from "./loadedPages"
import { fetchNewMessages } from "./messageCache"
import { createQueryClient } from "./queryClient"
import { getQueryPath, getQueryRequest } from "./queryKeys"
import { QueryRefresher } from "./QueryRefresher"
import { refreshWarnings } from "./warningCache"

/** Creates an empty cache, and the refresher that updates it through `api`. */
export function createCacheRuntime(api: ApiClient): CacheRuntime {
  const queryClient = createQueryClient()
  const runtime: CacheRuntime = {
    api,
    queryClient,
    refresher: new QueryRefresher(
      queryClient.getQueryCache(),
      (query, scopes) => refreshQuery(runtime, query, scopes)
    ),
  }
  return runtime
}

/** Updates `query` with the smallest request that its path allows. */
function refreshQuery(
  runtime: CacheRuntime,
  query: Query,
  scopes?: readonly ChangeScope[]
): Promise<void> {
  const path = getQueryPath(query.queryKey)
  if (path === "/jobs") return syncJobList(runtime, query)
  if (path === "/jobs/{jobId}/messages") {
    const { params } = getQueryRequest<typeof path>(query.queryKey)!
    return fetchNewMessages(runtime, params.path.jobId)
  }
  if (scopes && query.state.data) {
    if (path === "/home") return refreshHome(runtime, query, scopes)
    if (path === "/equipment/warnings") {
      return refreshWarnings(runtime, query, scopes)
    }
  }
  return refetchLoadedRows(runtime, query)
}
