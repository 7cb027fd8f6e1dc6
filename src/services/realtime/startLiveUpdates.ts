import type { Query } from "@tanstack/react-query"
import { getFetchStartTime } from "services/api/fetchTimes"
import { isResynced } from "services/api/queryClient"
import type { Runtime } from "services/runtime/runtime"
import { openEventSocket, type SocketEvent } from "./eventSocket"

/** A screen's fetches can start just before the socket. `idleSeconds` allows for it. */
const START_TOLERANCE_MS = 1_000

/** Opens the socket, and resyncs after each gap, until the returned function is called. */
export function startLiveUpdates(
  { device, session, queryClient, refresher, prefetcher }: Runtime,
  onEvent: (event: SocketEvent) => void
): () => void {
  const cache = queryClient.getQueryCache()
  const startedAtMs = Date.now() - START_TOLERANCE_MS
  /** The queries that can lack only the changes during the first handshake. */
  let justLoadedQueries = new Set<Query>()
  let cancelDeferredResync: (() => void) | undefined

  function isJustLoaded(query: Query): boolean {
    return getFetchStartTime(query) > startedAtMs && !query.state.error
  }

  function resyncQueries(predicate: (query: Query) => boolean): void {
    refresher.invalidateQueries({
      predicate: (query) => isResynced(query) && predicate(query),
    })
  }

  function handleFirstConnection(): void {
    justLoadedQueries = new Set(cache.findAll({ predicate: isJustLoaded }))
    resyncQueries((query) => !justLoadedQueries.has(query))
  }

  /** These are nearly current, so they wait until the other requests have finished. */
  function resyncJustLoadedQueries(): void {
    function resyncIfIdle(): void {
      if (queryClient.isFetching() > 0) return
      cancelDeferredResync?.()
      resyncQueries((query) => justLoadedQueries.has(query))
    }

    cancelDeferredResync = cache.subscribe(resyncIfIdle)
    resyncIfIdle()
  }

  prefetcher.resumePrefetches()
  const closeSocket = openEventSocket({
    apiUrl: device.apiUrl,
    getAccessToken: () => session.getAccessToken(),
    // A revoked session fails here, which returns the user to sign-in.
    refreshAccessToken: () => session.refreshAccessToken(),
    onEvent(event) {
      prefetcher.pausePrefetches()
      onEvent(event)
    },
    onResyncRequired(cause) {
      if (cause === "connection") return handleFirstConnection()
      if (cause === "handshake") return resyncJustLoadedQueries()
      // Many phones can reconnect at once. An expiry or a poll is regular, so it
      // updates the offline data of a phone that stays on one screen.
      if (cause === "reconnection") prefetcher.pausePrefetches()
      else prefetcher.resumePrefetches()
      resyncQueries(() => true)
    },
    // Repeats the refreshes that failed while the server was down.
    onResume: () => refresher.refreshVisibleQueries(),
  })

  return () => {
    closeSocket()
    cancelDeferredResync?.()
  }
}
