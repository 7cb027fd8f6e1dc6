import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from "@tanstack/react-query"
import { usePermission } from "hooks/usePermission"
import { type PagedQuery, useAllPagesQuery, usePagedQuery } from "./pagination"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type PayableInvoice = Schemas["PayableInvoice"]
export type PayableVendor = Schemas["PayableVendor"]
export type Payables = Schemas["PayableVendorPage"]

/** Loads every page, since a selection and its total cover the whole list. */
export function useInvoicesToApprove(
  locationId: string | undefined
): UseQueryResult<Schemas["InvoiceSummary"][]> {
  return useAllPagesQuery("/invoices", {
    params: {
      query: { status: ["submitted"], isWaitingForMe: true, locationId },
    },
  })
}

export function useApprovalSummary(): UseQueryResult<Schemas["InvoiceTotal"]> {
  return useApiQuery("/invoices/approval-summary", {
    enabled: usePermission("approve_invoices"),
  })
}

/** `results` has the vendors of all loaded pages. */
export function usePayables(): UseInfiniteQueryResult<Payables | undefined> {
  return usePagedQuery("/payable-vendors", {
    select: ({ pages }) =>
      pages[0] && {
        ...pages[0],
        results: pages.flatMap((page) => page.results),
      },
  })
}

export function useVendorPayableInvoices(
  vendorId: string
): UseQueryResult<PayableInvoice[]> {
  return useAllPagesQuery("/payable-invoices", {
    params: {
      query: { vendorId, hasPaymentNotice: false, ordering: "due_on" },
    },
    // The first result sets the selection, so it must not be an earlier one.
    gcTime: 0,
  })
}

/** Loads the invoices that have a payment notice. */
export function useSentPayments(
  isEnabled: boolean
): PagedQuery<PayableInvoice> {
  return usePagedQuery("/payable-invoices", {
    params: { query: { hasPaymentNotice: true, ordering: "due_on" } },
    enabled: isEnabled,
  })
}
