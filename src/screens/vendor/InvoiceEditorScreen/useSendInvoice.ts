import type { UseMutationResult } from "@tanstack/react-query"
import { useSubmitInvoice } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { useUploads } from "services/api/uploads"
import { useApiMutation } from "services/api/useApiMutation"
import type { PricedDocumentSubmission } from "../components/PricedDocumentEditor/pricedDocumentForm"

/** Uploads the invoice's PDF if it is new, then submits the invoice. */
export function useSendInvoice(
  jobId: string
): UseMutationResult<JobDetail, Error, PricedDocumentSubmission> {
  const { uploadDocument } = useUploads()
  // The outer mutation shows the error, whichever step it comes from.
  const submitInvoice = useSubmitInvoice(jobId, { showsErrorInline: true })

  return useApiMutation({
    mutationFn: async ({ invoice, ...fields }: PricedDocumentSubmission) =>
      submitInvoice.mutateAsync({
        ...fields,
        invoiceNumber: invoice?.number || undefined,
        documentId: invoice?.pdf
          ? await uploadDocument(invoice.pdf)
          : undefined,
      }),
  })
}
