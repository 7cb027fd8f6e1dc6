import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { createJobActionHook } from "./jobActions"
import type { JobDetail } from "./jobs"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"

export type JobMatches = Schemas["JobMatches"]
export type VendorMatch = Schemas["VendorMatch"]

type MatchOptions = QueryParams<"getJobMatches"> & { enabled?: boolean }

export function useJobMatches(
  { id: jobId, categoryId, vendorId }: JobDetail,
  { enabled, ...query }: MatchOptions = {}
): UseQueryResult<JobMatches> {
  const api = useApi()
  const params = { path: { jobId }, query }
  return useQuery({
    enabled,
    // The server ranks for the job's present category and leaves out its vendor.
    queryKey: getQueryKey("/jobs/{jobId}/matches", {
      ...params,
      categoryId,
      vendorId,
    }),
    queryFn: () => readData(api.GET("/jobs/{jobId}/matches", { params })),
    placeholderData: query.search ? keepPreviousData : undefined,
    staleTime: 0,
  })
}

/** `hasVendor` is false on a retry after only the first of the two calls succeeded. */
export const useReassignVendor = createJobActionHook<{
  vendorId: string
  reason: string
  hasVendor: boolean
}>(async (api, params, { vendorId, reason, hasVendor }) => {
  if (hasVendor) {
    await readData(
      api.POST("/jobs/{jobId}/assignment/removal", { params, body: { reason } })
    )
  }
  return readData(
    api.POST("/jobs/{jobId}/assignment", { params, body: { vendorId } })
  )
})
