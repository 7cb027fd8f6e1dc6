import Big from "big.js"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import type { Schemas } from "services/api/types"
import { formatMoney, formatPercent } from "utils/numberFormat"

type Props = {
  comparison: Schemas["QuoteComparison"]
  currency: string
  isFlagged?: boolean
  message?: string
}

/** Shows the difference between a total and the approved quote's, from `comparison`. */
export default function DifferenceNotice({
  comparison,
  currency,
  isFlagged = false,
  message,
}: Props) {
  const { t } = useTranslation("job")
  const difference = Big(comparison.totalDifference)
  const amount = formatMoney(difference.abs(), currency)

  if (difference.eq(0)) {
    return (
      <IconText
        icon={CircleCheck}
        variant="label"
        color="success"
        text={t("difference.same")}
      />
    )
  }

  const detail =
    message ??
    t("difference.quotedTotal", {
      amount: formatMoney(comparison.quotedTotal, currency),
    })
  if (difference.lt(0)) {
    return (
      <Notice
        tone="success"
        title={t("difference.under", { amount })}
        message={detail}
      />
    )
  }

  const percent =
    comparison.percentDifference &&
    formatPercent(Big(comparison.percentDifference).div(100), 1)
  return (
    <Notice
      tone={isFlagged ? "warning" : "info"}
      title={t("difference.over", {
        amount: percent ? `${amount} (${percent})` : amount,
      })}
      message={detail}
    />
  )
}
