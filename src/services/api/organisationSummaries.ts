import type { UseQueryResult } from "@tanstack/react-query"
import { useListedRowOptions } from "./listedRow"
import { type PagedQuery, usePagedQuery } from "./pagination"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type OrganisationSummary = Schemas["OrganisationSummary"]

export function useOrganisationSummaries(
  search: string,
  { enabled = true } = {}
): PagedQuery<OrganisationSummary> {
  return usePagedQuery("/organisations", {
    params: { query: { search } },
    enabled,
    keepsPreviousRows: true,
  })
}

export function useOrganisationSummary(
  orgId = ""
): UseQueryResult<OrganisationSummary> {
  return useApiQuery("/organisations/{orgId}", {
    params: { path: { orgId } },
    enabled: orgId !== "",
    ...useListedRowOptions("/organisations", orgId),
  })
}
