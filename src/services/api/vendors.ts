import {
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useState } from "react"
import { useListedRowOptions } from "./listedRow"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"
import { useApiWrite, useCustomWrite } from "./useApiWrite"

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

export type TransferCounts = Omit<Schemas["Transfer"], "hasMore">

const NO_TRANSFERS: TransferCounts = { jobCount: 0, planCount: 0 }

type WorkTransfer = {
  mutation: UseMutationResult<
    TransferCounts,
    Error,
    Schemas["TransferInputRequest"]
  >
  /** What has moved so far, including before a failure. */
  counts: TransferCounts
  reset(): void
}

/** Moves the open work of `vendorId`, one batch a request. */
export function useWorkTransfer(vendorId: string): WorkTransfer {
  const [counts, setCounts] = useState(NO_TRANSFERS)
  const mutation = useCustomWrite("POST /vendors/{vendorId}/transfer", {
    showsErrorInline: true,
    invalidatesOn: "settled",
    async write(send, body: Schemas["TransferInputRequest"]) {
      let { jobCount, planCount } = counts
      let batch: Schemas["Transfer"]
      do {
        batch = await send({ params: { path: { vendorId } }, body })
        jobCount += batch.jobCount
        planCount += batch.planCount
        setCounts({ jobCount, planCount })
      } while (batch.hasMore)
      return { jobCount, planCount }
    },
  })

  function reset(): void {
    setCounts(NO_TRANSFERS)
    mutation.reset()
  }

  return { mutation, counts, reset }
}
