import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatMoney, formatPercent } from "utils/numberFormat"

/** "20% over the quote" or "Repaired 18 days earlier". */
export function describeReviewReason(
  { kind, amount, percent, dayCount, jobNumber }: Schemas["ReviewReason"],
  currency: string
): string {
  switch (kind) {
    case "over_quote":
      // A smaller excess would be rounded to "0%".
      return Number(percent) >= 1
        ? i18n.t("invoiceBatch:reasons.overQuotePercent", {
            percent: formatPercent(Number(percent) / 100),
          })
        : i18n.t("invoiceBatch:reasons.over_quote", {
            amount: formatMoney(amount ?? 0, currency),
          })
    case "recent_repair":
      return dayCount
        ? i18n.t("invoiceBatch:reasons.recent_repair", { count: dayCount })
        : i18n.t("invoiceBatch:reasons.repairedSameDay")
    default:
      return i18n.t(`invoiceBatch:reasons.${kind}`, { jobNumber })
  }
}
