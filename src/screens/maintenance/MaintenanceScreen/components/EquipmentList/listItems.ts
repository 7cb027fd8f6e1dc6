import type { Equipment } from "services/api/equipment"
import type { Location } from "services/api/locations"

export type ListItem = { key: string } & (
  | { kind: "heading"; location: Location }
  | { kind: "unit"; unit: Equipment }
  | { kind: "placeholder" }
)

/** Puts each unit under its location, and a placeholder under an empty one. */
export function buildListItems(
  locations: Location[],
  units: Equipment[]
): ListItem[] {
  return locations.flatMap((location): ListItem[] => {
    const heading: ListItem = { kind: "heading", key: location.id, location }
    const rows = units
      .filter((unit) => unit.locationId === location.id)
      .map((unit): ListItem => ({ kind: "unit", key: unit.id, unit }))
    return rows.length > 0
      ? [heading, ...rows]
      : [heading, { kind: "placeholder", key: `${location.id}:placeholder` }]
  })
}
