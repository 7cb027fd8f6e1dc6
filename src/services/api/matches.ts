import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { type JobMutation, useJobWriteOptions } from "./jobActions"
import type { JobDetail } from "./jobs"
import type { QueryParams, Schemas } from "./types"
import type { MutationDisplayOptions } from "./useApiMutation"
import { useApiQuery } from "./useApiQuery"
import { useCustomWrite } from "./useApiWrite"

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

/** `hasVendor` is false on a retry after only the first of the two calls succeeded. */
export function useReassignVendor(
  jobId: string,
  options?: MutationDisplayOptions
): JobMutation<{ vendorId: string; reason: string; hasVendor: boolean }> {
  const api = useApi()
  const params = { path: { jobId } }
  return useCustomWrite("POST /jobs/{jobId}/assignment", {
    ...useJobWriteOptions(jobId, options),
    async write(send, { vendorId, reason, hasVendor }) {
      if (hasVendor) {
        await api.POST("/jobs/{jobId}/assignment/removal", {
          params,
          body: { reason },
        })
      }
      return send({ params, body: { vendorId } })
    },
  })
}
