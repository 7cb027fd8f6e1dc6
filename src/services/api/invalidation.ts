import type { CacheRuntime } from "services/runtime/runtime"
import { syncJobLists } from "./jobCache"
import { getQueryKey } from "./queryKeys"
import { type Change, STALE_PATHS_BY_CHANGE } from "./stalePaths"

/** Marks the queries that `change` affects stale, and updates the mounted ones. */
export function invalidateAfter(runtime: CacheRuntime, change: Change): void {
  // A newer server can send an event type that this version lacks.
  for (const path of STALE_PATHS_BY_CHANGE[change] ?? []) {
    if (path === "/jobs") syncJobLists(runtime)
    else runtime.queryClient.invalidateQueries({ queryKey: getQueryKey(path) })
  }
}
