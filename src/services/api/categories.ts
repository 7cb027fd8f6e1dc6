import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { millisecondsInDay } from "date-fns/constants"
import { useTranslation } from "react-i18next"
import { useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"

export type Category = Schemas["Category"]
export type CategoryGroup = Schemas["CategoryGroup"]

function useCategoryOptions() {
  const { api, queryClient } = useRuntime()
  const { language } = useTranslation().i18n
  return queryOptions({
    queryKey: getQueryKey("/categories", { language }),
    queryFn: () =>
      fetchAllPages((query) =>
        readData(api.GET("/categories", { params: { query } }))
      ),
    staleTime: millisecondsInDay,
    // After a change of language offline, the other language's list still works.
    placeholderData: () =>
      queryClient
        .getQueriesData<Category[]>({ queryKey: getQueryKey("/categories") })
        .find(([, categories]) => categories)?.[1],
  })
}

function selectActive(categories: Category[]): Category[] {
  return categories.filter((category) => category.active)
}

/** The services that can be requested, by group with the most common first. */
export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({ ...useCategoryOptions(), select: selectActive })
}

/** Finds archived categories too. Undefined until the catalog has loaded. */
export function useCategory(
  categoryId: string | null | undefined
): Category | undefined {
  const { data } = useQuery(useCategoryOptions())
  return data?.find((category) => category.id === categoryId)
}
