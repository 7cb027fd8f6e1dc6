import type { InfiniteData, QueryClient } from "@tanstack/react-query"
import type { Page } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath } from "./types"

/** As `getListedRowOptions`, for a list that `usePagedQuery` loads. */
export function getPagedRowOptions<Row extends { id: string }>(
  queryClient: QueryClient,
  listPath: ApiPath,
  rowId: string
): { initialData(): Row | undefined; initialDataUpdatedAt: number } {
  return {
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Row>>>({
          queryKey: getQueryKey(listPath),
          type: "active",
        })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap((page) => page.results)
        .find((row) => row.id === rowId),
    initialDataUpdatedAt: 0,
  }
}
