import type { UseQueryResult } from "@tanstack/react-query"
import type { CategoryGroup } from "./categories"
import { useListedRowOptions } from "./listedRow"
import { type PagedQuery, useAllPagesQuery, usePagedQuery } from "./pagination"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type OrganisationVendor = Schemas["OrganisationVendor"]
export type VendorPreference = Schemas["VendorPreference"]
export type VendorSuggestion = Schemas["VendorSuggestion"]

export function useOrganisationVendors(): UseQueryResult<OrganisationVendor[]> {
  return useAllPagesQuery("/organisation/vendors")
}

export function findBlock({
  preferences,
}: OrganisationVendor): VendorPreference | undefined {
  return preferences.find(({ kind }) => kind === "blocked")
}

export function isPreferred({ preferences }: OrganisationVendor): boolean {
  return preferences.some(({ kind }) => kind === "preferred")
}

/** Returns the preferred vendor at `locationId`, or else the organisation's. */
export function findPreferredVendor(
  vendors: readonly OrganisationVendor[],
  categoryGroup: CategoryGroup,
  locationId: string | null
): OrganisationVendor | undefined {
  const findByLocation = (id: string | null) =>
    vendors.find(({ preferences }) =>
      preferences.some(
        (preference) =>
          preference.categoryGroup === categoryGroup &&
          preference.locationId === id
      )
    )
  return findByLocation(locationId) ?? findByLocation(null)
}

export function usePendingSuggestions(): PagedQuery<VendorSuggestion> {
  return usePagedQuery("/vendor-suggestions", {
    params: { query: { status: "pending" } },
  })
}

export function useVendorSuggestion(
  suggestionId: string
): UseQueryResult<VendorSuggestion> {
  return useApiQuery("/vendor-suggestions/{suggestionId}", {
    params: { path: { suggestionId } },
    ...useListedRowOptions("/vendor-suggestions", suggestionId),
  })
}
