import { type Location, useLocations } from "services/api/locations"
import { useAppSelector } from "store/store"

/** Returns the location of `selectedLocationId`, or undefined if null or archived. */
export function useSelectedLocation(): Location | undefined {
  const locationId = useAppSelector(
    (state) => state.workspace.selectedLocationId
  )
  return useLocations().data?.find(({ id }) => id === locationId)
}
