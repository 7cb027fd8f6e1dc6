import type { Query, QueryCacheNotifyEvent } from "@tanstack/react-query"

/** `dataUpdatedAt` can't replace it: a patch or a late response also sets that. */
const startTimeByQuery = new WeakMap<Query, number>()

export function recordFetchStart(event: QueryCacheNotifyEvent): void {
  if (event.type !== "updated") return
  const { query, action } = event
  const isStart = action.type === "fetch" || action.type === "continue"
  if (isStart && !query.state.fetchMeta?.fetchMore) {
    startTimeByQuery.set(query, Date.now())
  }
}

/** Returns when the latest full fetch of `query` started, or 0 if it has had none. */
export function getFetchStartTime(query: Query): number {
  return startTimeByQuery.get(query) ?? 0
}
