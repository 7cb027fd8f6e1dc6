import i18n from "locales/i18n"

/** "On receipt" or "30 days" */
export function formatPaymentTerms(dayCount: number): string {
  return dayCount === 0
    ? i18n.t("receivables:business.onReceipt")
    : i18n.t("receivables:business.dayCount", { count: dayCount })
}
