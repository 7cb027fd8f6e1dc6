import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"

/**
 * Replaces the data of `query` with the result of `loadPatchedData`. It keeps its age,
 * since the rest was not reloaded. A failure refetches it, which the library retries.
 */
export async function patchQuery<Data>(
  { queryClient }: CacheRuntime,
  query: Query,
  loadPatchedData: (data: Data) => Promise<Data>
): Promise<void> {
  const { queryKey } = query
  const { data, dataUpdatedAt } = query.state
  const [result] = await Promise.allSettled([loadPatchedData(data as Data)])
  // A full fetch or a change of access has replaced `data`.
  if (query.state.dataUpdatedAt !== dataUpdatedAt) return
  if (result.status === "rejected") {
    return queryClient.refetchQueries({ queryKey, exact: true })
  }
  query.setData(result.value, { manual: true, updatedAt: dataUpdatedAt })
}
