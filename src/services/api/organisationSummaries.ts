import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"

/** An organisation as a coordinator sees it. */
export type OrganisationSummary = Schemas["OrganisationSummary"]

export function useOrganisationSummaries(
  search: string,
  { enabled = true } = {}
): PagedQuery<OrganisationSummary> {
  const api = useApi()
  return usePagedQuery({
    enabled,
    queryKey: getQueryKey("/organisations", { search }),
    fetchPage: (page) =>
      readData(
        api.GET("/organisations", { params: { query: { search, ...page } } })
      ),
    keepsPreviousRows: true,
  })
}

export function useOrganisationSummary(
  orgId: string
): UseQueryResult<OrganisationSummary> {
  const { api, queryClient } = useRuntime()
  return useQuery({
    queryKey: getQueryKey("/organisations/{orgId}", { orgId }),
    queryFn: () =>
      readData(
        api.GET("/organisations/{orgId}", { params: { path: { orgId } } })
      ),
    ...getListedRowOptions<OrganisationSummary>(
      queryClient,
      "/organisations",
      orgId
    ),
  })
}
