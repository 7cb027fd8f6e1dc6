import {
  type FetchQueryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useRuntime } from "services/runtime/useRuntime"
import type { QueryApi } from "./client"
import { useEquipmentScope } from "./equipmentScope"
import type { JobDetail } from "./jobs"
import { useAllPagesQuery } from "./pagination"
import type { QueryParams, Schemas } from "./types"
import { getQueryOptions } from "./useApiQuery"
import { useVisibilityMeta } from "./visibility"

export type EquipmentWarningSet = Schemas["EquipmentWarnings"]
export type EquipmentHistory = Schemas["EquipmentHistory"]
type JobEquipmentReport = Schemas["JobEquipmentReport"]

type WarningFilters = Pick<
  QueryParams<"listEquipmentWarnings">,
  "locationId" | "equipmentIds"
>

/** Lists the equipment that matches `filters` and has a warning. */
export function useEquipmentWarnings(
  filters: WarningFilters,
  { enabled = true } = {}
): UseQueryResult<EquipmentWarningSet[]> {
  return useAllPagesQuery("/equipment/warnings", {
    params: { query: filters },
    enabled,
  })
}

/** Returns a list that includes the warnings of `locationId`'s equipment. */
export function useLocationWarnings(
  locationId: string
): EquipmentWarningSet[] | undefined {
  return useEquipmentWarnings(useEquipmentScope(locationId)).data
}

export function findWarningSet(
  warnings: EquipmentWarningSet[] | undefined,
  equipmentId: string | null
): EquipmentWarningSet | undefined {
  return warnings?.find((warningSet) => warningSet.equipmentId === equipmentId)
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
    meta: useVisibilityMeta(),
  })
}
