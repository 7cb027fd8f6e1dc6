import type { Query } from "@tanstack/react-query"

/**
 * Replaces the data of `query` with the result of `loadPatchedData`. The data keeps its
 * age, since the rest of it was not reloaded.
 */
export async function patchQuery<Data>(
  query: Query,
  loadPatchedData: (data: Data) => Promise<Data>
): Promise<void> {
  const { data, dataUpdatedAt, errorUpdateCount } = query.state
  const patchedData = await loadPatchedData(data as Data)
  // A full fetch or a change of access has replaced `data`.
  if (query.state.dataUpdatedAt !== dataUpdatedAt) return
  // A full fetch has failed, and a patch would mark the query as fresh.
  if (query.state.errorUpdateCount !== errorUpdateCount) return
  query.setData(patchedData, { manual: true, updatedAt: dataUpdatedAt })
}
