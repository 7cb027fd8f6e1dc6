import {
  type FetchQueryOptions,
  type InfiniteData,
  onlineManager,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useEffect, useMemo } from "react"
import type { Runtime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import type { QueryApi } from "./client"
import { getJobQueryKey, isNewer, type JobFilters } from "./jobCache"
import type { JobListData } from "./jobListPatch"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { getQueryOptions } from "./useApiQuery"
import { useVisibilityMeta } from "./visibility"

export type { JobFilters }
export type JobSummary = Schemas["JobSummary"]
export type JobDetail = Schemas["JobDetail"]
export type Visit = Schemas["Visit"]

/** Matches the jobs that an `emergencyCount` counts. */
export const OPEN_EMERGENCY_FILTERS: JobFilters = {
  urgency: "emergency",
  status: [
    "submitted",
    "assigned",
    "quoted",
    "quote_approved",
    "scheduled",
    "in_progress",
  ],
}

type JobVersion = Pick<JobSummary, "id" | "updatedAt">

type JobListOptions = {
  enabled?: boolean
  keepsPreviousRows?: boolean
}

export function useJobs(
  filters: JobFilters,
  options: JobListOptions = {}
): PagedQuery<JobSummary> {
  // `syncJobList` keeps a list current, but a job becomes stalled without an update.
  const needsRefetch = filters.isStalled !== undefined
  return usePagedQuery("/jobs", {
    ...options,
    params: { query: filters },
    refetchOnReconnect: needsRefetch,
    refetchOnWindowFocus: needsRefetch,
    // Sharing compares by index, so an inserted row would copy every later one.
    structuralSharing: false,
  })
}

export function getJobQueryOptions(
  queryApi: QueryApi,
  jobId: string
): FetchQueryOptions<JobDetail> {
  return getQueryOptions(queryApi, "/jobs/{jobId}", {
    params: { path: { jobId } },
  })
}

export function useJob(jobId: string): UseQueryResult<JobDetail> {
  const { queryApi } = useRuntime()
  // `allowedActions` depends on the current time, so a cached detail is always stale.
  return useQuery({
    ...getJobQueryOptions(queryApi, jobId),
    staleTime: 0,
    meta: useVisibilityMeta(),
  })
}

/** Loads the detail of `job`, unless the cached one is as new. */
export async function prefetchJob(
  { queryApi, queryClient }: Runtime,
  job: JobVersion
): Promise<void> {
  const cachedJob = queryClient.getQueryData<JobDetail>(getJobQueryKey(job.id))
  const isOutdated = !cachedJob || isNewer(job, cachedJob)
  if (isOutdated && onlineManager.isOnline()) {
    await queryClient.prefetchQuery({
      ...getJobQueryOptions(queryApi, job.id),
      staleTime: 0,
    })
  }
}

/** Prefetches the detail of a mounted row. */
export function usePrefetchJob({ id, updatedAt }: JobVersion): void {
  const runtime = useRuntime()
  const { isVisible } = useVisibilityMeta()
  useEffect(
    () =>
      runtime.prefetcher.schedulePrefetch({
        isVisible,
        loadData: () => prefetchJob(runtime, { id, updatedAt }),
      }),
    [runtime, id, updatedAt, isVisible]
  )
}

/** Returns the row of `jobId` from any cached list. */
export function useCachedJobSummary(jobId: string): JobSummary | undefined {
  const queryClient = useQueryClient()
  return useMemo(() => {
    const listJobs = queryClient
      .getQueriesData<JobListData>({ queryKey: getQueryKey("/jobs") })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.results)
    const homeJobs = queryClient
      .getQueriesData<Schemas["Home"]>({ queryKey: getQueryKey("/home") })
      .flatMap(([, home]) => [
        ...(home?.emergencies ?? []).map((emergency) => emergency.job),
        ...(home?.groups ?? []).flatMap((group) => group.jobs),
      ])
    return [...listJobs, ...homeJobs]
      .filter((job) => job.id === jobId)
      .sort((a, b) => (isNewer(a, b) ? -1 : 1))[0]
  }, [queryClient, jobId])
}

/** Returns a visit of `jobId` from any cached list. */
export function useCachedVisit(jobId: string): Visit | undefined {
  const queryClient = useQueryClient()
  return useMemo(() => {
    const visits = queryClient
      .getQueriesData<InfiniteData<Schemas["VisitPage"]>>({
        queryKey: getQueryKey("/visits"),
      })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.results)
      .filter((visit) => visit.jobId === jobId)
    return visits.find((visit) => !visit.finishedAt) ?? visits[0]
  }, [queryClient, jobId])
}
