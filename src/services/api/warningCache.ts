import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { readData } from "./client"
import { refetchLoadedRows } from "./loadedPages"
import type { Schemas } from "./types"

type WarningSets = Schemas["EquipmentWarnings"][]

/** The most `equipmentIds` that the server accepts. */
const MAX_EQUIPMENT_ID_COUNT = 50

/** The outdated equipment of each invalidated list. Without an entry, all of it is. */
const changedIdsByQuery = new WeakMap<Query, string[]>()

/** Must precede the invalidation of `query`. Omit `equipmentId` if it is unknown. */
export function recordWarningChange(
  query: Query,
  equipmentId?: string | null
): void {
  const changedIds = query.state.isInvalidated
    ? changedIdsByQuery.get(query)
    : []
  if (equipmentId && changedIds && changedIds.length < MAX_EQUIPMENT_ID_COUNT) {
    changedIdsByQuery.set(query, [...new Set([...changedIds, equipmentId])])
  } else {
    changedIdsByQuery.delete(query)
  }
}

/** Reloads only the rows of the changed equipment in the warning list `query`. */
export async function refreshWarnings(
  runtime: CacheRuntime,
  query: Query
): Promise<void> {
  const equipmentIds = changedIdsByQuery.get(query)
  const { data, dataUpdatedAt } = query.state
  if (!equipmentIds || !data) return refetchLoadedRows(runtime, query)

  const { results } = await readData(
    runtime.api.GET("/equipment/warnings", {
      params: { query: { equipmentIds } },
    })
  )
  // A full fetch or a change of access has replaced `data`.
  if (query.state.dataUpdatedAt !== dataUpdatedAt) return
  const unchangedRows = (data as WarningSets).filter(
    ({ equipmentId }) => !equipmentIds.includes(equipmentId)
  )
  query.setData([...unchangedRows, ...results], {
    manual: true,
    updatedAt: dataUpdatedAt,
  })
}
