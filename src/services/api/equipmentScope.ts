import { useCurrentUser } from "services/session/useCurrentUser"
import type { Location } from "./locations"
import { useAllPagesQuery } from "./pagination"

/** The filter of a cached equipment list: one location, or all of the user's. */
type EquipmentScope = { locationId?: string }

const MAX_PREFETCHED_EQUIPMENT_COUNT = 600
const MAX_PREFETCHED_LOCATION_COUNT = 10

/** Whether the equipment of all `locations` is few enough to be loaded together. */
export function isWithinEquipmentLimit(locations: Location[]): boolean {
  const totalCount = locations.reduce(
    (sum, { equipmentCount = 0 }) => sum + equipmentCount,
    0
  )
  return totalCount <= MAX_PREFETCHED_EQUIPMENT_COUNT
}

/** Returns the scope of the list that has the equipment of `locationId`. */
export function useEquipmentScope(locationId: string): EquipmentScope {
  const { orgId } = useCurrentUser()
  // Reads the list that Home loads. A coordinator's would span all organisations.
  const locations = useAllPagesQuery("/locations", {
    params: { query: {} },
    enabled: false,
  }).data
  return orgId && locations && isWithinEquipmentLimit(locations)
    ? {}
    : { locationId }
}

/** Returns one scope for all `locations` if they fit, else the first `preferredIds`. */
export function listPrefetchedScopes(
  locations: Location[],
  preferredIds: string[]
): EquipmentScope[] {
  if (isWithinEquipmentLimit(locations)) return [{}]
  const candidates = [...new Set(preferredIds)]
    .flatMap((id) => locations.find((location) => location.id === id) ?? [])
    .slice(0, MAX_PREFETCHED_LOCATION_COUNT)
  return candidates
    .filter(
      (_, index) =>
        index === 0 || isWithinEquipmentLimit(candidates.slice(0, index + 1))
    )
    .map(({ id }) => ({ locationId: id }))
}
