import { type Location, useLocations } from "services/api/locations"

/** Returns undefined if `locationId` is archived, which clears a filter on it. */
export function useActiveLocation(
  locationId: string | null
): Location | undefined {
  return useLocations().data?.find((location) => location.id === locationId)
}
