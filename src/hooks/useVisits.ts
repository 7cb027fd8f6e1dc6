import { addDays } from "date-fns/addDays"
import { isBefore } from "date-fns/isBefore"
import { useEffect } from "react"
import { prefetchJob, type Visit } from "services/api/jobs"
import { type PagedQuery, usePagedQuery } from "services/api/pagination"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useAppSelector } from "store/store"

const OFFLINE_DAY_COUNT = 8

function isNeededOffline(visit: Visit): boolean {
  return isBefore(visit.start, addDays(new Date(), OFFLINE_DAY_COUNT))
}

/** The open visits of the user's vendor or restaurant, at `locationId` if it is given. */
export function useVisits(locationId?: string | null): PagedQuery<Visit> {
  return usePagedQuery("/visits", {
    enabled: useCurrentUser().role !== "coordinator",
    params: locationId ? { query: { locationId } } : undefined,
  })
}

/** Keeps the coming week's visits and their jobs cached. Mount it once. */
export function useOfflineVisits(): void {
  const runtime = useRuntime()
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  const {
    data: visits,
    dataUpdatedAt,
    hasNextPage,
    fetchNextPage,
  } = useVisits(locationId)

  useEffect(() => {
    const lastVisit = visits?.at(-1)
    if (hasNextPage && lastVisit && isNeededOffline(lastVisit)) {
      fetchNextPage({ cancelRefetch: false })
    }
  }, [visits, dataUpdatedAt, hasNextPage, fetchNextPage])

  useEffect(() => {
    let isStopped = false
    // Sequential, so that a busy week doesn't delay the screen's own requests.
    async function prefetchJobs(): Promise<void> {
      for (const visit of visits?.filter(isNeededOffline) ?? []) {
        if (isStopped) return
        await prefetchJob(runtime, {
          id: visit.jobId,
          updatedAt: visit.jobUpdatedAt,
        })
      }
    }
    prefetchJobs()
    return () => {
      isStopped = true
    }
  }, [runtime, visits, dataUpdatedAt])
}
