import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { readData } from "./client"
import type { QueryParams, Schemas } from "./types"

export type Spending = Schemas["Spending"]
export type MonthSpending = Schemas["MonthSpending"]
export type BreakdownRow = Schemas["BreakdownRow"]
export type SpendingDimension = Schemas["SpendingDimension"]
export type SpendingFilters = QueryParams<"getSpending">

type ExportFilters = QueryParams<"exportInvoices">

export function useShareInvoicesCsv(): UseMutationResult<
  void,
  Error,
  ExportFilters
> {
  return useShareFile<ExportFilters>({
    format: "csv",
    getFileName: ({ dateFrom, dateTo }) =>
      [i18n.t("payments:fileNames.invoices"), dateFrom, dateTo]
        .filter(Boolean)
        .join("_"),
    fetchContent: (api, query) =>
      readData(
        api.GET("/reports/invoices.csv", { params: { query }, parseAs: "blob" })
      ),
  })
}
