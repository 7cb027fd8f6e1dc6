import { onlineManager } from "@tanstack/react-query"
import type { Runtime } from "services/runtime/runtime"
import { getJobEquipmentQueryOptions } from "./equipmentReports"
import { getJobQueryKey, isNewer } from "./jobCache"
import { type JobDetail, prefetchJob, type Visit } from "./jobs"

/** This many jobs and their equipment history fill about half of the stored cache. */
export const MAX_JOB_COUNT = 75
/** Later jobs load one in each PREFETCH_INTERVAL_MS. */
export const IMMEDIATE_JOB_COUNT = 10
export const PREFETCH_INTERVAL_MS = 1_000
/** Every job write and resync invalidates all equipment history, so its age decides instead. */
const MAX_HISTORY_AGE_MS = 12 * 60 * 60 * 1000

/**
 * Loads the jobs of `visits` and their equipment history one at a time, the user's
 * own first. Returns the function that stops it.
 */
export function prefetchVisitJobs(
  runtime: Runtime,
  visits: readonly Visit[]
): () => void {
  const isOwn = (visit: Visit) =>
    visit.technicianId === runtime.session.user?.id
  const selectedVisits = [
    ...visits.filter(isOwn),
    ...visits.filter((visit) => !isOwn(visit)),
  ].slice(0, MAX_JOB_COUNT)
  let isStopped = false
  let timeout: ReturnType<typeof setTimeout> | undefined

  async function prefetchInOrder(): Promise<void> {
    for (const [index, visit] of selectedVisits.entries()) {
      if (isStopped || !onlineManager.isOnline()) return
      if (isCached(runtime, visit)) continue
      if (index >= IMMEDIATE_JOB_COUNT) {
        await new Promise<void>((resolve) => {
          timeout = setTimeout(resolve, PREFETCH_INTERVAL_MS)
        })
      }
      await prefetchVisitJob(runtime, visit)
    }
  }

  prefetchInOrder()
  return () => {
    isStopped = true
    if (timeout !== undefined) clearTimeout(timeout)
  }
}

function getCachedJob({ queryClient }: Runtime, { jobId }: Visit) {
  return queryClient.getQueryData<JobDetail>(getJobQueryKey(jobId))
}

function isCached(runtime: Runtime, visit: Visit): boolean {
  const job = getCachedJob(runtime, visit)
  if (!job || isNewer({ updatedAt: visit.jobUpdatedAt }, job)) return false
  if (!job.equipmentId) return true
  const { queryKey } = getJobEquipmentQueryOptions(runtime.queryApi, job)
  const loadedAt = runtime.queryClient.getQueryState(queryKey)?.dataUpdatedAt
  return Date.now() - (loadedAt ?? 0) < MAX_HISTORY_AGE_MS
}

async function prefetchVisitJob(runtime: Runtime, visit: Visit): Promise<void> {
  await prefetchJob(runtime, { id: visit.jobId, updatedAt: visit.jobUpdatedAt })
  const job = getCachedJob(runtime, visit)
  if (!job?.equipmentId) return
  await runtime.queryClient.prefetchQuery(
    getJobEquipmentQueryOptions(runtime.queryApi, job)
  )
}
