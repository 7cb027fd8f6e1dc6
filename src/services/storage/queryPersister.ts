import type { InfiniteData, QueryCache } from "@tanstack/react-query"
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client"
import { hasUnconfirmedData } from "services/api/cacheReload"
import {
  type DehydratedQuery,
  isInfiniteData,
  isOpenVisitList,
  sortByPriority,
} from "./queryPriority"
import { readJson, storage, writeJson } from "./storage"

type SizedQuery = { query: DehydratedQuery; characterCount: number }

export const QUERY_CACHE_KEY = "queryCache"
export const WRITE_INTERVAL_MS = 5_000
const MAX_STORED_CHARACTER_COUNT = 1_500_000
const MAX_MEMORY_CHARACTER_COUNT = 4_000_000

export type QueryPersister = Persister & {
  /** Writes a pending change now. */
  flush(): void
}

/**
 * Throttles writes to WRITE_INTERVAL_MS. TanStack's storage persisters have no
 * `flush`, so they lose the pending write when the system kills the app.
 * Each write also evicts from `queryCache` what exceeds MAX_MEMORY_CHARACTER_COUNT.
 */
export function createQueryPersister(queryCache: QueryCache): QueryPersister {
  let pendingClient: PersistedClient | undefined
  let timeout: ReturnType<typeof setTimeout> | undefined

  function cancelWrite(): void {
    if (timeout !== undefined) clearTimeout(timeout)
    timeout = undefined
    pendingClient = undefined
  }

  function flush(): void {
    if (pendingClient) {
      const sizedQueries = sortByPriority(
        pendingClient.clientState.queries.filter(
          (query) => !hasUnconfirmedData(query)
        )
      )
        .map(keepFirstPage)
        .map(measureQuery)
      const queries = selectQueries(sizedQueries, MAX_STORED_CHARACTER_COUNT)
      writeJson(QUERY_CACHE_KEY, {
        ...pendingClient,
        clientState: { queries, mutations: [] },
      })
      evictQueries(queryCache, sizedQueries)
    }
    cancelWrite()
  }

  return {
    persistClient(client) {
      pendingClient = client
      timeout ??= setTimeout(flush, WRITE_INTERVAL_MS)
    },
    restoreClient: () => readJson<PersistedClient>(QUERY_CACHE_KEY),
    removeClient() {
      cancelWrite()
      storage.remove(QUERY_CACHE_KEY)
    },
    flush,
  }
}

function measureQuery(query: DehydratedQuery): SizedQuery {
  return { query, characterCount: JSON.stringify(query).length }
}

/** Returns the first of `sizedQueries` that fit in `maxCharacterCount`. */
function selectQueries(
  sizedQueries: SizedQuery[],
  maxCharacterCount: number
): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = []
  let totalCount = 0
  for (const { query, characterCount } of sizedQueries) {
    if (totalCount + characterCount <= maxCharacterCount) {
      selectedQueries.push(query)
      totalCount += characterCount
    }
  }
  return selectedQueries
}

/** Keeps every query that is in use, whatever its priority. */
function evictQueries(
  queryCache: QueryCache,
  sizedQueries: SizedQuery[]
): void {
  const keptQueries = new Set(
    selectQueries(sizedQueries, MAX_MEMORY_CHARACTER_COUNT)
  )
  for (const { query } of sizedQueries) {
    if (keptQueries.has(query)) continue
    const cachedQuery = queryCache.get(query.queryHash)
    if (
      cachedQuery?.getObserversCount() === 0 &&
      cachedQuery.state.fetchStatus === "idle"
    ) {
      queryCache.remove(cachedQuery)
    }
  }
}

function keepFirstPage(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state
  if (!isInfiniteData(data) || isOpenVisitList(query)) return query
  const firstPage: InfiniteData<unknown> = {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  }
  return { ...query, state: { ...query.state, data: firstPage } }
}
