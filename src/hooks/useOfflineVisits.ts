import { addDays } from "date-fns/addDays"
import { isBefore } from "date-fns/isBefore"
import { useEffect } from "react"
import type { Visit } from "services/api/jobs"
import { prefetchVisitJobs } from "services/api/visitPrefetch"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useAppSelector } from "store/store"
import { useVisits } from "./useVisits"

const OFFLINE_DAY_COUNT = 8

function isNeededOffline(visit: Visit): boolean {
  return isBefore(visit.start, addDays(new Date(), OFFLINE_DAY_COUNT))
}

/** Keeps the coming week's visits, jobs and equipment history cached. Mount it once. */
export function useOfflineVisits(): void {
  const runtime = useRuntime()
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  // A vendor may lose the signal just after a booking, and then needs the visit.
  const isBackground = useCurrentUser().role !== "vendor"
  const {
    data: visits,
    dataUpdatedAt,
    hasNextPage,
    fetchNextPage,
  } = useVisits(locationId, { isBackground })

  useEffect(() => {
    const lastVisit = visits?.at(-1)
    if (hasNextPage && lastVisit && isNeededOffline(lastVisit)) {
      fetchNextPage({ cancelRefetch: false })
    }
  }, [visits, dataUpdatedAt, hasNextPage, fetchNextPage])

  useEffect(
    () => prefetchVisitJobs(runtime, visits?.filter(isNeededOffline) ?? []),
    [runtime, visits, dataUpdatedAt]
  )
}
