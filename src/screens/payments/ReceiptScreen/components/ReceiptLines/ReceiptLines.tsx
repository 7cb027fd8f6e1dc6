import InvoiceFacts from "components/InvoiceFacts/InvoiceFacts"
import PricedDocumentLine from "components/PricedDocumentLine/PricedDocumentLine"
import PricedDocumentTotals from "components/PricedDocumentTotals/PricedDocumentTotals"
import QueryView from "components/QueryView/QueryView"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { useJob } from "services/api/jobs"
import type { Receipt } from "services/api/payments"

const LINE_HEIGHT = 36

type Props = { receipt: Receipt }

export default function ReceiptLines({ receipt }: Props) {
  const { data: job, error, isPaused, refetch } = useJob(receipt.jobId)
  const data = job?.invoices.find(({ id }) => id === receipt.invoiceId)

  return (
    <QueryView
      isCompact
      query={{ data, error, isPaused, refetch }}
      skeleton={<SkeletonCards count={3} height={LINE_HEIGHT} />}
    >
      {(invoice) => (
        <>
          {invoice.lines.map((line, index) => (
            <PricedDocumentLine
              key={index}
              line={line}
              currency={receipt.currency}
            />
          ))}
          <PricedDocumentTotals totals={invoice} currency={receipt.currency} />
          <InvoiceFacts invoice={invoice} timeZone={receipt.timezone} />
        </>
      )}
    </QueryView>
  )
}
