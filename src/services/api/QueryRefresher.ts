import {
  type Query,
  type QueryCache,
  type QueryCacheNotifyEvent,
  type QueryFilters,
  timeoutManager,
} from "@tanstack/react-query"
import { isQueryVisible } from "./visibility"

/** Changes within this time, such as a write and its socket event, share a refresh. */
export const REFRESH_DELAY_MS = 200
/**
 * The least time between two refreshes of a query. It is under a second, but with
 * REFRESH_DELAY_MS over one, so a second of changes causes at most two refreshes.
 */
export const REFRESH_INTERVAL_MS = 850

type QueryPredicate = (query: Query) => boolean

type RefreshState = {
  /** Whether the query was invalidated after its last full fetch started. */
  isOutdated: boolean
  /** Whether a refresh is scheduled or running. */
  isPending: boolean
  earliestRefreshTime: number
}

/** Decides when an invalidated query is refreshed: throttled, and only while visible. */
export class QueryRefresher {
  private readonly cache: QueryCache
  private readonly refreshQuery: (query: Query) => Promise<unknown>
  private readonly states = new WeakMap<Query, RefreshState>()
  private readonly deferrals = new Set<QueryPredicate>()

  constructor(
    cache: QueryCache,
    refreshQuery: (query: Query) => Promise<unknown>
  ) {
    this.cache = cache
    this.refreshQuery = refreshQuery
    cache.subscribe((event) => this.handleCacheEvent(event))
  }

  /** Marks the matching queries stale, and schedules a refresh of the visible ones. */
  invalidateQueries(filters: QueryFilters): void {
    for (const query of this.cache.findAll(filters)) {
      this.invalidateQuery(query)
    }
  }

  /** Schedules the queries that were invalidated while their screen was hidden. */
  refreshVisibleQueries(): void {
    for (const query of this.cache.getAll()) this.scheduleRefresh(query)
  }

  /** Refreshes no query that matches `predicate` until `task` has settled. */
  async deferRefreshes<Result>(
    predicate: QueryPredicate,
    task: () => Promise<Result>
  ): Promise<Result> {
    this.deferrals.add(predicate)
    try {
      return await task()
    } finally {
      this.deferrals.delete(predicate)
      for (const query of this.cache.findAll({ predicate })) {
        const state = this.getState(query)
        // The user is waiting for the result of `task`, so it is not throttled.
        state.earliestRefreshTime = 0
        if (state.isOutdated) this.scheduleRefresh(query)
      }
    }
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== "updated") return
    const { query, action } = event
    const state = this.getState(query)
    if (action.type === "invalidate") {
      state.isOutdated = true
      this.scheduleRefresh(query)
    } else if (action.type === "fetch") {
      // A fetch of the next page cancels a refetch, and updates no earlier page.
      const isStale = query.state.isInvalidated && !query.state.error
      state.isOutdated = isStale && action.meta?.fetchMore !== undefined
    } else if (action.type === "success" || action.type === "error") {
      // The library marks a query fresh after any patch or response, however old.
      if (state.isOutdated) this.invalidateQuery(query)
    }
  }

  private invalidateQuery(query: Query): void {
    this.getState(query).isOutdated = true
    query.invalidate()
    this.scheduleRefresh(query)
  }

  private scheduleRefresh(query: Query): void {
    const state = this.getState(query)
    if (state.isPending || !this.canRefresh(query)) return
    state.isPending = true
    // The limit applies after the phone's clock is set back.
    const throttleMs = Math.min(
      state.earliestRefreshTime - Date.now(),
      REFRESH_INTERVAL_MS
    )
    timeoutManager.setTimeout(
      () => this.runRefresh(query),
      Math.max(REFRESH_DELAY_MS, throttleMs)
    )
  }

  private async runRefresh(query: Query): Promise<void> {
    const state = this.getState(query)
    if (this.canRefresh(query)) {
      state.isOutdated = false
      state.earliestRefreshTime = Date.now() + REFRESH_INTERVAL_MS
      // A failure leaves the query invalidated, until the next change or navigation.
      await Promise.allSettled([this.refreshQuery(query)])
    }
    state.isPending = false
    if (state.isOutdated) this.scheduleRefresh(query)
  }

  private canRefresh(query: Query): boolean {
    return (
      query.state.isInvalidated &&
      query.state.fetchStatus === "idle" &&
      isQueryVisible(query) &&
      ![...this.deferrals].some((isDeferred) => isDeferred(query))
    )
  }

  private getState(query: Query): RefreshState {
    const state = this.states.get(query) ?? {
      isOutdated: false,
      isPending: false,
      earliestRefreshTime: 0,
    }
    this.states.set(query, state)
    return state
  }
}
