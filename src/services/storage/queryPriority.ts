import type { DehydratedState, InfiniteData } from "@tanstack/react-query"
import { getQueryPath, getQueryRequest } from "services/api/queryKeys"
import type { QueryPath, Schemas } from "services/api/types"

export type DehydratedQuery = DehydratedState["queries"][number]

/** What Home and the request form need in order to open offline. */
const ESSENTIAL_PATHS: readonly QueryPath[] = [
  "/categories",
  "/locations",
  "/home",
  "/members",
]
/** A path has a query for each filter, such as a Home for each of 300 locations. */
const ESSENTIAL_QUERY_COUNT_PER_PATH = 3

/** The queries of a job that its visit needs offline. */
const VISIT_JOB_PATHS: readonly QueryPath[] = [
  "/jobs/{jobId}",
  "/jobs/{jobId}/equipment",
]

const EQUIPMENT_PATHS: readonly QueryPath[] = [
  "/equipment",
  "/equipment/warnings",
]
/** Covers the prefetched locations, and as many that the user only looked at. */
const EQUIPMENT_QUERY_COUNT_PER_PATH = 20

/**
 * Returns `queries` in the order in which a full cache keeps them: the essential ones,
 * the open visits with their jobs, the request form's equipment, and then the newest.
 */
export function sortByPriority(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestQueries = [...queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt
  )
  const filterByPath = (path: QueryPath) =>
    newestQueries.filter(({ queryKey }) => getQueryPath(queryKey) === path)
  const visitLists = newestQueries.filter(isOpenVisitList)

  return [
    ...new Set([
      ...ESSENTIAL_PATHS.flatMap((path) =>
        filterByPath(path).slice(0, ESSENTIAL_QUERY_COUNT_PER_PATH)
      ),
      ...visitLists,
      ...listVisitJobQueries(visitLists, VISIT_JOB_PATHS.flatMap(filterByPath)),
      ...EQUIPMENT_PATHS.flatMap((path) =>
        filterByPath(path)
          .filter(hasEquipmentScope)
          .slice(0, EQUIPMENT_QUERY_COUNT_PER_PATH)
      ),
      ...newestQueries,
    ]),
  ]
}

/** Returns the `jobQueries` of the visits in `visitLists`, earliest visit first. */
function listVisitJobQueries(
  visitLists: DehydratedQuery[],
  jobQueries: DehydratedQuery[]
): DehydratedQuery[] {
  return visitLists
    .flatMap(getVisitJobIds)
    .flatMap((jobId) => jobQueries.filter((query) => getJobId(query) === jobId))
}

function getJobId({ queryKey }: DehydratedQuery): string | undefined {
  return getQueryRequest<"/jobs/{jobId}">(queryKey)?.params.path.jobId
}

function getVisitJobIds({ state }: DehydratedQuery): string[] {
  const { pages } = state.data as InfiniteData<Schemas["VisitPage"]>
  return pages.flatMap((page) => page.results.map((visit) => visit.jobId))
}

/** Whether the query's filter is an `EquipmentScope`, unlike that of a search. */
function hasEquipmentScope({ queryKey }: DehydratedQuery): boolean {
  const filters = getQueryRequest<"/equipment">(queryKey)?.params?.query ?? {}
  return Object.keys(filters).every((name) => name === "locationId")
}

/** Excludes the lists of a period, which accumulate as days pass. */
export function isOpenVisitList({ queryKey, state }: DehydratedQuery): boolean {
  if (getQueryPath(queryKey) !== "/visits" || !isInfiniteData(state.data)) {
    return false
  }
  const filters = getQueryRequest<"/visits">(queryKey)?.params?.query
  return !filters?.periodStart && !filters?.periodEnd && !filters?.finishedSince
}

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data
}
