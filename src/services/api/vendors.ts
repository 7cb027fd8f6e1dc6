import {
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useListedRowOptions } from "./listedRow"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"
import { useApiWrite } from "./useApiWrite"

export type Vendor = Schemas["Vendor"]

export function useVendor(vendorId: string): UseQueryResult<Vendor> {
  return useApiQuery("/vendors/{vendorId}", {
    params: { path: { vendorId } },
    ...useListedRowOptions("/vendors", vendorId),
  })
}

export function useCreateVendor(): UseMutationResult<
  Vendor,
  Error,
  Schemas["VendorInputRequest"]
> {
  const queryClient = useQueryClient()
  return useApiWrite("POST /vendors", {
    onSuccess: (vendor) =>
      queryClient.setQueryData(
        getQueryKey("/vendors/{vendorId}", { path: { vendorId: vendor.id } }),
        vendor
      ),
  })
}
