import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import { useTranslation } from "react-i18next"
import type { Spending } from "services/api/spending"
import { formatMoney, formatPercent } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = { spending: Spending }

export default function SpendingSummary({ spending }: Props) {
  const { t } = useTranslation("payments")
  const total = Number(spending.total)

  return (
    <Column accessible>
      <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(spending.total, spending.currency)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {joinDetails([
          t("spending.jobCount", { count: spending.jobCount }),
          total > 0 &&
            t("spending.plannedShare", {
              share: formatPercent(Number(spending.plannedTotal) / total),
            }),
        ])}
      </AppText>
      {Number(spending.unpaidTotal) > 0 && (
        <AppText variant="caption" color="secondary">
          {t("spending.unpaid", {
            amount: formatMoney(spending.unpaidTotal, spending.currency),
          })}
        </AppText>
      )}
    </Column>
  )
}
