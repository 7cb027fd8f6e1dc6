import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath, QueryParams, Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Vendor = Schemas["Vendor"]

/** The routes whose responses depend on vendors or their rates. */
export const VENDOR_PATHS: ApiPath[] = [
  "/vendors",
  "/vendors/{vendorId}",
  "/rate-cards",
  "/jobs/{jobId}/matches",
]

function getVendorQueryKey(vendorId: string) {
  return getQueryKey("/vendors/{vendorId}", { vendorId })
}

export function useVendors(
  filters: Pick<QueryParams<"listVendors">, "search" | "active">
): PagedQuery<Vendor> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getQueryKey("/vendors", filters),
    fetchPage: (page) =>
      readData(
        api.GET("/vendors", { params: { query: { ...filters, ...page } } })
      ),
    keepsPreviousRows: Boolean(filters.search),
  })
}

export function useVendor(vendorId: string): UseQueryResult<Vendor> {
  const { api, queryClient } = useRuntime()
  return useQuery({
    queryKey: getVendorQueryKey(vendorId),
    queryFn: () =>
      readData(
        api.GET("/vendors/{vendorId}", { params: { path: { vendorId } } })
      ),
    ...getListedRowOptions<Vendor>(queryClient, "/vendors", vendorId),
  })
}

export function useCreateVendor(): UseMutationResult<
  Vendor,
  Error,
  Schemas["VendorInputRequest"]
> {
  const { api, queryClient } = useRuntime()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/vendors", { body })),
    invalidates: VENDOR_PATHS,
    onSuccess: (vendor) =>
      queryClient.setQueryData(getVendorQueryKey(vendor.id), vendor),
  })
}

export function useUpdateVendor(
  vendorId: string,
  options?: MutationDisplayOptions
): UseMutationResult<Vendor, Error, Schemas["PatchedVendorInputRequest"]> {
  const { api, queryClient } = useRuntime()
  return useApiMutation({
    ...options,
    mutationFn: (body) =>
      readData(
        api.PATCH("/vendors/{vendorId}", {
          params: { path: { vendorId } },
          body,
        })
      ),
    invalidates: VENDOR_PATHS,
    onSuccess: (vendor) =>
      queryClient.setQueryData(getVendorQueryKey(vendorId), vendor),
  })
}

export function useInviteVendors(): UseMutationResult<
  Schemas["VendorInvites"],
  Error,
  Schemas["VendorInvitesInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/vendors/invites", { body })),
    invalidates: ["/invites"],
  })
}
