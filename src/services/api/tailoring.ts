import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { MAINTENANCE_PATHS } from "./maintenancePaths"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type KitchenAnswers = Schemas["KitchenAnswers"]
export type MaintenanceRule = Schemas["MaintenanceRule"]

const PROFILE_PATH = "/locations/{locationId}/kitchen-profile"

export function useKitchenProfile(
  locationId: string
): UseQueryResult<Schemas["KitchenProfile"]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey(PROFILE_PATH, { locationId }),
    queryFn: () =>
      readData(api.GET(PROFILE_PATH, { params: { path: { locationId } } })),
  })
}

export function useSaveKitchenProfile(
  locationId: string
): UseMutationResult<Schemas["KitchenProfile"], Error, KitchenAnswers> {
  const { api, queryClient } = useRuntime()
  return useApiMutation({
    mutationFn: (body) =>
      readData(
        api.PUT(PROFILE_PATH, { params: { path: { locationId } }, body })
      ),
    invalidates: MAINTENANCE_PATHS,
    onSuccess: (profile) =>
      queryClient.setQueryData(
        getQueryKey(PROFILE_PATH, { locationId }),
        profile
      ),
  })
}

export function useMaintenanceRules(): UseQueryResult<MaintenanceRule[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/maintenance-rules"),
    queryFn: async () =>
      (await readData(api.GET("/maintenance-rules"))).results,
  })
}

export function useSetRuleInterval(
  key: MaintenanceRule["key"],
  options?: MutationDisplayOptions
): UseMutationResult<MaintenanceRule, Error, Schemas["RuleInputRequest"]> {
  const api = useApi()
  return useApiMutation({
    ...options,
    mutationFn: (body) =>
      readData(
        api.PUT("/maintenance-rules/{key}", { params: { path: { key } }, body })
      ),
    invalidates: ["/maintenance-rules", ...MAINTENANCE_PATHS],
  })
}
