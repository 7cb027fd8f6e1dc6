import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"
import { readData } from "./client"
import { ApiError } from "./errors"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export type PaymentCard = Schemas["Card"]

export function isGatewayMissing(error: Error | null): boolean {
  return error instanceof ApiError && error.code === "gateway_not_configured"
}

export function useCards(): UseQueryResult<PaymentCard[]> {
  const api = useApi()
  const { role } = useCurrentUser()
  return useQuery({
    enabled: role === "approver",
    queryKey: getQueryKey("/cards"),
    queryFn: async () => (await readData(api.GET("/cards"))).results,
    // A server without a gateway answers 503, which no retry changes.
    retry: false,
  })
}

export function useCreateCardSetup(): UseMutationResult<
  Schemas["CardSetup"],
  Error,
  void
> {
  const api = useApi()
  return useApiMutation({
    showsErrorInline: true,
    mutationFn: () => readData(api.POST("/cards/setup")),
  })
}

export function useRemoveCard(): UseMutationResult<unknown, Error, string> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useApiMutation({
    showsErrorInline: true,
    mutationFn: (cardId: string) =>
      readData(api.DELETE("/cards/{cardId}", { params: { path: { cardId } } })),
    invalidates: ["/cards"],
    onSuccess: (_, cardId) =>
      queryClient.setQueryData<PaymentCard[]>(getQueryKey("/cards"), (cards) =>
        cards?.filter((card) => card.id !== cardId)
      ),
  })
}
