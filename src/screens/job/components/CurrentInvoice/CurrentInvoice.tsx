import Button from "components/Button/Button"
import InvoiceFacts from "components/InvoiceFacts/InvoiceFacts"
import Notice from "components/Notice/Notice"
import PendingPaymentNotice from "components/PendingPaymentNotice/PendingPaymentNotice"
import Row from "components/Row/Row"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useIsOnline } from "hooks/useIsOnline"
import { usePermission } from "hooks/usePermission"
import Receipt from "lucide-react-native/icons/receipt"
import Share from "lucide-react-native/icons/share"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useShareInvoicePdf } from "services/api/payments"
import type { Schemas } from "services/api/types"
import { describePaymentNotice } from "utils/dueStatus"
import { listAuditFindings } from "../../pricedDocumentWarnings"
import PricedDocument from "../PricedDocument/PricedDocument"
import PricedDocumentChanges from "../PricedDocumentChanges/PricedDocumentChanges"
import PricedDocumentHeading from "../PricedDocumentHeading/PricedDocumentHeading"
import DifferenceNotice from "../DifferenceNotice/DifferenceNotice"
import styles from "./styles"

type Props = { job: JobDetail; invoice: Schemas["Invoice"]; notices: ReactNode }

function getDisplayStatus(invoice: Schemas["Invoice"]) {
  if (invoice.pendingPayment) return "paymentPending"
  if (invoice.paymentNotice) return "paymentSent"
  return invoice.waivedAt ? "waived" : invoice.status
}

export default function CurrentInvoice({ job, invoice, notices }: Props) {
  const { t } = useTranslation("job")
  const navigation = useRootNavigation()
  const canViewSpending = usePermission("view_spending")
  const isOnline = useIsOnline()
  const sharePdf = useShareInvoicePdf()
  const { currency } = job
  const { comparison, paymentNotice } = invoice
  const status = getDisplayStatus(invoice)
  const hasReceipt = canViewSpending && status === "paid" && !job.isNoCharge

  return (
    <>
      <PricedDocumentHeading
        pricedDocument={invoice}
        currency={currency}
        status={t(`invoice.statuses.${status}`)}
        statusColor={status === "paid" ? "success" : "secondary"}
      />
      {notices}
      {invoice.pendingPayment && (
        <PendingPaymentNotice payment={invoice.pendingPayment} />
      )}
      {paymentNotice && (
        <Notice
          title={describePaymentNotice(paymentNotice, job.location.timezone)}
          message={t("paymentNotice.sender", {
            name: paymentNotice.senderName,
          })}
        />
      )}
      {status === "disputed" && (
        <Notice
          tone="accent"
          title={t("invoice.disputeNote")}
          message={invoice.disputeNote}
        />
      )}
      {comparison && (
        <>
          <DifferenceNotice
            comparison={comparison}
            currency={currency}
            isFlagged={invoice.isFlagged}
            message={
              invoice.approvalNote
                ? t("invoice.approvalNote", { note: invoice.approvalNote })
                : undefined
            }
          />
          <PricedDocumentChanges
            comparison={comparison}
            findings={listAuditFindings(invoice, currency)}
            currency={currency}
          />
          {comparison.lineChanges.length > 0 && (
            <SectionHeader title={t("pricedDocument.allLines")} />
          )}
        </>
      )}
      <PricedDocument pricedDocument={invoice} currency={currency} />
      <InvoiceFacts invoice={invoice} timeZone={job.location.timezone} />
      <Row isWrapping>
        <Button
          isCompact
          variant="tertiary"
          icon={Share}
          label={t("invoice.sharePdf")}
          isLoading={sharePdf.isPending}
          isDisabled={!isOnline}
          onPress={() =>
            sharePdf.mutate({ invoiceId: invoice.id, jobNumber: job.jobNumber })
          }
          style={styles.button}
        />
        {hasReceipt && (
          <Button
            isCompact
            variant="tertiary"
            icon={Receipt}
            label={t("invoice.viewReceipt")}
            onPress={() =>
              navigation.navigate("Receipt", { invoiceId: invoice.id })
            }
            style={styles.button}
          />
        )}
      </Row>
    </>
  )
}
