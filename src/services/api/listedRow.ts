import { type InfiniteData, useQueryClient } from "@tanstack/react-query"
import { hasUnconfirmedData } from "./cacheReload"
import type { ListPath, ListRow, Page } from "./pagination"
import { getQueryKey } from "./queryKeys"

type ListedRowOptions<Row> = {
  initialData(): Row | undefined
  initialDataUpdatedAt: number
}

type CachedList<Row> = Row[] | InfiniteData<Page<Row>>

function getRows<Row>(list: CachedList<Row> = []): Row[] {
  return Array.isArray(list) ? list : list.pages.flatMap((page) => page.results)
}

/**
 * Returns the options that start a detail query from its row in a cached
 * list of `listPath`. The row shows at once, offline too, and is refetched.
 */
export function useListedRowOptions<Path extends ListPath>(
  listPath: Path,
  rowId: string
): ListedRowOptions<ListRow<Path>> {
  const queryClient = useQueryClient()
  return {
    initialData: () =>
      queryClient
        .getQueriesData<CachedList<ListRow<Path> & { id: string }>>({
          queryKey: getQueryKey(listPath),
          predicate: (query) => !hasUnconfirmedData(query),
        })
        .flatMap(([, list]) => getRows(list))
        .find((row) => row.id === rowId),
    initialDataUpdatedAt: 0,
  }
}
