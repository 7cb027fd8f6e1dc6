import { type Location, useLocations } from "services/api/locations"
import { useAppSelector } from "store/store"

/** The location chosen on Home. Undefined for all, or once it is archived. */
export function useSelectedLocation(): Location | undefined {
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  return useLocations().data?.find((location) => location.id === locationId)
}
