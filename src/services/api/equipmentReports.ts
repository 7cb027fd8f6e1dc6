import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { readData } from "./client"
import type { JobDetail } from "./jobs"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export type EquipmentWarningSet = Schemas["EquipmentWarnings"]
export type EquipmentHistory = Schemas["EquipmentHistory"]

/** Lists the units that have a warning, including those at `locationId`. */
export function useEquipmentWarnings(
  locationId?: string
): UseQueryResult<EquipmentWarningSet[]> {
  const api = useApi()
  // A restaurant's whole list is the one that is cached for use offline.
  const filters = useCurrentUser().role === "coordinator" ? { locationId } : {}
  return useQuery({
    queryKey: getQueryKey("/equipment/warnings", filters),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/equipment/warnings", {
            params: { query: { ...filters, ...page } },
          })
        )
      ),
  })
}

export function useEquipmentWarningSet(
  locationId: string,
  equipmentId: string | null
): EquipmentWarningSet | undefined {
  return useEquipmentWarnings(locationId).data?.find(
    (warnings) => warnings.equipmentId === equipmentId
  )
}

export function useEquipmentHistory(
  equipmentId: string
): UseQueryResult<EquipmentHistory> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/equipment/{equipmentId}/history", { equipmentId }),
    queryFn: () =>
      readData(
        api.GET("/equipment/{equipmentId}/history", {
          params: { path: { equipmentId } },
        })
      ),
  })
}

/** Has no data for a job without equipment. */
export function useJobEquipmentReport({
  id: jobId,
  equipmentId,
}: JobDetail): UseQueryResult<Schemas["JobEquipmentReport"]> {
  const api = useApi()
  return useQuery({
    enabled: equipmentId !== null,
    queryKey: getQueryKey("/jobs/{jobId}/equipment", { jobId, equipmentId }),
    queryFn: () =>
      readData(
        api.GET("/jobs/{jobId}/equipment", { params: { path: { jobId } } })
      ),
  })
}

export function useRecordSelfCheckFix(): UseMutationResult<
  Schemas["SelfCheckFix"],
  Error,
  Schemas["SelfCheckFixInputRequest"] & { equipmentId: string }
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: ({ equipmentId, ...body }) =>
      readData(
        api.POST("/equipment/{equipmentId}/self-check-fixes", {
          params: { path: { equipmentId } },
          body,
        })
      ),
    invalidates: ["/equipment/{equipmentId}/history"],
  })
}
