import type { QueryClient } from "@tanstack/react-query"
import { getQueryKey } from "./queryKeys"
import type { ApiPath } from "./types"

interface ListedRowOptions<Row> {
  initialData(): Row | undefined
  initialDataUpdatedAt: number
}

/**
 * Returns the options that start a detail query from its row in a cached,
 * unpaged list of `listPath`. The row shows at once, offline too, and is refetched.
 */
export function getListedRowOptions<Row extends { id: string }>(
  queryClient: QueryClient,
  listPath: ApiPath,
  rowId: string | undefined
): ListedRowOptions<Row> {
  return {
    initialData: () =>
      queryClient
        .getQueriesData<Row[]>({ queryKey: getQueryKey(listPath) })
        .flatMap(([, rows]) => rows ?? [])
        .find((row) => row.id === rowId),
    initialDataUpdatedAt: 0,
  }
}
