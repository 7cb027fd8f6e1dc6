import type { UseQueryResult } from "@tanstack/react-query"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import { usePagedQuery } from "services/api/pagination"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"

type InvoiceList = {
  /** Its `refetch` also refetches `totals`. */
  invoices: QueryState<Schemas["InvoiceSummary"][]>
  totals: UseQueryResult<Schemas["Receivables"]>
}

export function useInvoiceList(
  statuses: ("submitted" | "approved" | "paid")[]
): InvoiceList {
  const totals = useApiQuery("/receivables")
  const invoices = usePagedQuery("/invoices", {
    params: { query: { status: statuses } },
  })
  const refetch = () => Promise.all([invoices.refetch(), totals.refetch()])
  return { invoices: { ...invoices, refetch }, totals }
}
