import type { DehydratedState, InfiniteData } from "@tanstack/react-query"
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client"
import { hasUnconfirmedData } from "services/api/cacheReload"
import { getQueryPath, getQueryRequest } from "services/api/queryKeys"
import type { QueryPath, Schemas } from "services/api/types"
import { readJson, storage, writeJson } from "./storage"

type DehydratedQuery = DehydratedState["queries"][number]

export const QUERY_CACHE_KEY = "queryCache"
export const WRITE_INTERVAL_MS = 5_000
const MAX_CHARACTER_COUNT = 1_500_000

/** The queries that requests need offline. They and the open visits are stored first. */
const ESSENTIAL_PATHS: readonly QueryPath[] = [
  "/categories",
  "/locations",
  "/equipment",
  "/equipment/warnings",
  "/home",
  "/members",
]

/** The queries of a job that its visit needs offline. */
const VISIT_JOB_PATHS: readonly QueryPath[] = [
  "/jobs/{jobId}",
  "/jobs/{jobId}/equipment",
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
      const queries = selectQueries(
        pendingClient.clientState.queries.filter(
          (query) => !hasUnconfirmedData(query)
        )
      )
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

/** Returns the queries of the highest priority, up to MAX_CHARACTER_COUNT. */
function selectQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = []
  let characterCount = 0
  for (const query of sortByPriority(queries).map(keepFirstPage)) {
    const queryLength = JSON.stringify(query).length
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      selectedQueries.push(query)
      characterCount += queryLength
    }
  }
  return selectedQueries
}

/** Returns the essential queries, then those of the earliest open visits, then the newest. */
function sortByPriority(queries: DehydratedQuery[]): DehydratedQuery[] {
  const jobIds = queries.filter(isOpenVisitList).flatMap(getVisitJobIds)
  const indexByJobId = new Map<string | undefined, number>(
    jobIds.map((jobId, index) => [jobId, index])
  )
  function getVisitIndex({ queryKey }: DehydratedQuery): number {
    const jobId = VISIT_JOB_PATHS.includes(getQueryPath(queryKey))
      ? getQueryRequest<"/jobs/{jobId}">(queryKey)?.params.path.jobId
      : undefined
    return indexByJobId.get(jobId) ?? jobIds.length
  }
  return [...queries].sort(
    (a, b) =>
      Number(isEssential(b)) - Number(isEssential(a)) ||
      getVisitIndex(a) - getVisitIndex(b) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt
  )
}

function getVisitJobIds({ state }: DehydratedQuery): string[] {
  const { pages } = state.data as InfiniteData<Schemas["VisitPage"]>
  return pages.flatMap((page) => page.results.map((visit) => visit.jobId))
}

/** Excludes the lists of a period, which accumulate as days pass. */
function isOpenVisitList({ queryKey, state }: DehydratedQuery): boolean {
  if (getQueryPath(queryKey) !== "/visits" || !isInfiniteData(state.data)) {
    return false
  }
  const filters = getQueryRequest<"/visits">(queryKey)?.params?.query
  return !filters?.periodStart && !filters?.periodEnd && !filters?.finishedSince
}

function isEssential(query: DehydratedQuery): boolean {
  return (
    ESSENTIAL_PATHS.includes(getQueryPath(query.queryKey)) ||
    isOpenVisitList(query)
  )
}

function keepFirstPage(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state
  if (!isInfiniteData(data) || isEssential(query)) return query
  const firstPage: InfiniteData<unknown> = {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  }
  return { ...query, state: { ...query.state, data: firstPage } }
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data
}
