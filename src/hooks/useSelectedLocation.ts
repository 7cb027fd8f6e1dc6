import type { Location } from "services/api/locations"
import { useAppSelector } from "store/store"
import { useActiveLocation } from "./useActiveLocation"

/** Returns the location of `selectedLocationId`, or undefined if null or archived. */
export function useSelectedLocation(): Location | undefined {
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  return useActiveLocation(locationId)
}
