import Touchable from "components/Touchable/Touchable"
import { usePrefetchJob } from "services/api/jobs"
import type { PayableInvoice } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"
import CompactInvoiceRow from "../../../components/CompactInvoiceRow/CompactInvoiceRow"
import {
  describePayableStatus,
  formatInvoiceName,
} from "../../payableInvoiceText"

type Props = { invoice: PayableInvoice; onPress: () => void }

export default function PayableInvoiceRow({ invoice, onPress }: Props) {
  usePrefetchJob({ id: invoice.jobId, updatedAt: invoice.jobUpdatedAt })

  return (
    <Touchable onPress={onPress}>
      <CompactInvoiceRow
        title={formatInvoiceName(invoice)}
        status={describePayableStatus(invoice)}
        amount={formatMoney(invoice.amount, invoice.currency)}
      />
    </Touchable>
  )
}
