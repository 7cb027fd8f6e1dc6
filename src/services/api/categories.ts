import { useQueryClient, type UseQueryResult } from "@tanstack/react-query"
import { millisecondsInDay } from "date-fns/constants"
import { useTranslation } from "react-i18next"
import { useAllPagesQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"

export type Category = Schemas["Category"]
export type CategoryGroup = Schemas["CategoryGroup"]

function useCatalog(
  select?: (categories: Category[]) => Category[]
): UseQueryResult<Category[]> {
  const queryClient = useQueryClient()
  const { language } = useTranslation().i18n
  return useAllPagesQuery("/categories", {
    cacheScope: { language },
    select,
    staleTime: millisecondsInDay,
    // After a change of language offline, falls back to the previous language's list.
    placeholderData: () =>
      queryClient
        .getQueriesData<Category[]>({ queryKey: getQueryKey("/categories") })
        .find(([, categories]) => categories)?.[1],
  })
}

function selectActive(categories: Category[]): Category[] {
  return categories.filter((category) => category.active)
}

/** Returns the active categories, ordered by group with the most common first. */
export function useCategories(): UseQueryResult<Category[]> {
  return useCatalog(selectActive)
}

/** Finds archived categories too. Undefined until the catalog has loaded. */
export function useCategory(
  categoryId: string | null | undefined
): Category | undefined {
  return useCatalog().data?.find((category) => category.id === categoryId)
}
