import type { InfiniteData, UseQueryResult } from "@tanstack/react-query"
import { addDaysToDate } from "utils/dates"
import { useListedRowOptions } from "./listedRow"
import { type Page, type PagedQuery, usePagedQuery } from "./pagination"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type Plan = Schemas["Plan"]
export type PlanRequest = Schemas["PlanRequest"]

/** Allows time for the vendor to quote and to offer a slot. */
const DEFAULT_NOTICE_DAYS = 7

export function getDefaultDueDate(today: string): string {
  return addDaysToDate(today, DEFAULT_NOTICE_DAYS)
}

export function getNextVisitDate(plan: Plan): string {
  return plan.openJobDueDate ?? plan.nextDue
}

/** The server sorts by `nextDue`, which advances 14 days before a visit. */
function compareNextVisits(plan: Plan, otherPlan: Plan): number {
  return (
    Number(otherPlan.active) - Number(plan.active) ||
    getNextVisitDate(plan).localeCompare(getNextVisitDate(otherPlan))
  )
}

function sortEachPage({ pages }: InfiniteData<Page<Plan>>): Plan[] {
  return pages.flatMap((page) => [...page.results].sort(compareNextVisits))
}

export function usePlans(locationId?: string): PagedQuery<Plan> {
  return usePagedQuery("/plans", {
    params: { query: { locationId } },
    select: sortEachPage,
  })
}

export function usePlan(planId: string): UseQueryResult<Plan> {
  return useApiQuery("/plans/{planId}", {
    params: { path: { planId } },
    ...useListedRowOptions("/plans", planId),
  })
}

export function usePendingPlanRequests(): PagedQuery<PlanRequest> {
  return usePagedQuery("/plan-requests", {
    params: { query: { status: "pending" } },
  })
}
