import {
  type InfiniteData,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { readData } from "./client"
import { createJobActionHook } from "./jobActions"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"

export type Receipt = Schemas["Receipt"]

type InvoiceReference = {
  invoiceId: string
  jobNumber: number
}

type SharePdfMutation = UseMutationResult<void, Error, InvoiceReference>

export const usePayInvoice = createJobActionHook("POST /jobs/{jobId}/payment")

export const useSendPaymentNotice = createJobActionHook(
  "POST /jobs/{jobId}/payment/notice"
)

export const useWithdrawPaymentNotice = createJobActionHook(
  "POST /jobs/{jobId}/payment/notice/withdrawal"
)

export const useRecordPayment = createJobActionHook(
  "POST /jobs/{jobId}/payment/record"
)

export const useReversePayment = createJobActionHook(
  "POST /jobs/{jobId}/payment/reversal"
)

export const useWaivePayment = createJobActionHook(
  "POST /jobs/{jobId}/payment/waiver"
)

export function useReceipt(invoiceId: string): UseQueryResult<Receipt> {
  const queryClient = useQueryClient()
  return useApiQuery("/receipts/{invoiceId}", {
    params: { path: { invoiceId } },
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
  return useShareFile<InvoiceReference>({
    format: "pdf",
    getFileName: ({ jobNumber }) =>
      i18n.t("payments:fileNames.invoice", { jobNumber }),
    fetchContent: (api, { invoiceId }) =>
      readData(
        api.GET("/reports/invoices/{invoiceId}.pdf", {
          params: { path: { invoiceId } },
          parseAs: "blob",
        })
      ),
  })
}

export function useShareReceiptPdf(): SharePdfMutation {
  return useShareFile<InvoiceReference>({
    format: "pdf",
    getFileName: ({ jobNumber }) =>
      i18n.t("payments:fileNames.receipt", { jobNumber }),
    fetchContent: (api, { invoiceId }) =>
      readData(
        api.GET("/reports/receipts/{invoiceId}.pdf", {
          params: { path: { invoiceId } },
          parseAs: "blob",
        })
      ),
  })
}
