import type { Equipment } from "services/api/equipment"
import type { Location } from "services/api/locations"

export type ListItem = { key: string } & (
  | { kind: "heading"; location: Location }
  | { kind: "location"; location: Location }
  | { kind: "equipment"; equipment: Equipment }
  | { kind: "placeholder" }
)

/** Groups `equipmentList` by `locations`, with a placeholder for an empty location. */
export function buildListItems(
  locations: Location[],
  equipmentList: Equipment[]
): ListItem[] {
  return locations.flatMap((location): ListItem[] => {
    const heading: ListItem = { kind: "heading", key: location.id, location }
    const rows = equipmentList
      .filter((equipment) => equipment.locationId === location.id)
      .map((equipment): ListItem => ({
        kind: "equipment",
        key: equipment.id,
        equipment,
      }))
    return rows.length > 0
      ? [heading, ...rows]
      : [heading, { kind: "placeholder", key: `${location.id}:placeholder` }]
  })
}

/** Groups `matches` by `locations`, and omits the locations without a match. */
export function buildMatchItems(
  locations: Location[],
  matches: Equipment[]
): ListItem[] {
  const matchedIds = new Set(matches.map(({ locationId }) => locationId))
  return buildListItems(
    locations.filter(({ id }) => matchedIds.has(id)),
    matches
  )
}

export function buildLocationItems(locations: Location[]): ListItem[] {
  return locations.map((location) => ({
    kind: "location",
    key: location.id,
    location,
  }))
}
