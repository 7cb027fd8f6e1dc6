import i18n from "locales/i18n"
import type { Recommendation } from "services/api/recommendations"
import { formatRoundedMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

export const PRIORITY_TONES = {
  high: "warning",
  medium: "neutral",
  low: "neutral",
} as const

/** "About $480 · every 90 days". */
export function describeTerms({
  estCost,
  currency,
  everyDays,
}: Recommendation): string {
  return joinDetails([
    estCost === null
      ? i18n.t("maintenance:recommendation.noCost")
      : i18n.t("maintenance:recommendation.cost", {
          amount: formatRoundedMoney(estCost, currency),
        }),
    everyDays
      ? i18n.t("maintenance:interval", { days: everyDays })
      : i18n.t("maintenance:recommendation.oneVisit"),
  ])
}
