import Button from "components/Button/Button"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { usePrefetchJob } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { describeDueStatus } from "utils/dueStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = { invoice: Schemas["InvoiceSummary"]; onReceived: () => void }

export default function OwedRow({ invoice, onReceived }: Props) {
  const { t } = useTranslation("receivables")
  const { navigate } = useRootNavigation()
  const { jobId, invoiceNumber } = invoice
  usePrefetchJob({ id: jobId, updatedAt: invoice.jobUpdatedAt })

  const dueStatus = describeDueStatus(invoice, invoice.timezone)
  const amount = formatMoney(invoice.total, invoice.currency)
  const canConfirmNotice =
    invoice.paymentNotice !== null &&
    invoice.allowedActions.includes("record_payment")

  return (
    <ListRow
      title={invoice.organisationName}
      status={joinDetails([
        dueStatus.text,
        invoice.status === "submitted" && t("owed.unapproved"),
        invoice.pendingPayment && t("owed.pendingPayment"),
      ])}
      statusColor={dueStatus.tone}
      // The button takes the amount's position at the end of the row.
      subtitle={joinDetails([
        invoiceNumber,
        invoice.title,
        canConfirmNotice && amount,
      ])}
      value={canConfirmNotice ? undefined : amount}
      action={
        canConfirmNotice && (
          <Button
            isCompact
            variant="secondary"
            label={t("owed.received")}
            accessibilityLabel={t("owed.receivedLabel", { invoiceNumber })}
            onPress={onReceived}
          />
        )
      }
      onPress={() => navigate("JobDetail", { jobId, tab: "invoice" })}
    />
  )
}
