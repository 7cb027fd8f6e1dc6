import type { Query, QueryKey } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { hasUnconfirmedData } from "./cacheReload"
import { readData } from "./client"
import { type JobListData, patchJobList } from "./jobListPatch"
import { MAX_PAGE_SIZE } from "./pagination"
import { getQueryKey, getQueryRequest } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"

export type JobFilters = Omit<
  QueryParams<"listJobs">,
  "cursor" | "pageSize" | "updatedSince"
>

const JOB_LISTS = { queryKey: getQueryKey("/jobs") }

export function getJobQueryKey(jobId: string): QueryKey {
  return getQueryKey("/jobs/{jobId}", { path: { jobId } })
}

/** Caches the `job` that a write returned, unless the cached one is newer. */
export function applyJobDetail(
  runtime: CacheRuntime,
  job: Schemas["JobDetail"]
): void {
  const queryKey = getJobQueryKey(job.id)
  const cachedJob =
    runtime.queryClient.getQueryData<Schemas["JobDetail"]>(queryKey)
  if (!cachedJob || !isNewer(cachedJob, job)) {
    runtime.queryClient.setQueryData(queryKey, job)
  }
  // A fetch that started before the write would overwrite `job` with stale data.
  if (runtime.queryClient.isFetching({ queryKey })) refreshJob(runtime, job.id)
}

export function isNewer(
  job: { updatedAt: string },
  otherJob: { updatedAt: string }
): boolean {
  return Date.parse(job.updatedAt) > Date.parse(otherJob.updatedAt)
}

/** Invalidates the detail of `jobId`, which refetches it if it is mounted. */
export function refreshJob(
  { queryClient }: CacheRuntime,
  jobId: string
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getJobQueryKey(jobId) })
}

/** Applies `fields` to the row of `jobId` in every cached list. */
export function patchJobRow(
  { queryClient, refresher }: CacheRuntime,
  jobId: string,
  fields: Partial<Schemas["JobSummary"]>
): void {
  queryClient.setQueriesData<JobListData>(
    // A patch would confirm unconfirmed data.
    {
      ...JOB_LISTS,
      type: "active",
      predicate: (query) => !hasUnconfirmedData(query),
    },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          results: page.results.map((job) =>
            job.id === jobId ? { ...job, ...fields } : job
          ),
        })),
      }
  )
  refresher.invalidateQueries({ ...JOB_LISTS, type: "inactive" })
  refresher.invalidateQueries({ queryKey: getQueryKey("/home") })
}

/** Patches the job list `list` with what changed since it was last synced. */
export async function syncJobList(
  { api, queryClient }: CacheRuntime,
  list: Query
): Promise<void> {
  const { queryKey } = list
  const filters = getQueryRequest<"/jobs">(queryKey)?.params?.query ?? {}
  await waitForFetch(list)
  const updatedSince =
    queryClient.getQueryData<JobListData>(queryKey)?.pages[0]?.syncedAt
  if (!updatedSince)
    return queryClient.refetchQueries({ queryKey, exact: true })

  const query = { ...filters, updatedSince, pageSize: MAX_PAGE_SIZE }
  const changes = await readData(api.GET("/jobs", { params: { query } }))
  // With more than one page of changes, refetching the list is cheaper.
  if (changes.next) return queryClient.refetchQueries({ queryKey, exact: true })

  await waitForFetch(list)
  queryClient.setQueryData<JobListData>(
    queryKey,
    (data) => data && patchJobList(data, changes, filters)
  )
}

/** A page that is loading would overwrite a patch made in the meantime. */
async function waitForFetch(list: Query): Promise<void> {
  if (list.state.fetchStatus === "fetching") {
    await Promise.allSettled([list.promise])
  }
}
