import Notice from "components/Notice/Notice"
import Scale from "lucide-react-native/icons/scale"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatPercent, formatShortMoney } from "utils/numberFormat"

type Props = { advice: Schemas["ReplacementAdvice"]; currency: string }

function getCostKey({ repairTotal, quoteTotal }: Props["advice"]) {
  if (Number(quoteTotal) === 0) return "advice.repairs"
  return Number(repairTotal) === 0 ? "advice.quote" : "advice.quoteAndRepairs"
}

export default function ReplacementNotice({ advice, currency }: Props) {
  const { t } = useTranslation("equipment")
  const costText = t(getCostKey(advice), {
    quote: formatShortMoney(advice.quoteTotal, currency),
    repairs: formatShortMoney(advice.repairTotal, currency),
    total: formatShortMoney(advice.total, currency),
    percent: formatPercent(advice.costFraction),
    replacement: formatShortMoney(advice.replacementCost, currency),
  })
  const ageText = t("advice.age", {
    age: advice.ageYears,
    life: advice.serviceLifeYears,
  })

  return (
    <Notice
      tone="warning"
      icon={Scale}
      title={t("advice.title")}
      message={`${costText} ${ageText}`}
    />
  )
}
