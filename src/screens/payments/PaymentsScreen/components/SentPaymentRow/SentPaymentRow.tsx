import Button from "components/Button/Button"
import ListRow from "components/ListRow/ListRow"
import { useTranslation } from "react-i18next"
import { usePrefetchJob } from "services/api/jobs"
import type { PayableInvoice } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import {
  describePayableStatus,
  formatInvoiceName,
} from "../../payableInvoiceText"

type Props = {
  invoice: PayableInvoice
  onPress: () => void
  onWithdraw: () => void
}

export default function SentPaymentRow({
  invoice,
  onPress,
  onWithdraw,
}: Props) {
  const { t } = useTranslation("invoiceBatch")
  usePrefetchJob({ id: invoice.jobId, updatedAt: invoice.jobUpdatedAt })
  const status = describePayableStatus(invoice)

  return (
    <ListRow
      title={invoice.vendorName}
      status={status.text}
      statusColor={status.tone}
      subtitle={joinDetails([
        formatInvoiceName(invoice),
        formatMoney(invoice.amount, invoice.currency),
      ])}
      onPress={onPress}
      action={
        <Button
          isCompact
          variant="secondary"
          label={t("payables.withdraw")}
          accessibilityLabel={t("payables.withdrawInvoice", {
            invoiceNumber: invoice.invoiceNumber,
          })}
          onPress={onWithdraw}
        />
      }
    />
  )
}
