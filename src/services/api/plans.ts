import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { MAINTENANCE_PATHS } from "./maintenancePaths"
import { fetchAllPages, type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Plan = Schemas["Plan"]

export function getNextVisitDate(plan: Plan): string {
  return plan.openJobDueDate ?? plan.nextDue
}

/** The server pages by `nextDue`, which moves on 14 days before a visit. */
function compareNextVisits(plan: Plan, otherPlan: Plan): number {
  return (
    Number(otherPlan.active) - Number(plan.active) ||
    getNextVisitDate(plan).localeCompare(getNextVisitDate(otherPlan))
  )
}

export function usePlans(locationId?: string): PagedQuery<Plan> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getQueryKey("/plans", { locationId }),
    async fetchPage(pageParams) {
      const query = { locationId, ...pageParams }
      const page = await readData(api.GET("/plans", { params: { query } }))
      return { ...page, results: page.results.sort(compareNextVisits) }
    },
  })
}

export function usePlan(planId: string): UseQueryResult<Plan> {
  const { api, queryClient } = useRuntime()
  return useQuery({
    queryKey: getQueryKey("/plans/{planId}", { planId }),
    queryFn: () =>
      readData(api.GET("/plans/{planId}", { params: { path: { planId } } })),
    ...getListedRowOptions<Plan>(queryClient, "/plans", planId),
  })
}

/** The vendors that can serve such a plan. Idle while `categoryId` is empty. */
export function usePlanVendors(
  locationId: string,
  categoryId: string
): UseQueryResult<Schemas["PlanVendor"][]> {
  const api = useApi()
  const path = "/locations/{locationId}/plan-vendors"
  return useQuery({
    enabled: categoryId !== "",
    queryKey: getQueryKey(path, { locationId, categoryId }),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET(path, {
            params: { path: { locationId }, query: { categoryId, ...page } },
          })
        )
      ),
  })
}

export function useCreatePlan(
  locationId: string
): UseMutationResult<
  Plan,
  Error,
  Omit<Schemas["NewPlanInputRequest"], "locationId">
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (fields) =>
      readData(api.POST("/plans", { body: { ...fields, locationId } })),
    invalidates: MAINTENANCE_PATHS,
  })
}

export function useUpdatePlan(
  planId: string,
  options?: MutationDisplayOptions
): UseMutationResult<Plan, Error, Schemas["PatchedPlanInputRequest"]> {
  const { api, queryClient } = useRuntime()
  return useApiMutation({
    ...options,
    mutationFn: (body) =>
      readData(
        api.PATCH("/plans/{planId}", { params: { path: { planId } }, body })
      ),
    invalidates: MAINTENANCE_PATHS,
    onSuccess: (plan) =>
      queryClient.setQueryData(
        getQueryKey("/plans/{planId}", { planId }),
        plan
      ),
  })
}
