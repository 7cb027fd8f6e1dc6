import type { UseQueryResult } from "@tanstack/react-query"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { JobDetail } from "./jobs"
import { useAllPagesQuery } from "./pagination"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type EquipmentWarningSet = Schemas["EquipmentWarnings"]
export type EquipmentHistory = Schemas["EquipmentHistory"]

/** Lists the equipment that has a warning, including that at `locationId`. */
export function useEquipmentWarnings(
  locationId?: string
): UseQueryResult<EquipmentWarningSet[]> {
  // Only the organisation's unfiltered list is cached for offline use.
  const query = useCurrentUser().role === "coordinator" ? { locationId } : {}
  return useAllPagesQuery("/equipment/warnings", { params: { query } })
}

export function useEquipmentWarningSet(
  locationId: string,
  equipmentId: string | null
): EquipmentWarningSet | undefined {
  return useEquipmentWarnings(locationId).data?.find(
    (warnings) => warnings.equipmentId === equipmentId
  )
}

/** Disabled for a job without `equipmentId`. */
export function useJobEquipmentReport({
  id: jobId,
  equipmentId,
}: JobDetail): UseQueryResult<Schemas["JobEquipmentReport"]> {
  return useApiQuery("/jobs/{jobId}/equipment", {
    params: { path: { jobId } },
    cacheScope: { equipmentId },
    enabled: equipmentId !== null,
  })
}
