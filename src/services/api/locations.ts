import type { UseQueryResult } from "@tanstack/react-query"
import { useListedRowOptions } from "./listedRow"
import { useAllPagesQuery } from "./pagination"
import type { QueryParams, Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type Location = Schemas["Location"]

type LocationFilters = Pick<
  QueryParams<"listLocations">,
  "orgId" | "includeArchived"
>

/** Fetches every page, so that the whole list is available offline. */
export function useLocations(
  filters: LocationFilters = {}
): UseQueryResult<Location[]> {
  return useAllPagesQuery("/locations", { params: { query: filters } })
}

/** Disabled without `locationId`. */
export function useLocation(locationId = ""): UseQueryResult<Location> {
  return useApiQuery("/locations/{locationId}", {
    params: { path: { locationId } },
    enabled: locationId !== "",
    ...useListedRowOptions("/locations", locationId),
  })
}
