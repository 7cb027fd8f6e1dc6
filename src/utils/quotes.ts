import i18n from "locales/i18n"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"

const DAYS_PER_YEAR = 365

/** Returns the approved quote of `job` while it prices only a diagnosis visit. */
export function findApprovedCallOut({
  quotes,
}: JobDetail): Schemas["Quote"] | undefined {
  return quotes.find(
    (quote) => quote.status === "approved" && quote.callOutAppointmentId
  )
}

/** "90 days" or "1 year" */
export function formatGuarantee(days: number): string {
  return days % DAYS_PER_YEAR === 0
    ? i18n.t("quotes:guarantee.years", { count: days / DAYS_PER_YEAR })
    : i18n.t("quotes:guarantee.days", { count: days })
}
