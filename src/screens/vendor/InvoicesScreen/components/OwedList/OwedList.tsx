import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import QueryView from "components/QueryView/QueryView"
import RecordPaymentSheet from "components/RecordPaymentSheet/RecordPaymentSheet"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import WithdrawNoticeSheet from "components/WithdrawNoticeSheet/WithdrawNoticeSheet"
import { useItemSheet } from "hooks/useItemSheet"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useInvoiceList } from "../../useInvoiceList"
import MissingAddressNotice from "../MissingAddressNotice/MissingAddressNotice"
import OwedRow from "../OwedRow/OwedRow"
import OwedSummary from "../OwedSummary/OwedSummary"
import TotalSkeleton from "../TotalSkeleton/TotalSkeleton"

type Props = { onViewToSend: () => void }

export default function OwedList({ onViewToSend }: Props) {
  const { t } = useTranslation("receivables")
  const { invoices, totals } = useInvoiceList(["submitted", "approved"])
  const recordSheet = useItemSheet<Schemas["InvoiceSummary"]>()
  const withdrawalSheet = useItemSheet<Schemas["InvoiceSummary"]>()
  const invoiceToRecord = recordSheet.item

  return (
    <>
      <PagedList
        query={invoices}
        items={invoices.data}
        keyExtractor={(invoice) => invoice.id}
        renderItem={({ item }) => (
          <OwedRow invoice={item} onReceived={() => recordSheet.open(item)} />
        )}
        header={
          <>
            <MissingAddressNotice />
            {Boolean(invoices.data?.length) && (
              <QueryView isCompact query={totals} skeleton={<TotalSkeleton />}>
                {({ owed }) => <OwedSummary totals={owed} />}
              </QueryView>
            )}
          </>
        }
        skeleton={
          <>
            <TotalSkeleton />
            <SkeletonRows count={4} />
          </>
        }
        empty={
          <EmptyState
            illustration="receipt"
            title={t("owed.emptyTitle")}
            message={t("owed.emptyMessage")}
            action={
              totals.data?.toSendCount
                ? { label: t("owed.viewToSend"), onPress: onViewToSend }
                : undefined
            }
          />
        }
      />
      {invoiceToRecord && (
        <RecordPaymentSheet
          {...recordSheet.sheetProps}
          jobId={invoiceToRecord.jobId}
          invoice={invoiceToRecord}
          currency={invoiceToRecord.currency}
          onNeverArrived={() => withdrawalSheet.open(invoiceToRecord)}
        />
      )}
      {withdrawalSheet.item?.paymentNotice && (
        <WithdrawNoticeSheet
          {...withdrawalSheet.sheetProps}
          jobId={withdrawalSheet.item.jobId}
          notice={withdrawalSheet.item.paymentNotice}
        />
      )}
    </>
  )
}
