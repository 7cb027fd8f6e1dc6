import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { createJobActionHook } from "./jobActions"
import { getNextCursor, type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"

export type PayableInvoice = Schemas["PayableInvoice"]
export type Receipt = Schemas["Receipt"]

type PayableInvoices = {
  invoices: PayableInvoice[]
  invoiceCount: number
  total: string
}

type InvoiceReference = {
  invoiceId: string
  jobNumber: number
}

type SharePdfMutation = UseMutationResult<void, Error, InvoiceReference>

export const usePayInvoice = createJobActionHook<
  Schemas["PaymentInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/payment", { params, body }))
)

export const useRecordPayment = createJobActionHook<
  Schemas["RecordedPaymentInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/payment/record", { params, body }))
)

export const useWaivePayment = createJobActionHook<
  Schemas["WaiverInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/payment/waiver", { params, body }))
)

export function usePayableInvoices(): UseInfiniteQueryResult<PayableInvoices> {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: getQueryKey("/payable-invoices"),
    queryFn: ({ pageParam }) =>
      readData(
        api.GET("/payable-invoices", {
          params: { query: { cursor: pageParam ?? undefined } },
        })
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => getNextCursor(page),
    select: ({ pages }) => ({
      invoices: pages.flatMap((page) => page.results),
      invoiceCount: pages[0]?.invoiceCount ?? 0,
      total: pages[0]?.total ?? "0",
    }),
  })
}

export function useReceipts(): PagedQuery<Receipt> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getQueryKey("/receipts"),
    fetchPage: (query) => readData(api.GET("/receipts", { params: { query } })),
  })
}

export function useReceipt(invoiceId: string): UseQueryResult<Receipt> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: getQueryKey("/receipts/{invoiceId}", { invoiceId }),
    queryFn: () =>
      readData(
        api.GET("/receipts/{invoiceId}", { params: { path: { invoiceId } } })
      ),
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Schemas["ReceiptPage"]>>(
          getQueryKey("/receipts")
        )
        ?.pages.flatMap((page) => page.results)
        .find((receipt) => receipt.invoiceId === invoiceId),
  })
}

export function useShareInvoicePdf(): SharePdfMutation {
  const api = useApi()
  return useShareFile<InvoiceReference>({
    format: "pdf",
    getFileName: ({ jobNumber }) =>
      i18n.t("payments:fileNames.invoice", { jobNumber }),
    fetchContent: ({ invoiceId }) =>
      readData(
        api.GET("/reports/invoices/{invoiceId}.pdf", {
          params: { path: { invoiceId } },
          parseAs: "blob",
        })
      ),
  })
}

export function useShareReceiptPdf(): SharePdfMutation {
  const api = useApi()
  return useShareFile<InvoiceReference>({
    format: "pdf",
    getFileName: ({ jobNumber }) =>
      i18n.t("payments:fileNames.receipt", { jobNumber }),
    fetchContent: ({ invoiceId }) =>
      readData(
        api.GET("/reports/receipts/{invoiceId}.pdf", {
          params: { path: { invoiceId } },
          parseAs: "blob",
        })
      ),
  })
}
