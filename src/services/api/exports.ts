import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { readData } from "./client"
import type { QueryParams, Schemas } from "./types"

export type ExportLayout = Schemas["ExportLayout"]
export type ProgramLayout = Exclude<ExportLayout, "standard">
export type ExportPart = Schemas["ExportPart"]

type InvoiceExport = {
  query: QueryParams<"exportInvoices">
  partNumber?: number
}
type AccrualFilters = QueryParams<"exportAccruals">

export function useShareInvoicesCsv(): UseMutationResult<
  void,
  Error,
  InvoiceExport
> {
  return useShareFile<InvoiceExport>({
    format: "csv",
    getFileName: ({ query: { layout, dateFrom, dateTo }, partNumber }) =>
      [
        i18n.t("payments:fileNames.invoices"),
        layout !== "standard" && layout,
        dateFrom,
        dateTo,
        partNumber,
      ]
        .filter(Boolean)
        .join("_"),
    fetchContent: (api, { query }) =>
      readData(
        api.GET("/reports/invoices.csv", { params: { query }, parseAs: "blob" })
      ),
  })
}

export function useShareAccrualsCsv(): UseMutationResult<
  void,
  Error,
  AccrualFilters
> {
  return useShareFile<AccrualFilters>({
    format: "csv",
    getFileName: ({ dateTo }) =>
      i18n.t("invoiceExport:accruals.fileName", { date: dateTo }),
    fetchContent: (api, query) =>
      readData(
        api.GET("/reports/accruals.csv", { params: { query }, parseAs: "blob" })
      ),
  })
}
