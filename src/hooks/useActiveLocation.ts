import { type Location, useLocations } from "services/api/locations"

/** Undefined once the location is archived, which lifts a filter on it. */
export function useActiveLocation(
  locationId: string | null
): Location | undefined {
  return useLocations().data?.find((location) => location.id === locationId)
}
