import Big from "big.js"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import { formatMoney } from "utils/numberFormat"

type Props = { total: string; approvedTotal: string; currency: string }

/** Shows the difference between `total` and `approvedTotal`. */
export default function ApprovedTotalNotice({
  total,
  approvedTotal,
  currency,
}: Props) {
  const { t } = useTranslation("vendor")
  const difference = Big(total).minus(approvedTotal)
  if (difference.eq(0))
    return <Notice tone="success" title={t("editor.comparison.same")} />

  const isOver = difference.gt(0)
  return (
    <Notice
      tone={isOver ? "warning" : "info"}
      title={t(isOver ? "editor.comparison.over" : "editor.comparison.under", {
        difference: formatMoney(difference.abs(), currency),
        approved: formatMoney(approvedTotal, currency),
      })}
      message={t("editor.comparison.message")}
    />
  )
}
