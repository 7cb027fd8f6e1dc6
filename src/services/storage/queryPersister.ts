import type { DehydratedState, InfiniteData } from "@tanstack/react-query"
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client"
import { getQueryPath } from "services/api/queryKeys"
import type { QueryPath } from "services/api/types"
import { readJson, storage, writeJson } from "./storage"

type DehydratedQuery = DehydratedState["queries"][number]

export const QUERY_CACHE_KEY = "queryCache"
export const WRITE_INTERVAL_MS = 5_000
const MAX_CHARACTER_COUNT = 1_500_000

/** The queries that the request form needs offline. They are stored first. */
const ESSENTIAL_PATHS: readonly QueryPath[] = [
  "/categories",
  "/locations",
  "/equipment",
  "/equipment/warnings",
  "/home",
]

export type QueryPersister = Persister & {
  /** Writes a pending change now. */
  flush(): void
}

/**
 * Throttles writes to WRITE_INTERVAL_MS. TanStack's storage persisters have no
 * `flush`, so they lose the pending write when the system kills the app.
 */
export function createQueryPersister(): QueryPersister {
  let pendingClient: PersistedClient | undefined
  let timeout: ReturnType<typeof setTimeout> | undefined

  function cancelWrite(): void {
    if (timeout !== undefined) clearTimeout(timeout)
    timeout = undefined
    pendingClient = undefined
  }

  function flush(): void {
    if (pendingClient) {
      const queries = selectQueries(pendingClient.clientState.queries)
      writeJson(QUERY_CACHE_KEY, {
        ...pendingClient,
        clientState: { queries, mutations: [] },
      })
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

/** Returns the essential queries, then the newest, up to MAX_CHARACTER_COUNT. */
function selectQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = []
  let characterCount = 0
  for (const query of queries.map(keepFirstPage).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      selectedQueries.push(query)
      characterCount += queryLength
    }
  }
  return selectedQueries
}

function compareByPriority(a: DehydratedQuery, b: DehydratedQuery): number {
  return (
    Number(isEssential(b)) - Number(isEssential(a)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  )
}

function isEssential(query: DehydratedQuery): boolean {
  return ESSENTIAL_PATHS.includes(getQueryPath(query.queryKey))
}

function keepFirstPage(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state
  if (!isInfiniteData(data)) return query
  const firstPage: InfiniteData<unknown> = {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  }
  return { ...query, state: { ...query.state, data: firstPage } }
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data
}
