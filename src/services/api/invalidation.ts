import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { type ChangeDetails, isQueryAffected } from "./changeScope"
import { getQueryPath } from "./queryKeys"
import { type Change, STALE_PATHS_BY_CHANGE } from "./stalePaths"

/** Marks the queries that `change` affects stale, which refreshes the visible ones. */
export function invalidateAfter(
  { refresher }: CacheRuntime,
  change: Change,
  details: ChangeDetails = {}
): void {
  const predicate = (query: Query) =>
    hasStalePath(query, change) && isQueryAffected(query.queryKey, details)
  refresher.invalidateQueries({ predicate }, details.scope)
}

/**
 * Runs `sendWrites`. Until it settles, no query that `change` affects is refreshed, so
 * the writes and their socket events cause one refresh.
 */
export function batchRefreshes<Result>(
  { refresher }: CacheRuntime,
  change: Change,
  sendWrites: () => Promise<Result>
): Promise<Result> {
  return refresher.deferRefreshes(
    (query) => hasStalePath(query, change),
    sendWrites
  )
}

function hasStalePath({ queryKey }: Query, change: Change): boolean {
  // A newer server can send an event type that this version lacks.
  const paths = STALE_PATHS_BY_CHANGE[change] ?? []
  return paths.includes(getQueryPath(queryKey))
}
