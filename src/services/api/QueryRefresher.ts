import {
  type Query,
  type QueryCache,
  type QueryCacheNotifyEvent,
  type QueryFilters,
  timeoutManager,
} from "@tanstack/react-query"
import type { ChangeScope } from "./changeScope"
import { isTransientError } from "./queryClient"
import { getQueryPath } from "./queryKeys"
import { isQueryVisible } from "./visibility"

/** Changes within this time, such as a write and its socket event, share a refresh. */
export const REFRESH_DELAY_MS = 200
/** The REFRESH_DELAY_MS of a list after a socket event. It covers a one-second burst. */
export const LIST_REFRESH_DELAY_MS = 1_100
/**
 * The least time between two refreshes of a query. It is under a second, but with
 * REFRESH_DELAY_MS over one, so a second of changes causes at most two refreshes.
 */
export const REFRESH_INTERVAL_MS = 850
/** A query with more changes is refetched whole. The API limits `equipmentIds` to it. */
const MAX_SCOPE_COUNT = 50

type QueryPredicate = (query: Query) => boolean

/** The scopes of the changes that a query lacks. Undefined if it may lack any. */
type Scopes = readonly ChangeScope[] | undefined

type RefreshQuery = (query: Query, scopes: Scopes) => Promise<unknown>

type RefreshState = {
  /** Whether the query was invalidated after its last full fetch started. */
  isOutdated: boolean
  /** Whether a refresh is scheduled or running. */
  isPending: boolean
  isRetry: boolean
  scopes: Scopes
  earliestRefreshTime: number
}

/** Decides when an invalidated query is refreshed: throttled, and only while visible. */
export class QueryRefresher {
  private readonly cache: QueryCache
  private readonly refreshQuery: RefreshQuery
  private readonly states = new WeakMap<Query, RefreshState>()
  private readonly deferrals = new Set<QueryPredicate>()

  constructor(cache: QueryCache, refreshQuery: RefreshQuery) {
    this.cache = cache
    this.refreshQuery = refreshQuery
    cache.subscribe((event) => this.handleCacheEvent(event))
  }

  /**
   * Marks the matching queries stale, and schedules a refresh of the visible ones.
   * Without a `scope`, any part of their data may have changed.
   */
  invalidateQueries(filters: QueryFilters, scope?: ChangeScope | null): void {
    for (const query of this.cache.findAll(filters)) {
      const scopes = query.state.isInvalidated
        ? this.getState(query).scopes
        : []
      const isScoped = scope && scopes && scopes.length < MAX_SCOPE_COUNT
      this.invalidateQuery(query, isScoped ? [...scopes, scope] : undefined)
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
      state.scopes = undefined
      this.scheduleRefresh(query)
    } else if (action.type === "fetch") {
      // A fetch of the next page cancels a refetch, and updates no earlier page.
      const isStale = query.state.isInvalidated && !query.state.error
      state.isOutdated = isStale && action.meta?.fetchMore !== undefined
    } else if (action.type === "success" || action.type === "error") {
      if (action.type === "error") state.scopes = undefined
      // The library marks a query fresh after any patch or response, however old.
      if (state.isOutdated) this.invalidateQuery(query, state.scopes)
    }
  }

  private invalidateQuery(query: Query, scopes: Scopes): void {
    const state = this.getState(query)
    state.isOutdated = true
    state.scopes = scopes
    // `query.invalidate` would count as a change without a scope.
    if (!query.state.isInvalidated) query.setState({ isInvalidated: true })
    const isOpenJob = getQueryPath(query.queryKey).startsWith("/jobs/{jobId}")
    const isListChange = scopes && !isOpenJob
    this.scheduleRefresh(
      query,
      isListChange ? LIST_REFRESH_DELAY_MS : REFRESH_DELAY_MS
    )
  }

  private scheduleRefresh(query: Query, delayMs = REFRESH_DELAY_MS): void {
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
      Math.max(delayMs, throttleMs)
    )
  }

  private async runRefresh(query: Query): Promise<void> {
    const state = this.getState(query)
    if (this.canRefresh(query)) {
      state.isOutdated = false
      state.earliestRefreshTime = Date.now() + REFRESH_INTERVAL_MS
      const [result] = await Promise.allSettled([
        this.refreshQuery(query, state.scopes),
      ])
      // The library retries only its own fetches. A second failure leaves the query
      // invalidated, until the next change or navigation.
      state.isRetry =
        !state.isRetry &&
        result.status === "rejected" &&
        isTransientError(result.reason)
      state.isOutdated ||= state.isRetry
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
      isRetry: false,
      scopes: undefined,
      earliestRefreshTime: 0,
    }
    this.states.set(query, state)
    return state
  }
}
