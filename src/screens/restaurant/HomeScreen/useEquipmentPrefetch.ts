import { useIsFocused } from "@react-navigation/native"
import { useIsInForeground } from "hooks/useIsInForeground"
import { useEffect } from "react"
import { listPrefetchedScopes } from "services/api/equipmentScope"
import { useLocations } from "services/api/locations"
import { getAllPagesQueryOptions } from "services/api/pagination"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useAppSelector } from "store/store"

const PREFETCHED_PATHS = ["/equipment", "/equipment/warnings"] as const
const STALE_TIME_MS = 5 * 60_000

/**
 * Caches the equipment that the request form needs offline, whenever the screen
 * appears. It observes none of those queries, so no job change refetches them.
 */
export function useEquipmentPrefetch(): void {
  const runtime = useRuntime()
  const locations = useLocations().data
  const { locationIds } = useCurrentUser()
  const selectedId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  const recentIds = useAppSelector((state) => state.workspace.recentLocationIds)
  const isFocused = useIsFocused()
  const isVisible = useIsInForeground() && isFocused

  useEffect(() => {
    if (!locations || !isVisible) return
    const preferredIds = [selectedId, recentIds, locationIds].flatMap(
      (ids) => ids ?? []
    )
    for (const query of listPrefetchedScopes(locations, preferredIds)) {
      for (const path of PREFETCHED_PATHS) {
        runtime.queryClient.prefetchQuery({
          ...getAllPagesQueryOptions(runtime, path, { params: { query } }),
          staleTime: STALE_TIME_MS,
        })
      }
    }
  }, [runtime, locations, locationIds, selectedId, recentIds, isVisible])
}
