import {
  type FetchQueryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { QueryApi } from "./client"
import type { JobDetail } from "./jobs"
import { useAllPagesQuery } from "./pagination"
import type { Schemas } from "./types"
import { getQueryOptions } from "./useApiQuery"

export type EquipmentWarningSet = Schemas["EquipmentWarnings"]
export type EquipmentHistory = Schemas["EquipmentHistory"]
type JobEquipmentReport = Schemas["JobEquipmentReport"]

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

export function getJobEquipmentQueryOptions(
  queryApi: QueryApi,
  { id: jobId, equipmentId }: JobDetail
): FetchQueryOptions<JobEquipmentReport> {
  return getQueryOptions(queryApi, "/jobs/{jobId}/equipment", {
    params: { path: { jobId } },
    cacheScope: { equipmentId },
  })
}

/** Disabled for a job without `equipmentId`. */
export function useJobEquipmentReport(
  job: JobDetail
): UseQueryResult<JobEquipmentReport> {
  const { queryApi } = useRuntime()
  return useQuery({
    ...getJobEquipmentQueryOptions(queryApi, job),
    enabled: job.equipmentId !== null,
  })
}
