import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import type { ChangeScope } from "./changeScope"
import { readData } from "./client"
import { refetchLoadedRows } from "./loadedPages"
import { patchQuery } from "./patchQuery"
import type { Schemas } from "./types"

type WarningSets = Schemas["EquipmentWarnings"][]

/** Reloads only the rows of the equipment of `scopes` in the warning list `query`. */
export function refreshWarnings(
  runtime: CacheRuntime,
  query: Query,
  scopes: readonly ChangeScope[]
): Promise<void> {
  const equipmentIds = [...new Set(scopes.map((scope) => scope.equipmentId))]
  if (!equipmentIds.every((equipmentId) => equipmentId !== null)) {
    return refetchLoadedRows(runtime, query)
  }

  return patchQuery<WarningSets>(query, async (rows) => {
    const { results } = await readData(
      runtime.api.GET("/equipment/warnings", {
        params: { query: { equipmentIds } },
      })
    )
    return [
      ...rows.filter(({ equipmentId }) => !equipmentIds.includes(equipmentId)),
      ...results,
    ]
  })
}
