import {
  skipToken,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { MAINTENANCE_PATHS } from "./maintenancePaths"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath, QueryParams, Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Location = Schemas["Location"]

type LocationFilters = Pick<
  QueryParams<"listLocations">,
  "orgId" | "includeArchived"
>

const DEPENDENT_PATHS: ApiPath[] = [
  "/locations",
  "/equipment",
  ...MAINTENANCE_PATHS,
  "/organisations",
  "/organisations/{orgId}",
]

/** Loads every page, so that the whole list is there offline. */
export function useLocations(
  filters: LocationFilters = {}
): UseQueryResult<Location[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/locations", filters),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/locations", { params: { query: { ...filters, ...page } } })
        )
      ),
  })
}

export function useLocation(
  locationId: string | undefined
): UseQueryResult<Location> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: getQueryKey("/locations/{locationId}", { locationId }),
    queryFn: locationId
      ? () =>
          readData(
            api.GET("/locations/{locationId}", {
              params: { path: { locationId } },
            })
          )
      : skipToken,
    ...getListedRowOptions<Location>(queryClient, "/locations", locationId),
  })
}

export function useCreateLocation(): UseMutationResult<
  Location,
  Error,
  Schemas["NewLocationInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    mutationFn: (body) => readData(api.POST("/locations", { body })),
    invalidates: DEPENDENT_PATHS,
  })
}

export function useUpdateLocation(
  locationId: string,
  options?: MutationDisplayOptions
): UseMutationResult<Location, Error, Schemas["PatchedLocationInputRequest"]> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useApiMutation({
    ...options,
    mutationFn: (body) =>
      readData(
        api.PATCH("/locations/{locationId}", {
          params: { path: { locationId } },
          body,
        })
      ),
    invalidates: DEPENDENT_PATHS,
    onSuccess: (location) =>
      queryClient.setQueryData(
        getQueryKey("/locations/{locationId}", { locationId }),
        location
      ),
  })
}
