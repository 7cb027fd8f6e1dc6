import type { QueryKey } from "@tanstack/react-query"
import { getQueryPath } from "./queryKeys"
import type { QueryPath, Schemas } from "./types"

export type ChangeScope = Schemas["ChangeScope"]

/** The fields of a socket event that narrow its stale paths to single queries. */
export type ChangeDetails = Partial<
  Pick<Schemas["SocketEvent"], "jobId" | "scope">
>

type QueryFilters = {
  jobId?: string
  locationId?: string
  equipmentId?: string
  nextStep?: string[]
  segment?: Schemas["JobSegment"]
}

type QueryKeyRequest = {
  params?: { path?: QueryFilters; query?: QueryFilters }
  cacheScope?: QueryFilters
}

/** The paths that a job's change alters only if it has one of these topics. */
const TOPICS_BY_PATH: Partial<Record<QueryPath, Schemas["ChangeTopic"][]>> = {
  "/jobs/counts": ["counts"],
  "/dispatch-summary": ["dispatch_summary"],
  "/organisation/vendors": ["dispatch", "invoices"],
  "/visits": ["visits"],

  "/equipment/warnings": ["equipment"],
  "/equipment/{equipmentId}/history": ["equipment"],
  "/jobs/{jobId}/equipment": ["equipment"],

  "/invoices": ["invoices"],
  "/invoices/approval-summary": ["invoices"],
  "/payable-invoices": ["invoices"],
  "/payable-vendors": ["invoices"],
  "/receipts": ["invoices"],
  "/receivables": ["invoices"],
  "/reports/accruals": ["invoices", "visits"],
  "/reports/export-summary": ["invoices"],
  "/reports/spending": ["invoices"],
  "/reports/spending/breakdown": ["invoices"],

  "/plans": ["maintenance"],
  "/plans/{planId}": ["maintenance"],
  "/recommendations": ["maintenance"],
  "/recommendations/draft-counts": ["maintenance"],
  "/inspection-summaries": ["maintenance"],
  "/locations/{locationId}/inspection-record": ["maintenance"],
}

/** Returns false only if `jobId` or `scope` rules out a change to the query. */
export function isQueryAffected(
  queryKey: QueryKey,
  { jobId, scope }: ChangeDetails
): boolean {
  const path = getQueryPath(queryKey)
  const filters = getQueryFilters(queryKey)
  // A job's equipment report includes the other jobs on its equipment.
  const includesOtherJobs = path === "/jobs/{jobId}/equipment"
  return (
    (includesOtherJobs || canMatchId(filters.jobId, jobId)) &&
    (!scope || isInScope(path, filters, scope))
  )
}

function getQueryFilters(queryKey: QueryKey): QueryFilters {
  const { params, cacheScope }: QueryKeyRequest = queryKey[2] ?? {}
  return { ...params?.path, ...params?.query, ...cacheScope }
}

function isInScope(
  path: QueryPath,
  filters: QueryFilters,
  { locationId, equipmentId, nextSteps, topics }: ChangeScope
): boolean {
  // Home shows the emergencies of every location.
  const ignoresLocation = path === "/home" && topics.includes("emergencies")
  // For a technician, a job is past once only its invoice remains.
  const canBePast = nextSteps.includes("none") || topics.includes("invoices")
  return (
    canOverlap(TOPICS_BY_PATH[path], topics) &&
    canOverlap(filters.nextStep, nextSteps) &&
    canMatchId(filters.equipmentId, equipmentId) &&
    (ignoresLocation || canMatchId(filters.locationId, locationId)) &&
    (canBePast || filters.segment !== "past")
  )
}

function canMatchId(filterId?: string, changedId?: string | null): boolean {
  return !filterId || !changedId || filterId === changedId
}

function canOverlap(
  filterValues: readonly string[] | undefined,
  changedValues: readonly string[]
): boolean {
  return (
    !filterValues?.length ||
    filterValues.some((value) => changedValues.includes(value))
  )
}
