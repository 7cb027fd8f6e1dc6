import {
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { usePermission } from "hooks/usePermission"
import { ApiError } from "./errors"
import type { Page } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"
import { useCustomWrite } from "./useApiWrite"

export type PaymentCard = Schemas["Card"]

export function isGatewayMissing(error: Error | null): boolean {
  return error instanceof ApiError && error.code === "gateway_not_configured"
}

export function useCards(): UseQueryResult<PaymentCard[]> {
  const canPay = usePermission("pay_invoices")
  return useApiQuery("/cards", {
    // A refetch clears the error, which would replace an open check form with cards.
    enabled: (query) => canPay && !isGatewayMissing(query.state.error),
    select: (page) => page.results,
    // A server without a gateway returns 503, which no retry changes.
    retry: false,
  })
}

export function useRemoveCard(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient()
  return useCustomWrite("DELETE /cards/{cardId}", {
    showsErrorInline: true,
    write: (send, cardId: string) => send({ params: { path: { cardId } } }),
    onSuccess: (_, cardId) =>
      queryClient.setQueryData<Page<PaymentCard>>(
        getQueryKey("/cards"),
        (page) =>
          page && {
            ...page,
            results: page.results.filter((card) => card.id !== cardId),
          }
      ),
  })
}
