import i18n from "locales/i18n"
import type { Vendor } from "services/api/vendors"
import { getNumberFormatter } from "utils/intlFormatters"
import { formatPercent } from "utils/numberFormat"

export function formatRating(rating: number): string {
  return getNumberFormatter({ minimumFractionDigits: 1 }).format(rating)
}

/** "Rated 4.8", or undefined before the first rating. */
export function describeRating({
  rating,
  ratingCount,
}: Pick<Vendor, "rating" | "ratingCount">): string | undefined {
  if (ratingCount === 0) return undefined
  return i18n.t("coordinator:match.rated", { rating: formatRating(rating) })
}

/** "96%", or undefined before the first offer of a job. */
export function formatAcceptanceRate({
  acceptedCount,
  unacceptedCount,
}: Pick<Vendor, "acceptedCount" | "unacceptedCount">): string | undefined {
  const offerCount = acceptedCount + unacceptedCount
  return offerCount > 0 ? formatPercent(acceptedCount / offerCount) : undefined
}
