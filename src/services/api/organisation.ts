import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

type Organisation = Schemas["Organisation"]

/** Loads the organisation of a requester or an approver. */
export function useOrganisation({
  enabled = true,
} = {}): UseQueryResult<Organisation> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/organisation"),
    queryFn: () => readData(api.GET("/organisation")),
    enabled,
  })
}

export function useUpdateOrganisation(): UseMutationResult<
  Organisation,
  Error,
  Schemas["PatchedOrganisationInputRequest"]
> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useApiMutation({
    mutationFn: (body) => readData(api.PATCH("/organisation", { body })),
    invalidates: ["/me"],
    onSuccess: (organisation) =>
      queryClient.setQueryData(getQueryKey("/organisation"), organisation),
  })
}
