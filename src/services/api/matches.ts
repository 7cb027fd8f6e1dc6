import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"
import type { JobDetail } from "./jobs"
import type { QueryParams, Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type JobMatches = Schemas["JobMatches"]
export type VendorMatch = Schemas["VendorMatch"]

type MatchOptions = QueryParams<"getJobMatches"> & { enabled?: boolean }

export function useJobMatches(
  { id: jobId, categoryId, vendorId }: JobDetail,
  { enabled, ...query }: MatchOptions = {}
): UseQueryResult<JobMatches> {
  return useApiQuery("/jobs/{jobId}/matches", {
    params: { path: { jobId }, query },
    // The matches depend on the job's current category and exclude its vendor.
    cacheScope: { categoryId, vendorId },
    enabled,
    placeholderData: query.search ? keepPreviousData : undefined,
    staleTime: 0,
  })
}
