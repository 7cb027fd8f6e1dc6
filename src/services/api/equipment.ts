import {
  skipToken,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Equipment = Schemas["Equipment"]

type EquipmentFilters = Pick<
  QueryParams<"listEquipment">,
  "orgId" | "locationId" | "includeArchived"
>

/** Loads every page, so that the whole list is there offline. */
export function useEquipmentList(
  filters: EquipmentFilters = {}
): UseQueryResult<Equipment[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/equipment", filters),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/equipment", { params: { query: { ...filters, ...page } } })
        )
      ),
  })
}

export function useEquipment(
  equipmentId: string | undefined
): UseQueryResult<Equipment> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: getQueryKey("/equipment/{equipmentId}", { equipmentId }),
    queryFn: equipmentId
      ? () =>
          readData(
            api.GET("/equipment/{equipmentId}", {
              params: { path: { equipmentId } },
            })
          )
      : skipToken,
    ...getListedRowOptions<Equipment>(queryClient, "/equipment", equipmentId),
  })
}

export function useCreateEquipment(
  options?: MutationDisplayOptions
): UseMutationResult<Equipment, Error, Schemas["NewEquipmentInputRequest"]> {
  const api = useApi()
  return useApiMutation({
    ...options,
    mutationFn: (body) => readData(api.POST("/equipment", { body })),
    invalidates: ["/equipment"],
  })
}

export function useUpdateEquipment(
  equipmentId: string
): UseMutationResult<
  Equipment,
  Error,
  Schemas["PatchedEquipmentInputRequest"]
> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useApiMutation({
    mutationFn: (body) =>
      readData(
        api.PATCH("/equipment/{equipmentId}", {
          params: { path: { equipmentId } },
          body,
        })
      ),
    invalidates: ["/equipment"],
    onSuccess: (equipment) =>
      queryClient.setQueryData(
        getQueryKey("/equipment/{equipmentId}", { equipmentId }),
        equipment
      ),
  })
}

/** Deletes a unit without history, and archives any other. */
export function useRemoveEquipment(
  equipmentId: string
): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useApiMutation({
    mutationFn: () =>
      readData(
        api.DELETE("/equipment/{equipmentId}", {
          params: { path: { equipmentId } },
        })
      ),
    invalidates: ["/equipment", "/equipment/{equipmentId}"],
    showsErrorInline: true,
  })
}
