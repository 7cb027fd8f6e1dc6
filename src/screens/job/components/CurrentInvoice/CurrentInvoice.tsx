import AmountCard from "components/AmountCard/AmountCard"
import Button from "components/Button/Button"
import Notice from "components/Notice/Notice"
import PendingPaymentNotice from "components/PendingPaymentNotice/PendingPaymentNotice"
import Row from "components/Row/Row"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useIsOnline } from "hooks/useIsOnline"
import Receipt from "lucide-react-native/icons/receipt"
import Share from "lucide-react-native/icons/share"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useShareInvoicePdf } from "services/api/payments"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatMoney } from "utils/numberFormat"
import { listAuditFindings } from "../../pricedDocumentWarnings"
import PricedDocument from "../PricedDocument/PricedDocument"
import PricedDocumentChanges from "../PricedDocumentChanges/PricedDocumentChanges"
import DifferenceNotice from "../DifferenceNotice/DifferenceNotice"
import styles from "./styles"

const STATUS_TONES = {
  submitted: "accent",
  disputed: "neutral",
  approved: "accent",
  paymentPending: "neutral",
  paid: "success",
  waived: "neutral",
} as const

type Props = { job: JobDetail; invoice: Schemas["Invoice"] }

function getDisplayStatus(invoice: Schemas["Invoice"]) {
  if (invoice.pendingPayment) return "paymentPending"
  return invoice.waivedAt ? "waived" : invoice.status
}

export default function CurrentInvoice({ job, invoice }: Props) {
  const { t } = useTranslation("job")
  const navigation = useRootNavigation()
  const { role } = useCurrentUser()
  const isOnline = useIsOnline()
  const sharePdf = useShareInvoicePdf()
  const { currency } = job
  const { comparison } = invoice
  const status = getDisplayStatus(invoice)
  const hasReceipt = role === "approver" && status === "paid" && !job.isNoCharge

  return (
    <>
      <AmountCard
        label={t("invoice.total")}
        caption={t(`invoice.statuses.${status}`)}
        amount={formatMoney(invoice.total, currency)}
        tone={STATUS_TONES[status]}
      />
      {invoice.pendingPayment && (
        <PendingPaymentNotice payment={invoice.pendingPayment} />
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
