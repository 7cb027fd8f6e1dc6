import { type Location, useLocations } from "services/api/locations"

/** Returns the location by which history is filtered, which may be archived. */
export function useFilterLocation(
  locationId: string | null
): Location | undefined {
  return useLocations({ includeArchived: true }).data?.find(
    ({ id }) => id === locationId
  )
}
