import type { Query } from "@tanstack/react-query"
import { getQueryPath } from "services/api/queryKeys"
import { STALE_PATHS_BY_CHANGE } from "services/api/stalePaths"
import type { Runtime } from "services/runtime/runtime"
import { openEventSocket, type SocketEvent } from "./eventSocket"

/**
 * A query that loaded during the first handshake can lack only the changes of that
 * moment, so its resync waits until the screen's other requests have finished.
 */
export const DEFERRED_RESYNC_DELAY_MS = 10_000

/** Opens the socket, and resyncs after each gap, until the returned function is called. */
export function startLiveUpdates(
  { device, session, queryClient, refresher }: Runtime,
  onEvent: (event: SocketEvent) => void
): () => void {
  const startedAtMs = Date.now()
  let deferredResync: ReturnType<typeof setTimeout> | undefined

  function isJustLoaded({ state }: Query): boolean {
    return state.fetchStatus === "fetching" || state.dataUpdatedAt > startedAtMs
  }

  function resyncQueries(predicate: (query: Query) => boolean): void {
    refresher.invalidateQueries({
      predicate: (query) =>
        STALE_PATHS_BY_CHANGE.resync.includes(getQueryPath(query.queryKey)) &&
        predicate(query),
    })
  }

  function resyncFirstConnection(): void {
    const loadedQueries = new Set(
      queryClient.getQueryCache().findAll({ predicate: isJustLoaded })
    )
    resyncQueries((query) => !loadedQueries.has(query))
    deferredResync = setTimeout(
      () => resyncQueries((query) => loadedQueries.has(query)),
      DEFERRED_RESYNC_DELAY_MS
    )
  }

  const closeSocket = openEventSocket({
    apiUrl: device.apiUrl,
    getAccessToken: () => session.getAccessToken(),
    // A revoked session fails here, which returns the user to sign-in.
    refreshAccessToken: () => session.refreshAccessToken(),
    onEvent,
    onResyncRequired: (cause) =>
      cause === "connection"
        ? resyncFirstConnection()
        : resyncQueries(() => true),
  })

  return () => {
    closeSocket()
    if (deferredResync !== undefined) clearTimeout(deferredResync)
  }
}
