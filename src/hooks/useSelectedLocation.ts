import type { Location } from "services/api/locations"
import { useAppSelector } from "store/store"
import { useActiveLocation } from "./useActiveLocation"

/** The location chosen on Home. Undefined for all, or once it is archived. */
export function useSelectedLocation(): Location | undefined {
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  return useActiveLocation(locationId)
}
