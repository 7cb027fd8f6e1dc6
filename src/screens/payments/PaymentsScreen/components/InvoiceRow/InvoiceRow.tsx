import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import { usePrefetchJob } from "services/api/jobs"
import type { Receipt } from "services/api/payments"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = {
  invoice: Receipt
  /** Rendered under the job's number and title. */
  detail: string
  onPress: () => void
}

export default function InvoiceRow({ invoice, detail, onPress }: Props) {
  usePrefetchJob({ id: invoice.jobId, updatedAt: invoice.jobUpdatedAt })
  const jobName = joinDetails([`#${invoice.jobNumber}`, invoice.title])

  return (
    <ListRow
      leading={
        <CategoryIcon
          categoryId={invoice.categoryId}
          group={invoice.categoryGroup}
        />
      }
      title={invoice.vendorName}
      subtitle={`${jobName}\n${detail}`}
      value={formatMoney(invoice.amount, invoice.currency)}
      onPress={onPress}
    />
  )
}
