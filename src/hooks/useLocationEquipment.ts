import { useMemo } from "react"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import { type Equipment, useEquipmentList } from "services/api/equipment"
import { useCurrentUser } from "services/session/useCurrentUser"

export function useLocationEquipment(
  locationId: string
): QueryState<Equipment[]> {
  // Only the organisation's unfiltered list is cached for offline use.
  const filters = useCurrentUser().role === "coordinator" ? { locationId } : {}
  const { data, error, isPaused, refetch } = useEquipmentList(filters)
  const equipmentList = useMemo(
    () => data?.filter((equipment) => equipment.locationId === locationId),
    [data, locationId]
  )
  return { data: equipmentList, error, isPaused, refetch }
}
