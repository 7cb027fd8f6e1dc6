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

/** The lists with a sync in progress, and whether another was requested since. */
const runningSyncs = new WeakMap<Query, { isRepeatNeeded: boolean }>()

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
  { queryClient }: CacheRuntime,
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
  queryClient.invalidateQueries({ ...JOB_LISTS, type: "inactive" })
  queryClient.invalidateQueries({ queryKey: getQueryKey("/home") })
}

/** Patches each mounted job list with what changed since it was last synced. */
export async function syncJobLists(runtime: CacheRuntime): Promise<void> {
  const { queryClient } = runtime
  queryClient.invalidateQueries({ ...JOB_LISTS, type: "inactive" })
  const mountedLists = queryClient
    .getQueryCache()
    .findAll({ ...JOB_LISTS, type: "active" })
  // A list that fails keeps its `syncedAt`, so the next sync covers the gap.
  await Promise.allSettled(mountedLists.map((list) => syncList(runtime, list)))
}

async function syncList(runtime: CacheRuntime, list: Query): Promise<void> {
  const runningSync = runningSyncs.get(list)
  if (runningSync) {
    runningSync.isRepeatNeeded = true
    return
  }
  const sync = { isRepeatNeeded: true }
  runningSyncs.set(list, sync)
  try {
    while (sync.isRepeatNeeded) {
      sync.isRepeatNeeded = false
      await applyListChanges(runtime, list)
    }
  } finally {
    runningSyncs.delete(list)
  }
}

async function applyListChanges(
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
