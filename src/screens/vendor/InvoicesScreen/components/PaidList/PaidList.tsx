import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import QueryView from "components/QueryView/QueryView"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useInvoiceList } from "../../useInvoiceList"
import InvoiceTotal from "../InvoiceTotal/InvoiceTotal"
import PaidRow from "../PaidRow/PaidRow"
import TotalSkeleton from "../TotalSkeleton/TotalSkeleton"

type Props = { onViewOwed: () => void }

export default function PaidList({ onViewOwed }: Props) {
  const { t } = useTranslation("receivables")
  const { invoices, totals } = useInvoiceList(["paid"])

  function renderTotals({ recentlyPaid }: Schemas["Receivables"]) {
    return recentlyPaid.map((total) => (
      <InvoiceTotal
        key={total.currency}
        total={total}
        detail={t("paid.recent")}
        showsCurrency={recentlyPaid.length > 1}
      />
    ))
  }

  return (
    <PagedList
      query={invoices}
      items={invoices.data}
      keyExtractor={(invoice) => invoice.id}
      renderItem={({ item }) => <PaidRow invoice={item} />}
      header={
        invoices.data?.length ? (
          <QueryView isCompact query={totals} skeleton={<TotalSkeleton />}>
            {renderTotals}
          </QueryView>
        ) : undefined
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
          title={t("paid.emptyTitle")}
          message={t("paid.emptyMessage")}
          action={{
            label: t("viewOwed"),
            variant: "secondary",
            onPress: onViewOwed,
          }}
        />
      }
    />
  )
}
