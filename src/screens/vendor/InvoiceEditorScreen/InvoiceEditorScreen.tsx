import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Notice from "components/Notice/Notice"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import { useApiQuery } from "services/api/useApiQuery"
import ApprovedTotalNotice from "../components/ApprovedTotalNotice/ApprovedTotalNotice"
import PricedDocumentEditor from "../components/PricedDocumentEditor/PricedDocumentEditor"
import AuditPreviewNotice from "./components/AuditPreviewNotice/AuditPreviewNotice"
import { useSendInvoice } from "./useSendInvoice"

export default function InvoiceEditorScreen({
  route,
}: ScreenProps<"InvoiceEditor">) {
  const { t } = useTranslation(["vendor", "pricing", "quotes"])
  const { jobId } = route.params
  const jobQuery = useJob(jobId)
  const submission = useSendInvoice(jobId)
  const suggestion = useApiQuery("/invoices/next-number", { staleTime: 0 }).data
  const job = jobQuery.data
  if (!job)
    return <FormFallbackScreen title={t("invoice.title")} query={jobQuery} />

  const [currentInvoice] = job.invoices
  const approvedQuote = job.quotes.find(({ status }) => status === "approved")
  const changeOrder = approvedQuote?.comparison ? approvedQuote : undefined

  return (
    <PricedDocumentEditor
      key={jobId}
      job={{ ...job, rateCard: job.invoiceBasis?.rates ?? job.rateCard }}
      title={t(currentInvoice ? "invoice.revisionTitle" : "invoice.title")}
      draftKey={`invoice.${jobId}`}
      sourceId={(currentInvoice ?? changeOrder)?.id}
      initialLines={
        (currentInvoice ?? approvedQuote)?.lines ?? job.defaultLines
      }
      invoiceDefaults={{
        number: (currentInvoice ?? suggestion)?.invoiceNumber ?? null,
        pdf: currentInvoice?.document
          ? {
              id: currentInvoice.document.id,
              name: t("pricing:editor.attachedPdf", {
                number: currentInvoice.invoiceNumber,
              }),
            }
          : null,
      }}
      mutation={submission}
      getSendLabel={(amount) => t("invoice.send", { amount })}
      getSuccessMessage={() => t("invoice.done")}
      notice={
        <>
          {currentInvoice?.status === "disputed" && (
            <Notice
              tone="accent"
              title={t("invoice.disputed")}
              message={currentInvoice.disputeNote}
            />
          )}
          {job.nextStep === "approve_change_order" && (
            <Notice
              tone="warning"
              title={t(
                job.isRepairQuotePending
                  ? "quotes:repair.pendingTitle"
                  : "invoice.pendingTitle"
              )}
              message={t("invoice.pendingMessage")}
            />
          )}
          {job.isUnrepaired && (
            <Notice
              tone="warning"
              title={t("invoice.unrepairedTitle")}
              message={t("invoice.unrepairedMessage")}
            />
          )}
        </>
      }
      renderTotalNotice={(total, lines) => (
        <>
          {approvedQuote && (
            <ApprovedTotalNotice
              total={total}
              approvedTotal={approvedQuote.total}
              currency={job.currency}
            />
          )}
          <AuditPreviewNotice job={job} lines={lines} total={total} />
        </>
      )}
    />
  )
}
