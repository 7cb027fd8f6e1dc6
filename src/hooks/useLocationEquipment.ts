import { useMemo } from "react"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import { type Equipment, useEquipmentList } from "services/api/equipment"
import { useEquipmentScope } from "services/api/equipmentScope"

/** Disabled while `locationId` is empty. */
export function useLocationEquipment(
  locationId: string
): QueryState<Equipment[]> {
  const { data, error, isPaused, refetch } = useEquipmentList(
    useEquipmentScope(locationId),
    { enabled: locationId !== "" }
  )
  const equipmentList = useMemo(
    () => data?.filter((equipment) => equipment.locationId === locationId),
    [data, locationId]
  )
  return { data: equipmentList, error, isPaused, refetch }
}
