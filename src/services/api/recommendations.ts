import {
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useListedRowOptions } from "./listedRow"
import { useAllPagesQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"
import type { MutationDisplayOptions } from "./useApiMutation"
import { useApiQuery } from "./useApiQuery"
import { useApiWrite, type WriteOptions } from "./useApiWrite"

export type Recommendation = Schemas["Recommendation"]

type RecommendationFilters = Pick<
  QueryParams<"listRecommendations">,
  "locationId" | "segment"
>

/** Returns the `expectedValues` of accepting or publishing `recommendation`. */
export function getTerms({
  estCost,
  everyDays,
  vendorId,
  equipmentId,
}: Recommendation): Partial<Recommendation> {
  return { estCost, everyDays, vendorId, equipmentId }
}

/** Fetches every page, since screens partition one list by status. */
export function useRecommendations(
  filters: RecommendationFilters
): UseQueryResult<Recommendation[]> {
  return useAllPagesQuery("/recommendations", { params: { query: filters } })
}

export function useRecommendation(
  recommendationId: string
): UseQueryResult<Recommendation> {
  return useApiQuery("/recommendations/{recommendationId}", {
    params: { path: { recommendationId } },
    // An edit form must start from the list's row, not from an older cached detail.
    gcTime: 0,
    ...useListedRowOptions("/recommendations", recommendationId),
  })
}

/** The options of a write that returns a recommendation, which replaces its rows. */
export function useRecommendationWriteOptions(): WriteOptions<Recommendation> {
  const queryClient = useQueryClient()
  return {
    onSuccess(recommendation) {
      const queryKey = getQueryKey("/recommendations")
      queryClient.setQueriesData<Recommendation[]>({ queryKey }, (rows) =>
        rows?.map((row) =>
          row.id === recommendation.id ? recommendation : row
        )
      )
      // The patch marks each list fresh, although it may lack a new row.
      queryClient.invalidateQueries({ queryKey, refetchType: "none" })
    },
    // A rejection usually means that another user changed the recommendation first.
    invalidatesOn: "settled",
  }
}

export function useDecideRecommendation(
  recommendationId: string,
  options?: MutationDisplayOptions
): UseMutationResult<
  Recommendation,
  Error,
  Schemas["RecommendationDecisionInputRequest"]
> {
  return useApiWrite("POST /recommendations/{recommendationId}/decision", {
    ...options,
    ...useRecommendationWriteOptions(),
    params: { path: { recommendationId } },
  })
}

export function useReviewRecommendation(
  recommendationId: string,
  options?: MutationDisplayOptions
): UseMutationResult<Recommendation, Error, Schemas["ReviewInputRequest"]> {
  return useApiWrite("POST /recommendations/{recommendationId}/review", {
    ...options,
    ...useRecommendationWriteOptions(),
    params: { path: { recommendationId } },
  })
}
