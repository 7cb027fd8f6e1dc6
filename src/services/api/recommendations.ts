import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { MAINTENANCE_PATHS } from "./maintenancePaths"
import { fetchAllPages, type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey, invalidatePaths } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Recommendation = Schemas["Recommendation"]

type RecommendationFilters = Pick<
  QueryParams<"listRecommendations">,
  "locationId" | "segment"
>

type RecommendationMutation<Body> = UseMutationResult<
  Recommendation,
  Error,
  Body
>

const DETAIL_PATH = "/recommendations/{recommendationId}"

/** Loads every page, since screens divide one list by status. */
export function useRecommendations(
  filters: RecommendationFilters
): UseQueryResult<Recommendation[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/recommendations", filters),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/recommendations", {
            params: { query: { ...filters, ...page } },
          })
        )
      ),
  })
}

export function useRecommendation(
  recommendationId: string
): UseQueryResult<Recommendation> {
  const { api, queryClient } = useRuntime()
  return useQuery({
    queryKey: getQueryKey(DETAIL_PATH, { recommendationId }),
    queryFn: () =>
      readData(
        api.GET(DETAIL_PATH, { params: { path: { recommendationId } } })
      ),
    // An edit form must start from the list's row, not from an earlier visit.
    gcTime: 0,
    ...getListedRowOptions<Recommendation>(
      queryClient,
      "/recommendations",
      recommendationId
    ),
  })
}

export function useDraftCounts(): PagedQuery<Schemas["DraftCount"]> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getQueryKey("/recommendations/draft-counts"),
    fetchPage: (query) =>
      readData(api.GET("/recommendations/draft-counts", { params: { query } })),
  })
}

function useRecommendationMutation<Body>(
  mutationFn: (body: Body) => Promise<Recommendation>,
  options?: MutationDisplayOptions
): RecommendationMutation<Body> {
  const queryClient = useQueryClient()
  return useApiMutation({
    ...options,
    mutationFn,
    onSuccess(recommendation) {
      queryClient.setQueriesData<Recommendation[]>(
        { queryKey: getQueryKey("/recommendations") },
        (rows) =>
          rows?.map((row) =>
            row.id === recommendation.id ? recommendation : row
          )
      )
      invalidatePaths(queryClient, MAINTENANCE_PATHS)
    },
    // A refusal usually means that a colleague acted first.
    onError: () => invalidatePaths(queryClient, MAINTENANCE_PATHS),
  })
}

export function useCreateRecommendation(
  locationId: string
): RecommendationMutation<
  Omit<Schemas["NewRecommendationInputRequest"], "locationId">
> {
  const api = useApi()
  return useRecommendationMutation((fields) =>
    readData(api.POST("/recommendations", { body: { ...fields, locationId } }))
  )
}

export function useUpdateRecommendation(
  recommendationId: string
): RecommendationMutation<Schemas["PatchedRecommendationInputRequest"]> {
  const api = useApi()
  const params = { path: { recommendationId } }
  return useRecommendationMutation((body) =>
    readData(api.PATCH(DETAIL_PATH, { params, body }))
  )
}

export function useDecideRecommendation(
  recommendationId: string,
  options?: MutationDisplayOptions
): RecommendationMutation<Schemas["RecommendationDecisionInputRequest"]> {
  const api = useApi()
  const params = { path: { recommendationId } }
  return useRecommendationMutation(
    (body) => readData(api.POST(`${DETAIL_PATH}/decision`, { params, body })),
    options
  )
}

export function useReviewRecommendation(
  recommendationId: string,
  decision: Schemas["ReviewDecision"],
  options?: MutationDisplayOptions
): RecommendationMutation<void> {
  const api = useApi()
  const params = { path: { recommendationId } }
  return useRecommendationMutation(
    () =>
      readData(
        api.POST(`${DETAIL_PATH}/review`, { params, body: { decision } })
      ),
    options
  )
}
