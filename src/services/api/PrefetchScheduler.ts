import type { Query, QueryClient } from "@tanstack/react-query"
import { getQueryPath } from "./queryKeys"
import type { QueryPath } from "./types"
import type { VisibilityMeta } from "./visibility"

type Prefetch = VisibilityMeta & { loadData(): void }

/** The queries that Home and the request form can't open without. */
const LAUNCH_PATHS: readonly QueryPath[] = [
  "/home",
  "/categories",
  "/locations",
  "/equipment",
]

function isEmptyLaunchQuery({ queryKey, state }: Query): boolean {
  return (
    state.data === undefined && LAUNCH_PATHS.includes(getQueryPath(queryKey))
  )
}

/**
 * Decides when data that no screen shows is loaded. That follows the user's own
 * navigation, and never a change that every phone receives at the same time.
 */
export class PrefetchScheduler {
  private readonly queryClient: QueryClient
  private readonly pendingPrefetches = new Set<Prefetch>()
  /** True from a socket event until the next navigation, or the socket's expiry. */
  private isPaused = false
  /** The `meta` of a query that is only kept for offline use. It pauses too. */
  readonly backgroundMeta: VisibilityMeta = { isVisible: () => !this.isPaused }

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === "updated") this.runPendingPrefetches()
    })
  }

  /** Runs `prefetch` once it may. Returns the function that cancels it. */
  schedulePrefetch(prefetch: Prefetch): () => void {
    this.pendingPrefetches.add(prefetch)
    this.runPendingPrefetches()
    return () => {
      this.pendingPrefetches.delete(prefetch)
    }
  }

  pausePrefetches(): void {
    this.isPaused = true
  }

  resumePrefetches(): void {
    this.isPaused = false
    this.runPendingPrefetches()
  }

  private runPendingPrefetches(): void {
    if (this.isPaused || this.pendingPrefetches.size === 0) return
    // A prefetch would take their bandwidth.
    if (this.queryClient.isFetching({ predicate: isEmptyLaunchQuery })) return
    const prefetches = [...this.pendingPrefetches].filter(
      ({ isVisible }) => isVisible?.() ?? true
    )
    // Removed first, since each fetch calls this method again.
    prefetches.forEach((prefetch) => this.pendingPrefetches.delete(prefetch))
    prefetches.forEach(({ loadData }) => loadData())
  }
}
