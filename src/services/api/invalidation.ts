import type { Query, QueryClient, QueryKey } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { syncJobLists } from "./jobCache"
import { getQueryKey } from "./queryKeys"
import { type Change, STALE_PATHS_BY_CHANGE } from "./stalePaths"
import type { QueryPath, Schemas } from "./types"

/** The paths that a running `deferInvalidation` invalidates when it ends. */
const deferredPaths = new WeakMap<QueryClient, readonly QueryPath[]>()

/** Marks the queries that `change` affects stale, and updates the mounted ones. */
export function invalidateAfter(runtime: CacheRuntime, change: Change): void {
  invalidatePaths(runtime, change, (queryKey) =>
    runtime.queryClient.invalidateQueries({ queryKey })
  )
}

/**
 * Like `invalidateAfter`, but a running fetch finishes instead of restarting, so a
 * burst of socket events keeps one request per query in flight.
 */
export function invalidateAfterEvent(
  runtime: CacheRuntime,
  eventType: Schemas["SocketEventType"]
): void {
  const { queryClient } = runtime
  invalidatePaths(runtime, eventType, (queryKey) => {
    const fetchingQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: "fetching" })
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
    // A running fetch may have been answered before the event.
    for (const query of fetchingQueries)
      invalidateAfterFetch(queryClient, query)
  })
}

/**
 * Runs `sendWrites`, then invalidates what `change` affects. Until then no other change,
 * such as the socket event of each write, invalidates those queries.
 */
export async function deferInvalidation(
  runtime: CacheRuntime,
  change: Change,
  sendWrites: () => Promise<void>
): Promise<void> {
  deferredPaths.set(runtime.queryClient, STALE_PATHS_BY_CHANGE[change])
  try {
    await sendWrites()
  } finally {
    deferredPaths.delete(runtime.queryClient)
    invalidateAfter(runtime, change)
  }
}

function invalidatePaths(
  runtime: CacheRuntime,
  change: Change,
  invalidateKey: (queryKey: QueryKey) => void
): void {
  // A newer server can send an event type that this version lacks.
  for (const path of STALE_PATHS_BY_CHANGE[change] ?? []) {
    if (deferredPaths.get(runtime.queryClient)?.includes(path)) continue
    if (path === "/jobs") syncJobLists(runtime)
    else invalidateKey(getQueryKey(path))
  }
}

async function invalidateAfterFetch(
  queryClient: QueryClient,
  query: Query
): Promise<void> {
  await Promise.allSettled([query.promise])
  // All calls that waited for the same fetch share one refetch.
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false }
  )
}
