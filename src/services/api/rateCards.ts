import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"
import { useAllPagesQuery } from "./pagination"
import type { Schemas } from "./types"
import { useCustomWrite } from "./useApiWrite"

export type RateCard = Schemas["RateCard"]

/** A vendor user needs no `vendorId`, since it can read only its own cards. */
export function useRateCards(vendorId?: string): UseQueryResult<RateCard[]> {
  return useAllPagesQuery("/rate-cards", { params: { query: { vendorId } } })
}

export function useDeleteRateCards(
  rateCardIds: string[]
): UseMutationResult<unknown, Error, void> {
  return useCustomWrite("POST /rate-cards/deletion", {
    showsErrorInline: true,
    write: (send) => send({ body: { rateCardIds } }),
  })
}
