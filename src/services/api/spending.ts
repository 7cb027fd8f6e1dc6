import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"

export type Spending = Schemas["Spending"]
export type MonthSpending = Schemas["MonthSpending"]
export type BreakdownRow = Schemas["BreakdownRow"]
export type SpendingDimension = Schemas["SpendingDimension"]
export type SpendingFilters = QueryParams<"getSpending">

type ExportFilters = QueryParams<"exportInvoices">

export function useSpending(query: SpendingFilters): UseQueryResult<Spending> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/reports/spending", query),
    queryFn: () =>
      readData(api.GET("/reports/spending", { params: { query } })),
  })
}

export function useSpendingBreakdown(
  filters: SpendingFilters,
  dimension: SpendingDimension
): PagedQuery<BreakdownRow> {
  const api = useApi()
  const query = { ...filters, dimension }
  return usePagedQuery({
    queryKey: getQueryKey("/reports/spending/breakdown", query),
    fetchPage: (pageParams) =>
      readData(
        api.GET("/reports/spending/breakdown", {
          params: { query: { ...query, ...pageParams } },
        })
      ),
  })
}

export function useShareInvoicesCsv(): UseMutationResult<
  void,
  Error,
  ExportFilters
> {
  const api = useApi()
  return useShareFile<ExportFilters>({
    format: "csv",
    getFileName: ({ dateFrom, dateTo }) =>
      [i18n.t("payments:fileNames.invoices"), dateFrom, dateTo]
        .filter(Boolean)
        .join("_"),
    fetchContent: (query) =>
      readData(
        api.GET("/reports/invoices.csv", { params: { query }, parseAs: "blob" })
      ),
  })
}
