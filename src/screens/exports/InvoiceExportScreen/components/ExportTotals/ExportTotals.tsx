import AmountCard from "components/AmountCard/AmountCard"
import EmptyState from "components/EmptyState/EmptyState"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"

type Props = { totals: readonly Schemas["ExportTotal"][] }

export default function ExportTotals({ totals }: Props) {
  const { t } = useTranslation("invoiceExport")

  if (totals.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="inbox"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    )
  }
  return totals.map(({ currency, invoiceCount, total }) => (
    <AmountCard
      key={currency}
      isStacked
      label={t("approvedCount", { count: invoiceCount })}
      amount={formatMoney(total, currency)}
    />
  ))
}
