import type { InfiniteData, QueryClient } from "@tanstack/react-query"
import type { Page } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath } from "./types"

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
export function getListedRowOptions<Row extends { id: string }>(
  queryClient: QueryClient,
  listPath: ApiPath,
  rowId: string | undefined
): ListedRowOptions<Row> {
  return {
    initialData: () =>
      queryClient
        .getQueriesData<CachedList<Row>>({ queryKey: getQueryKey(listPath) })
        .flatMap(([, list]) => getRows(list))
        .find((row) => row.id === rowId),
    initialDataUpdatedAt: 0,
  }
}
