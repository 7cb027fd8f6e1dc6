import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"
import { VENDOR_PATHS } from "./vendors"

export type RateCard = Schemas["RateCard"]

/** A vendor user needs no `vendorId`, since it can read only its own cards. */
export function useRateCards(vendorId?: string): UseQueryResult<RateCard[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/rate-cards", { vendorId }),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/rate-cards", { params: { query: { vendorId, ...page } } })
        )
      ),
  })
}

export function useSetRates(): UseMutationResult<
  void,
  Error,
  Schemas["BulkRatesInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/rate-cards/bulk", { body })),
    invalidates: VENDOR_PATHS,
  })
}

export function useDeleteRateCards(
  rateCardIds: string[]
): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useApiMutation({
    showsErrorInline: true,
    mutationFn: () =>
      Promise.all(
        rateCardIds.map((rateCardId) =>
          readData(
            api.DELETE("/rate-cards/{rateCardId}", {
              params: { path: { rateCardId } },
            })
          )
        )
      ),
    invalidates: VENDOR_PATHS,
  })
}
