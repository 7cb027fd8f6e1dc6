import type { Query } from "@tanstack/react-query"
import { isResynced } from "services/api/queryClient"
import type { Runtime } from "services/runtime/runtime"
import { openEventSocket, type SocketEvent } from "./eventSocket"

/** Opens the socket, and resyncs after each gap, until the returned function is called. */
export function startLiveUpdates(
  { device, session, queryClient, refresher }: Runtime,
  onEvent: (event: SocketEvent) => void
): () => void {
  const startedAtMs = Date.now()
  let cancelDeferredResync: (() => void) | undefined

  function isJustLoaded({ state }: Query): boolean {
    return state.fetchStatus === "fetching" || state.dataUpdatedAt > startedAtMs
  }

  function resyncQueries(predicate: (query: Query) => boolean): void {
    refresher.invalidateQueries({
      predicate: (query) => isResynced(query) && predicate(query),
    })
  }

  /**
   * A query that loaded during the handshake can lack only the changes of that moment,
   * so its resync waits until the screen's other requests have finished.
   */
  function resyncFirstConnection(): void {
    const cache = queryClient.getQueryCache()
    const loadedQueries = new Set(cache.findAll({ predicate: isJustLoaded }))

    function resyncIfIdle(): void {
      if (queryClient.isFetching() > 0) return
      cancelDeferredResync?.()
      resyncQueries((query) => loadedQueries.has(query))
    }

    resyncQueries((query) => !loadedQueries.has(query))
    cancelDeferredResync = cache.subscribe(resyncIfIdle)
    resyncIfIdle()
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
    cancelDeferredResync?.()
  }
}
