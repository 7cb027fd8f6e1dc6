import AmountCard from "components/AmountCard/AmountCard"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import PaySheet from "components/PaySheet/PaySheet"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useCards } from "services/api/cards"
import { type PayableInvoice, usePayableInvoices } from "services/api/payments"
import { formatDate } from "utils/dateFormat"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import InvoiceRow from "../InvoiceRow/InvoiceRow"

const TOTAL_CARD_HEIGHT = 86

type Props = { onViewReceipts: () => void }

export default function PayableInvoiceList({ onViewReceipts }: Props) {
  const { t } = useTranslation("payments")
  const query = usePayableInvoices()
  const paySheet = useDisclosure()
  const [selectedJobId, setSelectedJobId] = useState<string>()
  // Prefetches the cards, so that `PaySheet` opens with one selected.
  useCards()

  const payable = query.data
  const currency = payable?.invoices[0]?.currency

  function handleSelect(invoice: PayableInvoice) {
    setSelectedJobId(invoice.jobId)
    paySheet.open()
  }

  function describeStatus(invoice: PayableInvoice): string {
    const date = formatDate(invoice.approvedOn, "monthDay")
    const last4 = invoice.pendingCardLast4
    return joinDetails([
      invoice.locationName,
      last4 ? t("pending.row", { last4 }) : t("toPay.approvedOn", { date }),
    ])
  }

  return (
    <>
      <PagedList
        query={query}
        items={payable?.invoices}
        keyExtractor={(invoice) => invoice.invoiceId}
        renderItem={({ item }) => (
          <InvoiceRow
            invoice={item}
            detail={describeStatus(item)}
            onPress={() => handleSelect(item)}
          />
        )}
        header={
          currency ? (
            <AmountCard
              isStacked
              label={t("toPay.invoiceCount", { count: payable.invoiceCount })}
              amount={formatMoney(payable.total, currency)}
            />
          ) : undefined
        }
        skeleton={
          <>
            <SkeletonCards count={1} height={TOTAL_CARD_HEIGHT} />
            <SkeletonRows count={3} />
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title={t("toPay.emptyTitle")}
            message={t("toPay.emptyMessage")}
            action={{
              label: t("toPay.viewReceipts"),
              variant: "secondary",
              onPress: onViewReceipts,
            }}
          />
        }
      />
      {selectedJobId && (
        <PaySheet
          key={selectedJobId}
          jobId={selectedJobId}
          isOpen={paySheet.isOpen}
          onClose={paySheet.close}
        />
      )}
    </>
  )
}
