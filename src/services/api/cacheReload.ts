import {
  notifyManager,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryState,
} from "@tanstack/react-query"

/** The `dataUpdatedAt` of data that was loaded before the user's access changed. */
const UNCONFIRMED_TIMESTAMP = -1

/** Unconfirmed data stays on its screen, but must not be stored or copied. */
export function hasUnconfirmedData(query: { state: QueryState }): boolean {
  return query.state.dataUpdatedAt === UNCONFIRMED_TIMESTAMP
}

/**
 * Drops the cached data after a change of access, and refetches the active queries.
 * Those keep their data until the response, so that an open form stays mounted.
 */
export function reloadCachedData(queryClient: QueryClient): void {
  notifyManager.batch(() => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const data = query.isActive() ? query.state.data : undefined
      query.reset()
      // `reset` restores `initialData`, which is a copy of a cached row.
      query.setState(
        data === undefined
          ? { data, dataUpdatedAt: 0, status: "pending" }
          : { data, dataUpdatedAt: UNCONFIRMED_TIMESTAMP, status: "success" }
      )
    }
    queryClient.refetchQueries({ type: "active" })
  })
}

/** Drops a query's unconfirmed data when its refetch fails or pauses offline. */
export function discardUnconfirmedData(event: QueryCacheNotifyEvent): void {
  if (event.type !== "updated" || !hasUnconfirmedData(event.query)) return
  const { type } = event.action
  if (type === "error" || type === "pause") {
    event.query.setState({
      data: undefined,
      dataUpdatedAt: 0,
      status: type === "error" ? "error" : "pending",
    })
  }
}
