import type { QueryState } from "components/QueryFallback/QueryFallback"
import { useEquipmentSearch } from "hooks/useEquipmentSearch"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useCategories } from "services/api/categories"
import { useEquipmentList, useEquipmentMatches } from "services/api/equipment"
import {
  type EquipmentWarningSet,
  useEquipmentWarnings,
} from "services/api/equipmentReports"
import { isWithinEquipmentLimit } from "services/api/equipmentScope"
import { type Location, useLocations } from "services/api/locations"
import {
  buildListItems,
  buildLocationItems,
  buildMatchItems,
  type ListItem,
} from "./listItems"

type ListContent = {
  query: QueryState<unknown>
  items: ListItem[]
  warnings?: EquipmentWarningSet[]
  /** The user's only location, if it has no equipment. */
  emptyLocation?: Location
  /** Whether the server has more matches than `items`. */
  isTruncated?: boolean
}

/** Returns the state of `query`, with a `refetch` that includes `otherQueries`. */
function combineQueries(
  query: QueryState<unknown>,
  ...otherQueries: QueryState<unknown>[]
): QueryState<unknown> {
  return {
    data: query.data,
    error: query.error,
    isPaused: query.isPaused,
    refetch: () =>
      Promise.all([query, ...otherQueries].map(({ refetch }) => refetch())),
  }
}

/** Searches a cached list. Undefined if the shown locations have too much equipment. */
function useCachedContent(text: string): ListContent | undefined {
  const locationsQuery = useLocations()
  const selectedLocation = useSelectedLocation()
  const locations = locationsQuery.data
  const hasOneList =
    locations !== undefined && isWithinEquipmentLimit(locations)
  const scope = hasOneList ? {} : { locationId: selectedLocation?.id }
  const enabled = hasOneList || selectedLocation !== undefined
  const equipmentQuery = useEquipmentList(scope, { enabled })
  const warningsQuery = useEquipmentWarnings(scope, { enabled })
  const equipmentList = equipmentQuery.data
  const searchEquipment = useEquipmentSearch(
    equipmentList,
    useCategories().data
  )
  if (!locations || !enabled) return undefined

  const query = combineQueries(equipmentQuery, warningsQuery, locationsQuery)
  if (equipmentList?.length === 0 && locations.length === 1)
    return { query, items: [], emptyLocation: locations[0] }
  const shownLocations = selectedLocation ? [selectedLocation] : locations
  const items = text
    ? buildMatchItems(shownLocations, searchEquipment(text))
    : buildListItems(shownLocations, equipmentList ?? [])
  return { query, items, warnings: warningsQuery.data }
}

/** Lists the server's matches of `search`, or the locations if `search` is empty. */
function useServerContent(search: string): ListContent {
  const locationsQuery = useLocations()
  const locations = locationsQuery.data ?? []
  const matchesQuery = useEquipmentMatches(search)
  const matches = matchesQuery.data ?? []
  const warningsQuery = useEquipmentWarnings(
    { equipmentIds: matches.map(({ id }) => id) },
    { enabled: matches.length > 0 }
  )

  if (!search || !locationsQuery.data)
    return { query: locationsQuery, items: buildLocationItems(locations) }
  return {
    query:
      matches.length > 0
        ? combineQueries(matchesQuery, warningsQuery)
        : combineQueries(matchesQuery),
    items: buildMatchItems(locations, matches),
    warnings: warningsQuery.data,
    isTruncated: matchesQuery.hasNextPage,
  }
}

/** `text` is the trimmed search text, and `debouncedText` what the server gets of it. */
export function useListContent(
  text: string,
  debouncedText: string
): ListContent {
  const cachedContent = useCachedContent(text)
  const serverContent = useServerContent(cachedContent ? "" : debouncedText)
  return cachedContent ?? serverContent
}
